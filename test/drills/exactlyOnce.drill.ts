// Sends 300 submissions through two production server processes, with double taps, lost gateway
// responses, gateway outages and SIGKILLs at random, and with receipt reads racing the retries.
// Latency between the servers and the agency makes the kills land while rows are unsettled. Most
// submissions are transfers, which no rule would stop the agency from accepting twice.
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { getFinancialYear } from '@bluewren/contract/financialYears';
import { VOIDED_KEY_STATUS, type Receipt } from '@bluewren/contract/submissions';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { getAgencyDate } from '../../dev/agency/family';
import { createJsonClient, type TestCustomer } from '../support/backendClient';
import { startServerProcess } from '../support/serverProcess';
import {
  fundedManagedAccount,
  listAgencySubmissions,
  postSubmission,
} from '../support/submissions';
import { startTestBackend } from '../support/testBackend';
import { startLatencyProxy } from './support/latencyProxy';

interface Submission {
  path: string;
  body: object;
}

const FAMILY_COUNT = 10;
const TRANSFERS_PER_FAMILY = 25;
const BANK_CHANGES_PER_FAMILY = 3;
const MAX_GATEWAY_DELAY_MS = 400;
const PROBABILITIES = {
  doubleTap: 0.3,
  lostResponse: 0.2,
  outage: 0.15,
  abandonment: 0.2,
  receiptRead: 0.4,
};

// Every body is distinct, so a body that the agency holds twice is a duplicate.
const familySubmissions: Submission[] = [
  { path: '/advance-claims', body: { amountCents: 40_000 } },
  {
    path: '/income-estimates',
    body: { financialYear: getFinancialYear(getAgencyDate()), customerAmount: 55_000 },
  },
  ...Array.from({ length: BANK_CHANGES_PER_FAMILY }, (_, index) => ({
    path: '/details/bank-account',
    body: { bsb: '062000', accountNumber: `1234567${index}`, accountName: 'Alex Sample' },
  })),
  ...Array.from({ length: TRANSFERS_PER_FAMILY }, (_, index) => ({
    path: '/card-transfers',
    body: { direction: 'toCard', amountCents: 100 + index },
  })),
];

const backend = await startTestBackend();
const gatewayProxy = await startLatencyProxy(backend.agencyUrl, MAX_GATEWAY_DELAY_MS);
const environment = { ...backend.environment, GATEWAY_URL: gatewayProxy.url };
const servers = [await startServerProcess(environment), await startServerProcess(environment)];

const eventCounts = {
  doubleTap: 0,
  lostResponse: 0,
  outage: 0,
  abandonment: 0,
  receiptRead: 0,
  kill: 0,
  interruptedRequest: 0,
  voidedKey: 0,
};

function drawEvent(name: keyof typeof PROBABILITIES) {
  const hasOccurred = Math.random() < PROBABILITIES[name];
  eventCounts[name] += Number(hasOccurred);
  return hasOccurred;
}

function drawFaultMode() {
  if (drawEvent('lostResponse')) {
    return 'lose-answer';
  }
  return drawEvent('outage') ? 'down' : 'none';
}

/** Picks a running server at random, as a load balancer would. */
function connectToServer({ token }: TestCustomer) {
  const runningServers = servers.filter(({ child }) => !child.killed);
  return createJsonClient(runningServers[randomInt(runningServers.length)].url, token);
}

function countInterruption() {
  eventCounts.interruptedRequest += 1;
  return undefined;
}

async function killServersUntil(signal: AbortSignal) {
  while (!signal.aborted) {
    await delay(randomInt(200, 1500));
    const index = randomInt(servers.length);
    await servers[index].stop('SIGKILL');
    eventCounts.kill += 1;
    servers[index] = await startServerProcess(environment);
  }
}

