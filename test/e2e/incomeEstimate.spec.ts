import { listAgencySubmissions } from '../support/submissions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function reviewEstimate(phone: PhoneDriver, typedAmount: string) {
  await phone.pressButton('Income estimate');
  await phone.getField('Your income').fill(typedAmount);
  await phone.pressButton('Review estimate');
}

test('shows the current estimate and a field for each partner', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await phone.pressButton('Income estimate');

  await expect(phone.getText('$64,000')).toBeVisible();
  await expect(phone.getField('Your partner’s income')).toHaveValue('24000');
  await checkScreen(page, 'income-estimate');
});

test('acceptance 3: an estimate of 55000 gets a reference and shows as submitted', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await reviewEstimate(phone, '55000');

  await phone.pressButton('Send estimate');
  await expect(phone.getText(/^INC-\w{4}-\w{4}$/)).toBeVisible();
  await phone.pressButton('Done');
  await phone.pressButton('Income estimate');

  await expect(phone.getText('$55,000')).toBeVisible();
  await expect(phone.getText('Submitted')).toBeVisible();
  await checkScreen(page, 'income-estimate-submitted');
});

test('the review warns of the daily limit', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await reviewEstimate(phone, '55,000');

  await expect(phone.getText(/^You can send only one estimate a day/)).toBeVisible();
  await checkScreen(page, 'income-estimate-review');
});

test('a change of more than 50% is sent only after an extra confirmation', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily();
  await reviewEstimate(phone, '60001');

  await phone.pressButton('Send estimate');
  await expect(phone.getHeading('That is a big change')).toBeVisible();
  await checkScreen(page, 'income-estimate-confirmation');
  expect(await listAgencySubmissions(backend, crn)).toEqual([]);

  await phone.pressButton('Yes, send it');
  await expect(phone.getHeading('Income estimate sent')).toBeVisible();
});
