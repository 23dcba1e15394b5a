import type { BackendClient } from '../support/backendClient';
import { listAgencySubmissions } from '../support/submissions';
import { AMOUNT_LABEL, reviewAdvance, sendAdvance } from './support/advanceSteps';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function sendWithLostResponse(phone: PhoneDriver, backend: BackendClient) {
  const { crn } = await phone.signInNewFamily();
  await backend.setFault(crn, 'lose-answer');
  await sendAdvance(phone, '400');
  await phone.getButton('Try again').waitFor();
  return { crn };
}

test('a double tap makes one submission', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await reviewAdvance(phone, '400');

  await phone.getButton('Send claim').dblclick();

  await expect(phone.getHeading('Advance claim sent')).toBeVisible();
  expect(await listAgencySubmissions(backend, crn)).toHaveLength(1);
});

test('a double tap on "Review" does not send', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await phone.pressButton('Advance');
  await phone.getField(AMOUNT_LABEL).fill('400');

  await phone.getButton('Review claim').dblclick({ delay: 60 });

  await phone.pressButton('Change my answers');
  expect(await listAgencySubmissions(backend, crn)).toEqual([]);
});

test('offline, the first step is disabled with "Needs connection"', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Advance');
  await phone.getField(AMOUNT_LABEL).fill('400');

  await phone.setAirplaneMode(true);

  await expect(phone.getButton('Review claim')).toBeDisabled();
  await expect(phone.getText('Needs connection')).toBeVisible();
  await checkScreen(page, 'form-offline');
});

test('a form that was never opened shows offline', async ({ page, phone }) => {
  const recordFetched = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/advance'),
  );
  await phone.signInNewFamily();
  await recordFetched;
  await phone.setAirplaneMode(true);

  await phone.pressButton('Advance');

  await expect(phone.getButton('Review claim')).toBeDisabled();
});

test('after a timeout, "Try again" sends what was typed', async ({ phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await reviewAdvance(phone, '400');
  await backend.setFault(crn, 'hang');
  await phone.pressButton('Send claim');
  await phone.getText('That took too long').waitFor({ timeout: 20_000 });
  await backend.setFault(crn, 'none');

  await phone.pressButton('Try again');

  await phone.getHeading('Advance claim sent').waitFor();
  expect(await listAgencySubmissions(backend, crn)).toMatchObject([
    { body: { amountCents: 40_000 } },
  ]);
});

test('the send button is disabled until the connection returns', async ({ phone }) => {
  await phone.signInNewFamily();
  await reviewAdvance(phone, '400');

  await phone.setAirplaneMode(true);
  await expect(phone.getButton('Send claim')).toBeDisabled();

  await phone.setAirplaneMode(false);
  await expect(phone.getButton('Send claim')).toBeEnabled();
});

test('a rejection shows the reason as written and keeps the input', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily();
  await backend.setFault(crn, 'reject');

  await sendAdvance(phone, '$400.5');

  await expect(
    phone.getText('We cannot accept this while your record is being reviewed.'),
  ).toBeVisible();
  await checkScreen(page, 'form-rejected');
  await phone.pressButton('Change my answers');
  await expect(phone.getField(AMOUNT_LABEL)).toHaveValue('$400.5');
});

test('"Try again" after a lost answer and a restart gives the original reference', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await sendWithLostResponse(phone, backend);
  await checkScreen(page, 'form-outcome-unknown');
  await backend.setFault(crn, 'none');
  await phone.restartAndUnlock();
  await phone.pressButton('Advance');
  await phone.getText(/^You tried to send this on/).waitFor();
  await checkScreen(page, 'form-resumed');

  await phone.pressButton('Try again');

  await expect(phone.getHeading('Advance claim sent')).toBeVisible();
  const references = (await listAgencySubmissions(backend, crn)).map(({ reference }) => reference);
  await expect(phone.getText(/^ADV-/)).toHaveText(references);
});

test('an edit after a lost answer reports that the first attempt arrived', async ({
  page,
  phone,
  backend,
}) => {
  await sendWithLostResponse(phone, backend);
  await phone.pressButton('Change my answers');
  await phone.getField(AMOUNT_LABEL).fill('300');
  await phone.pressButton('Review claim');

  await phone.pressButton('Send claim');

  await expect(phone.getText('Your first try did reach the agency')).toBeVisible();
  await checkScreen(page, 'form-earlier-accepted');
});

test('leaving with typed input asks first, and "Keep editing" keeps it', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await phone.pressButton('Advance');
  await phone.getField(AMOUNT_LABEL).fill('400');

  await phone.pressButton('Back');
  await phone.getHeading('Leave this form?').waitFor();
  await checkScreen(page, 'form-discard');
  await phone.pressButton('Keep editing');

  await expect(phone.getField(AMOUNT_LABEL)).toHaveValue('400');
});

test('"Leave" closes a form that has typed input', async ({ phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Advance');
  await phone.getField(AMOUNT_LABEL).fill('400');

  await phone.pressButton('Back');
  await phone.pressButton('Leave');

  await expect(phone.getText('Next payment')).toBeVisible();
});

test('an untouched prefilled form closes without a question', async ({ phone }) => {
  await phone.signInNewFamily();
  await phone.pressButton('Income estimate');
  await phone.getField('Your income').waitFor();

  await phone.pressButton('Back');

  await expect(phone.getText('Next payment')).toBeVisible();
});
