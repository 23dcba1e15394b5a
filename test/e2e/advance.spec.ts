import { listAgencySubmissions } from '../support/submissions';
import { AMOUNT_LABEL, reviewAdvance, sendAdvance } from './support/advanceSteps';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('acceptance 5: 600 against a maximum of $500 shows "Up to $500"', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await reviewAdvance(phone, '600');

  await expect(phone.getText('Up to $500')).toBeVisible();
  await checkScreen(page, 'advance-over-maximum');
});

test('the review states the fortnightly repayment', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await reviewAdvance(phone, '400');

  await expect(phone.getHeading('Check and send')).toBeVisible();
  await expect(phone.getText('$30.80 a fortnight')).toBeVisible();
  await checkScreen(page, 'advance-review');
});

test('a claim ends with a receipt, and "Done" returns Home', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();

  await sendAdvance(phone, '400');

  await expect(phone.getHeading('Advance claim sent')).toBeVisible();
  const [{ reference }] = await listAgencySubmissions(backend, crn);
  await expect(phone.getText(reference)).toBeVisible();
  await checkScreen(page, 'receipt-new');
  await phone.pressButton('Done');
  await expect(phone.getText('Next payment')).toBeVisible();
});

test('an approved advance replaces the form', async ({ page, phone, backend }) => {
  const { crn } = await phone.signInNewFamily();
  await sendAdvance(phone, '400');
  await phone.pressButton('Done');
  await backend.runAgencyJobs(crn);
  await phone.restartAndUnlock();

  await phone.pressButton('Advance');

  await expect(phone.getText('Approved')).toBeVisible();
  await expect(phone.getField(AMOUNT_LABEL)).toBeHidden();
  await checkScreen(page, 'advance-open');
});

test('an ineligible customer sees the reason from the agency', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');

  await phone.pressButton('Advance');

  await expect(phone.getText(/the most we can advance you in 12 months/)).toBeVisible();
  await checkScreen(page, 'advance-ineligible');
});
