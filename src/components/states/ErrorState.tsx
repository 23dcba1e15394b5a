import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeError } from '../../i18n/describeError';
import { hasErrorKind } from '../../services/api/ApiError';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const description = describeError(t, error);
  const isOffline = hasErrorKind(error, 'offline');
  useAnnouncement(description.title);
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'danger'}
      {...description}
    >
      <Button variant="outlined" icon="refresh-cw" label={t('common.tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}
