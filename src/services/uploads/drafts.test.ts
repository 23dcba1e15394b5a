import { expect, test } from 'vitest';
import { createTestDevice } from '../../../test/support/device/createTestDevice';
import type { Account } from '../session/account';
import { JsonStore } from '../storage/JsonStore';
import { createDraftFileKeys } from './drafts';

function findFileKeyAfter(dayCount: number) {
  const { storage, clock } = createTestDevice();
  const account = {
    store: new JsonStore(storage.openStore('account')),
    clock,
  } as unknown as Account;
  createDraftFileKeys(account, '/birth-proofs').saveFileKey('uploads/page.jpg', 'file-key');
  clock.offsetMs = dayCount * 24 * 60 * 60_000;
  return createDraftFileKeys(account, '/birth-proofs').findFileKey('uploads/page.jpg');
}

test('reuses the file key of a page that was sent 5 days ago', () => {
  expect(findFileKeyAfter(5)).toBe('file-key');
});

test('forgets the file key of a page that the server has cleared after 7 days', () => {
  expect(findFileKeyAfter(7)).toBeUndefined();
});
