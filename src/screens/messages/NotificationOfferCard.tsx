import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { useToast } from '../../components/overlays/ToastProvider';
import { RowContent } from '../../components/RowContent';
import { useTextLayout } from '../../hooks/useTextLayout';
import { useNotificationSetting } from './useNotificationSetting';

/** Explains notifications before the system's prompt. It shows until the person has answered. */
export function NotificationOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isStacked } = useTextLayout();
  const { status, setEnabled } = useNotificationSetting();
  if (status !== 'notRequested') {
    return null;
  }

  async function declineOffer(): Promise<void> {
    await setEnabled(false);
    showToast(t('notifications.offer.declined'));
  }

  return (
    <ListCard style={styles.card}>
      <RowContent
        icon="smartphone"
        title={t('notifications.offer.title')}
        subtitle={t('notifications.offer.message')}
      />
      <View style={[styles.actions, !isStacked && styles.actionRow]}>
        <View style={!isStacked && styles.action}>
          <Button
            variant="outlined"
            label={t('notifications.offer.decline')}
            onPress={declineOffer}
          />
        </View>
        <View style={!isStacked && styles.action}>
          <Button label={t('notifications.offer.accept')} onPress={() => setEnabled(true)} />
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  actions: { gap: 10 },
  actionRow: { flexDirection: 'row' },
  action: { flex: 1 },
});
