import type { PushMessage } from '@bluewren/contract/push';
import type { Unsubscribe } from '../../device/core';
import type { Services } from '../createServices';
import { invalidateMessageRecords } from '../messages/messagesRecord';
import { SerialQueue } from '../session/SerialQueue';
import { openMessageNotification, showMessageNotification } from './messageNotifications';
import { startBackgroundPolling, startForegroundPolling } from './pollSchedule';
import { ServerPushChannel } from './ServerPushChannel';
import { waitForAccount } from './waitForAccount';

/** Connects the device's push channel to notifications, the inbox and the pending link. */
export function startPushDelivery(services: Services): Unsubscribe {
  const { device, session } = services;
  const serverChannel = new ServerPushChannel(services);
  const channel = device.createPushChannel(serverChannel);
  const pollQueue = new SerialQueue();

  async function pollServer(): Promise<void> {
    if (await waitForAccount(session)) {
      await serverChannel.pollMessages(await channel.register());
    }
  }

  /** A failed poll leaves the cursor unchanged, so the next one repeats its work. */
  async function enqueuePoll(): Promise<void> {
    await Promise.allSettled([pollQueue.runTask(pollServer)]);
  }

  async function handleMessage(message: PushMessage): Promise<void> {
    const account = await waitForAccount(session);
    if (account) {
      invalidateMessageRecords(account);
      await showMessageNotification(services, account, message);
    }
  }

  async function handleOpen(message: PushMessage): Promise<void> {
    const account = await waitForAccount(session);
    if (account) {
      openMessageNotification(services, account, message);
    }
  }

  const subscriptions = [
    channel.onMessage(handleMessage),
    channel.onOpen(handleOpen),
    startForegroundPolling(services, enqueuePoll),
    startBackgroundPolling(services, enqueuePoll),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
