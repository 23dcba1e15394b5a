import { createServices, type Services } from '../../src/services/createServices';
import type { Account } from '../../src/services/session/account';
import type { FamilyLogin } from './backendClient';
import { createTestDevice, type TestDevice } from './device/createTestDevice';
import { TEST_PIN } from './testPin';

const runningServices: Services[] = [];

/** Starts the app's services on `device`. Passing a used device simulates an app restart. */
export async function startServices(serverUrl: string, device: TestDevice = createTestDevice()) {
  const services = createServices(device, { apiUrl: serverUrl, hasAndroidMapsKey: false });
  runningServices.push(services);
  await new Promise<void>((resolve) => {
    services.session.store.subscribe(({ status }) => status !== 'starting' && resolve());
  });
  return { services, device };
}

/** Starts the services, registers `login` and creates the test PIN. */
export async function startSignedInServices(
  serverUrl: string,
  { crn, password }: FamilyLogin,
  existingDevice?: TestDevice,
) {
  const { services, device } = await startServices(serverUrl, existingDevice);
  await services.session.registerDevice({ crn, password });
  await services.session.createPin(TEST_PIN);
  return { services, device, account: services.session.store.getState().account as Account };
}

export function stopAllServices() {
  runningServices.splice(0).forEach((services) => services.stop());
}
