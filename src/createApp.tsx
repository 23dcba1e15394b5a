import type { ComponentType, ReactElement } from 'react';
import { App } from './App';
import type { AppConfig } from './config/appConfig';
import type { Device } from './device/device';
import { createServices } from './services/createServices';

/**
 * Returns the root component. The services start here, outside React, because the system can
 * launch the app for background work without rendering it.
 */
export function createApp(device: Device, config: AppConfig): ComponentType {
  const services = createServices(device, config);
  return function Root(): ReactElement {
    return <App services={services} />;
  };
}
