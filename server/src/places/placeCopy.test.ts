import { expect, onTestFinished, test } from 'vitest';
import { createJsonClient } from '../../../test/support/backendClient';
import { createPlace } from '../../../test/support/placeFixtures';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { systemClock } from '../clock';
import { GatewayClient } from '../gateway/GatewayClient';
import { createLogger } from '../logger';
import { parseSettings, type Settings } from '../settings';
import { startServer } from '../startServer';
import { handlePlacesChanged } from './placeEvents';

const backend = await startSuiteBackend();
const { database } = backend.server;
const { api, token } = await backend.registerFamily('empty');
const logger = createLogger('silent');

const SEARCH_PATH = '/places?kind=serviceCentre&lat=-33.87&lng=151.21';
const FAILING_GATEWAY: Partial<Settings> = { GATEWAY_API_KEY: 'refused-by-the-gateway' };

/** Starts a second server on the same database. The agency sends it no events. */
async function startSecondServer(overrides?: Partial<Settings>) {
  const settings = { ...parseSettings(backend.environment), ...overrides };
  const server = await startServer({ settings, clock: systemClock, logger });
  onTestFinished(() => server.stop());
  return createJsonClient(server.url, token);
}

async function deleteCopy() {
  await database.deleteFrom('places').execute();
  await database.updateTable('place_copy').set({ fetched_version: 0, digest: null }).execute();
}

test('serves changed places at once from a server that did not receive the event', async () => {
  const secondApi = await startSecondServer();
  await secondApi.get(SEARCH_PATH);
  const place = createPlace('Bourke NSW 2840', -30.09, 145.94);

  await backend.agencyApi.put('/control/places', { items: [place] });

  expect((await secondApi.get(SEARCH_PATH)).body.items).toMatchObject([place]);
});

test('serves the copy while the gateway fails', async () => {
  const firstResponse = await api.get(SEARCH_PATH);
  const secondApi = await startSecondServer(FAILING_GATEWAY);

  expect(await secondApi.get(SEARCH_PATH)).toMatchObject({ status: 200, body: firstResponse.body });
});

test('responds with an error, not an empty list, when there is no copy and the gateway fails', async () => {
  await deleteCopy();
  const secondApi = await startSecondServer(FAILING_GATEWAY);

  expect((await secondApi.get(SEARCH_PATH)).status).toBe(503);
});

test('retries in a job when the refresh for an event fails', async () => {
  await deleteCopy();
  const gateway = new GatewayClient({ ...parseSettings(backend.environment), ...FAILING_GATEWAY });

  await handlePlacesChanged({ database, gateway, logger });

  const placeQuery = database.selectFrom('places').select('id');
  await expect.poll(() => placeQuery.execute(), { timeout: 20_000 }).not.toEqual([]);
});
