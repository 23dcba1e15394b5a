import type { PushCapabilities } from '../../../src/device/push';

export function createPushCapabilities(): PushCapabilities {
  return {};
}
