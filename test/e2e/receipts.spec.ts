import { reviewAdvance, sendAdvance } from './support/advanceSteps';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('a new customer has no receipts', async ({ page, phone }) => {
  await phone.signInNewFamily();

  await phone.pressButton('Receipts');

  await expect(phone.getHeading('Nothing sent yet')).toBeVisible();
  await checkScreen(page, 'receipts-empty');
});

test('a receipt is readable offline after a restart', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await sendAdvance(phone, '400');
  await phone.pressButton('Done');
  await phone.setAirplaneMode(true);
  await phone.restartAndUnlock();

  await phone.pressButton('Receipts');
  await phone.getText(/^ADV-/).waitFor();
  await checkScreen(page, 'receipts');
  await phone.pressButton(/^Advance claim/);

  await expect(phone.getText('$400.00')).toBeVisible();
  await checkScreen(page, 'receipt-saved');
});

test('a receipt goes from "Checking with the agency" to "Not sent"', async ({
  page,
  phone,
  backend,
}) => {
  const { crn } = await phone.signInNewFamily();
  await reviewAdvance(phone, '400');
  await backend.setFault(crn, 'down');
  await phone.pressButton('Send claim');
  await phone.getButton('Try again').waitFor();
  await phone.pressButton('Back');
  await phone.pressButton('Back');

  await phone.pressButton('Receipts');
  await expect(phone.getText('Checking with the agency')).toBeVisible();
  await checkScreen(page, 'receipts-checking');

  await backend.setFault(crn, 'none');
  await phone.pressButton(/^Advance claim.*Not sent/);
  await expect(phone.getText(/^This did not reach the agency/)).toBeVisible();
  await checkScreen(page, 'receipt-not-sent');
});
