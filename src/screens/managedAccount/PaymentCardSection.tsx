import type { ManagedAccount } from '@bluewren/contract/managedAccount';
import { formatMoney } from '@bluewren/contract/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { EmptyState } from '../../components/states/EmptyState';
import { createNavigationAction, destinations } from '../../navigation/destinations';
import { PaymentCardFace } from './PaymentCardFace';

const transactionsDestination = {
  name: 'Tabs',
  params: { screen: 'Payments', params: { section: 'transactions' } },
} as const;

export function PaymentCardSection({ account }: { account: ManagedAccount | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!account) {
    return (
      <EmptyState
        icon="repeat"
        title={t('managedAccount.empty.title')}
        message={t('managedAccount.empty.message')}
      />
    );
  }
  return (
    <>
      <PaymentCardFace account={account} />
      {account.cardStatus === 'blocked' && (
        <Notice
          tone="warning"
          icon="lock"
          title={t('managedAccount.blocked.title')}
          message={t('managedAccount.blocked.message')}
        />
      )}
      <Button
        icon="repeat"
        label={t('transfer.title')}
        onPress={() => navigation.navigate('Transfer')}
      />
      <Card title={t('managedAccount.title')}>
        <DetailRow
          isTotal
          label={t('managedAccount.balance')}
          value={formatMoney(account.balanceCents)}
        />
        <Divider />
        <ProgressBar
          fraction={account.managedPercent / 100}
          label={t('managedAccount.splitLabel')}
        />
        <AppText variant="label" color="mutedText">
          {t('managedAccount.split', {
            managedShare: `${account.managedPercent}%`,
            bankShare: `${100 - account.managedPercent}%`,
          })}
        </AppText>
      </Card>
      <NavigationRow
        icon="list"
        title={t('managedAccount.transactions')}
        onPress={() => navigation.dispatch(createNavigationAction(transactionsDestination))}
      />
      <NavigationRow
        icon="shopping-bag"
        title={t('managedAccount.merchants')}
        onPress={() => navigation.dispatch(createNavigationAction(destinations.merchants))}
      />
    </>
  );
}
