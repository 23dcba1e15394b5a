import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationCenter } from '../push';

const CHANNEL_ID = 'messages';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

export const nativeNotifications: NotificationCenter = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
    }
    // Android reports DENIED both before and after its prompt.
    const isRequestable =
      Platform.OS === 'android'
        ? Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return isRequestable ? 'requestable' : 'denied';
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  async showNotification({ title, body, categoryName, message }) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: categoryName,
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: message.messageId,
      title,
      body,
      data: message.link === null ? {} : { link: message.link },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },

  cancelNotification: (messageId) => notifee.cancelNotification(messageId),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  subscribeToTaps(listener) {
    const reportTap = (notification?: Notification): void => {
      if (notification?.id) {
        const link = notification.data?.link;
        listener({ messageId: notification.id, link: typeof link === 'string' ? link : null });
      }
    };
    const handleEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) {
        reportTap(detail.notification);
      }
    };
    void notifee.getInitialNotification().then((launch) => reportTap(launch?.notification));
    notifee.onBackgroundEvent(handleEvent);
    return notifee.onForegroundEvent(handleEvent);
  },
};
