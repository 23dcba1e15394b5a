import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import type { FamilyTemplate } from '../../dev/agency/family';
import { App } from '../../src/App';
import type { FeatureId } from '../../src/navigation/destinations';
import { connectToSharedBackend, type FamilyOptions } from './backendClient';
import type { TestDevice } from './device/createTestDevice';
import { startServices, startSignedInServices, stopAllServices } from './testServices';

export const backend = connectToSharedBackend();

// Responses from the real backend arrive outside the tests' own act() scopes.
notifyManager.setNotifyFunction((notify) => void act(notify));

afterEach(() => {
  cleanup();
  stopAllServices();
});

/** Renders the whole app against the real backend, in whatever state `existingDevice` holds. */
export async function renderApp(existingDevice?: TestDevice) {
  const { services, device } = await startServices(backend.serverUrl, existingDevice);
  render(<App services={services} />);
  return { services, device };
}

/** Renders the app, signed in as a new family, at the entry screen of `featureId`. */
export async function renderFeature(
  featureId: FeatureId,
  template?: FamilyTemplate,
  options?: FamilyOptions,
) {
  const login = await backend.createFamily(template, options);
  const { services, device, account } = await startSignedInServices(backend.serverUrl, login);
  render(<App services={services} />);
  await act(async () => device.links.emit(`bluewren://${featureId}`));
  return { ...login, services, device, account };
}
