import { MAX_VAULT_BYTES } from '@bluewren/contract/vault';
import { expect, test } from 'vitest';
import { createFileClient } from '../../../test/support/fileClient';
import { createPdfBytes, postVaultFile } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { attachFile } from '../files/attachments';

const backend = await startSuiteBackend();
const { serverUrl } = backend;

async function registerCustomer() {
  const customer = await backend.registerFamily();
  const [letter] = (await customer.api.get('/letters')).body.items;
  const listItems = async () => (await customer.api.get('/vault')).body.items;
  return { ...customer, letter, listItems, files: createFileClient(serverUrl, customer.token) };
}

async function registerWithFreeBytes(freeBytes: number) {
  const customer = await registerCustomer();
  const { fileKey } = (await postVaultFile(serverUrl, customer)).body;
  await backend.server.database
    .updateTable('files')
    .set({ size_bytes: MAX_VAULT_BYTES - freeBytes })
    .where('key', '=', fileKey)
    .execute();
  return customer;
}

test.each(['Свидетельство 100% #1.pdf', '<b>x</b>', '李明'])(
  'keeps the title %s unchanged',
  async (title) => {
    const customer = await registerCustomer();

    await postVaultFile(serverUrl, customer, { title });

    expect(await customer.listItems()).toMatchObject([
      { title, mime: 'application/pdf', sizeBytes: 2000 },
    ]);
  },
);

test.each(['', '   ', 'a\0b', 'x'.repeat(256)])('refuses the invalid title %#', async (title) => {
  const response = await postVaultFile(serverUrl, await registerCustomer(), { title });

  expect(response.status).toBe(400);
});

test.each([undefined, {}, [], { fileKey: 'a' }, { fileKey: 'a', title: 'b', letterId: 'c' }])(
  'responds 400 to the body %j',
  async (body) => {
    const { api } = await registerCustomer();

    expect((await api.post('/vault', body)).status).toBe(400);
  },
);

test('creates one item when the same file is added twice', async () => {
  const customer = await registerCustomer();
  const { body: item } = await postVaultFile(serverUrl, customer);

  await customer.api.post('/vault', { fileKey: item.fileKey, title: item.title });

  expect(await customer.listItems()).toEqual([item]);
});

test('creates one item when a letter is saved twice at once', async () => {
  const { api, letter, listItems } = await registerCustomer();

  const responses = await Promise.all(
    [1, 2].map(() => api.post('/vault', { letterId: letter.id })),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await listItems()).toMatchObject([{ title: letter.subject, letterId: letter.id }]);
});

test.each(['letterId', 'fileKey'])(
  'deleting a letter that was saved by %s removes the stored copy and leaves the letter',
  async (field) => {
    const { api, files, letter } = await registerCustomer();
    const { body: item } = await api.post('/vault', { [field]: letter.id, title: 'Copy' });

    await api.delete(`/vault/${item.id}`);

    expect((await files.getFile(item.fileKey)).status).toBe(404);
    expect((await files.getFile(letter.fileKey)).status).toBe(200);
  },
);

test('deleting a stored file removes its item', async () => {
  const customer = await registerCustomer();
  const { body: item } = await postVaultFile(serverUrl, customer);

  await customer.api.delete(`/files/${item.fileKey}`);

  expect(await customer.listItems()).toEqual([]);
});

test('refuses a file that was sent to the agency', async () => {
  const { api, files } = await registerCustomer();
  const { body: file } = await files.postFile(createPdfBytes());
  await attachFile(backend.server.database, file, 'upload');

  const response = await api.post('/vault', { fileKey: file.fileKey, title: 'Lease' });

  expect(response.status).toBe(422);
});

test('renames only the given item', async () => {
  const customer = await registerCustomer();
  const { body: item } = await postVaultFile(serverUrl, customer, { title: 'Scan' });
  await postVaultFile(serverUrl, customer, { title: 'Payslip' });

  await customer.api.sendRequest('PATCH', `/vault/${item.id}`, { title: ' Lease\n2026 ' });

  expect(await customer.listItems()).toMatchObject([{ title: 'Payslip' }, { title: 'Lease 2026' }]);
});

test('keeps items after a sign-out', async () => {
  const customer = await registerCustomer();
  const { body: item } = await postVaultFile(serverUrl, customer);

  await backend.publicApi.post('/auth/sign-out', { refreshToken: customer.refreshToken });
  const { api } = await backend.registerDevice(customer);

  expect((await api.get('/vault')).body.items).toEqual([item]);
});

test('refuses a letter that would take the vault over 500 MB, stating the limit', async () => {
  const { api, letter } = await registerWithFreeBytes(100);

  const response = await api.post('/vault', { letterId: letter.id });

  expect(response).toMatchObject({
    status: 413,
    body: { reason: expect.stringContaining('500 MB') },
  });
});

test('accepts one of two concurrent files when only one fits', async () => {
  const { api, files } = await registerWithFreeBytes(2000);
  const fileKeys = await Promise.all([1, 2].map(() => files.storeFile(createPdfBytes(2000))));

  const responses = await Promise.all(
    fileKeys.map((fileKey) => api.post('/vault', { fileKey, title: 'Lease' })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 413]);
});
