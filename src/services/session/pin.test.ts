import { pbkdf2Sync } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  createPendingPromise,
  startSessionHarness,
  WRONG_PIN,
} from '../../../test/support/sessionHarness';
import { TEST_PIN } from '../../../test/support/testPin';
import type { Session } from './Session';

const { launchSignedInApp } = await startSessionHarness();

async function enterWrongPins(session: Session, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await session.verifyPin(WRONG_PIN);
  }
}

test('stores the PIN as a PBKDF2 hash with its own salt', async () => {
  const { pinHash } = (await launchSignedInApp()).readCredential();
  const otherPinHash = (await launchSignedInApp()).readCredential().pinHash;

  expect(pinHash.digest).toBe(
    pbkdf2Sync(TEST_PIN, pinHash.salt, 100_000, 32, 'sha256').toString('base64'),
  );
  expect(pinHash.digest).not.toBe(otherPinHash.digest);
});

test.each([
  [TEST_PIN, 'unlocked'],
  [WRONG_PIN, 'locked'],
])('after a launch, the PIN %s leaves the app %s', async (pin, expected) => {
  const app = await (await launchSignedInApp()).restartApp();

  await app.session.unlockWithPin(pin);

  expect(app.getState().status).toBe(expected);
});

test('shares one counter between confirmation and login, across a restart', async () => {
  const app = await launchSignedInApp();
  await enterWrongPins(app.session, 3);
  const { session, getState } = await app.restartApp();

  await session.unlockWithPin(WRONG_PIN);
  expect(getState().status).toBe('locked');
  await session.unlockWithPin(WRONG_PIN);
  expect(getState()).toMatchObject({ status: 'signedOut', signOutReason: 'pinAttemptsExceeded' });
});

test('resets the counter when the fifth attempt is correct', async () => {
  const app = await launchSignedInApp();
  await enterWrongPins(app.session, 4);

  expect(await app.session.verifyPin(TEST_PIN)).toBe(true);
  expect((await app.restartApp()).session.getRemainingPinAttemptCount()).toBe(5);
});

test('refuses a correct PIN that is queued behind 5 wrong ones', async () => {
  const { session } = await launchSignedInApp();
  const pins = [...Array(5).fill(WRONG_PIN), TEST_PIN];

  expect(await Promise.all(pins.map((pin) => session.verifyPin(pin)))).not.toContain(true);
});

test('signs out at launch when the app was killed during the fifth check', async () => {
  const app = await launchSignedInApp();
  await enterWrongPins(app.session, 4);
  vi.spyOn(app.device.crypto, 'deriveKey').mockImplementationOnce(createPendingPromise);
  void app.session.verifyPin(WRONG_PIN);
  await expect.poll(() => app.readCredential().failedAttemptCount).toBe(5);

  const { getState } = await app.restartApp();

  expect(getState()).toMatchObject({ status: 'signedOut', signOutReason: 'pinAttemptsExceeded' });
});

test('stays locked when the attempt cannot be saved', async () => {
  const { session, device, getState } = await launchSignedInApp();
  session.lockApp();
  vi.spyOn(device.keychain, 'writeSecret').mockRejectedValue(new Error('Keychain fault'));

  await expect(session.unlockWithPin(TEST_PIN)).rejects.toThrow('Keychain fault');

  expect(getState().status).toBe('locked');
});

test('accepts only the new PIN after a change', async () => {
  const app = await launchSignedInApp();
  await app.session.changePin('8051');

  const { session } = await app.restartApp();

  expect(await session.verifyPin(TEST_PIN)).toBe(false);
  expect(await session.verifyPin('8051')).toBe(true);
});
