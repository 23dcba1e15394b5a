import { expect, test, vi } from 'vitest';
import { startSessionHarness } from '../../../test/support/sessionHarness';
import type { Session } from './Session';

const { backend, launchApp, countDevices } = await startSessionHarness({
  environment: { GATEWAY_TIMEOUT_MS: '3000' },
});

async function failRegistration(session: Session, attemptCount: number) {
  const { crn } = await backend.createFamily('empty');
  for (let index = 0; index < attemptCount; index += 1) {
    await expect(session.registerDevice({ crn, password: 'wrong' })).rejects.toMatchObject({
      kind: 'unauthorized',
    });
  }
}

async function registerNewFamily(session: Session) {
  const login = await backend.createFamily('empty');
  await session.registerDevice({ crn: login.crn, password: login.password });
  return login;
}

test('stays locked out after 3 failures and a restart', async () => {
  const app = await launchApp();
  await failRegistration(app.session, 3);
  app.device.clock.offsetMs = 14 * 60_000;

  const { session } = await app.restartApp();

  expect(Math.ceil(session.registrationLockout.checkRemainingSeconds() / 60)).toBe(1);
  await expect(registerNewFamily(session)).rejects.toMatchObject({ kind: 'rateLimited' });
});

test('ends the lockout after 15 minutes', async () => {
  const app = await launchApp();
  await failRegistration(app.session, 3);
  app.device.clock.offsetMs = 15 * 60_000;

  await registerNewFamily(app.session);

  expect(app.getState().status).toBe('creatingPin');
});

test('ends the lockout 15 minutes after the clock is set back', async () => {
  const { session, device } = await launchApp();
  await failRegistration(session, 3);

  device.clock.offsetMs = -24 * 60 * 60_000;
  expect(session.registrationLockout.checkRemainingSeconds()).toBe(15 * 60);
  device.clock.offsetMs += 15 * 60_000;
  expect(session.registrationLockout.checkRemainingSeconds()).toBe(0);
});

test.each([
  ['down', 'unavailable'],
  ['hang', 'timeout'],
] as const)('counts no failure for the gateway fault %s', async (faultMode, kind) => {
  const { session } = await launchApp();
  const { crn, password } = await backend.createFamily('empty');
  await backend.setFault(crn, faultMode);

  await expect(session.registerDevice({ crn, password })).rejects.toMatchObject({ kind });

  expect(session.registrationLockout.getRemainingAttemptCount()).toBe(3);
});

test('counts no failure for a malformed CRN', async () => {
  const { session } = await launchApp();

  await expect(session.registerDevice({ crn: '123', password: 'secret' })).rejects.toMatchObject({
    kind: 'rejected',
  });

  expect(session.registrationLockout.getRemainingAttemptCount()).toBe(3);
});

test('counts one failure for concurrent submissions', async () => {
  const { session } = await launchApp();
  const request = { crn: (await backend.createFamily('empty')).crn, password: 'wrong' };

  await Promise.allSettled([session.registerDevice(request), session.registerDevice(request)]);

  expect(session.registrationLockout.getRemainingAttemptCount()).toBe(2);
});

test('clears the failures after a success', async () => {
  const { session } = await launchApp();
  await failRegistration(session, 2);

  await registerNewFamily(session);

  expect(session.registrationLockout.getRemainingAttemptCount()).toBe(3);
});

test('discards a registration that has no PIN at a restart', async () => {
  const app = await launchApp();
  const login = await registerNewFamily(app.session);

  const restartedApp = await app.restartApp();

  expect(restartedApp.getState()).toEqual({
    status: 'signedOut',
    account: null,
    signOutReason: null,
  });
  await expect.poll(() => countDevices(login)).toBe(0);
});

test('discards a registration that has no PIN after 5 minutes in the background', async () => {
  const { session, device, getState } = await launchApp();
  await registerNewFamily(session);

  device.lifecycle.emit('background');
  device.clock.offsetMs = 5 * 60_000;
  device.lifecycle.emit('active');

  await expect(session.createPin('2580')).rejects.toThrow('requires a completed registration');
  expect(getState().status).toBe('signedOut');
});

test('keeps the registration when the keychain cannot save the PIN', async () => {
  const { session, device, getState } = await launchApp();
  await registerNewFamily(session);
  vi.spyOn(device.keychain, 'writeSecret').mockRejectedValueOnce(new Error('Keychain fault'));
  await expect(session.createPin('2580')).rejects.toThrow('Keychain fault');

  await session.createPin('2580');

  expect(getState().status).toBe('unlocked');
});
