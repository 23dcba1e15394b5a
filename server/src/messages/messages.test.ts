import { expect, test } from 'vitest';
import { sendAgencyMessage } from '../../../test/support/agencyMessages';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { messageSource } from './messageSource';

const backend = await startSuiteBackend();

async function registerWithCopy() {
  const customer = await backend.registerFamily('empty');
  await customer.api.get('/messages');
  return customer;
}

test('lists a message that was sent before the customer registered', async () => {
  const login = await backend.createFamily('empty');
  const message = await sendAgencyMessage(backend, login.crn);

  const { api } = await backend.registerDevice(login);

  expect((await api.get('/messages')).body.items).toEqual([message]);
});

test('lists a message from an event while the gateway is down', async () => {
  const { api, crn } = await registerWithCopy();
  await backend.setFault(crn, 'down');

  const message = await sendAgencyMessage(backend, crn, { dueDate: '2030-07-01' });

  expect((await api.get('/messages')).body.items).toEqual([message]);
});

test('lists a message whose event was lost once the copy expires', async () => {
  const { api, crn } = await registerWithCopy();
  const message = await sendAgencyMessage(backend, crn, { skipEvent: true });

  backend.setClockOffset(6 * 60_000);

  expect((await api.get('/messages')).body.items).toEqual([message]);
});

test('keeps an event’s message when a list that predates the event is saved', async () => {
  const { api, crn, customerId } = await registerWithCopy();
  await backend.setFault(crn, 'down');
  const message = await sendAgencyMessage(backend, crn);

  await messageSource.createCopy(
    { items: [], skippedCount: 0 },
    backend.server.database,
    customerId,
  );

  expect((await api.get('/messages')).body.items).toEqual([message]);
});

test('removes a message that the agency withdraws', async () => {
  const { api, crn } = await registerWithCopy();
  const { id } = await sendAgencyMessage(backend, crn);
  await api.get('/messages');

  await backend.agencyApi.delete(`/control/families/${crn}/messages/${id}`);

  expect((await api.get('/messages')).body.items).toEqual([]);
});

test('lists the newest message first', async () => {
  const { api, crn } = await registerWithCopy();
  const newer = await sendAgencyMessage(backend, crn, { sentAt: '2026-03-02T00:00:00.000Z' });
  const older = await sendAgencyMessage(backend, crn, { sentAt: '2026-03-01T00:00:00.000Z' });

  expect((await api.get('/messages')).body.items).toEqual([newer, older]);
});

test.each([
  { title: 'a\u0000' },
  { sentAt: '0000-01-01T00:00:00Z' },
  { dueDate: '2027-02-30' },
  { id: '../other' },
])('omits and counts a message with %j', async (fields) => {
  const { api, crn } = await registerWithCopy();
  await sendAgencyMessage(backend, crn, fields);
  const validMessage = await sendAgencyMessage(backend, crn);

  expect((await api.get('/messages')).body).toMatchObject({
    items: [validMessage],
    skippedCount: 1,
  });
});

test('keeps a message whose link is malformed, without the link', async () => {
  const { api, crn } = await registerWithCopy();
  const message = await sendAgencyMessage(backend, crn, { link: { screen: 7 } });

  expect((await api.get('/messages')).body.items).toEqual([{ ...message, link: null }]);
});

test('marks only the requested message as read, and keeps it read after a refresh', async () => {
  const { api, crn } = await registerWithCopy();
  const first = await sendAgencyMessage(backend, crn);
  const second = await sendAgencyMessage(backend, crn);

  await api.post(`/messages/${first.id}/read`);

  const { body } = await api.get('/messages?refresh=true');
  expect(body.items).toEqual([second, { ...first, read: true }]);
});

test('responds with 404 to marking another customer’s message', async () => {
  const [owner, other] = await Promise.all([registerWithCopy(), registerWithCopy()]);
  const { id } = await sendAgencyMessage(backend, owner.crn);

  expect((await other.api.post(`/messages/${id}/read`)).status).toBe(404);
});

test('responds with 404 to marking a malformed id', async () => {
  const { api } = await registerWithCopy();

  expect((await api.post('/messages/a%00b/read')).status).toBe(404);
});

test.each(['typical', 'managed', 'long'] as const)(
  'accepts every sample message of the %s template',
  async (template) => {
    const { api } = await backend.registerFamily(template);

    const { body } = await api.get('/messages');

    expect(body.skippedCount).toBe(0);
    expect(body.items.length).toBeGreaterThan(1);
  },
);
