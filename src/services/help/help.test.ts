import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { startSuiteBackend } from '../../../test/support/suiteBackend';
import { startServices, stopAllServices } from '../../../test/support/testServices';
import { loadContacts, readSavedContacts } from './agencyContacts';
import { checkConnection } from './checkConnection';

const backend = await startSuiteBackend();
afterEach(stopAllServices);

const dropConnection: RequestListener = (request) => request.socket.destroy();

async function startFaultyServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

test.each([
  [false, 'phoneOffline'],
  [true, 'serverUnreachable'],
  [null, 'serverUnreachable'],
])('with no response and isConnected %s, the outcome is %s', async (isConnected, outcome) => {
  const { services, device } = await startServices(await startFaultyServer(dropConnection));

  const report = checkConnection(services);
  device.network.emit(isConnected);

  expect(await report).toMatchObject({ outcome });
});

test('attributes an HTTP error to the server', async () => {
  const serverUrl = await startFaultyServer((_request, response) => response.writeHead(502).end());
  const { services } = await startServices(serverUrl);

  expect(await checkConnection(services)).toMatchObject({ outcome: 'serverDown' });
});

test('attributes a gateway outage to the agency', async () => {
  await backend.agencyApi.put('/control/status', { isAvailable: false, notice: 'Back at 6 am.' });
  const { services } = await startServices(backend.serverUrl);

  expect(await checkConnection(services)).toEqual({
    outcome: 'agencyDown',
    agencyNotice: 'Back at 6 am.',
  });
});

test('reuses contacts that are less than a day old without a request', async () => {
  const { services, device } = await startServices(backend.serverUrl);
  const contacts = await loadContacts(services);

  const offlineApp = await startServices(await startFaultyServer(dropConnection), device);

  expect(await loadContacts(offlineApp.services)).toEqual(contacts);
});

test('keeps older contacts when their refresh fails', async () => {
  const { services, device } = await startServices(backend.serverUrl);
  const contacts = await loadContacts(services);
  device.clock.offsetMs = 25 * 60 * 60_000;
  const offlineApp = await startServices(await startFaultyServer(dropConnection), device);

  await expect(loadContacts(offlineApp.services)).rejects.toMatchObject({ kind: 'offline' });

  expect(readSavedContacts(offlineApp.services)).toEqual(contacts);
});
