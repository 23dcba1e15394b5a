import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendAgencyMessage } from '../../../test/support/agencyMessages';
import type { FamilyLogin } from '../../../test/support/backendClient';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const HOUR_MS = 60 * 60_000;

const backend = await startSuiteBackend();

async function registerPhone(existingLogin?: FamilyLogin, pushToken: string = randomUUID()) {
  const phone = await backend.registerDevice(
    existingLogin ?? (await backend.createFamily('empty')),
  );
  await phone.api.get('/messages');
  await phone.api.put('/push/token', { pushToken });
  return { ...phone, pushToken };
}

function pollMessages(pushToken: string, after: number | string = 0) {
  return backend.publicApi.get(`/push/messages?after=${after}`, { 'x-push-token': pushToken });
}

test('returns only the id and link of a new message', async () => {
  const { crn, pushToken } = await registerPhone();
  const { id } = await sendAgencyMessage(backend, crn, { link: 'my-details' });

  expect((await pollMessages(pushToken)).body).toEqual({
    items: [{ messageId: id, link: 'my-details' }],
    cursor: expect.any(Number),
  });
});

test('returns only the messages that follow the cursor', async () => {
  const { crn, pushToken } = await registerPhone();
  await sendAgencyMessage(backend, crn);
  const { cursor } = (await pollMessages(pushToken)).body;
  const { id } = await sendAgencyMessage(backend, crn);

  expect((await pollMessages(pushToken, cursor)).body.items).toMatchObject([{ messageId: id }]);
});

test('does not return a message again after the list is refreshed', async () => {
  const { api, crn, pushToken } = await registerPhone();
  await sendAgencyMessage(backend, crn);
  const { cursor } = (await pollMessages(pushToken)).body;

  await api.get('/messages?refresh=true');

  expect((await pollMessages(pushToken, cursor)).body).toEqual({ items: [], cursor });
});

test('returns a message to each of the customer’s phones', async () => {
  const firstPhone = await registerPhone();
  const secondPhone = await registerPhone(firstPhone);
  await sendAgencyMessage(backend, firstPhone.crn);

  expect((await pollMessages(firstPhone.pushToken)).body.items).toHaveLength(1);
  expect((await pollMessages(secondPhone.pushToken)).body.items).toHaveLength(1);
});

test('omits another customer’s message', async () => {
  const [phone, otherPhone] = await Promise.all([registerPhone(), registerPhone()]);
  await sendAgencyMessage(backend, otherPhone.crn);

  expect((await pollMessages(phone.pushToken)).body.items).toEqual([]);
});

test('omits messages that were sent before the phone signed in', async () => {
  const { pushToken } = await registerPhone(await backend.createFamily('typical'));

  expect((await pollMessages(pushToken)).body.items).toEqual([]);
});

test('omits a message that is already read', async () => {
  const { api, crn, pushToken } = await registerPhone();
  const { id } = await sendAgencyMessage(backend, crn);
  await api.post(`/messages/${id}/read`);

  expect((await pollMessages(pushToken)).body.items).toEqual([]);
});

test('returns the newest 5 of 7 messages', async () => {
  const { crn, pushToken } = await registerPhone();
  for (const id of '1234567') {
    await sendAgencyMessage(backend, crn, { id });
  }

  expect((await pollMessages(pushToken)).body.items).toMatchObject(
    [...'34567'].map((messageId) => ({ messageId })),
  );
});

test.each([
  [11, 0],
  [13, 1],
])('after %i hours, returns %i messages whose event was lost', async (hours, expectedCount) => {
  const { crn, pushToken } = await registerPhone();
  await sendAgencyMessage(backend, crn, { skipEvent: true });

  backend.setClockOffset(hours * HOUR_MS);

  expect((await pollMessages(pushToken)).body.items).toHaveLength(expectedCount);
});

test('refuses a token that the phone has replaced', async () => {
  const { api, pushToken } = await registerPhone();

  await api.put('/push/token', { pushToken: randomUUID() });

  expect((await pollMessages(pushToken)).status).toBe(401);
});

test('moves a token to the customer who stored it last', async () => {
  const previousOwner = await registerPhone();
  const { crn, pushToken } = await registerPhone(undefined, previousOwner.pushToken);
  await sendAgencyMessage(backend, previousOwner.crn);
  const { id } = await sendAgencyMessage(backend, crn);

  expect((await pollMessages(pushToken)).body.items).toMatchObject([{ messageId: id }]);
});

test('refuses the token of a phone that signed out', async () => {
  const { refreshToken, pushToken } = await registerPhone();

  await backend.publicApi.post('/auth/sign-out', { refreshToken });

  expect((await pollMessages(pushToken)).status).toBe(401);
});

test('refuses the token of a phone whose sign-in expired', async () => {
  const { pushToken } = await registerPhone();

  backend.setClockOffset(400 * 24 * HOUR_MS);

  expect((await pollMessages(pushToken)).status).toBe(401);
});

test('refuses a poll without a token', async () => {
  expect((await backend.publicApi.get('/push/messages')).status).toBe(401);
});

test.each(['-1', '1e30', 'abc'])('responds with 400 to the cursor %s', async (after) => {
  expect((await pollMessages(randomUUID(), after)).status).toBe(400);
});

test('refuses to store a token that is short enough to guess', async () => {
  const { api } = await registerPhone();

  expect((await api.put('/push/token', { pushToken: 'undefined' })).status).toBe(400);
});
