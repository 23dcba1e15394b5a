import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/describeError';
import { Notice } from './Notice';

export function ErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return <Notice tone="danger" {...describeError(t, error)} />;
}
