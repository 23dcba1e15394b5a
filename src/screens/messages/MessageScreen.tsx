import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Page } from '../../components/page/Page';
import { RowContent } from '../../components/RowContent';
import { EmptyState } from '../../components/states/EmptyState';
import { RecordPlaceholder } from '../../components/states/RecordPlaceholder';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { RecordState } from '../../hooks/useRecord';
import { findMessageFeature } from '../../navigation/links';
import type { ScreenProps } from '../../navigation/types';
import { messagesRecord } from '../../services/messages/messagesRecord';
import { createRecordQuery } from '../../services/records/recordQueries';
import { useRecord } from '../../hooks/useRecord';
import { FeatureLinkButton } from './FeatureLinkButton';
import { ReminderPill } from './ReminderPill';
import { useMarkRead } from './useMarkRead';

/** Says that a message is gone only once a fetch has confirmed it. */
function MissingMessage({ record }: { record: RecordState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { isFetching } = useQuery({
    ...createRecordQuery(useAccount(), messagesRecord),
    refetchOnMount: 'always',
  });
  if (isFetching || record.error) {
    return <RecordPlaceholder record={record} cardCount={1} />;
  }
  return (
    <EmptyState
      icon="message-circle"
      tone="neutral"
      title={t('messages.missing.title')}
      message={t('messages.missing.message')}
    >
      <FeatureLinkButton featureId="messages" />
    </EmptyState>
  );
}

export function MessageScreen({ route }: ScreenProps<'Message'>): ReactElement {
  const { messageId } = route.params;
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const markRead = useMarkRead();
  const record = useRecord(messagesRecord);
  const messages = record.data?.items ?? [];
  const message = messages.find(({ id }) => id === messageId);
  const isUnread = message?.read === false;

  useEffect(() => {
    if (isUnread) {
      markRead([messageId]);
    }
  }, [isUnread, markRead, messageId]);

  if (!message) {
    return (
      <Page record={record}>
        <MissingMessage record={record} />
      </Page>
    );
  }
  const featureId = findMessageFeature(message.link);
  return (
    <Page title={message.title} record={record}>
      {message.dueDate && (
        <View style={styles.pillRow}>
          <ReminderPill dueDate={message.dueDate} isCompleted={message.completed} />
        </View>
      )}
      <Card>
        <RowContent
          icon="shield"
          title={t('messages.sender')}
          subtitle={formatTimestamp(message.sentAt)}
        />
        {message.body !== '' && (
          <>
            <Divider />
            <AppText selectable>{message.body}</AppText>
          </>
        )}
      </Card>
      {featureId && <FeatureLinkButton featureId={featureId} />}
    </Page>
  );
}

const styles = StyleSheet.create({ pillRow: { flexDirection: 'row' } });
