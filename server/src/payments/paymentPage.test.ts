import type { Payment } from '@bluewren/contract/payments';
import { expect, test } from 'vitest';
import type { JsonClient } from '../../../test/support/backendClient';
import { createPayment } from '../../../test/support/paymentRows';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

function registerWithDates(dates: string[]) {
  const payments = dates.map((date) => createPayment({ date }));
  return backend.registerFamily('typical', { payments });
}

async function listAllPages(api: JsonClient, query: string) {
  const pages: Payment[][] = [];
  let cursor: string | null = null;
  do {
    const { body } = await api.get(`/payments?${query}${cursor ? `&cursor=${cursor}` : ''}`);
    pages.push(body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

async function listPageDates(api: JsonClient, query: string) {
  return (await listAllPages(api, query)).map((page) => page.map((payment) => payment.date));
}

test('pages newest first, with no cursor on a full last page', async () => {
  const { api } = await registerWithDates(['2026-01-05', '2026-03-01', '2025-12-31', '2026-02-01']);

  expect(await listPageDates(api, 'limit=2')).toEqual([
    ['2026-03-01', '2026-02-01'],
    ['2026-01-05', '2025-12-31'],
  ]);
});

test('a date range includes both ends', async () => {
  const { api } = await registerWithDates(['2026-06-30', '2026-07-01', '2026-07-31', '2026-08-01']);

  expect(await listPageDates(api, 'from=2026-07-01&to=2026-07-31')).toEqual([
    ['2026-07-31', '2026-07-01'],
  ]);
});

test.each([1, 7])('rows of one date appear once each across pages of %i', async (limit) => {
  const payments = ['a', 'B', '李', '"x",\n', '😀'].flatMap((prefix) =>
    ['', '1', '10', '2'].map((suffix) =>
      createPayment({ id: `${prefix}-${suffix}`, description: 'One,\ntwo' }),
    ),
  );
  const { api } = await backend.registerFamily('typical', { payments });

  const items = (await listAllPages(api, `limit=${limit}`)).flat();

  expect(items.map(({ id }) => id).sort()).toEqual(payments.map(({ id }) => id).sort());
});

test('explains a range that ends before it starts', async () => {
  const { api } = await registerWithDates([]);

  expect(await api.get('/payments?from=2026-07-02&to=2026-07-01')).toMatchObject({
    status: 400,
    body: { reason: expect.stringContaining('The end date is before the start date') },
  });
});

test.each([
  'from=2026-02-30',
  'to=yesterday',
  'from=2026-01-01&from=2026-01-02',
  'limit=0',
  'limit=1001',
  'limit=1.5',
  'cursor=not-a-cursor',
  `cursor=${Buffer.from('2026-01-01\0').toString('base64url')}`,
])('responds 400 to %s', async (query) => {
  const { api } = await registerWithDates([]);

  expect((await api.get(`/payments?${query}`)).status).toBe(400);
});

test('another customer’s cursor reveals none of their rows', async () => {
  const owner = await registerWithDates(['2026-01-01', '2026-01-02']);
  const { nextCursor } = (await owner.api.get('/payments?limit=1')).body;
  const { api } = await registerWithDates([]);

  expect((await api.get(`/payments?cursor=${nextCursor}`)).body.items).toEqual([]);
});

test('serves an expired copy with its age while the gateway is down', async () => {
  const { api, crn } = await registerWithDates(['2026-01-01']);
  const firstPage = (await api.get('/payments')).body;
  await backend.setFault(crn, 'down');
  backend.setClockOffset(6 * 60_000);

  const { body, headers } = await api.get('/payments');

  expect([body, headers.get('x-stale')]).toEqual([firstPage, 'true']);
});

test('responds 503, not an empty page, when there is no copy and the gateway is down', async () => {
  const { api, crn, customerId } = await registerWithDates([]);
  await api.get('/payments');
  await backend.setFault(crn, 'down');
  await backend.server.database
    .updateTable('record_copies')
    .set({ fetched_at: null })
    .where('customer_id', '=', customerId)
    .execute();

  expect((await api.get('/payments')).status).toBe(503);
});

test('an agency event makes the next page current', async () => {
  const { api, crn } = await registerWithDates(['2026-01-01']);
  await api.get('/payments');

  await backend.agencyApi.post(
    `/control/families/${crn}/payments`,
    createPayment({ date: '2026-01-31' }),
  );

  expect(await listPageDates(api, '')).toEqual([['2026-01-31', '2026-01-01']]);
});
