import type { Services } from '../createServices';

/** Clears the notification tray. The push token and cursor are deleted with the account's store. */
export function wipeNotifications({ device }: Services): Promise<void> {
  return device.notifications.cancelAllNotifications();
}
