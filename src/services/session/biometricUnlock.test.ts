import { expect, test } from 'vitest';
import { startSessionHarness, WRONG_PIN } from '../../../test/support/sessionHarness';

const { launchSignedInApp } = await startSessionHarness();
const prompt = { title: 'Unlock', cancel: 'Cancel' };

async function launchLockedWithBiometrics() {
  const firstLaunch = await launchSignedInApp();
  await firstLaunch.session.getBiometricUnlock().enableUnlock(prompt);
  const app = await firstLaunch.restartApp();
  return { ...app, biometricUnlock: app.session.getBiometricUnlock() };
}

test('does not unlock by default', async () => {
  const { session, getState } = await (await launchSignedInApp()).restartApp();

  await session.getBiometricUnlock().unlockApp(prompt);

  expect(getState().status).toBe('locked');
});

test('unlocks once enabled', async () => {
  const { biometricUnlock, getState } = await launchLockedWithBiometrics();

  await biometricUnlock.unlockApp(prompt);

  expect(getState().status).toBe('unlocked');
});

test.each(['cancelled', 'failed'] as const)(
  'stays locked and enabled after a %s check',
  async (failure) => {
    const { biometricUnlock, device, getState } = await launchLockedWithBiometrics();
    device.biometrics.failure = failure;

    expect(await biometricUnlock.unlockApp(prompt)).toBe(failure);
    expect(getState().status).toBe('locked');
    expect(biometricUnlock.isEnabled()).toBe(true);
  },
);

test('disables itself when the system has discarded the secret', async () => {
  const { biometricUnlock, device } = await launchLockedWithBiometrics();
  device.biometrics.secret = null;

  expect(await biometricUnlock.unlockApp(prompt)).toBe('invalidated');
  expect(biometricUnlock.isEnabled()).toBe(false);
});

test('stays disabled when the enabling check is cancelled', async () => {
  const { session, device } = await launchSignedInApp();
  device.biometrics.failure = 'cancelled';

  await session.getBiometricUnlock().enableUnlock(prompt);

  expect(session.getBiometricUnlock().isEnabled()).toBe(false);
});

test('does not reset the count of wrong PINs', async () => {
  const { biometricUnlock, session } = await launchLockedWithBiometrics();
  await session.unlockWithPin(WRONG_PIN);

  await biometricUnlock.unlockApp(prompt);

  expect(session.getRemainingPinAttemptCount()).toBe(4);
});

test('deletes the secret at sign-out', async () => {
  const { session, device } = await launchLockedWithBiometrics();

  await session.signOut('requested');

  expect(device.biometrics.secret).toBeNull();
});
