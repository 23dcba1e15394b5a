import { focusManager, onlineManager } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';
import type { AppConfig } from '../config/appConfig';
import type { Device } from '../device/device';
import { HttpClient } from './api/HttpClient';
import { Connectivity } from './Connectivity';
import { startLocalization } from './localization';
import { createPendingLinkStore, type PendingLinkState } from './pendingLink';
import { createPreferenceStore, type Preferences } from './preferences';
import { startPushDelivery } from './push/pushDelivery';
import { Session } from './session/Session';
import { openDeviceStore } from './storage/deviceStore';
import type { JsonStore } from './storage/JsonStore';
import { wipeFeatureData } from './wipeFeatureData';

export interface Services {
  device: Device;
  config: AppConfig;
  /** Unencrypted and kept at sign-out, so it must hold no customer data. */
  deviceStore: JsonStore;
  preferences: StoreApi<Preferences>;
  pendingLink: StoreApi<PendingLinkState>;
  i18n: I18n;
  connectivity: Connectivity;
  http: HttpClient;
  session: Session;
  /** Releases timers and subscriptions. */
  stop(): void;
}

export function createServices(device: Device, config: AppConfig): Services {
  const deviceStore = openDeviceStore(device.storage);
  const preferences = createPreferenceStore(deviceStore);
  const pendingLink = createPendingLinkStore();
  const connectivity = new Connectivity(device.network, config.apiUrl);
  const http = new HttpClient(config.apiUrl, connectivity);
  const session = new Session({
    device,
    http,
    deviceStore,
    wipeFeatureData: (reason) => wipeFeatureData(services, reason),
  });
  const services: Services = {
    device,
    config,
    deviceStore,
    preferences,
    pendingLink,
    i18n: startLocalization(device.system, preferences),
    connectivity,
    http,
    session,
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      connectivity.stop();
      session.stop();
    },
  };

  onlineManager.setOnline(connectivity.isOnline());
  const subscriptions = [
    connectivity.store.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
    device.lifecycle.subscribe((state) => focusManager.setFocused(state === 'active')),
    device.links.subscribe((link) => pendingLink.setState({ link })),
    startPushDelivery(services),
  ];
  void device.links.getInitialUrl().then((link) => link && pendingLink.setState({ link }));
  void session.start();
  return services;
}
