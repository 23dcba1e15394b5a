import getPort from 'get-port';
import { expect, test } from 'vitest';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const metricsPort = await getPort({ host: '127.0.0.1' });
const backend = await startSuiteBackend({ environment: { METRICS_PORT: String(metricsPort) } });

async function postRawBody(body: string, contentType: string) {
  const response = await fetch(`${backend.serverUrl}/auth/register`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
  return { status: response.status, body: await response.json() };
}

test('responds to a health check without a token', async () => {
  expect(await backend.publicApi.get('/health')).toMatchObject({
    status: 200,
    body: { status: 'ok' },
  });
});

test('describes request bodies in the OpenAPI document', async () => {
  const { body } = await backend.publicApi.get('/openapi.json');

  const { schema } = body.paths['/auth/register'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['crn', 'password']);
});

test.each([
  { name: 'malformed JSON', body: '{"crn":', contentType: 'application/json', status: 400 },
  { name: 'a JSON null', body: 'null', contentType: 'application/json', status: 400 },
  {
    name: 'an unsupported media type',
    body: '<crn/>',
    contentType: 'application/xml',
    status: 400,
  },
  {
    name: 'an oversized body',
    body: JSON.stringify('x'.repeat(70_000)),
    contentType: 'application/json',
    status: 413,
  },
])('responds $status with a reason to $name', async ({ body, contentType, status }) => {
  expect(await postRawBody(body, contentType)).toEqual({
    status,
    body: { reason: expect.any(String) },
  });
});

test('names an unknown field without echoing its value', async () => {
  const response = await backend.publicApi.post('/auth/register', {
    crn: '123456789T',
    password: 'secret',
    pin: '2580',
  });

  expect(response.body).toEqual({ reason: 'pin: This field is not recognised.' });
});

test('forbids HTTP caches from storing responses', async () => {
  const { api } = await backend.registerFamily();

  expect((await api.get('/home')).headers.get('cache-control')).toBe('no-store');
});

test('serves request metrics on the metrics port', async () => {
  await backend.publicApi.get('/health');

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/health",status="200"}',
  );
});

test('does not serve metrics on the public port', async () => {
  expect((await backend.publicApi.get('/metrics')).status).toBe(404);
});
