import type { Unsubscribe } from '../../src/device/core';
import type { PushChannel } from '../../src/device/push';
import type { FeatureId } from '../../src/navigation/destinations';

/** Subscribes to a dev menu, which calls `listener` with the link of each test message. */
export type SubscribeToTestLinks = (listener: (link: string) => void) => Unsubscribe;

export const testLinksByLabel: Record<string, FeatureId> = {
  'My details': 'my-details',
  'Income estimate': 'income-estimate',
  Payments: 'payments',
};

/** A channel that delivers a dev menu's test messages besides those of `serverChannel`. */
export function createLocalPushChannel(
  serverChannel: PushChannel,
  subscribeToTestLinks: SubscribeToTestLinks,
): PushChannel {
  return {
    register: () => serverChannel.register(),
    onOpen: (listener) => serverChannel.onOpen(listener),
    onMessage(listener) {
      const unsubscribeServer = serverChannel.onMessage(listener);
      const unsubscribeMenu = subscribeToTestLinks((link) => {
        void listener({ messageId: `test-${Date.now()}`, link });
      });
      return () => {
        unsubscribeServer();
        unsubscribeMenu();
      };
    },
  };
}
