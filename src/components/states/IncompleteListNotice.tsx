import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function IncompleteListNotice({
  skippedCount = 0,
}: {
  skippedCount?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (skippedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('incompleteList.title')}
      message={t('incompleteList.message')}
    />
  );
}
