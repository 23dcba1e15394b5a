import type { Message } from '@bluewren/contract/messages';
import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { ActionLabel } from '../../components/ActionLabel';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconCircle } from '../../components/IconCircle';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTextLayout } from '../../hooks/useTextLayout';
import { createNavigationAction, type FeatureId } from '../../navigation/destinations';
import { findMessageFeature, resolveMessageLink } from '../../navigation/links';
import { createPreview } from '../../services/messages/messagePreview';
import { ReminderPill } from './ReminderPill';
import { useFeatureLinkLabel } from './useFeatureLinkLabel';
import { useMarkRead } from './useMarkRead';

interface MessageCardProps {
  message: Message;
}

function MessageHeader({ message }: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const { isStacked } = useTextLayout();
  const icon = message.dueDate ? 'bell' : 'message-circle';
  return (
    <View style={styles.header}>
      {!isStacked && <IconCircle icon={icon} tone={message.read ? 'neutral' : 'brand'} />}
      <View style={styles.headerText}>
        <AppText weight={message.read ? 'medium' : 'bold'}>{message.title}</AppText>
        <View style={styles.wrappingRow}>
          <AppText variant="label" color="mutedText">
            {formatTimestamp(message.sentAt, 'long')}
          </AppText>
          {!message.read && <Pill label={t('messages.unread')} />}
        </View>
      </View>
    </View>
  );
}

function FeatureActionLabel({ featureId }: { featureId: FeatureId }): ReactElement {
  return <ActionLabel label={useFeatureLinkLabel(featureId)} />;
}

/** A tap opens the linked screen. A linked message that is truncated has a second button. */
export const MessageCard: ComponentType<MessageCardProps> = memo(function MessageCard({
  message,
}: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markRead = useMarkRead();
  const { id: messageId, title, link, dueDate } = message;
  const featureId = findMessageFeature(link);
  const preview = createPreview(message.body);

  function openLink(): void {
    if (!message.read) {
      markRead([messageId]);
    }
    navigation.dispatch(createNavigationAction(resolveMessageLink({ messageId, link })));
  }

  return (
    <ListCard style={styles.card}>
      <Touchable onPress={openLink} style={styles.content}>
        <MessageHeader message={message} />
        {preview.text !== '' && <AppText variant="label">{preview.text}</AppText>}
        <View style={styles.wrappingRow}>
          {dueDate && <ReminderPill dueDate={dueDate} isCompleted={message.completed} />}
          {featureId ? (
            <FeatureActionLabel featureId={featureId} />
          ) : (
            <ActionLabel label={t('messages.readMessage')} />
          )}
        </View>
      </Touchable>
      {featureId && preview.isTruncated && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('messages.readWhole')}
            accessibilityLabel={`${t('messages.readWhole')}: ${title}`}
            onPress={() => navigation.navigate('Message', { messageId })}
          />
        </>
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  content: { paddingHorizontal: 16, paddingVertical: 14, gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headerText: { flex: 1, gap: 2 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
