import type { Letter } from '@bluewren/contract/letters';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ConnectedButton } from '../../components/form/ConnectedButton';
import { useToast } from '../../components/overlays/ToastProvider';
import { useAccount } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecord';
import { useDevice } from '../../hooks/useServices';
import { saveLetterToVault } from '../../services/vault/vaultChanges';
import { vaultRecord } from '../../services/vault/vaultRecord';

export function SaveToVaultButton({ letter }: { letter: Letter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const account = useAccount();
  const showToast = useToast();
  const vault = useRecord(vaultRecord);
  const save = useMutation({
    mutationFn: () => saveLetterToVault(device, account, letter),
    onSuccess: () => showToast(t('vault.saved')),
  });

  if (vault.data?.items.some(({ letterId }) => letterId === letter.id)) {
    return (
      <Button
        variant="outlined"
        icon="check"
        label={t('letters.viewInVault')}
        onPress={() => navigation.navigate('Vault')}
      />
    );
  }
  return (
    <>
      {save.isError && <ErrorNotice error={save.error} />}
      <ConnectedButton
        icon="lock"
        label={t('vault.save')}
        isBusy={save.isPending}
        onPress={save.mutate}
      />
    </>
  );
}
