import { describe, expect, test } from 'vitest';
import type { NetworkFault } from '../../../test/support/faultyNetwork';
import { runFileCleanUp } from '../../../test/support/fileCleanUp';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { UploadPhone } from '../../../test/support/UploadPhone';
import { listCachedFileKeys } from '../files/fileCache';
import { receiptsRecord } from '../submissions/receiptsRecord';

const backend = await startSuiteBackend();

const PAGE_ROUTE = 'POST /files';
const SUBMISSION_ROUTE = 'POST /document-uploads';

function setRouteFault(phone: UploadPhone, faultyRoute: string, fault: NetworkFault | undefined) {
  phone.network.chooseFault = (route) => (route === faultyRoute ? fault : undefined);
}

/** Lets the pages before `pageNumber` through, and applies `fault` to that page. */
function setPageFault({ network }: UploadPhone, pageNumber: number, fault: NetworkFault) {
  network.chooseFault = (route) =>
    route === PAGE_ROUTE && network.countAnswers(PAGE_ROUTE) === pageNumber - 1 ? fault : undefined;
}

async function exhaustTries(phone: UploadPhone) {
  await phone.skipBackoffs(4);
  return phone.waitForFailure();
}

describe('interruptions', () => {
  test('10 pages, cut off at every page with a restart between, arrive once and in order', async () => {
    const phone = await UploadPhone.start(backend);
    setPageFault(phone, 1, 'cutRequest');
    const expectedDigests = await phone.queuePhotos(10);

    for (let pageNumber = 1; pageNumber <= 10; pageNumber += 1) {
      await phone.waitForBackoff();
      expect(Object.keys(phone.listUploads()[0].fileKeysByPath)).toHaveLength(pageNumber - 1);
      setPageFault(phone, pageNumber + 1, 'cutRequest');
      await phone.restartApp();
    }
    await phone.waitForEmptyQueue();

    expect(await phone.listAcceptedDigests()).toEqual([expectedDigests]);
  });

  test('after the app is killed at page 3, pages 1 and 2 are not sent again', async () => {
    const phone = await UploadPhone.start(backend);
    setPageFault(phone, 3, 'hang');
    await phone.queuePhotos(4);
    await expect.poll(() => phone.network.hangingRequestCount).toBe(1);

    phone.services.stop();
    setRouteFault(phone, PAGE_ROUTE, undefined);
    await phone.restartApp();
    await phone.waitForEmptyQueue();

    expect(phone.network.countAnswers(PAGE_ROUTE)).toBe(4);
  });

  test('a lost answer and a restart make one submission', async () => {
    const phone = await UploadPhone.start(backend);
    setRouteFault(phone, SUBMISSION_ROUTE, 'dropResponse');
    const expectedDigests = await phone.queuePhotos(2);
    await phone.waitForBackoff();

    setRouteFault(phone, SUBMISSION_ROUTE, undefined);
    await phone.restartApp();
    await phone.waitForEmptyQueue();

    expect(await phone.listAcceptedDigests()).toEqual([expectedDigests]);
  });

  test('a key that the server has voided is replaced', async () => {
    const phone = await UploadPhone.start(backend);
    await backend.setFault(phone.login.crn, 'down');
    const expectedDigests = await phone.queuePhotos(1);
    await phone.waitForBackoff();
    await backend.setFault(phone.login.crn, 'none');
    const { data } = await receiptsRecord.fetchLatest(phone.account, { refresh: false });
    expect(data.items).toMatchObject([{ status: 'notSent' }]);

    await phone.skipBackoffs(1);
    await phone.waitForEmptyQueue();

    expect(await phone.listAcceptedDigests()).toEqual([expectedDigests]);
  });

  test('pages that the server cleared after 7 days are sent again', async () => {
    const phone = await UploadPhone.start(backend);
    setPageFault(phone, 3, 'cutRequest');
    const expectedDigests = await phone.queuePhotos(3);
    await phone.waitForBackoff();
    await runFileCleanUp(backend, 8);

    setRouteFault(phone, PAGE_ROUTE, undefined);
    await phone.skipBackoffs(1);
    await phone.waitForEmptyQueue();

    expect(phone.network.countAnswers(PAGE_ROUTE)).toBe(6);
    expect(await phone.listAcceptedDigests()).toEqual([expectedDigests]);
  });
});

