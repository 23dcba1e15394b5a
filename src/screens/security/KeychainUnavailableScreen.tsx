import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/useServices';
import { CenteredHeading } from './pin/CenteredHeading';
import { PinPage } from './pin/PinPage';

export function KeychainUnavailableScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retryStart(): Promise<void> {
    setHasRetryFailed(false);
    await session.start();
    setHasRetryFailed(session.store.getState().status === 'keychainUnavailable');
  }

  return (
    <PinPage>
      <CenteredHeading title={t('lock.keychain.title')} subtitle={t('lock.keychain.message')} />
      {hasRetryFailed && <Notice tone="danger" message={t('lock.keychain.retryFailed')} />}
      <Button label={t('common.tryAgain')} onPress={retryStart} />
      <Button
        variant="outlined"
        label={t('lock.setUpAgain')}
        onPress={() => session.signOut('forgotPin')}
      />
    </PinPage>
  );
}
