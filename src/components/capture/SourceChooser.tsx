import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useServices';
import { useTextLayout } from '../../hooks/useTextLayout';
import {
  captureDocuments,
  type CaptureOptions,
  type CaptureSource,
} from '../../services/capture/captureDocuments';
import { CONTROL_RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { CaptureErrorNotice } from './CaptureErrorNotice';

const SOURCES: { source: CaptureSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'image' },
  { source: 'pdf', icon: 'file-text' },
];

/** Camera, gallery and PDF buttons. It shows any failure, including one thrown by `onCapture`. */
export function SourceChooser(options: CaptureOptions): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const palette = usePalette();
  const { isStacked } = useTextLayout();
  const capture = useMutation({
    mutationFn: (source: CaptureSource) => captureDocuments(device, source, options),
  });
  return (
    <View style={styles.stack}>
      {capture.isError && <CaptureErrorNotice error={capture.error} />}
      <View style={isStacked ? styles.stack : styles.row}>
        {SOURCES.map(({ source, icon }) => {
          const isBusy = capture.isPending && capture.variables === source;
          return (
            <Touchable
              key={source}
              aria-label={t(`capture.${source}`)}
              aria-busy={isBusy}
              disabled={capture.isPending}
              onPress={() => capture.mutate(source)}
              style={[
                styles.source,
                isStacked ? styles.row : styles.tile,
                { backgroundColor: palette.brandTint },
              ]}
            >
              <View aria-hidden style={styles.icon}>
                {isBusy ? (
                  <ActivityIndicator color={palette.brand} />
                ) : (
                  <Icon name={icon} size={22} color="brand" />
                )}
              </View>
              <AppText
                variant="label"
                weight="semibold"
                color="brand"
                align={isStacked ? 'start' : 'center'}
                style={styles.label}
              >
                {t(`capture.${source}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
  row: { flexDirection: 'row', gap: 10 },
  source: { padding: 12, borderRadius: CONTROL_RADIUS, alignItems: 'center' },
  tile: { flex: 1, gap: 6 },
  icon: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1 },
});
