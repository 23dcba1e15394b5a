import { afterEach, expect, test, vi } from 'vitest';
import { sendAgencyMessage } from '../../../test/support/agencyMessages';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import {
  startServices,
  startSignedInServices,
  stopAllServices,
} from '../../../test/support/testServices';
import { ApiError } from '../api/ApiError';
import { homeRecord } from '../records/homeRecord';
import type { Account } from '../session/account';
import { messagesRecord } from './messagesRecord';

const backend = await startSuiteBackend();

afterEach(stopAllServices);

async function signInWithMessage() {
  const login = await backend.createFamily('empty');
  const { id: messageId } = await sendAgencyMessage(backend, login.crn);
  const phone = await startSignedInServices(backend.serverUrl, login);
  await homeRecord.fetchLatest(phone.account, { refresh: false });
  return { ...phone, messageId };
}

test('updates the saved unread count after a read', async () => {
  const { account, messageId } = await signInWithMessage();

  await messagesRecord.markItemsRead(account, [messageId]);

  expect(homeRecord.readSaved(account)?.data.unreadMessageCount).toBe(0);
});

test('sends a read that was made offline after a restart', async () => {
  const { account, device, messageId } = await signInWithMessage();
  vi.spyOn(account.api, 'sendRequest').mockRejectedValue(new ApiError('offline'));
  await messagesRecord.markItemsRead(account, [messageId]);
  stopAllServices();
  const { services } = await startServices(backend.serverUrl, device);
  const restoredAccount = services.session.store.getState().account as Account;

  await messagesRecord.sendReadMarks(restoredAccount);

  const { data: home } = await homeRecord.fetchLatest(restoredAccount, { refresh: false });
  expect(home.unreadMessageCount).toBe(0);
});

test('does not let a withdrawn message block the reads after it', async () => {
  const { account, messageId } = await signInWithMessage();

  await messagesRecord.markItemsRead(account, ['withdrawn', messageId]);

  expect(messagesRecord.listUnsentIds(account)).toEqual([]);
});
