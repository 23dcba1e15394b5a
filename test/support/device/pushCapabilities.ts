import type { PushMessage } from '@bluewren/contract/push';
import type {
  MessageNotification,
  NotificationPermission,
  PushChannel,
} from '../../../src/device/push';
import { createEmitter } from './emitter';

function createNotificationCenter() {
  const taps = createEmitter<PushMessage>();
  const displayed = new Map<string, MessageNotification>();
  const notifications = {
    displayed,
    permission: 'granted' as NotificationPermission,
    /** The permission that results from the system's prompt. */
    promptResult: 'granted' as NotificationPermission,
    emitTap: taps.emit,
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.permission = notifications.promptResult;
    },
    showNotification: async (notification: MessageNotification) =>
      void displayed.set(notification.message.messageId, notification),
    cancelNotification: async (messageId: string) => void displayed.delete(messageId),
    cancelAllNotifications: async () => displayed.clear(),
    subscribeToTaps: taps.subscribe,
  };
  return notifications;
}

function createBackgroundFetch() {
  const backgroundFetch = {
    isScheduled: false,
    runTask: async (): Promise<void> => undefined,
    registerTask(task: () => Promise<void>) {
      backgroundFetch.runTask = task;
      const setIsScheduled = async (isScheduled: boolean) => {
        backgroundFetch.isScheduled = isScheduled;
      };
      return { start: () => setIsScheduled(true), stop: () => setIsScheduled(false) };
    },
  };
  return backgroundFetch;
}

export function createPushCapabilities() {
  return {
    notifications: createNotificationCenter(),
    backgroundFetch: createBackgroundFetch(),
    createPushChannel: (serverChannel: PushChannel) => serverChannel,
  };
}
