import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { createPendingPromise, startSessionHarness } from '../../../test/support/sessionHarness';
import { TEST_PIN } from '../../../test/support/testPin';
import { homeRecord } from '../records/homeRecord';

const { backend, launchSignedInApp, countDevices } = await startSessionHarness();

test.each(['requested', 'forgotPin', 'pinAttemptsExceeded', 'revoked'] as const)(
  'deletes the PIN, tokens and cached records for the reason %s',
  async (reason) => {
    const app = await launchSignedInApp();
    await homeRecord.fetchLatest(app.getAccount(), { refresh: false });

    await app.session.signOut(reason);

    expect(app.readCredential()).toBeNull();
    expect(app.device.storage.stores.has('account')).toBe(false);
    await expect.poll(() => countDevices(app.login)).toBe(0);
  },
);

test('reports the reason again at the next launch', async () => {
  const app = await launchSignedInApp();
  await app.session.signOut('revoked');

  expect((await app.restartApp()).getState()).toMatchObject({
    status: 'signedOut',
    signOutReason: 'revoked',
  });
});

test('keeps only the revocation token after an offline sign-out', async () => {
  const { session, device, login, readCredential } = await launchSignedInApp();
  const { tokens, revocationToken, cacheKey } = readCredential();
  vi.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));

  await session.signOut('requested');

  const storeValues = [...device.storage.stores.values()].flatMap(({ entries }) => [
    ...entries.values(),
  ]);
  const storedText = [...storeValues, ...device.keychain.secrets.values()].join();
  const secrets = [tokens.token, tokens.refreshToken, revocationToken, cacheKey, login.crn];
  expect(secrets.filter((secret) => storedText.includes(secret))).toEqual([revocationToken]);
});

test('revokes the device on reconnection after an offline sign-out and a restart', async () => {
  const app = await launchSignedInApp();
  const requestSpy = vi.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  await app.session.signOut('requested');
  const { device } = await app.restartApp();
  expect(await countDevices(app.login)).toBe(1);

  requestSpy.mockRestore();
  device.network.emit(true);

  await expect.poll(() => countDevices(app.login)).toBe(0);
});

test('finishes a wipe that a kill interrupted', async () => {
  const app = await launchSignedInApp();
  const deleteSpy = vi
    .spyOn(app.device.keychain, 'deleteSecret')
    .mockImplementationOnce(createPendingPromise);
  void app.session.signOut('requested');
  await expect.poll(() => deleteSpy).toHaveBeenCalled();

  const { getState, readCredential } = await app.restartApp();

  expect(getState().status).toBe('signedOut');
  expect(readCredential()).toBeNull();
});

test('signs out and runs the other steps when a wipe step fails', async () => {
  const { session, device, getState } = await launchSignedInApp();
  vi.spyOn(device.keychain, 'deleteSecret').mockRejectedValue(new Error('Keychain fault'));

  await session.signOut('requested');

  expect(getState().status).toBe('signedOut');
  expect(device.storage.stores.has('account')).toBe(false);
});

test('does not restore a credential that the wipe failed to delete', async () => {
  const app = await launchSignedInApp();
  vi.spyOn(app.device.keychain, 'deleteSecret').mockRejectedValue(new Error('Keychain fault'));
  await app.session.signOut('requested');

  expect((await app.restartApp()).getState()).toMatchObject({ status: 'signedOut', account: null });
});

test('ignores a PIN check that finishes after the sign-out', async () => {
  const { session, getState, readCredential } = await launchSignedInApp();
  session.lockApp();

  await Promise.all([session.unlockWithPin(TEST_PIN), session.signOut('revoked')]);

  expect(getState().status).toBe('signedOut');
  expect(readCredential()).toBeNull();
});

test('gives the next customer nothing of one who signed out during a request', async () => {
  const { session, services, device, login, getAccount } = await launchSignedInApp();
  const previousAccount = getAccount();
  previousAccount.store.writeValue('draft', 'text');
  device.links.emit('bluewren://my-details');
  const inFlightFetch = homeRecord
    .fetchLatest(previousAccount, { refresh: true })
    .catch((error) => error);

  await session.signOut('requested');
  const { crn, password } = await backend.createFamily('empty');
  await session.registerDevice({ crn, password });
  await session.createPin(TEST_PIN);
  previousAccount.store.writeValue('lateWrite', login.crn);

  expect(await inFlightFetch).toMatchObject({ kind: 'aborted' });
  expect(getAccount().store.listKeys('')).toEqual([]);
  expect(services.pendingLink.getState().link).toBeNull();
});
