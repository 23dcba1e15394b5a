import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function simulateBackgroundTime(phone: PhoneDriver, clockOffsetMs: number) {
  await phone.sendControl('lifecycle', 'background');
  await phone.sendControl('clockOffsetMs', clockOffsetMs);
  await phone.sendControl('lifecycle', 'active');
}

async function fillBankForm(phone: PhoneDriver) {
  await phone.pressButton('My details');
  await phone.pressButton('Update bank account');
  await phone.getField('BSB').fill('062000');
  await phone.getField('Account number').fill('00123456');
}

test('shows nothing but the keypad after 5 minutes in the background', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.getText('Next payment').waitFor();

  await simulateBackgroundTime(phone, 5 * 60_000);

  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);
  const body = page.locator('body');
  expect((await body.innerText()) + (await body.ariaSnapshot())).not.toMatch(/Alex|payment|\$/i);
});

test('returns to the same form, with its input, after the PIN', async ({ phone }) => {
  await phone.signInNewFamily();
  await fillBankForm(phone);
  await simulateBackgroundTime(phone, 5 * 60_000);

  await phone.enterPin();

  await expect(phone.getField('Account number')).toHaveValue('00123456');
});

test('keeps an open sheet through a lock', async ({ page, phone }) => {
  await phone.signInNewFamily('managed');
  await phone.sendControl('openLink', 'bluewren://payment-card');
  await phone.pressButton('Transfer');
  await phone.getField('Amount').fill('10');
  await phone.pressButton(/^Review/);
  const sheetTitle = page.getByRole('dialog').getByRole('heading');
  await expect(sheetTitle).toBeInViewport();

  await simulateBackgroundTime(phone, 5 * 60_000);
  await expect(sheetTitle).toBeHidden();
  await phone.enterPin();

  await expect(page.getByRole('dialog').getByRole('button').last()).toBeInViewport({ ratio: 1 });
});

test('counts wrong PINs at a bank change and at login together', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await fillBankForm(phone);
  await phone.pressButton('Review change');
  await phone.pressButton('Send change');
  await phone.enterPin('1357'.repeat(3));
  await expect(page.getByRole('alert')).toHaveText('Wrong PIN. 2 tries left.');

  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('2 tries left.');
  await phone.enterPin('1357'.repeat(2));

  await expect(phone.getHeading('Confirm who you are')).toBeVisible();
});

test('covers the app in the app switcher', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  const cover = page.getByRole('img', { name: 'Bluewren' });

  await phone.sendControl('lifecycle', 'inactive');
  expect(await cover.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await phone.sendControl('lifecycle', 'active');

  await expect(cover).toBeHidden();
  await expect(phone.getTab('Home')).toBeVisible();
});

test('opens a link that arrived while locked after the PIN', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await page.reload();
  await phone.getHeading('Enter your PIN').waitFor();

  await phone.sendControl('openLink', 'bluewren://settings');
  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);
  await phone.enterPin();

  await expect(phone.getHeading('Settings')).toBeVisible();
});

test('stays locked during a keychain fault and recovers on retry', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.sendControl('keychainFault', true);
  await page.reload();
  await phone.pressButton('Try again');
  await expect(page.getByRole('alert')).toContainText('It still can’t be read.');
  await checkScreen(page, 'keychain-unavailable');

  await phone.sendControl('keychainFault', false);
  await phone.pressButton('Try again');
  await phone.enterPin();

  await expect(phone.getTab('Home')).toBeVisible();
});
