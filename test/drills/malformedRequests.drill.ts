import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startSuiteBackend } from '../support/suiteBackend';
import { listRoutes, type DocumentedRoute } from '../support/routeTable';

interface RequestVariant {
  pathParameter?: string;
  query?: string;
  body?: string;
  contentType?: string;
}

const INVALID_URL_VALUES = [
  '%00',
  '%E0%A4%A',
  '-1',
  '1e999',
  '%27%22%5C',
  '%F0%9F%91%B6',
  'x'.repeat(3000),
];
const INVALID_JSON_VALUES = [
  null,
  '',
  '\u0000',
  '\ud800',
  -1,
  1e30,
  0.5,
  true,
  [],
  [null],
  {},
  'x'.repeat(5000),
];
const INVALID_BODIES: RequestVariant[] = [
  {},
  ...['', '{', 'null', '[]', '"text"', '{"__proto__":{}}', '['.repeat(20_000)].map((body) => ({
    body,
  })),
  { body: 'a=1', contentType: 'application/x-www-form-urlencoded' },
  { body: 'text', contentType: 'text/plain' },
  { body: 'text', contentType: 'multipart/form-data' },
  {
    body: '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
    contentType: 'multipart/form-data; boundary=b',
  },
  { body: JSON.stringify({ text: 'x'.repeat(200_000) }) },
];

const backend = await startSuiteBackend();
const customer = await backend.registerFamily();
const routes = await listRoutes(backend);

function listVariants({
  method,
  pattern,
  queryNames,
  bodyFieldNames,
}: DocumentedRoute): RequestVariant[] {
  return [
    ...(pattern.includes('{')
      ? INVALID_URL_VALUES.map((pathParameter) => ({ pathParameter }))
      : []),
    ...['unknown', ...queryNames].flatMap((name) =>
      INVALID_URL_VALUES.map((value) => ({ query: `?${name}=${value}` })),
    ),
    ...(method === 'GET' ? [] : INVALID_BODIES),
    ...(bodyFieldNames.length === 0 ? [] : INVALID_JSON_VALUES).map((value) => ({
      body: JSON.stringify(Object.fromEntries(bodyFieldNames.map((name) => [name, value]))),
    })),
  ];
}

async function sendVariant(route: DocumentedRoute, variant: RequestVariant) {
  const {
    pathParameter = randomUUID(),
    query = '',
    body,
    contentType = 'application/json',
  } = variant;
  const response = await fetch(backend.serverUrl + route.createPath(pathParameter) + query, {
    method: route.method,
    body,
    headers: {
      authorization: `Bearer ${customer.token}`,
      'idempotency-key': randomUUID(),
      ...(body !== undefined && { 'content-type': contentType }),
    },
  });
  return { status: response.status, text: await response.text() };
}

describe.each(routes)('$name', (route) => {
  test('responds to invalid input without a server error, and gives a reason for each refusal', async () => {
    const failures = [];
    for (const variant of listVariants(route)) {
      const { status, text } = await sendVariant(route, variant);
      if (status >= 500 || (status >= 400 && !JSON.parse(text).reason)) {
        failures.push({ variant: JSON.stringify(variant).slice(0, 120), status, text });
      }
    }

    expect(failures).toEqual([]);
  });
});

test('no invalid request reached the agency as a submission', async () => {
  const response = await backend.agencyApi.get(`/control/families/${customer.crn}/submissions`);

  expect(response.body.items).toEqual([]);
});

test('the session is still valid', async () => {
  expect((await customer.api.get('/home')).status).toBe(200);
});