describe('tries', () => {
  test('an hour offline, with restarts, spends no try', async () => {
    const phone = await UploadPhone.start(backend);
    await phone.setOffline(true);
    await phone.queuePhotos(1);

    for (let minuteCount = 10; minuteCount <= 60; minuteCount += 10) {
      phone.device.clock.offsetMs = minuteCount * 60_000;
      await phone.restartApp();
      await expect.poll(() => phone.services.connectivity.isOnline()).toBe(false);
    }

    expect(phone.listUploads()).toMatchObject([{ failedTryCount: 0, failure: null }]);
  });

  test('a pending upload is sent on reconnection', async () => {
    const phone = await UploadPhone.start(backend);
    await phone.setOffline(true);
    const expectedDigests = await phone.queuePhotos(3);

    await phone.setOffline(false);
    await phone.waitForEmptyQueue();

    expect(await phone.listAcceptedDigests()).toEqual([expectedDigests]);
  });

  test('5 tries are 2, 4, 8 and 16 seconds apart, and then the upload fails', async () => {
    const phone = await UploadPhone.start(backend);
    await backend.setFault(phone.login.crn, 'down');
    await phone.queuePhotos(1);

    const { failure } = await exhaustTries(phone);

    expect(failure).toEqual({ cause: 'triesExhausted' });
    expect(phone.retryDelaysMs).toEqual([2000, 4000, 8000, 16_000]);
    expect(phone.network.countAnswers(SUBMISSION_ROUTE)).toBe(5);
  });

  test('a failed upload keeps its pages across a restart, and Retry sends it', async () => {
    const phone = await UploadPhone.start(backend);
    setRouteFault(phone, PAGE_ROUTE, 'cutRequest');
    const expectedDigests = await phone.queuePhotos(2);
    const { id } = await exhaustTries(phone);
    setRouteFault(phone, PAGE_ROUTE, undefined);
    await phone.restartApp();

    phone.queue.retryUpload(id);
    await phone.waitForEmptyQueue();

    expect(await phone.listAcceptedDigests()).toEqual([expectedDigests]);
  });

  test('each page that arrives resets the backoff', async () => {
    const phone = await UploadPhone.start(backend);
    setPageFault(phone, 1, 'cutRequest');
    await phone.queuePhotos(2);
    await phone.waitForBackoff();

    setPageFault(phone, 2, 'cutRequest');
    await phone.skipBackoffs(1);
    await phone.waitForBackoff();

    expect(phone.retryDelaysMs).toEqual([2000, 2000]);
  });

  test('a refusal fails at once with the reason', async () => {
    const phone = await UploadPhone.start(backend);
    await backend.setFault(phone.login.crn, 'reject');
    await phone.queuePhotos(1);

    const { failure } = await phone.waitForFailure();

    expect(failure).toEqual({
      cause: 'refused',
      reason: expect.stringContaining('being reviewed'),
    });
    expect(phone.retryDelaysMs).toEqual([]);
  });

  test('an upload with a missing page fails without blocking the next one', async () => {
    const phone = await UploadPhone.start(backend);
    await phone.setOffline(true);
    await phone.queuePhotos(2);
    const expectedDigests = await phone.queuePhotos(1);
    await phone.device.files.deletePath(phone.listUploads()[0].content.documents[1].path);

    await phone.setOffline(false);

    await expect.poll(() => phone.listAcceptedDigests()).toEqual([expectedDigests]);
    expect(phone.listUploads()[0].failure).toMatchObject({
      key: 'pages.missing',
      params: { pageNumber: 2 },
    });
  });
});

describe('leaving the queue', () => {
  test('submitted pages move to the file cache', async () => {
    const phone = await UploadPhone.start(backend);
    await phone.queuePhotos(2);

    await phone.waitForEmptyQueue();

    expect(await phone.listPageFiles()).toEqual([]);
    expect((await listCachedFileKeys(phone.device.files)).size).toBe(2);
  });

  test('a failed upload is completed when the receipts show that it was accepted', async () => {
    const phone = await UploadPhone.start(backend);
    setRouteFault(phone, SUBMISSION_ROUTE, 'dropResponse');
    await phone.queuePhotos(1);
    await exhaustTries(phone);
    const { data } = await receiptsRecord.fetchLatest(phone.account, { refresh: false });

    await phone.queue.applyReceipts(data.items);

    expect(phone.listUploads()).toEqual([]);
  });

  test('removal cancels the transfer and deletes the pages', async () => {
    const phone = await UploadPhone.start(backend);
    setRouteFault(phone, PAGE_ROUTE, 'hang');
    await phone.queuePhotos(2);

    expect(await phone.queue.removeUpload(phone.listUploads()[0].id)).toBe('removed');

    expect(phone.listUploads()).toEqual([]);
    expect(await phone.listPageFiles()).toEqual([]);
  });

  test('removal reports an upload that the agency had already accepted', async () => {
    const phone = await UploadPhone.start(backend);
    setRouteFault(phone, SUBMISSION_ROUTE, 'dropResponse');
    await phone.queuePhotos(1);
    await phone.waitForBackoff();

    expect(await phone.queue.removeUpload(phone.listUploads()[0].id)).toBe('alreadySubmitted');
  });

  test('removal keeps an upload whose outcome cannot be checked', async () => {
    const phone = await UploadPhone.start(backend);
    setRouteFault(phone, SUBMISSION_ROUTE, 'dropResponse');
    await phone.queuePhotos(1);
    await phone.waitForBackoff();
    await phone.setOffline(true);

    const removal = phone.queue.removeUpload(phone.listUploads()[0].id);

    await expect(removal).rejects.toMatchObject({ kind: 'offline' });
    expect(phone.listUploads()).toHaveLength(1);
  });
});
