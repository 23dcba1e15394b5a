import { createContext, use, type Context } from 'react';
import type { Device } from '../device/device';
import type { Services } from '../services/createServices';

export const ServicesContext: Context<Services | null> = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
