import type { LocationCapabilities } from '../../../src/device/location';

export function createLocationCapabilities(): LocationCapabilities {
  return {};
}
