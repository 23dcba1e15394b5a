import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Page } from '../../components/page/Page';
import type { ScreenProps } from '../../navigation/types';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('common.appName')}
      footer={
        <Button label={t('welcome.setUp')} onPress={() => navigation.navigate('Registration')} />
      }
    />
  );
}
