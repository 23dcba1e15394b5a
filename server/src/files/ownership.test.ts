import { expect, test } from 'vitest';
import type { JsonClient } from '../../../test/support/backendClient';
import { createFileClient } from '../../../test/support/fileClient';
import { createPdfBytes, postVaultFile } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

// Both families come from one template, so the gateway gives their letters the same ids.
const owner = await backend.registerFamily();
const otherCustomer = await backend.registerFamily();
await otherCustomer.api.get('/letters');

const ownerFiles = createFileClient(backend.serverUrl, owner.token);
const [openedLetter, unopenedLetter] = (await owner.api.get('/letters')).body.items;
const letterItem = (await owner.api.post('/vault', { letterId: openedLetter.id })).body;
const uploadedItem = (await postVaultFile(backend.serverUrl, owner)).body;

const ownerFileKeys: string[] = [
  await ownerFiles.storeFile(createPdfBytes()),
  ...[openedLetter, unopenedLetter, letterItem, uploadedItem].map(({ fileKey }) => fileKey),
];
const ownerIds: string[] = [
  ...ownerFileKeys,
  ...[openedLetter, unopenedLetter, letterItem, uploadedItem].map(({ id }) => id),
];
const malformedIds = ['1', 'L000006', "' or 1=1", '../vault', '\0'];

const toPath = encodeURIComponent;
const requestsByRoute = {
  'GET /files/{id}': (api, id) => api.get(`/files/${toPath(id)}`),
  'DELETE /files/{id}': (api, id) => api.delete(`/files/${toPath(id)}`),
  'POST /letters/{id}/read': (api, id) => api.post(`/letters/${toPath(id)}/read`),
  'POST /vault {fileKey}': (api, id) => api.post('/vault', { fileKey: id, title: 'Mine' }),
  'POST /vault {letterId}': (api, id) => api.post('/vault', { letterId: id }),
  'PATCH /vault/{id}': (api, id) =>
    api.sendRequest('PATCH', `/vault/${toPath(id)}`, { title: 'Mine' }),
  'DELETE /vault/{id}': (api, id) => api.delete(`/vault/${toPath(id)}`),
} satisfies Record<string, (api: JsonClient, id: string) => unknown>;

test.each(Object.entries(requestsByRoute))(
  '%s responds 404 to every id of another customer',
  async (_route, sendRequest) => {
    const responses = await Promise.all(ownerIds.map((id) => sendRequest(otherCustomer.api, id)));

    expect(responses.map(({ status }) => status)).toEqual(ownerIds.map(() => 404));
  },
);

test.each(Object.entries(requestsByRoute))(
  '%s responds 404 to a malformed id',
  async (_route, sendRequest) => {
    const responses = await Promise.all(malformedIds.map((id) => sendRequest(owner.api, id)));

    expect(responses.map(({ status }) => status)).toEqual(malformedIds.map(() => 404));
  },
);

test('the owner can download every one of those files', async () => {
  const responses = await Promise.all(ownerFileKeys.map(ownerFiles.getFile));

  expect(responses.map(({ status }) => status)).toEqual(ownerFileKeys.map(() => 200));
});

test('a vault lists no items of another customer', async () => {
  expect((await otherCustomer.api.get('/vault')).body.items).toEqual([]);
});
