import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useServices';
import { useTextLayout } from '../../hooks/useTextLayout';
import {
  captureDocuments,
  type CaptureOptions,
  type CaptureSource,
} from '../../services/capture/captureDocuments';
import type { IconName } from '../Icon';
import { CaptureErrorNotice } from './CaptureErrorNotice';
import { SourceButton } from './SourceButton';

const SOURCES: { source: CaptureSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'image' },
  { source: 'pdf', icon: 'file-text' },
];

const CAPTURE_MUTATION_KEY = ['capture'];

/** True from when a picker opens until its last document has been added. */
export function useIsCapturing(): boolean {
  return useIsMutating({ mutationKey: CAPTURE_MUTATION_KEY }) > 0;
}

/**
 * Camera, gallery and PDF buttons, which are hidden when `photoLimit` is 0. It shows any failure,
 * including one thrown by `onCapture`.
 */
export function SourceChooser(options: CaptureOptions): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { isStacked } = useTextLayout();
  const capture = useMutation({
    mutationKey: CAPTURE_MUTATION_KEY,
    mutationFn: (source: CaptureSource) => captureDocuments(device, source, options),
  });
  return (
    <View style={styles.stack}>
      {capture.isError && <CaptureErrorNotice error={capture.error} />}
      {options.photoLimit > 0 && (
        <View style={isStacked ? styles.stack : styles.row}>
          {SOURCES.map(({ source, icon }) => (
            <SourceButton
              key={source}
              icon={icon}
              label={t(`capture.${source}`)}
              isBusy={capture.isPending && capture.variables === source}
              isDisabled={capture.isPending}
              onPress={() => capture.mutate(source)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: 10 }, row: { flexDirection: 'row', gap: 10 } });
