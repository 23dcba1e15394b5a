import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/page/Page';
import { ErrorState } from '../../components/states/ErrorState';
import { Skeleton } from '../../components/states/Skeleton';
import { UnreadableQueueError } from '../../services/uploads/QueueStorage';
import type { UploadQueue } from '../../services/uploads/UploadQueue';
import { UnreadableQueueState } from './UnreadableQueueState';
import { useUploadQueue } from './useUploadQueue';

interface QueueLoaderProps {
  children(queue: UploadQueue): ReactElement;
}

function renderPlaceholder(error: Error | null, onRetry: () => void): ReactElement {
  if (error instanceof UnreadableQueueError) {
    return <UnreadableQueueState onRetry={onRetry} />;
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <Skeleton />;
}

/** Shows a loading or failed page until the queue is open. */
export function QueueLoader({ children }: QueueLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { data: queue, error, refetch } = useUploadQueue();
  if (queue) {
    return children(queue);
  }
  return <Page title={t('features.upload-documents')}>{renderPlaceholder(error, refetch)}</Page>;
}
