import type { Request } from '@playwright/test';
import { createPagePhoto } from '../support/documentFixtures';
import { TEST_PIN } from '../support/testPin';
import { checkScreen } from './support/checkScreen';
import { chooseFiles } from './support/chooseFiles';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/PhoneDriver';

const NEW_PIN = '8051';

async function openSecurity(phone: PhoneDriver) {
  await phone.getTab('Menu').click();
  await phone.pressButton('Security');
}

async function changePin(phone: PhoneDriver) {
  await openSecurity(phone);
  await phone.pressButton(/^Change PIN/);
  await phone.enterPin();
  await phone.getHeading('Create a new PIN').waitFor();
  await phone.enterPin(NEW_PIN + NEW_PIN);
  await phone.getText('Your PIN has been changed.').waitFor();
}

async function confirmSignOut({ page }: PhoneDriver) {
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test('unlocks with the new PIN after Change PIN', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await changePin(phone);
  await page.reload();

  await phone.enterPin(NEW_PIN);

  await expect(phone.getTab('Home')).toBeVisible();
});

test('refuses Change PIN without the current PIN', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await openSecurity(phone);
  await checkScreen(page, 'security');
  await phone.pressButton(/^Change PIN/);

  await phone.enterPin(NEW_PIN);

  await expect(page.getByRole('alert')).toHaveText('Wrong PIN. 4 tries left.');
  await checkScreen(page, 'change-pin');
});

test('sends neither the PIN nor its hash in any request', async ({ page, phone }) => {
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  const readPinHash = () =>
    page.evaluate(() => JSON.parse(localStorage['keychain:au.bluewren.app.credential']).pinHash);

  const { password } = await phone.signInNewFamily();
  const firstHash = await readPinHash();
  await phone.restartAndUnlock();
  await changePin(phone);
  const secondHash = await readPinHash();
  await phone.pressButton('Back');
  await phone.pressButton('Sign out');
  await Promise.all([page.waitForResponse('**/auth/sign-out'), confirmSignOut(phone)]);

  const traffic = JSON.stringify(
    requests.map((request) => [request.url(), request.headers(), request.postData()]),
  );
  expect(traffic).toContain(password);
  // The lookarounds exclude the same digits inside a token, UUID or port number.
  expect(traffic).not.toMatch(new RegExp(`(?<![\\w-])(${TEST_PIN}|${NEW_PIN})(?![\\w-])`));
  const hashParts = [firstHash, secondHash].flatMap(({ digest, salt }) => [digest, salt]);
  expect(hashParts.filter((part) => traffic.includes(part))).toEqual([]);
});

test('unlocks by fingerprint or face after a warning and the PIN', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await openSecurity(phone);
  const biometricSwitch = page.getByRole('switch', { name: 'Fingerprint or face unlock' });
  await biometricSwitch.click();
  await expect(phone.getText(/^Everyone whose fingerprint or face is saved/)).toBeVisible();
  await checkScreen(page, 'biometric-warning');
  await phone.pressButton('Turn on');
  await checkScreen(page, 'pin-confirmation');
  await phone.enterPin();
  await expect(biometricSwitch).toBeChecked();
  await phone.pressButton('Lock now');
  await checkScreen(page, 'pin-login-biometric');

  await phone.pressButton('Unlock with fingerprint or face');

  await expect(phone.getHeading('Security')).toBeVisible();
});

test('signs out one other phone, then all others', async ({ page, phone, backend }) => {
  const login = await phone.signInNewFamily('empty');
  const otherDevice = await backend.registerDevice(login, 'Galaxy A05');
  await backend.registerDevice(login, 'Moto G04');
  await backend.registerDevice(login, 'iPhone 8');
  await openSecurity(phone);
  await phone.pressButton(/^Signed-in phones/);
  await expect(phone.getHeading('iPhone 8')).toBeVisible();
  await checkScreen(page, 'signed-in-phones');

  await phone.pressButton('Sign out iPhone 8');
  await confirmSignOut(phone);
  await expect(page.getByRole('heading')).toHaveText([
    'Signed-in phones',
    'Browser preview',
    'Moto G04',
    'Galaxy A05',
  ]);
  await phone.pressButton('Sign out all other phones');
  await confirmSignOut(phone);

  await expect(phone.getText('No other phone is signed in.')).toBeVisible();
  expect((await otherDevice.api.get('/home')).status).toBe(401);
});

test('lists a phone that signed in since the last visit', async ({ phone, backend }) => {
  const login = await phone.signInNewFamily('empty');
  await openSecurity(phone);
  await phone.pressButton(/^Signed-in phones/);
  await phone.getText('No other phone is signed in.').waitFor();
  await phone.pressButton('Back');
  await backend.registerDevice(login, 'Galaxy A05');

  await phone.pressButton(/^Signed-in phones/);

  await expect(phone.getHeading('Galaxy A05')).toBeVisible();
});

test('wipes itself at its next contact after another phone signs it out', async ({
  page,
  phone,
  backend,
}) => {
  const login = await phone.signInNewFamily();
  await (await backend.registerDevice(login)).api.post('/devices/sign-out-others');

  await page.reload();

  await expect(phone.getText('This phone was signed out')).toBeVisible();
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => /^store:account:|credential/.test(key))).toEqual([]);
});

test('signs out to Welcome', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.getTab('Menu').click();
  await phone.pressButton('Sign out');

  await confirmSignOut(phone);

  await expect(phone.getButton('Set up')).toBeVisible();
  await page.reload();
  await expect(phone.getButton('Set up')).toBeVisible();
});

test('warns about an unsent upload before an offline sign-out', async ({ page, phone }) => {
  await phone.signInNewFamily('empty');
  await phone.pressButton('Upload documents');
  await phone.pressButton('New upload');
  await chooseFiles(phone, 'Take a photo', { 'page.jpg': await createPagePhoto() });
  await phone.getText('1 of 10 pages').waitFor();
  await phone.setAirplaneMode(true);
  await phone.pressButton('Send documents');
  await phone.getText('Pending').waitFor();
  await phone.sendControl('openLink', 'bluewren://settings');

  await phone.pressButton('Sign out');

  await expect(phone.getText('1 upload has not been sent')).toBeVisible();
  await checkScreen(page, 'sign-out');
  await confirmSignOut(phone);
  await expect(phone.getButton('Set up')).toBeVisible();
});
