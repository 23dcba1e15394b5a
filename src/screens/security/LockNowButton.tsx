import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../hooks/useServices';

export function LockNowButton(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <Button
      variant="outlined"
      icon="lock"
      label={t('lock.lockNow')}
      onPress={() => session.lockApp()}
    />
  );
}
