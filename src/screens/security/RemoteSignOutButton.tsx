import type { SignedInDevice } from '@bluewren/contract/auth';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAccount } from '../../hooks/useAccount';
import { signOutDevice, signOutOtherDevices } from '../../services/session/signedInDevices';

interface RemoteSignOutButtonProps {
  /** When omitted, the button signs out every other device. */
  device?: SignedInDevice;
}

export function RemoteSignOutButton({ device }: RemoteSignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => (device ? signOutDevice(account, device.id) : signOutOtherDevices(account)),
    onSuccess() {
      setIsConfirming(false);
      showToast(t('devices.signedOut'));
    },
  });
  const title = device
    ? t('devices.signOutNamed', { name: device.name })
    : t('devices.signOutOthers');

  function openDialog(): void {
    signOut.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        variant="outlined"
        tone="danger"
        icon="log-out"
        label={device ? t('signOut.button') : title}
        accessibilityLabel={title}
        onPress={openDialog}
      />
      {isConfirming && (
        <ConfirmDialog
          tone="danger"
          title={title}
          message={t('devices.signOutMessage')}
          confirmLabel={t('signOut.button')}
          isBusy={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={() => setIsConfirming(false)}
        >
          {signOut.isError && <ErrorNotice error={signOut.error} />}
        </ConfirmDialog>
      )}
    </>
  );
}
