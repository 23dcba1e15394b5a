import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';
import {
  readNotificationStatus,
  setNotificationsEnabled,
  type NotificationStatus,
} from '../../services/push/notificationStatus';

interface NotificationSetting {
  /** Undefined until the system has reported its permission. */
  status: NotificationStatus | undefined;
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** The status is read again whenever the app is foregrounded, as after the phone's settings. */
export function useNotificationSetting(): NotificationSetting {
  const services = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationStatus'],
    queryFn: () => readNotificationStatus(services),
    staleTime: 0,
  });
  return {
    status,
    async setEnabled(isEnabled) {
      await setNotificationsEnabled(services, isEnabled);
      await refetch();
    },
  };
}
