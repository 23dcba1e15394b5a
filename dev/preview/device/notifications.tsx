import type { PushMessage } from '@bluewren/contract/push';
import { createRoot } from 'react-dom/client';
import type { MessageNotification, NotificationCenter } from '../../../src/device/push';
import { lifecycleCommand, notificationPermissionSetting } from '../controls/phoneSettings';
import { notificationPromptPendingSetting } from '../controls/pushControls';
import { NotificationTray } from './NotificationTray';

const STORAGE_KEY = 'preview:notifications';

function readNotifications(): MessageNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
}

function readOtherNotifications(messageId: string): MessageNotification[] {
  return readNotifications().filter(({ message }) => message.messageId !== messageId);
}

/** On a phone, a permission changes in the system's settings, from which the person returns. */
function simulateReturnFromSettings(): void {
  lifecycleCommand.send('inactive');
  lifecycleCommand.send('active');
}

/** Draws notifications over the app. Like a phone's, they outlast a restart of the app. */
export function createBrowserNotifications(): NotificationCenter {
  const trayRoot = createRoot(document.body.appendChild(document.createElement('div')));
  const tapListeners = new Set<(message: PushMessage) => void>();

  function setNotifications(notifications: MessageNotification[]): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(notifications));
    trayRoot.render(
      <NotificationTray
        notifications={notifications}
        onTap={handleTap}
        onDismiss={removeNotification}
      />,
    );
  }

  function removeNotification(messageId: string): void {
    setNotifications(readOtherNotifications(messageId));
  }

  function handleTap(message: PushMessage): void {
    removeNotification(message.messageId);
    tapListeners.forEach((listener) => listener(message));
  }

  setNotifications(readNotifications());
  notificationPermissionSetting.subscribe(simulateReturnFromSettings);
  notificationPromptPendingSetting.subscribe(simulateReturnFromSettings);

  return {
    async getPermission() {
      if (notificationPromptPendingSetting.getValue()) {
        return 'requestable';
      }
      return notificationPermissionSetting.getValue() ? 'granted' : 'denied';
    },
    // The "Allow notifications" setting stands for the person's answer to the prompt.
    requestPermission: () =>
      new Promise((resolve) => {
        const unsubscribe = notificationPromptPendingSetting.subscribe(() => {
          unsubscribe();
          resolve();
        });
        notificationPromptPendingSetting.setValue(false);
      }),
    showNotification: async (notification) =>
      setNotifications([notification, ...readOtherNotifications(notification.message.messageId)]),
    cancelNotification: async (messageId) => removeNotification(messageId),
    cancelAllNotifications: async () => setNotifications([]),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
