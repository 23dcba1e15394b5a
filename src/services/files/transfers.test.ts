import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createPdfBytes } from '../../../test/support/storedFileFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { startSignedInServices, stopAllServices } from '../../../test/support/testServices';
import type { TransferRequest } from '../../device/file';
import { downloadFile } from './downloadFile';
import { uploadFile } from './uploadFile';

const backend = await startSuiteBackend();

const PDF_BYTES = createPdfBytes();
const PDF_HEADERS = { 'content-type': 'application/pdf', 'content-length': PDF_BYTES.length };
const REMOTE_FILE = { fileKey: 'unknown', mime: 'application/pdf' } as const;

afterEach(() => {
  vi.useRealTimers();
  stopAllServices();
});

async function signIn() {
  return startSignedInServices(backend.serverUrl, await backend.createFamily('empty'));
}

async function signInWithUpload() {
  const phone = await signIn();
  await phone.device.files.writeBytes('page.pdf', PDF_BYTES);
  return { ...phone, storedFile: await uploadFile(phone.services, phone.account, 'page.pdf') };
}

/** Signs in, and directs file transfers to a server that answers with `writeResponse`. */
async function signInWithFaultyServer(writeResponse: (response: ServerResponse) => void) {
  const server = createServer((_request, response) => writeResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const phone = await signIn();
  return {
    ...phone,
    services: { ...phone.services, config: { ...phone.services.config, apiUrl } },
  };
}

function writeSignInPage(response: ServerResponse) {
  response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Free Wi-Fi</h1>');
}

/** Starts an upload, on fake timers, that ends only when it is aborted. */
async function startStalledUpload() {
  const { services, account, device } = await signInWithUpload();
  const sendRequest = vi
    .spyOn(device.transfers, 'uploadFile')
    .mockImplementation(({ signal }) =>
      once(signal, 'abort').then(() => Promise.reject(signal.reason)),
    );
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const failure = uploadFile(services, account, 'page.pdf').catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(0);
  return { failure, request: sendRequest.mock.lastCall?.[0] as TransferRequest };
}

test('downloads the bytes that were uploaded', async () => {
  const { services, account, device, storedFile } = await signInWithUpload();

  const path = await downloadFile(services, account, storedFile);

  expect(await device.files.readBytes(path)).toEqual(PDF_BYTES);
});

test('downloads a file only once', async () => {
  const { services, account, device, storedFile } = await signInWithUpload();
  const sendRequest = vi.spyOn(device.transfers, 'downloadFile');

  await downloadFile(services, account, storedFile);
  await downloadFile(services, account, storedFile);

  expect(sendRequest).toHaveBeenCalledOnce();
});

test('refreshes an expired token and repeats the download', async () => {
  const { services, account, device, storedFile } = await signInWithUpload();
  backend.setClockOffset(24 * 60 * 60_000);

  const path = await downloadFile(services, account, storedFile);

  expect(await device.files.readBytes(path)).toEqual(PDF_BYTES);
});

test('caches nothing when a download answers 404', async () => {
  const { services, account, device } = await signIn();

  await expect(downloadFile(services, account, REMOTE_FILE)).rejects.toMatchObject({
    kind: 'notFound',
  });

  expect(device.files.contents.size).toBe(0);
});

test('caches nothing when a download stops halfway', async () => {
  const { services, account, device } = await signInWithFaultyServer((response) => {
    response
      .writeHead(200, PDF_HEADERS)
      .write(PDF_BYTES.subarray(0, 1000), () => response.destroy());
  });

  await expect(downloadFile(services, account, REMOTE_FILE)).rejects.toMatchObject({
    kind: 'offline',
  });

  expect(device.files.contents.size).toBe(0);
});

test('does not cache a captive portal’s page as the file', async () => {
  const { services, account, device } = await signInWithFaultyServer(writeSignInPage);

  await expect(downloadFile(services, account, REMOTE_FILE)).rejects.toMatchObject({
    kind: 'unavailable',
  });

  expect(device.files.contents.size).toBe(0);
});

test('does not take a captive portal’s page for a successful upload', async () => {
  const { services, account, device } = await signInWithFaultyServer(writeSignInPage);
  await device.files.writeBytes('page.pdf', PDF_BYTES);

  await expect(uploadFile(services, account, 'page.pdf')).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

test('a sign-out stops a download and leaves no part of it', async () => {
  const { services, account, device } = await signInWithFaultyServer((response) => {
    response.writeHead(200, PDF_HEADERS).write(PDF_BYTES.subarray(0, 1000));
  });
  const failure = downloadFile(services, account, REMOTE_FILE).catch((error: unknown) => error);
  await expect.poll(() => device.files.contents.size).toBe(1);

  await services.session.signOut('requested');

  expect(await failure).toMatchObject({ kind: 'aborted' });
  expect(device.files.contents.size).toBe(0);
});

test('times out after 15 s without progress', async () => {
  const { failure } = await startStalledUpload();

  await vi.advanceTimersByTimeAsync(15_000);

  expect(await failure).toMatchObject({ kind: 'timeout' });
});

test('does not time out while a slow transfer makes progress', async () => {
  const { request } = await startStalledUpload();

  for (let sentBytes = 1; sentBytes <= 10; sentBytes += 1) {
    await vi.advanceTimersByTimeAsync(14_000);
    request.onProgress(sentBytes, 100);
  }

  expect(request.signal.aborted).toBe(false);
});
