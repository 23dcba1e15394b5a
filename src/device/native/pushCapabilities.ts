import type { PushCapabilities } from '../push';

export function createPushCapabilities(): PushCapabilities {
  return {};
}
