import type { PushCapabilities } from '../../../src/device/push';
import { createLocalPushChannel } from '../../push/localPushChannel';
import { testPushCommand } from '../controls/pushControls';
import { browserBackgroundFetch } from './backgroundFetch';
import { createBrowserNotifications } from './notifications';

export function createPushCapabilities(): PushCapabilities {
  return {
    notifications: createBrowserNotifications(),
    backgroundFetch: browserBackgroundFetch,
    createPushChannel: (serverChannel) =>
      createLocalPushChannel(serverChannel, testPushCommand.subscribe),
  };
}
