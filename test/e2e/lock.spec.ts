import { checkScreen } from './support/checkScreen';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

async function simulateBackgroundTime(phone: PhoneDriver, clockOffsetMs: number) {
  await phone.sendControl('lifecycle', 'background');
  await phone.sendControl('clockOffsetMs', clockOffsetMs);
  await phone.sendControl('lifecycle', 'active');
}

test('shows nothing but the keypad after 5 minutes in the background', async ({ page, phone }) => {
  await phone.signInNewFamily();
  await phone.getText('Next payment').waitFor();

  await simulateBackgroundTime(phone, 5 * 60_000);

  await expect(page.getByRole('heading')).toHaveText(['Enter your PIN']);
  const body = page.locator('body');
  expect((await body.innerText()) + (await body.ariaSnapshot())).not.toMatch(/Alex|payment|\$/i);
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
