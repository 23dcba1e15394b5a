import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startMailSink } from '../../../dev/mailSink';
import { startSuiteBackend } from '../../../test/support/suiteBackend';

const backend = await startSuiteBackend({ environment: { LOG_LEVEL: 'silent' } });
const postRegistration = (body: unknown) => backend.publicApi.post('/auth/register', body);
const findMail = (email: string) => backend.receivedMail.find(({ to }) => to.includes(email));

test('gives an unknown CRN and a wrong password the same response', async () => {
  const { crn } = await backend.createFamily('empty');
  const expected = { status: 401, body: { reason: 'Details not recognised' } };

  expect(await postRegistration({ crn, password: 'wrong' })).toMatchObject(expected);
  expect(await postRegistration({ crn: '099999999A', password: 'wrong' })).toMatchObject(expected);
});

test('accepts a CRN with separators and a lower-case letter', async () => {
  const { crn, password } = await backend.createFamily('empty');
  const typedCrn = ` ${crn.replace(/\d{3}/g, '$&-').toLowerCase()} `;

  expect((await postRegistration({ crn: typedCrn, password })).status).toBe(200);
});

test('does not trim the password', async () => {
  const { crn, password } = await backend.createFamily('empty');

  expect((await postRegistration({ crn, password: ` ${password} ` })).status).toBe(401);
});

test.each([
  ['no body', undefined],
  ['a malformed CRN', { crn: '12345', password: 'secret' }],
  ['an empty password', { crn: '123456789T', password: '' }],
  ['a non-string password', { crn: '123456789T', password: 1 }],
  ['a NUL in the device name', { crn: '123456789T', password: 'secret', deviceName: 'a\0b' }],
])('responds 400 to %s', async (_description, body) => {
  expect(await postRegistration(body)).toMatchObject({
    status: 400,
    body: { reason: expect.any(String) },
  });
});

test('mails a notice that names the customer and the new device as written', async () => {
  const login = await backend.createFamily('empty', { profile: { preferredName: 'Nguyễn 李明' } });

  await backend.registerDevice(login, '<b>Galaxy</b>\nA05');

  await expect
    .poll(() => findMail(login.email)?.text)
    .toMatch(/Nguyễn 李明.*Phone: <b>Galaxy<\/b> A05\n/s);
});

test('registers a customer who has no e-mail address', async () => {
  const { crn, password } = await backend.createFamily('empty', { profile: { email: null } });

  expect((await postRegistration({ crn, password })).status).toBe(200);
});

test('delivers the notice after an SMTP outage', async () => {
  await backend.mailSink.stop();
  const { email } = await backend.registerFamily('empty');
  const failedJobs = sql`select id from graphile_worker.jobs where last_error is not null`;
  await expect
    .poll(async () => (await failedJobs.execute(backend.server.database)).rows)
    .not.toEqual([]);

  const restartedSink = await startMailSink(backend.mailSink.port, backend.receivedMail);
  onTestFinished(restartedSink.stop);

  await expect.poll(() => findMail(email)?.subject).toBe('Bluewren was set up on a new phone');
});
