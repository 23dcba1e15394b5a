import { createHmac, randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { RecordStore } from '../records/RecordStore';

const backend = await startSuiteBackend();

function signBody(body: string, ageSeconds = 0, secret = backend.environment.AGENCY_EVENT_SECRET) {
  const timestamp = String(Math.floor(Date.now() / 1000) - ageSeconds);
  return {
    'x-agency-timestamp': timestamp,
    'x-agency-signature': createHmac('sha256', secret as string)
      .update(`${timestamp}.${body}`)
      .digest('hex'),
  };
}

async function postBody(body: string | undefined, headers: Record<string, string>) {
  const response = await fetch(`${backend.serverUrl}/agency/events`, {
    method: 'POST',
    headers: { ...(body && { 'content-type': 'application/json' }), ...headers },
    body,
  });
  return { status: response.status, text: await response.text() };
}

function postEvent(event: object) {
  const body = JSON.stringify(event);
  return postBody(body, signBody(body));
}

function createEvent(crn = '123456789T') {
  return { id: randomUUID(), type: 'recordsChanged', crn, resources: ['test-resource'] };
}

async function countInvalidations(customerId: string) {
  const row = await backend.server.database
    .selectFrom('record_copies')
    .select('version')
    .where('customer_id', '=', customerId)
    .where('resource', '=', 'test-resource')
    .executeTakeFirst();
  return row?.version ?? 0;
}

test('invalidates the records that a recordsChanged event names', async () => {
  const { crn, customerId } = await backend.registerFamily('empty');

  await postEvent(createEvent(crn));

  expect(await countInvalidations(customerId)).toBe(1);
});

test('applies an event once when it is delivered 5 times concurrently', async () => {
  const { crn, customerId } = await backend.registerFamily('empty');
  const event = createEvent(crn);

  const responses = await Promise.all(Array.from({ length: 5 }, () => postEvent(event)));

  expect(responses.map((response) => response.status)).toEqual([204, 204, 204, 204, 204]);
  expect(await countInvalidations(customerId)).toBe(1);
});

test('applies a redelivered event whose first delivery failed', async () => {
  const { crn, customerId } = await backend.registerFamily('empty');
  const event = createEvent(crn);
  vi.spyOn(RecordStore.prototype, 'invalidateRecords').mockRejectedValueOnce(
    new Error('Connection terminated'),
  );
  expect((await postEvent(event)).status).toBe(503);

  await postEvent(event);

  expect(await countInvalidations(customerId)).toBe(1);
});

test('accepts an event for a customer who has not registered', async () => {
  const { crn } = await backend.createFamily('empty');

  expect((await postEvent(createEvent(crn))).status).toBe(204);
});

test('ignores fields that it does not know', async () => {
  expect((await postEvent({ ...createEvent(), priority: 'high' })).status).toBe(204);
});

const eventBody = JSON.stringify(createEvent());

test.each([
  ['no signature', eventBody, {}],
  ['no signature and no body', undefined, {}],
  ['a signature made with another secret', eventBody, signBody(eventBody, 0, 'another-secret')],
  ['a signature of another body', eventBody, signBody(`${eventBody} `)],
  ['a truncated signature', eventBody, { ...signBody(eventBody), 'x-agency-signature': 'ab' }],
])('refuses an event with %s', async (_description, body, headers) => {
  expect(await postBody(body, headers)).toEqual({
    status: 401,
    text: expect.stringContaining('x-agency-signature'),
  });
});

test.each([310, -310])('refuses a signed event whose age is %i seconds', async (ageSeconds) => {
  expect(await postBody(eventBody, signBody(eventBody, ageSeconds))).toEqual({
    status: 401,
    text: expect.stringContaining('x-agency-timestamp'),
  });
});

test.each([
  ['malformed JSON', '{"id":'],
  ['null', 'null'],
  ['an unknown type', JSON.stringify({ ...createEvent(), type: 'unknown' })],
  ['no CRN', JSON.stringify({ ...createEvent(), crn: undefined })],
  ['a NUL in the id', JSON.stringify({ ...createEvent(), id: 'a\u0000' })],
  ['a NUL in a resource', JSON.stringify({ ...createEvent(), resources: ['a\u0000'] })],
  ['messageSent without a message', JSON.stringify({ ...createEvent(), type: 'messageSent' })],
])('responds with 400 to a signed body with %s', async (_description, body) => {
  expect((await postBody(body, signBody(body))).status).toBe(400);
});

test('appears in the OpenAPI document', async () => {
  const { body } = await backend.publicApi.get('/openapi.json');

  expect(body.paths['/agency/events'].post.security).toEqual([]);
});
