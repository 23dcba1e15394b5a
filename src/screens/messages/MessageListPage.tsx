import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useToast } from '../../components/overlays/ToastProvider';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecord } from '../../hooks/useRecord';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { listUnreadIds } from '../../services/records/InboxRecord';
import { MessageCard } from './MessageCard';
import { useMarkRead } from './useMarkRead';

export function MessageListPage({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const markRead = useMarkRead();
  const record = useRecord(messagesRecord);
  const messages = record.data?.items ?? [];
  const unreadIds = listUnreadIds(messages);

  function markAllRead(): void {
    markRead(unreadIds);
    showToast(t('messages.allMarkedRead'));
  }

  return (
    <ListPage
      title={title}
      toolbar={
        <>
          {tabs}
          {unreadIds.length > 0 && (
            <View style={styles.markAllRow}>
              <Chip icon="check" label={t('messages.markAllRead')} onPress={markAllRead} />
            </View>
          )}
        </>
      }
      record={record}
      items={messages}
      skippedCount={record.data?.skippedCount}
      getItemKey={(message) => message.id}
      renderItem={(message) => <MessageCard message={message} />}
      emptyState={
        <EmptyState
          icon="message-circle"
          title={t('messages.empty.title')}
          message={t('messages.empty.message')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ markAllRow: { alignItems: 'flex-end', marginVertical: -6 } });
