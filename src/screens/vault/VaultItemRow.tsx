import type { VaultItem } from '@bluewren/contract/vault';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconCircle } from '../../components/IconCircle';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useTextLayout } from '../../hooks/useTextLayout';
import { formatFileSize } from '../../i18n/formatFileSize';

interface VaultItemRowProps {
  item: VaultItem;
  needsDownload: boolean;
  onOpen(): void;
  onShowActions(): void;
}

function getItemIcon({ letterId, mime }: VaultItem): IconName {
  if (letterId !== null) {
    return 'mail';
  }
  return mime === 'application/pdf' ? 'file-text' : 'image';
}

export function VaultItemRow(props: VaultItemRowProps): ReactElement {
  const { item } = props;
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const { isStacked } = useTextLayout();
  return (
    <ListCard style={styles.card}>
      <Touchable onPress={() => props.onOpen()} style={styles.openButton}>
        {!isStacked && <IconCircle icon={getItemIcon(item)} />}
        <View style={styles.text}>
          <AppText weight="semibold">{item.title}</AppText>
          <AppText variant="label" color="mutedText">
            {t('vault.itemDetails', {
              date: formatTimestamp(item.createdAt, 'medium'),
              size: formatFileSize(t, item.sizeBytes),
            })}
          </AppText>
          {props.needsDownload && (
            <View style={styles.pill}>
              <Pill label={t('files.notOnPhone')} tone="neutral" />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="more-vertical"
        variant="plain"
        label={t('vault.actionsFor', { title: item.title })}
        onPress={props.onShowActions}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingHorizontal: 0 },
  openButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingStart: 16,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  pill: { flexDirection: 'row', marginTop: 4 },
});
