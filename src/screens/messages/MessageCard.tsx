import type { Message } from '@bluewren/contract/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { RowContent } from '../../components/RowContent';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTextLayout } from '../../hooks/useTextLayout';
import { createNavigationAction, type FeatureId } from '../../navigation/destinations';
import { findMessageFeature, resolveMessageLink } from '../../navigation/links';
import { createPreview } from '../../services/messages/messagePreview';
import { ReminderPill } from './ReminderPill';
import { useFeatureLinkLabel } from './useFeatureLinkLabel';
import { useMarkRead } from './useMessages';

function ActionLabel({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.action}>
      <AppText variant="label" weight="semibold" color="brand" style={styles.actionText}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={16} color="brand" />
    </View>
  );
}

function FeatureActionLabel({ featureId }: { featureId: FeatureId }): ReactElement {
  return <ActionLabel label={useFeatureLinkLabel(featureId)} />;
}

/** A tap opens the linked screen. A linked message that is cut short has a second button. */
export function MessageCard({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormatter();
  const { isStacked } = useTextLayout();
  const markRead = useMarkRead();
  const { id: messageId, title, link, dueDate } = message;
  const featureId = findMessageFeature(link);
  const preview = createPreview(message.body);
  const unreadPill = !message.read && <Pill label={t('messages.unread')} />;

  function openLink(): void {
    if (!message.read) {
      markRead([messageId]);
    }
    navigation.dispatch(createNavigationAction(resolveMessageLink({ messageId, link })));
  }

  return (
    <ListCard style={styles.card}>
      <Touchable onPress={openLink} style={styles.content}>
        <RowContent
          icon={dueDate ? 'bell' : 'message-circle'}
          tone={message.read ? 'neutral' : 'brand'}
          title={title}
          subtitle={formatTimestamp(message.sentAt, 'long')}
          trailing={!isStacked && unreadPill}
        />
        {preview.text !== '' && <AppText variant="label">{preview.text}</AppText>}
        <View style={styles.footer}>
          {isStacked && unreadPill}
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
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  content: { paddingHorizontal: 16, paddingVertical: 14, gap: 10 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  actionText: { flexShrink: 1 },
});