/** Retries as the app does. Resolves with every reference received: none if the person leaves. */
async function sendWithFaults(customer: TestCustomer, { path, body }: Submission) {
  let idempotencyKey = randomUUID();
  do {
    await backend.setFault(customer.crn, drawFaultMode());
    const responses = await Promise.all(
      Array.from({ length: drawEvent('doubleTap') ? 2 : 1 }, () =>
        postSubmission(connectToServer(customer), path, body, idempotencyKey).catch(
          countInterruption,
        ),
      ),
    );
    const statuses = responses.map((response) => response?.status);
    for (const response of responses.filter((entry) => entry !== undefined)) {
      expect(response.status, response.body.reason).toBeOneOf([200, VOIDED_KEY_STATUS, 503]);
    }
    if (statuses.includes(200)) {
      return responses.flatMap((response): string[] => response?.body.reference ?? []);
    }
    if (statuses.includes(VOIDED_KEY_STATUS)) {
      eventCounts.voidedKey += 1;
      idempotencyKey = randomUUID();
    }
    if (drawEvent('receiptRead')) {
      void connectToServer(customer).get('/receipts').catch(countInterruption);
    }
  } while (!drawEvent('abandonment'));
  return [];
}

async function sendFamilySubmissions(customer: TestCustomer) {
  const confirmations: (Submission & { reference: string })[] = [];
  for (const submission of familySubmissions) {
    const references = await sendWithFaults(customer, submission);
    confirmations.push(...references.map((reference) => ({ ...submission, reference })));
  }
  return confirmations;
}

function waitForSettledReceipts(customer: TestCustomer) {
  return vi.waitFor(
    async () => {
      const receipts: Receipt[] = (await connectToServer(customer).get('/receipts')).body.items;
      expect(receipts.filter(({ status }) => status === 'checking')).toEqual([]);
      return receipts;
    },
    { timeout: 60_000, interval: 2000 },
  );
}

async function runFamily() {
  const customer = await backend.registerFamily('typical', {
    records: { managedAccount: fundedManagedAccount },
  });
  const confirmations = await sendFamilySubmissions(customer);
  await backend.setFault(customer.crn, 'none');
  const receipts = await waitForSettledReceipts(customer);
  const accepted = await listAgencySubmissions(backend, customer.crn);
  return { confirmations, receipts, accepted };
}

let families: Awaited<ReturnType<typeof runFamily>>[];

beforeAll(async () => {
  const stopController = new AbortController();
  const killLoop = killServersUntil(stopController.signal);
  try {
    families = await Promise.all(Array.from({ length: FAMILY_COUNT }, runFamily));
  } finally {
    stopController.abort();
    await killLoop;
  }
  const receipts = families.flatMap((family) => family.receipts);
  console.table({
    submission: FAMILY_COUNT * familySubmissions.length,
    ...eventCounts,
    acceptedByAgency: families.flatMap(({ accepted }) => accepted).length,
    receiptWithReference: receipts.filter(({ reference }) => reference !== null).length,
    receiptNotSent: receipts.filter(({ status }) => status === 'notSent').length,
  });
}, 600_000);

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await gatewayProxy.stop();
  await backend.stop();
});

test.each([
  'doubleTap',
  'lostResponse',
  'outage',
  'abandonment',
  'kill',
  'interruptedRequest',
] as const)('the run included the fault %s', (name) => {
  expect(eventCounts[name]).toBeGreaterThan(0);
});

test('the agency accepted no submission twice', () => {
  for (const { accepted } of families) {
    const bodies = accepted.map(({ body }) => JSON.stringify(body));
    expect(bodies).toEqual([...new Set(bodies)]);
  }
});

test('the receipts hold exactly the references that the agency issued', () => {
  for (const { accepted, receipts } of families) {
    const receiptReferences = receipts.flatMap(({ reference }) => reference ?? []);
    expect(receiptReferences.sort()).toEqual(accepted.map(({ reference }) => reference).sort());
  }
});

test('every reference that a client received belongs to the body that it sent', () => {
  for (const { accepted, confirmations } of families) {
    expect(accepted).toEqual(
      expect.arrayContaining(confirmations.map((entry) => expect.objectContaining(entry))),
    );
  }
});
