import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { formatFileSize } from '../../../i18n/formatFileSize';
import type { LocalDocument } from '../../../services/uploads/localDocuments';
import { usePalette } from '../../../theme/theme';
import { Thumbnail } from './Thumbnail';

interface PageRowProps {
  document: LocalDocument;
  label: string;
  isFirst: boolean;
  isLast: boolean;
  onView(): void;
  onMove(offset: -1 | 1): void;
  onRemove(): void;
}

export function PageRow({ document, label, ...props }: PageRowProps): ReactElement {
  const { t } = useTranslation();
  const borderBottomColor = usePalette().divider;
  return (
    <View style={[styles.row, { borderBottomColor }]}>
      <Touchable aria-label={t('pages.view', { label })} onPress={props.onView}>
        <Thumbnail document={document} />
      </Touchable>
      <View style={styles.fill}>
        <View accessible>
          <AppText weight="semibold">{label}</AppText>
          <AppText variant="label" color="mutedText">
            {document.title ?? formatFileSize(t, document.sizeBytes)}
          </AppText>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="arrow-up"
            label={t('pages.moveUp', { label })}
            isDisabled={props.isFirst}
            onPress={() => props.onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('pages.moveDown', { label })}
            isDisabled={props.isLast}
            onPress={() => props.onMove(1)}
          />
          <View style={styles.fill} />
          <IconButton
            icon="trash-2"
            label={t('pages.remove', { label })}
            onPress={props.onRemove}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 14,
    paddingBottom: 12,
    borderBottomWidth: 1,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', marginTop: 6, marginHorizontal: -4 },
});
