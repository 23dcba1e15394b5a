import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

export function ForgotPinButton(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('lock.forgotPin.button')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('lock.forgotPin.title')}
          message={t('lock.forgotPin.message')}
          confirmLabel={t('lock.setUpAgain')}
          onConfirm={() => session.signOut('forgotPin')}
          onCancel={() => setIsConfirming(false)}
        >
          {!isOnline && (
            <Notice tone="warning" icon="wifi-off" message={t('lock.forgotPin.offline')} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
