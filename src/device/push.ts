import type { PushMessage } from '@bluewren/contract/push';
import type { Unsubscribe } from './core';

export type PushMessageListener = (message: PushMessage) => Promise<void>;

export interface PushChannel {
  /** Resolves with this install's push token once the server has stored it. */
  register(): Promise<string>;
  /** A background task stays alive until the promise of `listener` settles. */
  onMessage(listener: PushMessageListener): Unsubscribe;
  /** Reports a tap on the notification of a message, possibly more than once. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}

/** `requestable`: not granted, and the system may still show its prompt. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface MessageNotification {
  title: string;
  body: string;
  /** The name of the category in Android's notification settings. */
  categoryName: string;
  /** Never displayed. */
  message: PushMessage;
}

export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  /** Replaces any notification of the same message. */
  showNotification(notification: MessageNotification): Promise<void>;
  cancelNotification(messageId: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface BackgroundSchedule {
  /** Rejects when the person has turned background refresh off. */
  start(minimumIntervalMinutes: number): Promise<void>;
  stop(): Promise<void>;
}

export interface BackgroundFetch {
  /** Must be called at launch, because the system may have launched the app only to run `task`. */
  registerTask(task: () => Promise<void>): BackgroundSchedule;
}

export interface PushCapabilities {
  notifications: NotificationCenter;
  backgroundFetch: BackgroundFetch;
  /** Returns the channel that the app uses, given the one that polls the Bluewren server. */
  createPushChannel(serverChannel: PushChannel): PushChannel;
}
