import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';

test('Help is searchable offline before set-up', async ({ page, phone }) => {
  await phone.getButton('Help').waitFor();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Help');

  await phone.getField('Search help').fill('locked out');
  await phone.pressButton('It says “Details not recognised”');

  await expect(phone.getText(/you must wait 15 minutes/)).toBeVisible();
  await checkScreen(page, 'help-search');
});

test('Help lists the agency’s phone numbers', async ({ page, phone }) => {
  await phone.pressButton('Help');
  await phone.getButton(/^Call Families line/).waitFor();
  await checkScreen(page, 'help');

  await phone.pressButton('Phone numbers');

  await expect(phone.getButton(/^Call Families line on 1800 160 401/)).toBeInViewport();
});

test('an answer opens the screen that it refers to', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.pressButton('Help');
  await page.getByRole('radio', { name: 'Forms and documents' }).click();
  await phone.pressButton('Did my form go through?');
  await checkScreen(page, 'help-answer');

  await phone.pressButton('Go to Receipts');

  await expect(phone.getHeading('Receipts')).toBeVisible();
});

test('a search with no answer leads to the phone numbers', async ({ page, phone }) => {
  await phone.pressButton('Help');

  await phone.getField('Search help').fill('zebra');

  await expect(phone.getHeading('No answers match')).toBeVisible();
  await expect(phone.getButton(/^Call Families line/)).toBeInViewport();
  await checkScreen(page, 'help-contacts');
});

test('the connection check finds airplane mode, then a working connection', async ({
  page,
  phone,
}) => {
  await phone.pressButton('Help');
  await phone.setAirplaneMode(true);
  await phone.pressButton(/^Check my connection/);
  await expect(phone.getText('Your phone is offline')).toBeVisible();
  await checkScreen(page, 'connection-check-offline');

  await phone.setAirplaneMode(false);
  await phone.pressButton('Check again');

  await expect(phone.getText('Everything is working')).toBeVisible();
  await checkScreen(page, 'connection-check');
});
