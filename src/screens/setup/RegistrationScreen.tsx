import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { NavigationRow } from '../../components/NavigationRow';
import { Page } from '../../components/page/Page';
import { PageHeading } from '../../components/page/PageHeading';
import type { ScreenProps } from '../../navigation/types';
import { RegistrationForm } from './RegistrationForm';
import { SetupProgress } from './SetupProgress';

const HELP_LINKS = [
  { topicId: 'notRegistered', icon: 'help-circle' },
  { topicId: 'findCrn', icon: 'search' },
  { topicId: 'forgotPassword', icon: 'key' },
] as const;

export function RegistrationScreen({ navigation }: ScreenProps<'Registration'>): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <Page scrollRef={scrollRef}>
      <SetupProgress step={1} />
      <PageHeading title={t('registration.title')} subtitle={t('registration.subtitle')} />
      <RegistrationForm onFailure={() => scrollRef.current?.scrollTo({ y: 0, animated: false })} />
      {HELP_LINKS.map(({ topicId, icon }) => (
        <NavigationRow
          key={topicId}
          icon={icon}
          title={t(`registration.help.${topicId}.title`)}
          subtitle={t(`registration.help.${topicId}.subtitle`)}
          onPress={() => navigation.navigate('Help', { topicId })}
        />
      ))}
    </Page>
  );
}
