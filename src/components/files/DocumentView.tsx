import type { FileMime } from '@bluewren/contract/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import type { RenderFailure } from '../../device/file';
import { useDevice } from '../../hooks/useServices';
import { PAGE_GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ImageView } from './ImageView';

interface DocumentViewProps {
  uri: string;
  mime: FileMime;
  label: string;
  onError(failure: RenderFailure): void;
}

const MAX_SCALE = 4;
const ZOOM_FACTOR = 2;

/** Renders a PDF or an image above a bar with the page number and zoom buttons. */
export function DocumentView({ uri, mime, label, onError }: DocumentViewProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const palette = usePalette();
  const [scale, setScale] = useState(1);
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();

  function multiplyScale(factor: number): void {
    setScale((currentScale) => clamp(currentScale * factor, 1, MAX_SCALE));
  }

  return (
    <>
      <View style={[styles.fill, { backgroundColor: palette.neutralTint }]}>
        {mime === 'application/pdf' ? (
          <PdfView
            uri={uri}
            label={label}
            scale={scale}
            maxScale={MAX_SCALE}
            backgroundColor={palette.neutralTint}
            onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
            onError={onError}
          />
        ) : (
          <ImageView
            uri={uri}
            label={label}
            scale={scale}
            onZoom={multiplyScale}
            onError={() => onError('unreadable')}
          />
        )}
      </View>
      <View style={[styles.toolbar, { borderColor: palette.divider }]}>
        <AppText variant="label" color="mutedText" style={styles.fill}>
          {position && t('files.pagePosition', position)}
        </AppText>
        <IconButton
          icon="zoom-out"
          variant="tinted"
          label={t('files.zoomOut')}
          isDisabled={scale <= 1}
          onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="zoom-in"
          variant="tinted"
          label={t('files.zoomIn')}
          isDisabled={scale >= MAX_SCALE}
          onPress={() => multiplyScale(ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: PAGE_GUTTER,
    paddingEnd: PAGE_GUTTER - 4,
    paddingVertical: 4,
    borderTopWidth: 1,
  },
});
