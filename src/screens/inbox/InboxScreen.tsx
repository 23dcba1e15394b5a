import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { TabScreenProps } from '../../navigation/types';
import { LetterListPage } from '../letters/LetterListPage';
import { MessageListPage } from '../messages/MessageListPage';
import { useUnreadCounts } from './useUnreadCounts';

const SECTIONS = ['letters', 'messages'] as const;

export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();
  const selectedSection = route.params?.section ?? 'letters';
  const SectionPage = selectedSection === 'letters' ? LetterListPage : MessageListPage;
  return (
    <SectionPage
      title={t('tabs.Inbox')}
      tabs={
        <UnderlineTabs
          tabs={SECTIONS.map((section) => ({
            value: section,
            label: t(`features.${section}`),
            unreadCount: unreadCounts[section],
          }))}
          selectedValue={selectedSection}
          onSelect={(section) => navigation.setParams({ section })}
        />
      }
    />
  );
}
