import type { Letter } from '@bluewren/contract/letters';
import { afterEach, expect, test, vi } from 'vitest';
import { createUnreadLetters } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { TEST_PIN } from '../../../test/support/testPin';
import {
  startServices,
  startSignedInServices,
  stopAllServices,
} from '../../../test/support/testServices';
import { ApiError } from '../api/ApiError';
import { homeRecord } from '../records/homeRecord';
import type { Account } from '../session/account';
import { lettersRecord } from './lettersRecord';

const backend = await startSuiteBackend();

afterEach(stopAllServices);

/** Reads the first of two letters while offline, then restarts the app online. */
async function readOfflineAndRestart() {
  const login = await backend.createFamily('empty', {
    records: { letters: createUnreadLetters(2) },
  });
  const { account, device } = await startSignedInServices(backend.serverUrl, login);
  const { data } = await lettersRecord.fetchLatest(account, { refresh: false });
  await homeRecord.fetchLatest(account, { refresh: false });
  vi.spyOn(account.api, 'sendRequest').mockRejectedValue(new ApiError('offline'));
  await lettersRecord.markItemsRead(account, [(data.items[0] as Letter).id]);
  stopAllServices();
  const { session } = (await startServices(backend.serverUrl, device)).services;
  await session.unlockWithPin(TEST_PIN);
  return session.store.getState().account as Account;
}

test('a refresh does not undo a read that the server has not received', async () => {
  const account = await readOfflineAndRestart();

  const { data } = await lettersRecord.fetchLatest(account, { refresh: true });

  expect(data.items.map(({ read }) => read)).toEqual([true, false]);
});

test('a read made offline lowers the saved unread count', async () => {
  const account = await readOfflineAndRestart();

  expect(homeRecord.readSaved(account)?.data.unreadLetterCount).toBe(1);
});

test('a read made offline reaches the server', async () => {
  const account = await readOfflineAndRestart();

  await lettersRecord.sendReadMarks(account);

  const { body } = await account.api.sendRequest({ path: '/letters' });
  expect(body).toMatchObject({ items: [{ read: true }, { read: false }] });
});

test('sends each read mark once', async () => {
  const account = await readOfflineAndRestart();
  await lettersRecord.sendReadMarks(account);
  const sendRequest = vi.spyOn(account.api, 'sendRequest');

  await lettersRecord.sendReadMarks(account);

  expect(sendRequest).not.toHaveBeenCalled();
});
