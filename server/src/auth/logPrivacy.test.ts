import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { listRoutes } from '../../../test/support/routeTable';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const logLines: string[] = [];
const backend = await startSuiteBackend({
  environment: { LOG_LEVEL: 'debug' },
  logDestination: { write: (line) => logLines.push(line) },
});
const routes = await listRoutes(backend);
const { api, crn, password, token, refreshToken } = await backend.registerFamily();

const bankAccount = { bsb: '733-915', accountNumber: '9988776655', accountName: 'Marker Holder' };
const location = { lat: '-33.81573', lng: '151.00372', q: 'Markerville' };
const sensitiveValues = { crn, password, token, refreshToken, ...bankAccount, ...location };

const createHeaders = () => ({ 'idempotency-key': randomUUID() });

async function sendValidRequests() {
  await backend.publicApi.post('/auth/register', { crn, password });
  await api.get('/home?refresh=true');
  await api.post('/details/bank-account', bankAccount, createHeaders());
  await api.get(`/places?kind=serviceCentre&lat=${location.lat}&lng=${location.lng}`);
  await api.get(`/places?kind=merchant&q=${location.q}`);
}

async function sendSensitiveValuesToEveryRoute() {
  for (const { method, createPath } of routes) {
    const body = method === 'GET' ? undefined : sensitiveValues;
    const query = new URLSearchParams(sensitiveValues);
    await api.sendRequest(method, `${createPath(crn)}?${query}`, body, createHeaders());
    await api.sendRequest(method, createPath(randomUUID()), body, createHeaders());
  }
}

beforeAll(async () => {
  for (const faultMode of ['down', 'malformed', 'reject', 'none'] as const) {
    await backend.setFault(crn, faultMode);
    await sendValidRequests();
    await sendSensitiveValuesToEveryRoute();
  }
  await backend.publicApi.post('/auth/refresh', { refreshToken });
  await backend.publicApi.post('/auth/sign-out', { refreshToken });
});

test('logs a request to every route', () => {
  const loggedRoutes = logLines
    .map((line) => JSON.parse(line))
    .map(({ method, route }) => `${method} ${route?.replace(/:(\w+)/g, '{$1}')}`);

  expect(loggedRoutes).toEqual(expect.arrayContaining(routes.map(({ name }) => name)));
});

test('logs the gateway failures', () => {
  expect(logLines.join()).toContain('Gateway request failed');
});

test.each(Object.entries(sensitiveValues))('logs no %s', (_name, value) => {
  expect(logLines.filter((line) => line.includes(value))).toEqual([]);
});
