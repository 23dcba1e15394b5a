import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { MAX_FILE_BYTES, MEGABYTE } from '@bluewren/contract/files';
import { expect, test } from 'vitest';
import { createFileClient } from '../../../test/support/fileClient';
import { createPdfBytes } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { enqueueJob } from '../jobs/job';
import { deleteUnattachedFilesJob } from './cleanUpJob';

const backend = await startSuiteBackend({ environment: { LOG_LEVEL: 'silent' } });
const { database } = backend.server;

async function registerWithFile(bytes = createPdfBytes()) {
  const customer = await backend.registerFamily('empty');
  const files = createFileClient(backend.serverUrl, customer.token);
  return { ...customer, files, bytes, fileKey: await files.storeFile(bytes) };
}

function listChunks(fileKey: string) {
  return database.selectFrom('file_chunks').selectAll().where('file_key', '=', fileKey).execute();
}

async function setFileAge(fileKey: string, ageDays: number) {
  const createdAt = new Date(Date.now() - ageDays * 24 * 60 * 60_000);
  await database
    .updateTable('files')
    .set({ created_at: createdAt })
    .where('key', '=', fileKey)
    .execute();
}

test.each([2000, MEGABYTE, MEGABYTE + 1, MAX_FILE_BYTES])(
  'returns a PDF of %i bytes unchanged',
  async (sizeBytes) => {
    const { files, bytes, fileKey } = await registerWithFile(createPdfBytes(sizeBytes));

    const response = await files.getFile(fileKey);

    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(response.bytes.equals(bytes)).toBe(true);
  },
);

test('stores no plaintext', async () => {
  const { bytes, fileKey } = await registerWithFile();

  const [chunk] = await listChunks(fileKey);

  expect(chunk?.ciphertext.includes(bytes.subarray(0, 16))).toBe(false);
});

test('refuses to serve a chunk that was copied from another file', async () => {
  const victim = await registerWithFile();
  const { files, fileKey } = await registerWithFile();
  const [victimChunk] = await listChunks(victim.fileKey);
  await database
    .updateTable('file_chunks')
    .set({ ciphertext: victimChunk?.ciphertext })
    .where('file_key', '=', fileKey)
    .execute();

  const response = await files.getFile(fileKey);

  expect(response.status).toBe(500);
  expect(JSON.parse(response.bytes.toString())).toEqual({ reason: expect.any(String) });
});

test('deletes a file together with its chunks', async () => {
  const { api, files, fileKey } = await registerWithFile();

  await api.delete(`/files/${fileKey}`);

  expect((await files.getFile(fileKey)).status).toBe(404);
  expect(await listChunks(fileKey)).toEqual([]);
});

test('requires a session token to download', async () => {
  const { fileKey } = await registerWithFile();

  expect((await backend.publicApi.get(`/files/${fileKey}`)).status).toBe(401);
});

test.each([1, 5 * MEGABYTE])(
  'refuses a file %i bytes over 20 MB, stating the limit',
  async (excessBytes) => {
    const { files } = await registerWithFile();

    const response = await files.postFile(createPdfBytes(MAX_FILE_BYTES + excessBytes));

    expect(response).toEqual({ status: 413, body: { reason: expect.stringContaining('20 MB') } });
  },
);

test('refuses an oversized upload from its headers, before any of the body is sent', async () => {
  const { token } = await registerWithFile();
  const upload = request(`${backend.serverUrl}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': 100 * MEGABYTE,
    },
  });

  upload.flushHeaders();
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  response.destroy();

  expect(response.statusCode).toBe(413);
});

test('refuses more uploads once unattached files reach their limit', async () => {
  const { files, fileKey } = await registerWithFile();
  await database
    .updateTable('files')
    .set({ size_bytes: 1000 * MEGABYTE })
    .where('key', '=', fileKey)
    .execute();

  const response = await files.postFile(createPdfBytes());

  expect(response).toEqual({ status: 413, body: { reason: expect.stringContaining('1000 MB') } });
});

const MULTIPART_TYPE = 'multipart/form-data; boundary=x';
const createPart = (disposition: string) =>
  `--x\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n%PDF-1.7`;

test.each([
  ['a JSON body', 'application/json', '{}'],
  ['no boundary', 'multipart/form-data', 'x'],
  ['an empty body', MULTIPART_TYPE, ''],
  ['no parts', MULTIPART_TYPE, '--x--\r\n'],
  ['a text field only', MULTIPART_TYPE, `${createPart('name="file"')}\r\n--x--`],
  ['another field name', MULTIPART_TYPE, `${createPart('name="page"; filename="a"')}\r\n--x--`],
  ['a truncated part', MULTIPART_TYPE, createPart('name="file"; filename="a"')],
])('responds 400 to an upload with %s', async (_description, contentType, body) => {
  const { token } = await registerWithFile();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };

  const response = await fetch(`${backend.serverUrl}/files`, { method: 'POST', headers, body });

  expect(response.status).toBe(400);
});

test('clears only the files that are unattached after 7 days', async () => {
  const { api, files, fileKey: expiredKey } = await registerWithFile();
  const recentKey = await files.storeFile(createPdfBytes());
  const attachedKey = await files.storeFile(createPdfBytes());
  await api.post('/vault', { fileKey: attachedKey, title: 'Lease' });
  await setFileAge(expiredKey, 7.01);
  await setFileAge(recentKey, 6.99);
  await setFileAge(attachedKey, 400);

  await enqueueJob(database, deleteUnattachedFilesJob, {});

  await expect.poll(async () => (await files.getFile(expiredKey)).status).toBe(404);
  expect((await files.getFile(recentKey)).status).toBe(200);
  expect((await files.getFile(attachedKey)).status).toBe(200);
});
