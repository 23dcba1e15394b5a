import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RecordPage } from '../../components/page/RecordPage';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { getRecordQueryKey } from '../../services/records/recordQueries';
import { devicesRecord } from '../../services/session/signedInDevices';
import { DeviceCard } from './DeviceCard';
import { RemoteSignOutButton } from './RemoteSignOutButton';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const record = useRecord(devicesRecord);
  // Each visit fetches again: a list that is a minute old could omit an intruder's phone.
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: getRecordQueryKey(devicesRecord) }),
    [queryClient],
  );
  return (
    <RecordPage record={record} title={t('devices.title')} subtitle={t('devices.subtitle')}>
      {({ items }) => {
        const otherDeviceCount = items.filter(({ isCurrent }) => !isCurrent).length;
        return (
          <>
            {items.map((device) => (
              <DeviceCard key={device.id} device={device}>
                {!device.isCurrent && <RemoteSignOutButton device={device} />}
              </DeviceCard>
            ))}
            {otherDeviceCount > 1 && <RemoteSignOutButton />}
            <Notice
              message={otherDeviceCount > 0 ? t('devices.unknownAdvice') : t('devices.noOthers')}
            />
          </>
        );
      }}
    </RecordPage>
  );
}
