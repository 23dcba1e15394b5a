import { afterEach, vi } from 'vitest';
import type { Services } from '../../src/services/createServices';
import type { Account } from '../../src/services/session/account';
import type { FamilyLogin } from './backendClient';
import type { TestDevice } from './device/createTestDevice';
import { startSuiteBackend } from './suiteBackend';
import type { TestBackendOptions } from './testBackend';
import { startServices, startSignedInServices, stopAllServices } from './testServices';

export const WRONG_PIN = '1357';

/** Stands in for an operation that the process does not live to finish. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function createTestApp({ services, device }: { services: Services; device: TestDevice }) {
  const { session } = services;
  return {
    services,
    device,
    session,
    getState: () => session.store.getState(),
    getAccount: () => session.store.getState().account as Account,
    readCredential: () =>
      JSON.parse(device.keychain.secrets.get('au.bluewren.app.credential') ?? 'null'),
    /** Stops the app and launches it again on the same device. */
    async restartApp() {
      services.stop();
      return createTestApp(await startServices(services.config.apiUrl, device));
    },
  };
}

/** Starts a backend for one Vitest file, with launchers for apps that use it. */
export async function startSessionHarness(options?: TestBackendOptions) {
  const backend = await startSuiteBackend(options);
  afterEach(() => {
    stopAllServices();
    vi.restoreAllMocks();
  });
  return {
    backend,
    launchApp: async () => createTestApp(await startServices(backend.serverUrl)),
    async launchSignedInApp() {
      const login = await backend.createFamily('empty');
      return { login, ...createTestApp(await startSignedInServices(backend.serverUrl, login)) };
    },
    /** Counts the devices that the server holds for `login`. */
    async countDevices({ crn }: FamilyLogin) {
      const rows = await backend.server.database
        .selectFrom('devices')
        .innerJoin('customers', 'customers.id', 'devices.customer_id')
        .select('devices.id')
        .where('crn', '=', crn)
        .execute();
      return rows.length;
    },
  };
}
