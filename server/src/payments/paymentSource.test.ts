import { expect, test } from 'vitest';
import {
  createPayment,
  createScheduledPayment,
  getRelativeDate,
} from '../../../test/support/paymentRows';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const validRow = createPayment();

async function getBody(path: string, payments: unknown[]) {
  const { api } = await backend.registerFamily('typical', { payments });
  return (await api.get(path)).body;
}

const malformedFields: Record<string, object> = {
  'an impossible date': { date: '2026-02-30' },
  'a timestamp as its date': { date: '2026-02-01T00:00:00Z' },
  'the year 0': { date: '0000-01-01' },
  'fractional cents': { amountCents: 10.5 },
  'an amount as text': { amountCents: '100' },
  'a huge amount': { amountCents: 9e15 },
  'no amount': { amountCents: undefined },
  'an unknown status': { status: 'pending' },
  'a NUL in its description': { description: 'a\0b' },
  'a NUL in its id': { id: '\0' },
  'an unpaired surrogate': { type: '\ud83d' },
  'an oversized id': { id: 'x'.repeat(5000) },
  'a repeated id': { id: validRow.id },
  'a null line': { lines: [null] },
  'a NUL in a line': { lines: [{ label: '\0', amountCents: 1 }] },
  'a reversed period': { period: { from: '2026-02-02', to: '2026-02-01' } },
};

test.each(Object.entries(malformedFields))(
  'skips and counts a row with %s',
  async (_name, fields) => {
    const page = await getBody('/payments', [validRow, { ...createPayment(), ...fields }]);

    expect(page).toMatchObject({ items: [validRow], skippedCount: 1 });
  },
);

test('skips and counts rows that are not objects', async () => {
  const index = await getBody('/payments/months', [null, 'text', 7, [], validRow]);

  expect(index).toMatchObject({ items: [{ month: '2026-03' }], skippedCount: 4 });
});

test('omits null optional fields and unknown fields', async () => {
  const row = { ...validRow, lines: null, period: null, accountEnding: null, internalCode: 'X\0' };

  expect((await getBody('/payments', [row])).items).toEqual([validRow]);
});

test.each(['typical', 'managed', 'long'] as const)(
  'accepts every row of the %s family',
  async (template) => {
    const { api } = await backend.registerFamily(template);

    expect((await api.get('/payments/months')).body.skippedCount).toBe(0);
  },
);

test('the digests do not depend on the order of the gateway’s rows', async () => {
  const payments = ['2026-01-01', '2026-01-01', '2026-02-01'].map((date) =>
    createPayment({ date }),
  );

  expect((await getBody('/payments/months', payments.toReversed())).items).toEqual(
    (await getBody('/payments/months', payments)).items,
  );
});

test('Home’s next payment is the sum of the payments on the next payment day', async () => {
  const home = await getBody('/home', [
    createScheduledPayment(3, { amountCents: 41_230 }),
    createScheduledPayment(3, { amountCents: 8820 }),
    createScheduledPayment(17),
  ]);

  expect(home.nextPayment).toEqual({ date: getRelativeDate(3), amountCents: 50_050 });
});

test.each([
  ['a cancelled payment', createScheduledPayment(1, { status: 'cancelled' })],
  ['a scheduled transaction', createScheduledPayment(1, { kind: 'transaction' })],
  ['a payment whose date has passed', createScheduledPayment(-1)],
])('%s is never the next payment', async (_name, payment) => {
  expect((await getBody('/home', [payment])).nextPayment).toBeNull();
});
