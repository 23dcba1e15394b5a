import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SenderState } from '../../services/submissions/FormSender';
import { isRefusalError } from '../../services/submissions/submissionApi';
import { ConnectedButton } from './ConnectedButton';

interface SubmitButtonProps {
  submission: SenderState<unknown>;
  label: string;
  onPress(): void;
}

/** The send button. It reads "Try again" after a failure other than a refusal. */
export function SubmitButton({ submission, label, onPress }: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const { progress, attempt } = submission;
  if (progress.status === 'sending') {
    return <ConnectedButton isBusy label={t('form.sending')} onPress={onPress} />;
  }
  const isRetry =
    progress.status === 'failed' ? !isRefusalError(progress.error) : attempt !== undefined;
  return <ConnectedButton label={isRetry ? t('common.tryAgain') : label} onPress={onPress} />;
}
