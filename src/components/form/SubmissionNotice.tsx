import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { describeError } from '../../i18n/describeError';
import type { SenderState } from '../../services/submissions/FormSender';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

/** Explains why a submission has no receipt yet. */
export function SubmissionNotice({
  submission: { progress, attempt },
}: {
  submission: SenderState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const earlierAcceptedTitle = t('form.earlierAccepted.title');
  useAnnouncement(progress.status === 'earlierAccepted' ? earlierAcceptedTitle : undefined);

  if (progress.status === 'earlierAccepted') {
    const message = t('form.earlierAccepted.message', { reference: progress.receipt.reference });
    return <Notice tone="warning" title={earlierAcceptedTitle} message={message} />;
  }
  if (progress.status === 'failed' && attempt) {
    const { title } = describeError(t, progress.error);
    return <Notice tone="danger" title={title} message={t('form.outcomeUnknown')} />;
  }
  if (progress.status === 'failed') {
    return <ErrorNotice error={progress.error} />;
  }
  if (progress.status === 'idle' && attempt) {
    const title = t('form.earlierAttempt.title', { time: formatTimestamp(attempt.startedAt) });
    return (
      <Notice
        tone="warning"
        icon="clock"
        title={title}
        message={t('form.earlierAttempt.message')}
      />
    );
  }
  return null;
}
