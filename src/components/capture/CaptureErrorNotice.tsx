import { DocumentError } from '@bluewren/contract/documentPages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useServices';
import { translateViolation } from '../../i18n/translateViolation';
import { Button } from '../Button';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';

export function CaptureErrorNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  if (!(error instanceof DocumentError)) {
    return <ErrorNotice error={error} />;
  }
  return (
    <>
      <Notice tone="danger" message={translateViolation(t, error)} />
      {error.key === 'capture.cameraDenied' && (
        <Button
          variant="text"
          icon="settings"
          label={t('common.openSettings')}
          onPress={links.openAppSettings}
        />
      )}
    </>
  );
}
