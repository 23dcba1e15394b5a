import { randomUUID } from 'node:crypto';
import { addDays } from '@bluewren/contract/dates';
import { getFinancialYear } from '@bluewren/contract/financialYears';
import { afterEach, expect, test, vi } from 'vitest';
import { getAgencyDate } from '../../../dev/agency/family';
import { sendAgencyMessage } from '../../../test/support/agencyMessages';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend();

afterEach(() => vi.restoreAllMocks());

function sendReminder(crn: string, dueInDays: number, fields = {}) {
  const dueDate = addDays(getAgencyDate(), dueInDays);
  return sendAgencyMessage(backend, crn, { dueDate, link: 'my-details', ...fields });
}

/** Replaces the gateway's response for one resource; the stand-in's faults affect all of them. */
function interceptResource(crn: string, resource: string, respond: () => Promise<Response>) {
  const realFetch = globalThis.fetch;
  vi.spyOn(globalThis, 'fetch').mockImplementation((url, options) =>
    String(url).endsWith(`/customers/${crn}/${resource}`) ? respond() : realFetch(url, options),
  );
}

test('counts the messages that are unread', async () => {
  const { api, crn } = await backend.registerFamily('empty');
  const { id } = await sendAgencyMessage(backend, crn);
  await sendAgencyMessage(backend, crn);

  await api.post(`/messages/${id}/read`);

  expect((await api.get('/home')).body.unreadMessageCount).toBe(1);
});

test('counts the letters that are unread', async () => {
  const { api } = await backend.registerFamily('typical');
  const letters: { read: boolean }[] = (await api.get('/letters')).body.items;

  const { body } = await api.get('/home');

  expect(body.unreadLetterCount).toBe(letters.filter(({ read }) => !read).length);
});

test('drops the income estimate reminder once an estimate is submitted', async () => {
  const { api } = await backend.registerFamily('typical');
  expect((await api.get('/home')).body.reminder.link).toBe('income-estimate');

  await api.post(
    '/income-estimates',
    { financialYear: getFinancialYear(getAgencyDate()), customerAmount: 55000, partnerAmount: 0 },
    { 'idempotency-key': randomUUID() },
  );

  expect((await api.get('/home')).body.reminder).toBeNull();
});

test('returns the reminder with the earliest due date', async () => {
  const { api, crn } = await backend.registerFamily('empty');
  await sendReminder(crn, 10);
  const { id, title, link, dueDate } = await sendReminder(crn, 3);
  await sendReminder(crn, 7);

  expect((await api.get('/home')).body.reminder).toEqual({ id, title, link, dueDate });
});

test.each([
  ['read', 3, { read: true }],
  ['14 days overdue', -14, {}],
])('returns a reminder that is %s', async (_description, dueInDays, fields) => {
  const { api, crn } = await backend.registerFamily('empty');
  const { id } = await sendReminder(crn, dueInDays, fields);

  expect((await api.get('/home')).body.reminder.id).toBe(id);
});

test.each([
  ['is completed', 3, { completed: true }],
  ['is 15 days overdue', -15, {}],
  ['has no due date', 3, { dueDate: null }],
])('returns no reminder for a message that %s', async (_description, dueInDays, fields) => {
  const { api, crn } = await backend.registerFamily('empty');
  await sendReminder(crn, dueInDays, fields);

  expect((await api.get('/home')).body.reminder).toBeNull();
});

test.each([
  ['letters', { unreadLetterCount: null, unreadMessageCount: 2 }],
  ['messages', { unreadLetterCount: expect.any(Number), unreadMessageCount: null }],
])('returns the next payment when only %s cannot be fetched', async (resource, expectedCounts) => {
  const login = await backend.createFamily('typical');
  interceptResource(login.crn, resource, async () => new Response(null, { status: 503 }));
  const { api } = await backend.registerDevice(login);

  expect((await api.get('/home')).body).toMatchObject({
    nextPayment: { amountCents: expect.any(Number) },
    ...expectedCounts,
  });
});

test('returns the next payment while the request for messages is still pending', async () => {
  const login = await backend.createFamily('typical');
  const pendingResolvers: ((response: Response) => void)[] = [];
  interceptResource(
    login.crn,
    'messages',
    () => new Promise((resolve) => pendingResolvers.push(resolve)),
  );
  const { api } = await backend.registerDevice(login);

  const { body } = await api.get('/home');
  pendingResolvers.forEach((resolve) => resolve(Response.json({ items: [] })));

  expect(body.nextPayment).toMatchObject({ amountCents: expect.any(Number) });
});
