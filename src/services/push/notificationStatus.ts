import type { Services } from '../createServices';

/** `off` is the app's own switch; `notRequested` and `denied` are the system's permission. */
export type NotificationStatus = 'on' | 'off' | 'notRequested' | 'denied';

const IS_ENABLED_KEY = 'notifications:isEnabled';
const WAS_REQUESTED_KEY = 'notifications:wasPermissionRequested';

export async function readNotificationStatus({
  device,
  deviceStore,
}: Services): Promise<NotificationStatus> {
  if (deviceStore.readValue<boolean>(IS_ENABLED_KEY) === false) {
    return 'off';
  }
  const permission = await device.notifications.getPermission();
  if (permission === 'granted') {
    return 'on';
  }
  const wasRequested = deviceStore.readValue<boolean>(WAS_REQUESTED_KEY);
  return permission === 'requestable' && !wasRequested ? 'notRequested' : 'denied';
}

/** Saves the app's switch. Turning it on shows the system's prompt where that is still possible. */
export async function setNotificationsEnabled(
  { device, deviceStore }: Services,
  isEnabled: boolean,
): Promise<void> {
  deviceStore.writeValue(IS_ENABLED_KEY, isEnabled);
  if (isEnabled && (await device.notifications.getPermission()) === 'requestable') {
    await device.notifications.requestPermission();
    deviceStore.writeValue(WAS_REQUESTED_KEY, true);
  }
}
