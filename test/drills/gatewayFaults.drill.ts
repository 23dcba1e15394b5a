import { describe, expect, test } from 'vitest';
import { startSuiteBackend } from '../support/suiteBackend';
import {
  createEstimateSender,
  listAgencyReferences,
  listReceiptReferences,
} from './support/estimateSubmission';

const RECORD_PATHS = [
  '/home',
  '/payments',
  '/payments/months',
  '/debts',
  '/cards',
  '/letters',
  '/managed-account',
  '/messages',
];

// The `slow` fault answers after this timeout, so the agency accepts what the server gave up on.
const backend = await startSuiteBackend({ environment: { GATEWAY_TIMEOUT_MS: '3000' } });

describe.concurrent.each([
  { mode: 'slow', expectedStatus: 504 },
  { mode: 'hang', expectedStatus: 504 },
  { mode: 'down', expectedStatus: 503 },
  { mode: 'malformed', expectedStatus: 502 },
] as const)('gateway fault $mode', ({ mode, expectedStatus }) => {
  test.each(RECORD_PATHS)('GET %s serves the unchanged copy, marked stale', async (path) => {
    const { api, crn } = await backend.registerFamily();
    const { asAt, ...expectedBody } = (await api.get(path)).body;
    await backend.setFault(crn, mode);

    const response = await api.get(`${path}?refresh=true`);

    expect(response).toMatchObject({ status: 200, body: expectedBody });
    expect(response.headers.get('x-stale')).toBe('true');
  });

  test('registration fails as an outage, then succeeds', async () => {
    const { crn, password } = await backend.createFamily();
    const register = () => backend.publicApi.post('/auth/register', { crn, password });

    await backend.setFault(crn, mode);
    expect((await register()).status).toBe(expectedStatus);

    await backend.setFault(crn, 'none');
    expect((await register()).status).toBe(200);
  });

  test('a submission fails, then reaches the agency once when retried', async () => {
    const { api, crn } = await backend.registerFamily();
    const sendEstimate = createEstimateSender(api);
    await api.get('/income-estimates');
    await backend.setFault(crn, mode);
    expect((await sendEstimate()).status).toBe(expectedStatus);

    await backend.setFault(crn, 'none');
    const { reference } = (await sendEstimate()).body;

    expect(await listAgencyReferences(backend, crn)).toEqual([reference]);
    expect(await listReceiptReferences(api)).toEqual([reference]);
  });
});
