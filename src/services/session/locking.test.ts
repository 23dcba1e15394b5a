import { expect, test, vi } from 'vitest';
import { startSessionHarness } from '../../../test/support/sessionHarness';
import { TEST_PIN } from '../../../test/support/testPin';

const { launchSignedInApp, countDevices } = await startSessionHarness();

async function launchWithKeychainFault() {
  const app = await launchSignedInApp();
  const readSpy = vi
    .spyOn(app.device.keychain, 'readSecret')
    .mockRejectedValue(new Error('Keychain fault'));
  return { ...(await app.restartApp()), login: app.login, readSpy };
}

test.each([
  ['4:59', 299, 299, 'unlocked'],
  ['5:00', 300, 300, 'locked'],
  ['5:00 with the monotonic clock paused', 300, 3, 'locked'],
  ['4:59 with the monotonic clock paused', 299, 3, 'unlocked'],
  ['the clock set back to before the start', -1, 0, 'locked'],
  ['the clock set back by less than the elapsed time', 30, 120, 'locked'],
  ['a network time correction', 59, 60, 'unlocked'],
])('background time: %s', async (_description, wallSeconds, monotonicSeconds, expected) => {
  const { device, getState } = await launchSignedInApp();
  const startMs = Date.now();
  const clockSpy = vi.spyOn(device.clock, 'getTime').mockReturnValue(new Date(startMs));

  device.lifecycle.emit('background');
  clockSpy.mockReturnValue(new Date(startMs + wallSeconds * 1000));
  device.monotonicClock.elapsedMs += monotonicSeconds * 1000;
  device.lifecycle.emit('inactive');
  device.lifecycle.emit('active');

  expect(getState().status).toBe(expected);
});

test('does not add up separate periods in the background', async () => {
  const { device, getState } = await launchSignedInApp();

  for (const durationMinutes of [4, 4]) {
    device.lifecycle.emit('background');
    device.clock.offsetMs += durationMinutes * 60_000;
    device.lifecycle.emit('active');
  }

  expect(getState().status).toBe('unlocked');
});

test('discards the keychain entry of an earlier installation', async () => {
  const app = await launchSignedInApp();
  app.device.storage.stores.clear();

  const { getState, readCredential } = await app.restartApp();

  expect(getState()).toEqual({ status: 'signedOut', account: null, signOutReason: null });
  expect(readCredential()).toBeNull();
  await expect.poll(() => countDevices(app.login)).toBe(0);
});

test('opens nothing while the keychain is unreadable', async () => {
  const { session, getState } = await launchWithKeychainFault();

  await session.unlockWithPin(TEST_PIN);

  expect(getState()).toMatchObject({ status: 'keychainUnavailable', account: null });
});

test('asks for the PIN when a retry reads the keychain', async () => {
  const { session, getState, readSpy } = await launchWithKeychainFault();
  readSpy.mockRestore();

  await session.start();

  expect(getState().status).toBe('locked');
});

test('revokes the device at a sign-out while the keychain is unreadable', async () => {
  const { session, login } = await launchWithKeychainFault();

  await session.signOut('forgotPin');

  await expect.poll(() => countDevices(login)).toBe(0);
});

test('treats an unknown credential format as unreadable', async () => {
  const app = await launchSignedInApp();
  const newerCredential = JSON.stringify({ ...app.readCredential(), formatVersion: 2 });
  vi.spyOn(app.device.keychain, 'readSecret').mockResolvedValue(newerCredential);

  expect((await app.restartApp()).getState().status).toBe('keychainUnavailable');
});
