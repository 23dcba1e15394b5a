import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createJsonClient } from '../../../test/support/backendClient';
import { listRoutes } from '../../../test/support/routeTable';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { SESSION_TOKEN_LIFETIME_MS } from './tokens';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /agency/contacts',
  'GET /agency/status',
  // Each of the rest checks a credential other than the session token.
  'GET /push/messages',
  'POST /agency/events',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /auth/sign-out',
];
const UNAUTHORIZED_RESPONSE = { status: 401, body: { reason: 'You are not signed in.' } };

const backend = await startSuiteBackend();
const routes = await listRoutes(backend);
const activeDevice = await backend.registerFamily('empty');
const revokedDevice = await backend.registerDevice(activeDevice);
await backend.publicApi.post('/auth/sign-out', { refreshToken: revokedDevice.refreshToken });

test('the OpenAPI document has every route in Fastify’s router', () => {
  const routerMethods = backend.server.app.printRoutes().match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);

  expect(routes.map(({ method }) => method).sort()).toEqual(routerMethods?.sort());
});

test('every route that is listed as public exists', () => {
  expect(routes.map(({ name }) => name)).toEqual(expect.arrayContaining(PUBLIC_ROUTES));
});

describe.each(routes.filter(({ name }) => !PUBLIC_ROUTES.includes(name)))('$name', (route) => {
  const sendWithToken = (token?: string) =>
    createJsonClient(backend.serverUrl, token).sendRequest(
      route.method,
      route.createPath(randomUUID()),
    );

  test('refuses a missing token', async () => {
    expect(await sendWithToken()).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test('refuses an expired token', async () => {
    backend.setClockOffset(SESSION_TOKEN_LIFETIME_MS);

    expect(await sendWithToken(activeDevice.token)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test('refuses a revoked token', async () => {
    expect(await sendWithToken(revokedDevice.token)).toMatchObject(UNAUTHORIZED_RESPONSE);
  });

  test('admits a valid token', async () => {
    expect((await sendWithToken(activeDevice.token)).status).not.toBe(401);
  });
});
