import type { Timestamp } from '@bluewren/contract/dates';
import { isAcceptedReceipt, type Receipt } from '@bluewren/contract/submissions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useValueOnFocus } from '../../hooks/useValueOnFocus';
import type { Account } from '../../services/session/account';
import { readDraft } from '../../services/uploads/drafts';
import type { QueuedUpload } from '../../services/uploads/queuedUpload';
import type { UploadQueue } from '../../services/uploads/UploadQueue';
import { SubmissionCard } from '../receipts/SubmissionCard';
import { useReceipts } from '../receipts/useReceipts';
import { getUploadTitle, type UploadSummary } from './describeUpload';
import { formatPageCount } from './pages/pageLabels';
import { QueuedUploadCard } from './QueuedUploadCard';
import { QueueLoader } from './QueueLoader';
import { RemoveUploadDialog } from './RemoveUploadDialog';

/** The queue, newest first, then the receipts of uploads that have left it. */
function listRows(uploads: QueuedUpload[], receipts: Receipt[]): (QueuedUpload | Receipt)[] {
  const uploadReceipts = receipts
    .filter((receipt) => receipt.kind === 'documentUpload' && isAcceptedReceipt(receipt))
    .filter(({ id }) => !uploads.some(({ idempotencyKey }) => idempotencyKey === id));
  return [...[...uploads].reverse(), ...uploadReceipts];
}

function hasUploadDraft(account: Account): boolean {
  return readDraft(account, '/document-uploads') !== undefined;
}

function UploadList({ queue }: { queue: UploadQueue }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const navigation = useNavigation();
  const record = useReceipts();
  const { uploads, transfer } = useStore(queue.store);
  const [removalId, setRemovalId] = useState<string | null>(null);
  const hasDraft = useValueOnFocus(hasUploadDraft);

  function describeCard(
    summary: UploadSummary,
    time: Timestamp,
  ): { title: string; subtitle: string } {
    const subtitle = `${formatPageCount(t, summary.documents)} · ${formatTimestamp(time, 'medium')}`;
    return { title: getUploadTitle(t, summary), subtitle };
  }

  function renderRow(row: QueuedUpload | Receipt): ReactElement {
    return 'content' in row ? (
      <QueuedUploadCard
        {...describeCard(row.content, row.queuedAt)}
        upload={row}
        progress={transfer?.uploadId === row.id ? transfer.progress : undefined}
        onRetry={() => queue.retryUpload(row.id)}
        onRemove={() => setRemovalId(row.id)}
      />
    ) : (
      <SubmissionCard
        {...describeCard(row.summary as UploadSummary, row.sentAt)}
        icon="file-text"
        reference={row.reference}
        status={row.status}
        reason={row.reason}
        onPress={() => navigation.navigate('Receipt', { receipt: row })}
      />
    );
  }

  return (
    <>
      <ListPage
        title={t('features.upload-documents')}
        subtitle={t('uploads.subtitle')}
        record={record}
        toolbar={hasDraft && <Notice tone="warning" message={t('uploads.unsentDraft')} />}
        items={listRows(uploads, record.data?.items ?? [])}
        initialRowCount={5}
        getItemKey={(row) => row.id}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="camera"
            title={t('uploads.empty.title')}
            message={t('uploads.empty.message')}
          />
        }
        footer={
          <Button
            icon={hasDraft ? 'edit-2' : 'plus'}
            label={hasDraft ? t('uploads.continueDraft') : t('uploads.new')}
            onPress={() => navigation.navigate('NewUpload')}
          />
        }
      />
      {removalId !== null && (
        <RemoveUploadDialog queue={queue} uploadId={removalId} onClose={() => setRemovalId(null)} />
      )}
    </>
  );
}

export function UploadsScreen(): ReactElement {
  return <QueueLoader>{(queue) => <UploadList queue={queue} />}</QueueLoader>;
}
