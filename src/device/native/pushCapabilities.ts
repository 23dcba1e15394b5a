import type { PushCapabilities } from '../push';
import { nativeBackgroundFetch } from './backgroundFetch';
import { nativeNotifications } from './notifications';

export function createPushCapabilities(): PushCapabilities {
  return {
    notifications: nativeNotifications,
    backgroundFetch: nativeBackgroundFetch,
    createPushChannel: (serverChannel) => serverChannel,
  };
}
