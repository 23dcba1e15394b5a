import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import { useDevice } from '../../hooks/useServices';
import { useNotificationSetting } from './useNotificationSetting';

export function NotificationSettingCard(): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { status, setEnabled } = useNotificationSetting();
  const isSwitchedOn = status === 'on' || status === 'denied';
  return (
    <Card>
      <SwitchRow
        icon={status === 'on' ? 'bell' : 'bell-off'}
        title={t('notifications.title')}
        subtitle={t(status === 'off' ? 'notifications.offHint' : 'notifications.privacy')}
        value={isSwitchedOn}
        onChange={setEnabled}
      />
      {status === 'denied' && (
        <>
          <Notice
            tone="warning"
            title={t('notifications.denied.title')}
            message={t('notifications.denied.message')}
          />
          <Button
            variant="outlined"
            label={t('common.openSettings')}
            onPress={links.openAppSettings}
          />
        </>
      )}
    </Card>
  );
}
