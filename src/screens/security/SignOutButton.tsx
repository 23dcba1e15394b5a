import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { countUnsentUploads } from '../../services/uploads/unsentUploads';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  // The dialog opens once the count has settled, so that its warning cannot arrive late.
  const uploadCount = useMutation({ mutationFn: () => countUnsentUploads(services, account) });
  const count = uploadCount.data ?? 0;
  return (
    <>
      <Button
        variant="outlined"
        tone="danger"
        icon="log-out"
        label={t('signOut.button')}
        onPress={uploadCount.mutate}
      />
      {(uploadCount.isSuccess || uploadCount.isError) && (
        <ConfirmDialog
          tone="danger"
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.button')}
          onConfirm={() => services.session.signOut('requested')}
          onCancel={uploadCount.reset}
        >
          {count > 0 && (
            <Notice
              tone="warning"
              title={t('signOut.unsentUploads', { count })}
              message={t('signOut.unsentWarning')}
            />
          )}
          {uploadCount.isError && <Notice tone="warning" message={t('signOut.unsentWarning')} />}
        </ConfirmDialog>
      )}
    </>
  );
}
