import { addDays } from '@bluewren/contract/dates';
import { addFinancialYears, getFinancialYear } from '@bluewren/contract/financialYears';
import moment from 'moment';
import { expect, test } from 'vitest';
import { getAgencyDate } from '../../../dev/agency/family';
import type { JsonClient } from '../../../test/support/backendClient';
import { postSubmission } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();
const financialYear = getFinancialYear(getAgencyDate());

function sendEstimate(api: JsonClient, fields: object = {}) {
  return postSubmission(api, '/income-estimates', {
    financialYear,
    customerAmount: 55_000,
    ...fields,
  });
}

function registerWithEstimate(submittedAt: string) {
  const estimate = {
    reference: 'INC-2222-3333',
    financialYear,
    customerAmount: 40_000,
    submittedAt,
    status: 'accepted',
  };
  return backend.registerFamily('typical', { records: { incomeEstimates: [estimate] } });
}

test('a new estimate becomes the current one, with the status submitted', async () => {
  const { api } = await backend.registerFamily();

  const { reference } = (await sendEstimate(api, { partnerAmount: 0 })).body;

  expect((await api.get('/income-estimates')).body.items).toMatchObject([
    { reference, customerAmount: 55_000, partnerAmount: 0, status: 'submitted' },
  ]);
});

test('an omitted partner’s amount stays unchanged', async () => {
  const { api } = await backend.registerFamily();

  await sendEstimate(api);

  expect((await api.get('/income-estimates')).body.items).toMatchObject([
    { customerAmount: 55_000, partnerAmount: 24_000 },
  ]);
});

test('refuses a second estimate on the same day and says when to return', async () => {
  const { api } = await backend.registerFamily();
  await sendEstimate(api);

  const response = await sendEstimate(api);

  const tomorrow = moment(addDays(getAgencyDate(), 1)).format('D MMMM YYYY');
  expect(response.status).toBe(422);
  expect(response.body.reason).toContain(`You can send another from ${tomorrow}.`);
});

test('counts the day in the agency’s time zone, not in UTC', async () => {
  const { api } = await registerWithEstimate(`${getAgencyDate()}T00:00:00+10:00`);

  expect((await sendEstimate(api)).body.reason).toContain('already sent an estimate');
});

test('an estimate from late on the agency’s previous day does not count', async () => {
  const { api } = await registerWithEstimate(`${addDays(getAgencyDate(), -1)}T23:59:00+11:00`);

  expect((await sendEstimate(api)).status).toBe(200);
});

test('an estimate for another year does not count', async () => {
  const { api } = await backend.registerFamily();
  await sendEstimate(api);

  const response = await sendEstimate(api, { financialYear: addFinancialYears(financialYear, 1) });

  expect(response.status).toBe(200);
});

test('a rejected estimate does not count', async () => {
  const { api, crn } = await backend.registerFamily();
  await backend.setFault(crn, 'reject');
  await sendEstimate(api);
  await backend.setFault(crn, 'none');

  expect((await sendEstimate(api)).status).toBe(200);
});

test('an unsettled estimate counts', async () => {
  const { api, crn } = await backend.registerFamily();
  await backend.setFault(crn, 'lose-answer');
  await sendEstimate(api);

  expect((await sendEstimate(api)).body.reason).toContain('already sent an estimate');
});

test('refuses a year that is closed', async () => {
  const { api } = await backend.registerFamily();

  expect(await sendEstimate(api, { financialYear: '2010-11' })).toMatchObject({
    status: 422,
    body: { reason: 'The agency is not taking estimates for 2010–11.' },
  });
});

test('refuses a partner’s amount from a single customer', async () => {
  const { api } = await backend.registerFamily('managed');

  expect((await sendEstimate(api, { partnerAmount: 1 })).body.reason).toContain('no partner');
});
