export function NotificationSettingCard(): null {
  return null;
}
