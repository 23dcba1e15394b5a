import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListCard } from '../../components/ListCard';
import { useToast } from '../../components/overlays/ToastProvider';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { setSubscription } from '../../services/letters/subscription';

export function SubscriptionCard({ isSubscribed }: { isSubscribed: boolean }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const change = useMutation({
    mutationFn: (subscribed: boolean) => setSubscription(account, subscribed),
    onSuccess: (_result, subscribed) =>
      showToast(t(`letters.subscription.${subscribed ? 'turnedOn' : 'turnedOff'}`)),
  });

  function describeState(): string {
    if (!isOnline) {
      return t('common.needsConnection');
    }
    if (change.isPending) {
      return t('letters.subscription.saving');
    }
    return t(`letters.subscription.${isSubscribed ? 'on' : 'off'}`);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('letters.subscription.title')}
          subtitle={describeState()}
          value={change.isPending ? change.variables : isSubscribed}
          isDisabled={!isOnline || change.isPending}
          onChange={change.mutate}
        />
      </ListCard>
      {change.isError && change.variables !== isSubscribed && <ErrorNotice error={change.error} />}
    </>
  );
}
