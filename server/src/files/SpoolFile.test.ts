import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createFileClient } from '../../../test/support/fileClient';
import { createPdfBytes } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { sumFileBytes } from './attachments';

const backend = await startSuiteBackend();

const spoolDirectory = await mkdtemp(path.join(tmpdir(), 'bluewren-spool-'));
vi.stubEnv('TMPDIR', spoolDirectory);
afterAll(() => rm(spoolDirectory, { recursive: true }));

async function readSpooledBytes() {
  const names = await readdir(spoolDirectory);
  return Buffer.concat(
    await Promise.all(names.map((name) => readFile(path.join(spoolDirectory, name)))),
  );
}

/** Sends the first part of an upload, and waits until the server has spooled it. */
async function startPartialUpload() {
  const { token, customerId } = await backend.registerFamily('empty');
  const upload = request(`${backend.serverUrl}/files`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
  });
  // Destroying a request before its response emits ECONNRESET.
  upload.on('error', () => undefined);
  onTestFinished(() => void upload.destroy());
  upload.write('--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
  upload.write('%PDF-1.7 payslip '.repeat(1000));
  await expect.poll(async () => (await readSpooledBytes()).length).toBeGreaterThan(10_000);
  return { upload, customerId };
}

test('deletes the spool file of a completed upload', async () => {
  const { token } = await backend.registerFamily('empty');

  await createFileClient(backend.serverUrl, token).storeFile(createPdfBytes());

  expect(await readdir(spoolDirectory)).toEqual([]);
});

test('keeps nothing of an upload whose connection drops', async () => {
  const { upload, customerId } = await startPartialUpload();

  upload.destroy();

  await expect.poll(() => readdir(spoolDirectory)).toEqual([]);
  expect(await sumFileBytes(backend.server.database, customerId, null)).toBe(0);
});

test('writes no plaintext to disk', async () => {
  await startPartialUpload();

  expect((await readSpooledBytes()).includes('payslip')).toBe(false);
});
