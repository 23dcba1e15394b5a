import { MEGABYTE } from '@bluewren/contract/files';
import type { Letter } from '@bluewren/contract/letters';
import { MAX_VAULT_BYTES, type VaultItem } from '@bluewren/contract/vault';
import { afterEach, expect, test, vi } from 'vitest';
import { createPdfBytes } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { startSignedInServices, stopAllServices } from '../../../test/support/testServices';
import { ApiError } from '../api/ApiError';
import { downloadFile } from '../files/downloadFile';
import { getCachePath } from '../files/paths';
import { getLetterFile, lettersRecord } from '../letters/lettersRecord';
import { prefetchRecord } from '../records/recordQueries';
import { deleteUnlistedCopies, selectAutomaticDownloads } from './offlineCopies';
import { deleteVaultItem, saveLetterToVault } from './vaultChanges';
import { VaultDraft } from './VaultDraft';
import { updateVaultItems, vaultRecord } from './vaultRecord';

const backend = await startSuiteBackend();

const DOCUMENT = { bytes: createPdfBytes(), mime: 'application/pdf', name: 'Lease.pdf' } as const;

afterEach(stopAllServices);

async function signIn() {
  const phone = await startSignedInServices(backend.serverUrl, await backend.createFamily());
  await prefetchRecord(phone.account, vaultRecord);
  return {
    ...phone,
    createDraft: () => VaultDraft.createDraft(phone.services, phone.account, DOCUMENT),
    restoreDraft: () => VaultDraft.restoreDraft(phone.services, phone.account),
    listSavedItems: () => vaultRecord.readSaved(phone.account)?.data.items,
    listPaths: () => [...phone.device.files.contents.keys()],
  };
}

async function signInWithItem() {
  const phone = await signIn();
  return { ...phone, item: await (await phone.createDraft()).saveItem('Lease') };
}

test('an added document is listed and cached without a download', async () => {
  const { item, listSavedItems, listPaths } = await signInWithItem();

  expect(listSavedItems()).toEqual([item]);
  expect(listPaths()).toEqual([getCachePath(item)]);
});

test('a draft can be saved again after its upload fails', async () => {
  const { device, createDraft, listSavedItems } = await signIn();
  const draft = await createDraft();
  vi.spyOn(device.transfers, 'uploadFile').mockRejectedValueOnce(new Error('Connection reset'));
  await expect(draft.saveItem('Lease')).rejects.toMatchObject({ kind: 'offline' });

  await draft.saveItem('Lease');

  expect(listSavedItems()).toMatchObject([{ title: 'Lease' }]);
});

test('a repeated save does not upload the file again', async () => {
  const { device, account, createDraft } = await signIn();
  const draft = await createDraft();
  const upload = vi.spyOn(device.transfers, 'uploadFile');
  vi.spyOn(account.api, 'sendRequest').mockRejectedValueOnce(new ApiError('timeout'));
  await expect(draft.saveItem('Lease')).rejects.toMatchObject({ kind: 'timeout' });

  await draft.saveItem('Lease');

  expect(upload).toHaveBeenCalledOnce();
});

test('a restored draft whose earlier response was lost adds no second item', async () => {
  const { account, createDraft, restoreDraft } = await signIn();
  const sendRequest = account.api.sendRequest.bind(account.api);
  vi.spyOn(account.api, 'sendRequest').mockImplementationOnce(async (request) => {
    await sendRequest(request);
    throw new ApiError('timeout');
  });
  await expect((await createDraft()).saveItem('Lease')).rejects.toMatchObject({ kind: 'timeout' });

  const item = await restoreDraft()?.saveItem('Lease');

  expect((await sendRequest({ path: '/vault' })).body).toMatchObject({ items: [item] });
});

test('a saved document leaves no draft', async () => {
  const { restoreDraft } = await signInWithItem();

  expect(restoreDraft()).toBeNull();
});

test('a discarded draft leaves nothing on the phone', async () => {
  const { createDraft, restoreDraft, listPaths } = await signIn();

  await (await createDraft()).discardDraft();

  expect(restoreDraft()).toBeNull();
  expect(listPaths()).toEqual([]);
});

test('a new draft replaces the file of the earlier one', async () => {
  const { createDraft, listPaths } = await signIn();
  await createDraft();

  const draft = await createDraft();

  expect(listPaths()).toEqual([draft.fields.path]);
});

test('a save that finishes after its draft was discarded keeps the next draft', async () => {
  const { account, createDraft, restoreDraft } = await signIn();
  const firstDraft = await createDraft();
  const sendRequest = account.api.sendRequest.bind(account.api);
  vi.spyOn(account.api, 'sendRequest').mockImplementationOnce(async (request) => {
    await firstDraft.discardDraft();
    await createDraft();
    return sendRequest(request);
  });

  await firstDraft.saveItem('Lease');

  expect(restoreDraft()?.fields).toMatchObject({ title: 'Lease.pdf', fileKey: null });
});

test('a sign-out deletes the draft’s file', async () => {
  const { services, createDraft, listPaths } = await signIn();
  await createDraft();

  await services.session.signOut('requested');

  expect(listPaths()).toEqual([]);
});

test('refuses a document that does not fit the vault before uploading it', async () => {
  const { account, item, createDraft } = await signInWithItem();
  await updateVaultItems(account, () => [{ ...item, sizeBytes: MAX_VAULT_BYTES }]);

  await expect(createDraft()).rejects.toMatchObject({ key: 'vault.full', params: { limit: 500 } });
});

test('deleting a saved letter removes the vault’s copy and keeps the letter’s', async () => {
  const { services, device, account, listPaths } = await signIn();
  const letters = await lettersRecord.fetchLatest(account, { refresh: false });
  const letter = letters.data.items[0] as Letter;
  const letterPath = await downloadFile(services, account, getLetterFile(letter));
  const item = await saveLetterToVault(device, account, letter);
  expect(listPaths()).toEqual([letterPath, getCachePath(item)]);

  await deleteVaultItem(device, account, item);

  expect(listPaths()).toEqual([letterPath]);
});

test('deleting an item that another phone has already deleted succeeds', async () => {
  const { device, account, item, listSavedItems } = await signInWithItem();
  await account.api.sendRequest({ method: 'DELETE', path: `/vault/${item.id}` });

  await deleteVaultItem(device, account, item);

  expect(listSavedItems()).toEqual([]);
});

test('deletes the copy of an item that is no longer listed', async () => {
  const { services, account, item, listPaths } = await signInWithItem();
  await deleteUnlistedCopies(services, account, [item]);

  await deleteUnlistedCopies(services, account, []);

  expect(listPaths()).toEqual([]);
});

test('a sign-out deletes the copies on the phone', async () => {
  const { services, listPaths } = await signInWithItem();

  await services.session.signOut('requested');

  expect(listPaths()).toEqual([]);
});

test('downloads at most 5 MB without being asked, smallest items first', () => {
  const items = [20, 2, 1, 2, 3].map((size) => ({ sizeBytes: size * MEGABYTE }) as VaultItem);

  const selectedItems = selectAutomaticDownloads(items);

  expect(selectedItems.map(({ sizeBytes }) => sizeBytes / MEGABYTE)).toEqual([1, 2, 2]);
});
