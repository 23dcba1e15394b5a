import type { Payment } from '@bluewren/contract/payments';
import { afterEach, expect, test, vi } from 'vitest';
import { createPayment } from '../../../test/support/paymentRows';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { startSignedInServices, stopAllServices } from '../../../test/support/testServices';
import { ApiError } from '../api/ApiError';
import type { HttpRequest } from '../api/HttpClient';
import { MonthCache } from './monthCache';
import { PaymentHistory } from './PaymentHistory';
import { paymentHistoryRecord } from './paymentHistoryRecord';

const backend = await startSuiteBackend();
const march = createPayment({ date: '2024-03-31' });
const february = createPayment({ date: '2024-02-29' });
const january = createPayment({ date: '2024-01-01' });

afterEach(stopAllServices);

async function startPhone(payments?: Payment[]) {
  const login = await backend.createFamily('long', { payments });
  const { account } = await startSignedInServices(backend.serverUrl, login);
  const sendRequest = account.api.sendRequest.bind(account.api);
  const beforePageRequest = vi.fn<(query: HttpRequest['query']) => unknown>();
  vi.spyOn(account.api, 'sendRequest').mockImplementation(async (request) => {
    if (request.path === '/payments') {
      await beforePageRequest(request.query);
    }
    return sendRequest(request);
  });
  return {
    account,
    beforePageRequest,
    syncHistory: () => paymentHistoryRecord.fetchLatest(account, { refresh: false }),
    replaceAgencyRows: (items: Payment[]) =>
      backend.agencyApi.put(`/control/families/${login.crn}/payments`, { items }),
    listSavedRows() {
      const index = paymentHistoryRecord.readSaved(account)?.data;
      return index && new PaymentHistory(index.items, new MonthCache(account.store)).listPayments();
    },
  };
}

async function startSyncedPhone() {
  const phone = await startPhone([january, february, march]);
  await phone.syncHistory();
  phone.beforePageRequest.mockClear();
  return phone;
}

test('saves each of 10,000 rows once, although months span pages', async () => {
  const phone = await startPhone();

  await phone.syncHistory();

  const ids = phone.listSavedRows()?.map((row) => row.id);
  expect([ids?.length, new Set(ids).size]).toEqual([10_000, 10_000]);
});

test('downloads no rows when nothing changed', async () => {
  const phone = await startSyncedPhone();

  await phone.syncHistory();

  expect(phone.beforePageRequest).not.toHaveBeenCalled();
});

test('downloads only the month of a corrected row', async () => {
  const phone = await startSyncedPhone();
  const correctedRows = [march, { ...february, amountCents: 1 }, january];
  await phone.replaceAgencyRows(correctedRows);

  await phone.syncHistory();

  expect(phone.beforePageRequest.mock.calls).toMatchObject([
    [{ from: '2024-02-01', to: '2024-02-29' }],
  ]);
  expect(phone.listSavedRows()).toEqual(correctedRows);
});

test('a row that the agency removed leaves the phone’s storage', async () => {
  const phone = await startSyncedPhone();
  await phone.replaceAgencyRows([march, february]);

  await phone.syncHistory();

  expect(phone.listSavedRows()).toEqual([march, february]);
  expect(phone.account.store.listKeys('payments:month:')).toHaveLength(2);
});

test('an interrupted update keeps the previous history whole', async () => {
  const phone = await startSyncedPhone();
  await phone.replaceAgencyRows([
    { ...march, amountCents: 1 },
    february,
    { ...january, amountCents: 1 },
  ]);
  phone.beforePageRequest
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new ApiError('offline'));

  await expect(phone.syncHistory()).rejects.toMatchObject({ kind: 'offline' });

  expect(phone.listSavedRows()).toEqual([march, february, january]);
});

test('an interrupted download resumes at the first incomplete month', async () => {
  const januaryRows = Array.from({ length: 600 }, () => createPayment({ date: '2024-01-15' }));
  const phone = await startPhone([march, february, ...januaryRows]);
  phone.beforePageRequest
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new ApiError('offline'));
  await Promise.allSettled([phone.syncHistory()]);

  await phone.syncHistory();

  expect(phone.beforePageRequest.mock.lastCall).toMatchObject([{ to: '2024-01-31' }]);
  expect(phone.listSavedRows()).toHaveLength(602);
});

test('a row that moves to a new month during the download is not lost', async () => {
  const phone = await startPhone([february, january]);
  const movedRows = [{ ...january, date: '2024-05-01' }, february];
  phone.beforePageRequest.mockImplementationOnce(() => phone.replaceAgencyRows(movedRows));

  await phone.syncHistory();

  expect(phone.listSavedRows()).toEqual(movedRows);
});
