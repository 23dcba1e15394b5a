import type { SignedInDevice } from '@bluewren/contract/auth';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Pill } from '../../components/Pill';
import { useDateFormatter } from '../../hooks/useDateFormatter';

export function DeviceCard({
  device,
  children,
}: PropsWithChildren<{ device: SignedInDevice }>): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  return (
    <Card
      title={device.name}
      accessory={device.isCurrent && <Pill tone="success" label={t('devices.current')} />}
    >
      <DetailRow label={t('devices.lastUsed')} value={formatTimestamp(device.lastUsedAt)} />
      <DetailRow
        label={t('devices.registered')}
        value={formatTimestamp(device.registeredAt, 'long')}
      />
      {children}
    </Card>
  );
}
