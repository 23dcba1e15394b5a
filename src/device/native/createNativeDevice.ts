import type { AppConfig } from '../../config/appConfig';
import type { Device } from '../device';
import { createCaptureCapabilities } from './captureCapabilities';
import { createCoreCapabilities } from './coreCapabilities';
import { createFileCapabilities } from './fileCapabilities';
import { createLocationCapabilities } from './locationCapabilities';
import { createPushCapabilities } from './pushCapabilities';
import { createSecurityCapabilities } from './securityCapabilities';

export function createNativeDevice(config: AppConfig): Device {
  return {
    ...createCoreCapabilities(),
    ...createSecurityCapabilities(),
    ...createFileCapabilities(),
    ...createCaptureCapabilities(),
    ...createPushCapabilities(),
    ...createLocationCapabilities(config),
  };
}
