import type { CoreCapabilities } from '../core';
import { nativeDatePicker } from './datePicker';
import { nativeLinks } from './links';
import { createNativeNetworkMonitor } from './network';
import { nativeStorage } from './storage';
import { nativeSystem } from './system';

export function createCoreCapabilities(): CoreCapabilities {
  return {
    storage: nativeStorage,
    clock: { getTime: () => new Date() },
    network: createNativeNetworkMonitor(),
    links: nativeLinks,
    system: nativeSystem,
    datePicker: nativeDatePicker,
  };
}
