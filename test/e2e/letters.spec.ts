import { createUnreadLetters } from '../support/storedFileFixtures';
import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

const SUBJECT = 'Repaying your overpayment';

async function openLetter(phone: PhoneDriver, subject = SUBJECT) {
  await phone.pressButton(new RegExp(`${subject},`));
  await expect(phone.page.getByRole('document', { name: subject })).toContainText('Dear Alex,');
}

test('acceptance 9: a letter saved to the vault is listed there, and deleting it empties the list', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await phone.getTab('Inbox').click();
  await phone.getText(SUBJECT).waitFor();
  await checkScreen(page, 'letters');
  await openLetter(phone);
  await checkScreen(page, 'letter');

  await phone.pressButton('Save to vault');
  await phone.pressButton('View in vault');

  await expect(phone.getHeading('Secure vault')).toBeVisible();
  await expect(phone.getButton(new RegExp(`^${SUBJECT}`))).toBeVisible();

  await phone.pressButton(`Actions for ${SUBJECT}`);
  await checkScreen(page, 'vault-actions');
  await phone.pressButton('Delete');
  await phone.getHeading('Delete this document?').waitFor();
  await checkScreen(page, 'vault-delete');
  await phone.pressButton('Delete');

  await expect(phone.getHeading('Your vault is empty')).toBeVisible();
  await checkScreen(page, 'vault-empty');
});

test('an opened letter reads offline after a restart', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.getTab('Inbox').click();
  await openLetter(phone);

  await phone.setAirplaneMode(true);
  await phone.restartAndUnlock();
  await phone.getTab('Inbox').click();

  await expect(phone.getText('On this phone')).toHaveCount(1);
  await checkScreen(page, 'letters-offline');
  await openLetter(phone);
});

test('a letter list that was never opened shows offline', async ({ page, phone }) => {
  const listFetched = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/letters'),
  );
  await phone.signInNewFamily();
  await listFetched;
  await phone.setAirplaneMode(true);

  await phone.getTab('Inbox').click();

  await expect(phone.getText(SUBJECT)).toBeVisible();
});

test('a letter that was never opened waits for a connection, then opens', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily();
  await phone.getTab('Inbox').click();
  await phone.getText(SUBJECT).waitFor();
  await phone.setAirplaneMode(true);

  await phone.getText(SUBJECT).click();
  await phone.getHeading('This is not on your phone yet').waitFor();
  await checkScreen(page, 'letter-offline');
  await phone.setAirplaneMode(false);

  await expect(page.getByRole('document', { name: SUBJECT })).toContainText('Dear Alex,');
});

test('reading 1 of 60 letters leaves every other row unread while scrolling', async ({
  page,
  phone,
}) => {
  await phone.signInNewFamily('typical', { records: { letters: createUnreadLetters(60) } });
  await phone.getTab('Inbox').click();

  await openLetter(phone, 'Letter 1');
  await phone.pressButton('Back');

  await expect(phone.getButton(/^Letter 1,/)).toBeVisible();
  for (let letterNumber = 2; letterNumber <= 60; letterNumber += 1) {
    const row = page.getByLabel(`Unread, Letter ${letterNumber},`);
    await expect(row).toBeAttached();
    await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }
});

test('searches 500 letters by subject and date', async ({ page, phone }) => {
  await phone.signInNewFamily('typical', { records: { letters: createUnreadLetters(500) } });
  await phone.getTab('Inbox').click();

  await phone.getField('Search letters').fill('499 february');
  await expect(phone.getText(/^Letter \d+$/)).toHaveText(['Letter 499']);

  await phone.getField('Search letters').fill('499 march');
  await expect(phone.getHeading('No letters match')).toBeVisible();
  await checkScreen(page, 'letters-no-match');
});

test('turning on online letters lasts across a restart', async ({ page, phone }) => {
  const subscriptionSwitch = page.getByRole('switch', { name: 'Get letters online' });
  await phone.signInNewFamily('empty');
  await phone.getTab('Inbox').click();
  await phone.getHeading('No letters yet').waitFor();
  await checkScreen(page, 'letters-empty');

  await subscriptionSwitch.click();
  await phone.getText('Online letters are on.').waitFor();
  await phone.restartAndUnlock();
  await phone.getTab('Inbox').click();

  await expect(subscriptionSwitch).toBeChecked();
});

// FlashList mounts every row once it measures their height as 0.
test('a row keeps its height while another screen covers its list', async ({ page, phone }) => {
  await phone.signInNewFamily('typical', { records: { letters: createUnreadLetters(2) } });
  await phone.getTab('Inbox').click();
  const row = page.getByLabel('Unread, Letter 2,');
  const initialHeight = await row.evaluate((element) => element.clientHeight);

  await openLetter(phone, 'Letter 1');

  await expect(row).toHaveJSProperty('clientHeight', initialHeight);
});

test('lists each letter once, in order, past the initial rows', async ({ page, phone }) => {
  await page.setViewportSize({ width: 390, height: 1400 });
  await phone.signInNewFamily('typical', { records: { letters: createUnreadLetters(8) } });

  await phone.getTab('Inbox').click();

  await expect(page.getByText(/^Letter \d$/)).toHaveText(
    [1, 2, 3, 4, 5, 6, 7, 8].map((letterNumber) => `Letter ${letterNumber}`),
  );
});

test('switching to Messages keeps the focus on its tab', async ({ phone }) => {
  await phone.signInNewFamily();
  await phone.getTab('Inbox').click();

  await phone.getTab('Messages').click();
  await phone.getButton('Mark all as read').waitFor();

  await expect(phone.getTab('Messages')).toBeFocused();
});
