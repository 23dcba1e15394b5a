import type { PushMessage } from '@bluewren/contract/push';
import type { Services } from '../createServices';
import type { Account } from '../session/account';
import { readNotificationStatus } from './notificationStatus';

const UNOPENED_IDS_KEY = 'push:unopenedMessageIds';
const MAX_UNOPENED_ID_COUNT = 100;

function readUnopenedIds(account: Account): string[] {
  return account.store.readValue<string[]>(UNOPENED_IDS_KEY) ?? [];
}

/** Shows the same text for every message, because anyone can read a lock screen. */
export async function showMessageNotification(
  services: Services,
  account: Account,
  message: PushMessage,
): Promise<void> {
  if ((await readNotificationStatus(services)) !== 'on') {
    return;
  }
  const { device, i18n } = services;
  const unopenedIds = [...readUnopenedIds(account), message.messageId];
  account.store.writeValue(UNOPENED_IDS_KEY, unopenedIds.slice(-MAX_UNOPENED_ID_COUNT));
  await device.notifications.showNotification({
    title: i18n.t('notifications.message.title'),
    body: i18n.t('notifications.message.body'),
    categoryName: i18n.t('notifications.category'),
    message,
  });
  // A sign-out in the meantime cancelled the notifications before this one existed.
  if (account.closeSignal.aborted) {
    await device.notifications.cancelNotification(message.messageId);
  }
}

/**
 * Makes `message` the pending link, once, and only if its notification was shown to `account`.
 * Android reports a tap again when it restores the activity that the tap launched.
 */
export function openMessageNotification(
  { pendingLink }: Services,
  account: Account,
  message: PushMessage,
): void {
  const unopenedIds = readUnopenedIds(account);
  if (unopenedIds.includes(message.messageId)) {
    const remainingIds = unopenedIds.filter((id) => id !== message.messageId);
    account.store.writeValue(UNOPENED_IDS_KEY, remainingIds);
    pendingLink.setState({ link: message });
  }
}
