import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocalImage } from '../../components/files/LocalImage';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { RowContent } from '../../components/RowContent';
import { formatFileSize } from '../../i18n/formatFileSize';
import type { VaultDraft } from '../../services/vault/VaultDraft';
import { usePalette } from '../../theme/theme';

export function DraftPreview({ draft }: { draft: VaultDraft }): ReactElement {
  const { path, mime, sizeBytes } = draft.fields;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backgroundColor = usePalette().neutralTint;
  const isPdf = mime === 'application/pdf';
  const title = t(isPdf ? 'vault.add.checkPdf' : 'vault.add.checkPhoto');
  return (
    <ListCard
      style={styles.card}
      onPress={() => navigation.navigate('FileViewer', { title, files: [{ path, mime }] })}
    >
      {!isPdf && (
        <LocalImage path={path} resizeMode="contain" style={[styles.photo, { backgroundColor }]} />
      )}
      <RowContent
        icon={isPdf ? 'file-text' : 'image'}
        title={title}
        subtitle={formatFileSize(t, sizeBytes)}
        trailing={<Icon name="chevron-right" />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 }, photo: { height: 180, borderRadius: 8 } });
