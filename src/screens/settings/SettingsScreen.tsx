import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { Page } from '../../components/page/Page';
import { useLanguage } from '../../hooks/useLanguage';
import { useDevice } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { NotificationSettingCard } from '../messages/NotificationSettingCard';
import { SignOutButton } from '../security/SignOutButton';
import { AppearanceCard } from './AppearanceCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { nativeName } = useLanguage();
  const version = useDevice().system.getAppVersion();
  return (
    <Page title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <NotificationSettingCard />
      <Card>
        <NavigationRow
          variant="plain"
          icon="globe"
          title={t('language.title')}
          subtitle={nativeName}
          onPress={() => navigation.navigate('Language')}
        />
        <Divider />
        <NavigationRow
          variant="plain"
          icon="shield"
          title={t('menu.security')}
          subtitle={t('settings.securityHint')}
          onPress={() => navigation.navigate('Security')}
        />
        <Divider />
        <NavigationRow
          variant="plain"
          icon="help-circle"
          title={t('features.help')}
          subtitle={t('settings.helpHint')}
          onPress={() => navigation.navigate('Help')}
        />
      </Card>
      <AppearanceCard />
      <SignOutButton />
      <AppText variant="label" color="mutedText" align="center">
        {t('settings.version', { version })}
      </AppText>
    </Page>
  );
}
