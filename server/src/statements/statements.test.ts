import {
  addFinancialYears,
  getFinancialYear,
  getFinancialYearRange,
} from '@bluewren/contract/financialYears';
import { expect, test } from 'vitest';
import { getAgencyDate } from '../../../dev/agency/family';
import { createFileClient } from '../../../test/support/fileClient';
import { extractFirstPageText } from '../../../test/support/pdfText';
import { listAgencySubmissions, postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

const PATH = '/statement-requests';
const currentYear = getFinancialYear(getAgencyDate());
const previousYear = addFinancialYears(currentYear, -1);

test('lists a new request as requested, with no letter', async () => {
  const { api } = await backend.registerFamily('empty');

  const { reference } = (await postSubmission(api, PATH, { kind: 'statement' })).body;

  expect((await api.get(PATH)).body.items).toMatchObject([
    { reference, kind: 'statement', status: 'requested', letter: null },
  ]);
});

test('links an issued request to a letter in the inbox', async () => {
  const { api, crn } = await backend.registerFamily('empty');
  await postSubmission(api, PATH, { kind: 'statement' });

  await backend.runAgencyJobs(crn);

  const [letter] = (await api.get('/letters')).body.items;
  expect(letter).toMatchObject({ subject: 'Your agency statement', read: false });
  expect((await api.get(PATH)).body.items).toMatchObject([{ status: 'issued', letter }]);
});

test('finds the letter of an issued request when the event about letters was lost', async () => {
  const { api, crn, customerId } = await backend.registerFamily('empty');
  await api.get('/letters');
  await postSubmission(api, PATH, { kind: 'statement' });
  await backend.runAgencyJobs(crn);
  await backend.server.database
    .updateTable('record_copies')
    .set((builder) => ({ version: builder.ref('fetched_version') }))
    .where((builder) => builder.and({ customer_id: customerId, resource: 'letters' }))
    .execute();

  const [request] = (await api.get(PATH)).body.items;

  expect(request.letter.subject).toBe('Your agency statement');
});

test.each(['incomeStatement', 'paymentSummary'])(
  'the %s totals the payments of its year',
  async (kind) => {
    const { from, to } = getFinancialYearRange(previousYear);
    const payment = {
      kind: 'payment',
      type: 'Family Tax Benefit',
      description: 'Paid',
      status: 'paid',
    };
    const payments = [
      { ...payment, id: 'first', date: from, amountCents: 41230 },
      { ...payment, id: 'last', date: to, amountCents: 8820 },
      { ...payment, id: 'cancelled', date: to, amountCents: 100, status: 'cancelled' },
      { ...payment, id: 'later', date: getFinancialYearRange(currentYear).from, amountCents: 100 },
    ];
    const { api, crn, token } = await backend.registerFamily('empty', { payments });
    await postSubmission(api, PATH, { kind, financialYear: previousYear });
    await backend.runAgencyJobs(crn);

    const [{ letter }] = (await api.get(PATH)).body.items;
    const { bytes } = await createFileClient(backend.serverUrl, token).getFile(letter.fileKey);

    expect(await extractFirstPageText(bytes)).toContain('Total paid to you $500.50');
  },
);

test.each(['incomeStatement', 'paymentSummary'])(
  'the %s requires a financial year',
  async (kind) => {
    const { api } = await backend.registerFamily('empty');

    const response = await postSubmission(api, PATH, { kind });

    expect(response).toMatchObject({ status: 400, body: { reason: 'Choose a financial year.' } });
  },
);

test.each([1, -7])(
  'refuses a financial year that is %i years from the current one',
  async (yearOffset) => {
    const { api, crn } = await backend.registerFamily('empty');
    const financialYear = addFinancialYears(currentYear, yearOffset);

    const response = await postSubmission(api, PATH, { kind: 'paymentSummary', financialYear });

    expect(response.status).toBe(422);
    expect(await listAgencySubmissions(backend, crn)).toEqual([]);
  },
);

test('ignores a financial year sent with an agency statement', async () => {
  const { api } = await backend.registerFamily('empty');

  const response = await postSubmission(api, PATH, {
    kind: 'statement',
    financialYear: previousYear,
  });

  expect(response.body.summary).toEqual({ kind: 'statement' });
});
