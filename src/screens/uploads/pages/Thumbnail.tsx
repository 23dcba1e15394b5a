import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocalImage } from '../../../components/files/LocalImage';
import { Icon } from '../../../components/Icon';
import type { LocalDocument } from '../../../services/uploads/localDocuments';
import { usePalette } from '../../../theme/theme';

export function Thumbnail({ document }: { document: LocalDocument }): ReactElement {
  const palette = usePalette();
  const frameColors = { backgroundColor: palette.neutralTint, borderColor: palette.divider };
  return (
    <View aria-hidden style={[styles.frame, frameColors]}>
      {document.mime === 'application/pdf' ? (
        <Icon name="file-text" size={30} color="neutral" />
      ) : (
        <LocalImage path={document.path} resizeMode="contain" style={styles.image} />
      )}
      <View style={[styles.zoomBadge, { backgroundColor: palette.card }]}>
        <Icon name="zoom-in" size={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 72,
    height: 96,
    borderWidth: 1,
    borderRadius: 8,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  image: { width: '100%', height: '100%' },
  zoomBadge: { position: 'absolute', end: 3, bottom: 3, padding: 4, borderRadius: 12 },
});
