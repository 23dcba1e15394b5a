import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage, type ListPageProps } from '../../components/page/ListPage';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAccount } from '../../hooks/useAccount';
import type { TabScreenProps } from '../../navigation/types';
import { lettersRecord } from '../../services/letters/lettersRecord';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { prefetchRecord } from '../../services/records/recordQueries';
import { useLetterList } from '../letters/useLetterList';
import { useMessageList } from '../messages/useMessageList';
import { useUnreadCounts } from './useUnreadCounts';

const SECTIONS = ['letters', 'messages'] as const;

const recordsBySection = { letters: lettersRecord, messages: messagesRecord };

/** Both sections share one page, so a switch keeps its frame and the focus on its tabs. */
export function InboxScreen({ navigation, route }: TabScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const unreadCounts = useUnreadCounts();
  const letterList = useLetterList();
  const messageList = useMessageList();
  const selectedSection = route.params?.section ?? 'letters';
  const selectedRecord = recordsBySection[selectedSection];

  // A tab stays mounted, so only its focus can revalidate a list that has become stale.
  useFocusEffect(
    useCallback(() => void prefetchRecord(account, selectedRecord), [account, selectedRecord]),
  );

  function renderPage<Item>(list: ListPageProps<Item>): ReactElement {
    const tabs = SECTIONS.map((section) => ({
      value: section,
      label: t(`features.${section}`),
      unreadCount: unreadCounts[section],
    }));
    const toolbar = (
      <>
        <UnderlineTabs
          tabs={tabs}
          selectedValue={selectedSection}
          onSelect={(section) => navigation.setParams({ section })}
        />
        {list.toolbar}
      </>
    );
    return <ListPage {...list} title={t('tabs.Inbox')} toolbar={toolbar} />;
  }

  return selectedSection === 'letters' ? renderPage(letterList) : renderPage(messageList);
}
