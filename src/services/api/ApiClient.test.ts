import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { startSessionHarness } from '../../../test/support/sessionHarness';
import { TEST_PIN } from '../../../test/support/testPin';
import { homeRecord } from '../records/homeRecord';
import type { Account } from '../session/account';

const TOKEN_LIFETIME_MS = 15 * 60_000;
const SIGN_IN_LIFETIME_MS = 180 * 24 * 60 * 60_000;
const REVOKED_STATE = { status: 'signedOut', account: null, signOutReason: 'revoked' };

const { backend, launchSignedInApp } = await startSessionHarness();

const requestDevices = (account: Account) => account.api.sendRequest({ path: '/devices' });

async function launchWithExpiredToken() {
  const app = await launchSignedInApp();
  backend.setClockOffset(TOKEN_LIFETIME_MS);
  return app;
}

/** Lets each refresh reach the server, then replaces its response with that of `getResponse`. */
function interceptRefreshResponse(getResponse: () => Promise<unknown>) {
  const sendRequest = axios.request;
  return vi.spyOn(axios, 'request').mockImplementation(async (config) => {
    const response = await sendRequest(config);
    return config.url?.endsWith('/auth/refresh') ? getResponse() : response;
  });
}

test('refreshes once when 5 concurrent requests get a 401', async () => {
  const { getAccount } = await launchWithExpiredToken();
  const requestSpy = vi.spyOn(axios, 'request');

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => requestDevices(getAccount())),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
  expect(requestSpy.mock.calls.filter(([{ url }]) => url?.endsWith('/auth/refresh'))).toHaveLength(
    1,
  );
});

test.each([
  ['offline', () => Promise.reject(new Error('Network Error'))],
  ['unavailable', () => Promise.resolve({ status: 200, headers: {}, data: '<h1>Top up</h1>' })],
])('stays signed in when the refresh response is lost as %s', async (kind, getResponse) => {
  const app = await launchWithExpiredToken();
  const requestSpy = interceptRefreshResponse(getResponse);
  await expect(requestDevices(app.getAccount())).rejects.toMatchObject({ kind });
  requestSpy.mockRestore();

  const { getAccount } = await app.restartApp();

  expect((await requestDevices(getAccount())).status).toBe(200);
});

test('stays signed in when the keychain repeatedly fails to save refreshed tokens', async () => {
  const app = await launchSignedInApp();
  const writeSpy = vi
    .spyOn(app.device.keychain, 'writeSecret')
    .mockRejectedValue(new Error('Keychain fault'));
  for (const lifetimeCount of [1, 2]) {
    backend.setClockOffset(lifetimeCount * TOKEN_LIFETIME_MS);
    await expect(requestDevices(app.getAccount())).rejects.toThrow('Keychain fault');
  }
  writeSpy.mockRestore();

  const { getAccount } = await app.restartApp();

  expect((await requestDevices(getAccount())).status).toBe(200);
});

test('serves the cache offline with an expired token, then refreshes on reconnection', async () => {
  const firstLaunch = await launchSignedInApp();
  const expected = await homeRecord.fetchLatest(firstLaunch.getAccount(), { refresh: false });
  backend.setClockOffset(TOKEN_LIFETIME_MS);
  const requestSpy = vi.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  const { session, getAccount } = await firstLaunch.restartApp();
  await session.unlockWithPin(TEST_PIN);
  const fetchHome = () => homeRecord.fetchLatest(getAccount(), { refresh: false });

  await expect(fetchHome()).rejects.toMatchObject({ kind: 'offline' });
  expect(homeRecord.readSaved(getAccount())).toEqual(expected);
  requestSpy.mockRestore();
  expect((await fetchHome()).asAt).not.toBe(expected.asAt);
});

test('signs out when the sign-in has expired', async () => {
  const { getAccount, getState } = await launchSignedInApp();
  backend.setClockOffset(SIGN_IN_LIFETIME_MS);

  await expect(requestDevices(getAccount())).rejects.toThrow();

  await expect.poll(getState).toEqual(REVOKED_STATE);
});

test('signs out while locked when another device has revoked this one', async () => {
  const { session, login, getAccount, getState } = await launchSignedInApp();
  session.lockApp();
  await (await backend.registerDevice(login)).api.post('/devices/sign-out-others');

  await expect(requestDevices(getAccount())).rejects.toThrow();

  await expect.poll(getState).toEqual(REVOKED_STATE);
});

test('gives no token to an operation after sign-out', async () => {
  const { session, getAccount } = await launchSignedInApp();
  const { api } = getAccount();
  await session.signOut('requested');

  await expect(api.runWithToken(async (token) => token)).rejects.toMatchObject({ kind: 'aborted' });
});
