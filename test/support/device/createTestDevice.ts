import { createCaptureCapabilities } from './captureCapabilities';
import { createCoreCapabilities } from './coreCapabilities';
import { createFileCapabilities } from './fileCapabilities';
import { createLocationCapabilities } from './locationCapabilities';
import { createPushCapabilities } from './pushCapabilities';
import { createSecurityCapabilities } from './securityCapabilities';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** An in-memory device, with extra members through which tests drive and inspect it. */
export function createTestDevice() {
  return {
    ...createCoreCapabilities(),
    ...createSecurityCapabilities(),
    ...createFileCapabilities(),
    ...createCaptureCapabilities(),
    ...createPushCapabilities(),
    ...createLocationCapabilities(),
  };
}
