import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NavigationRow } from '../../components/NavigationRow';
import type { UploadQueue } from '../../services/uploads/UploadQueue';
import { useUploadQueue } from './useUploadQueue';

function QueueReminder({ queue }: { queue: UploadQueue }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uploads = useStore(queue.store, (state) => state.uploads);
  if (uploads.length === 0) {
    return null;
  }
  const hasFailure = uploads.some(({ failure }) => failure !== null);
  return (
    <NavigationRow
      icon={hasFailure ? 'alert-circle' : 'upload-cloud'}
      tone={hasFailure ? 'danger' : 'warning'}
      title={hasFailure ? t('uploads.reminder.failed') : t('uploads.reminder.pending')}
      subtitle={t('uploads.reminder.action')}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}

/** Shown on Home for as long as a queued upload has no reference. */
export function UnsentUploadsCard(): ReactElement | null {
  const queue = useUploadQueue().data;
  return queue ? <QueueReminder queue={queue} /> : null;
}
