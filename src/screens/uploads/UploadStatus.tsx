import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { translateViolation } from '../../i18n/translateViolation';
import { MAX_TRY_COUNT, type QueuedUpload } from '../../services/uploads/queuedUpload';
import type { UploadProgress } from '../../services/uploads/uploadDocuments';
import { usePalette } from '../../theme/theme';
import { PageProgress } from './pages/PageProgress';

export interface UploadStatusProps {
  upload: QueuedUpload;
  /** Set while this upload is being sent. */
  progress: UploadProgress | undefined;
}

const tonesByStatus = { pending: 'warning', uploading: 'brand', failed: 'danger' } as const;

function explainStatus(t: TFunction, upload: QueuedUpload, isOnline: boolean): string {
  const { failure, failedTryCount } = upload;
  switch (failure?.cause) {
    case 'triesExhausted':
      return t('uploads.explanations.triesExhausted', { limit: MAX_TRY_COUNT });
    case 'refused':
      return failure.reason;
    case 'invalidDocument':
      return translateViolation(t, failure);
  }
  if (!isOnline) {
    return t('uploads.explanations.offline');
  }
  return failedTryCount > 0
    ? t('uploads.explanations.retrying', { tryNumber: failedTryCount, limit: MAX_TRY_COUNT })
    : t('uploads.explanations.queued');
}

export function UploadStatus({ upload, progress }: UploadStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const borderTopColor = usePalette().divider;
  const activeStatus = progress ? 'uploading' : 'pending';
  const status = upload.failure ? 'failed' : activeStatus;
  const explanation = explainStatus(t, upload, isOnline);
  useAnnouncement(upload.failure ? explanation : undefined);
  return (
    <View style={[styles.status, { borderTopColor }]}>
      <View style={styles.pill}>
        <Pill tone={tonesByStatus[status]} label={t(`uploads.statuses.${status}`)} />
      </View>
      {progress ? (
        <PageProgress {...progress} />
      ) : (
        <AppText variant="label" color={upload.failure ? 'text' : 'mutedText'}>
          {explanation}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: 10, borderTopWidth: 1, gap: 8 },
  pill: { alignItems: 'flex-start' },
});
