import type { Device } from '../../../src/device/device';
import { createCaptureCapabilities } from './captureCapabilities';
import { createCoreCapabilities } from './coreCapabilities';
import { createFileCapabilities } from './fileCapabilities';
import { createLocationCapabilities } from './locationCapabilities';
import { createPushCapabilities } from './pushCapabilities';
import { createSecurityCapabilities } from './securityCapabilities';

export function createBrowserDevice(): Device {
  return {
    ...createCoreCapabilities(),
    ...createSecurityCapabilities(),
    ...createFileCapabilities(),
    ...createCaptureCapabilities(),
    ...createPushCapabilities(),
    ...createLocationCapabilities(),
  };
}
