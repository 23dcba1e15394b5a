import type { Message } from '@bluewren/contract/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useToast } from '../../components/overlays/ToastProvider';
import type { ListPageProps } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useRecord } from '../../hooks/useRecord';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { listUnreadIds } from '../../services/records/InboxRecord';
import { MessageCard } from './MessageCard';
import { useMarkRead } from './useMarkRead';

/** The content of the Inbox's Messages section. */
export function useMessageList(): ListPageProps<Message> {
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

  return {
    record,
    skippedCount: record.data?.skippedCount,
    toolbar: unreadIds.length > 0 && (
      <View style={styles.markAllRow}>
        <Chip icon="check" label={t('messages.markAllRead')} onPress={markAllRead} />
      </View>
    ),
    items: messages,
    initialRowCount: 3,
    getItemKey: (message) => message.id,
    renderItem: (message) => <MessageCard message={message} />,
    emptyState: (
      <EmptyState
        icon="message-circle"
        title={t('messages.empty.title')}
        message={t('messages.empty.message')}
      />
    ),
  };
}

const styles = StyleSheet.create({ markAllRow: { alignItems: 'flex-end', marginVertical: -6 } });
