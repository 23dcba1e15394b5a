import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { Page } from '../../components/page/Page';
import type { ScreenProps } from '../../navigation/types';
import { BiometricUnlockRow } from './BiometricUnlockRow';
import { LockNowButton } from './LockNowButton';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('menu.security')} subtitle={t('security.subtitle')}>
      <Card>
        <NavigationRow
          variant="plain"
          icon="key"
          title={t('security.changePin')}
          subtitle={t('security.changePinHint')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <Divider />
        <BiometricUnlockRow />
        <Divider />
        <NavigationRow
          variant="plain"
          icon="smartphone"
          title={t('devices.title')}
          subtitle={t('security.devicesHint')}
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
      <Card title={t('security.sharingTitle')}>
        <AppText color="mutedText">{t('security.sharingMessage')}</AppText>
        <LockNowButton />
      </Card>
    </Page>
  );
}
