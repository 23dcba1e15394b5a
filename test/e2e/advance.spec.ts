import { listAgencySubmissions } from '../support/submissions';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

const AMOUNT_LABEL = 'How much do you need?';

async function reviewAdvance(phone: PhoneDriver, typedAmount: string) {
  await phone.pressButton('Advance');
  await phone.getField(AMOUNT_LABEL).fill(typedAmount);
  await phone.pressButton('Review claim');
}

test('acceptance 5: 600 against a maximum of $500 shows "Up to $500"', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await reviewAdvance(phone, '600');

  await expect(phone.getText('Up to $500')).toBeVisible();
  await checkScreen(page, 'advance-over-maximum');
});

test('a claim ends with a receipt, and "Done" returns Home', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await reviewAdvance(phone, '400');
  await expect(phone.getText('$30.80 a fortnight')).toBeVisible();
  await checkScreen(page, 'advance-review');

  await phone.pressButton('Send claim');

  await expect(phone.getHeading('Advance claim sent')).toBeVisible();
  const [{ reference }] = await listAgencySubmissions(backend, crn);
  await expect(phone.getText(reference)).toBeVisible();
  await checkScreen(page, 'receipt-new');
  await phone.pressButton('Done');
  await expect(phone.getText('Next payment')).toBeVisible();
});
