import { afterEach, expect, test } from 'vitest';
import type { FaultMode } from '../../../dev/agency/family';
import { listAgencySubmissions } from '../../../test/support/submissions';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { startSignedInServices, stopAllServices } from '../../../test/support/testServices';
import { defineRecord } from '../records/recordDefinition';
import { prefetchRecord } from '../records/recordQueries';
import { removeAcceptedAttempts, removeExpiredAttempts } from './attemptStore';
import { FormSender } from './FormSender';
import { receiptsRecord } from './receiptsRecord';

const backend = await startSuiteBackend();
const advanceRecord = defineRecord<{ claims: unknown[] }>('/advance');

afterEach(stopAllServices);

async function startPhone() {
  const login = await backend.createFamily();
  const { account, device } = await startSignedInServices(backend.serverUrl, login);
  await prefetchRecord(account, advanceRecord);
  const target = { path: '/advance-claims', affectedRecords: [advanceRecord] };
  const openForm = () => new FormSender<string>(account, device.crypto, target);
  return {
    account,
    device,
    openForm,
    listAccepted: () => listAgencySubmissions(backend, login.crn),
    /** Sends from `sender`, by default a newly opened form, while the gateway has `faultMode`. */
    async sendClaim(amountCents: number, faultMode: FaultMode = 'none', sender = openForm()) {
      await backend.setFault(login.crn, faultMode);
      await sender.sendForm(() => ({ amountCents }), `draft of ${amountCents}`);
      await backend.setFault(login.crn, 'none');
      return sender.store.getState().progress;
    },
  };
}

test('ignores a second send while the first is in flight', async () => {
  const { openForm, listAccepted } = await startPhone();
  const sender = openForm();

  await Promise.all([
    sender.sendForm(() => ({ amountCents: 400 }), ''),
    sender.sendForm(() => ({ amountCents: 300 }), ''),
  ]);

  expect(await listAccepted()).toMatchObject([{ body: { amountCents: 400 } }]);
  expect(sender.store.getState().progress.status).toBe('accepted');
});

test('a reopened form has the draft of a send whose outcome is unknown', async () => {
  const { openForm, sendClaim } = await startPhone();

  await sendClaim(400, 'lose-answer');

  expect(openForm().store.getState().attempt?.draft).toBe('draft of 400');
});

test('a reopened form has no draft after an accepted send', async () => {
  const { openForm, sendClaim } = await startPhone();

  await sendClaim(400);

  expect(openForm().store.getState().attempt).toBeUndefined();
});

test('a retry from a reopened form reuses the saved key', async () => {
  const { sendClaim, listAccepted } = await startPhone();
  await sendClaim(400, 'lose-answer');
  const [{ reference }] = await listAccepted();

  expect(await sendClaim(400)).toMatchObject({ status: 'accepted', receipt: { reference } });
});

test('a retry after a rejection uses a new key', async () => {
  const { sendClaim } = await startPhone();
  await sendClaim(400, 'reject');

  expect((await sendClaim(400)).status).toBe('accepted');
});

test('a retry of a key that reading the receipts voided is sent with a new key', async () => {
  const { account, sendClaim, listAccepted } = await startPhone();
  await sendClaim(400, 'down');
  await receiptsRecord.fetchLatest(account, { refresh: false });

  expect((await sendClaim(400)).status).toBe('accepted');
  expect(await listAccepted()).toHaveLength(1);
});

test('an edited form is sent when the earlier attempt did not arrive', async () => {
  const { sendClaim, listAccepted } = await startPhone();
  await sendClaim(400, 'down');

  await sendClaim(300);

  expect(await listAccepted()).toMatchObject([{ body: { amountCents: 300 } }]);
});

test('an edited form reports the earlier attempt when that was accepted', async () => {
  const { sendClaim } = await startPhone();
  await sendClaim(400, 'lose-answer');

  expect(await sendClaim(300)).toMatchObject({
    status: 'earlierAccepted',
    receipt: { summary: { amountCents: 400 } },
  });
});

test('an edited form keeps the earlier attempt until it can be settled', async () => {
  const { openForm, sendClaim } = await startPhone();
  await sendClaim(400, 'lose-answer');

  await sendClaim(300, 'down');

  expect(openForm().store.getState().attempt?.body).toEqual({ amountCents: 400 });
});

test('an open form keeps its key after Receipts removes the saved attempt', async () => {
  const { account, openForm, sendClaim } = await startPhone();
  const sender = openForm();
  await sendClaim(400, 'lose-answer', sender);
  const { data } = await receiptsRecord.fetchLatest(account, { refresh: false });

  removeAcceptedAttempts(account, data.items);

  expect(openForm().store.getState().attempt).toBeUndefined();
  expect(await sendClaim(400, 'none', sender)).toMatchObject({ receipt: data.items[0] });
});

test('saves the receipt before the list is fetched again', async () => {
  const { account, openForm } = await startPhone();

  await openForm().sendForm(() => ({ amountCents: 400 }), '');

  expect(receiptsRecord.readSaved(account)?.data.items).toMatchObject([{ status: 'submitted' }]);
});

test('lists a saved receipt once after the list is fetched', async () => {
  const { account, sendClaim } = await startPhone();
  await sendClaim(400);

  await receiptsRecord.fetchLatest(account, { refresh: false });

  expect(receiptsRecord.readSaved(account)?.data.items).toHaveLength(1);
});

test('reloads the affected records after acceptance', async () => {
  const { account, sendClaim } = await startPhone();

  await sendClaim(400);

  await expect.poll(() => advanceRecord.readSaved(account)?.data.claims).toHaveLength(1);
});

test('a reference that arrives through the receipts makes the other records stale', async () => {
  const { account, sendClaim } = await startPhone();
  await prefetchRecord(account, receiptsRecord);
  await sendClaim(400, 'lose-answer');

  await prefetchRecord(account, receiptsRecord);
  await prefetchRecord(account, advanceRecord);

  expect(advanceRecord.readSaved(account)?.data.claims).toHaveLength(1);
});

test.each([
  { dayCount: 6, isKept: true },
  { dayCount: 8, isKept: false },
])('an abandoned attempt is kept after $dayCount days: $isKept', async ({ dayCount, isKept }) => {
  const { account, device, openForm, sendClaim } = await startPhone();
  await sendClaim(400, 'lose-answer');
  device.clock.offsetMs = dayCount * 24 * 60 * 60_000;

  removeExpiredAttempts(account, await receiptsRecord.fetchLatest(account, { refresh: false }));

  expect(openForm().store.getState().attempt !== undefined).toBe(isKept);
});
