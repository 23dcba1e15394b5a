import type { Debt } from '@bluewren/contract/debts';
import { formatMoney } from '@bluewren/contract/money';
import type { RecordList } from '@bluewren/contract/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { NavigationRow } from '../../components/NavigationRow';
import { RecordPage } from '../../components/page/RecordPage';
import { EmptyState } from '../../components/states/EmptyState';
import { IncompleteListNotice } from '../../components/states/IncompleteListNotice';
import { useRecord } from '../../hooks/useRecord';
import { debtsRecord } from '../../services/debts/debtsRecord';
import { DebtCard } from './DebtCard';

function DebtList({ items, skippedCount }: RecordList<Debt>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outstandingDebts = items.filter((debt) => debt.balanceCents > 0);
  const totalCents = outstandingDebts.reduce((sum, debt) => sum + debt.balanceCents, 0);
  if (outstandingDebts.length === 0 && skippedCount === 0) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={t('debts.empty.title')}
        message={t('debts.empty.message')}
      />
    );
  }
  return (
    <>
      <IncompleteListNotice skippedCount={skippedCount} />
      {outstandingDebts.length > 1 && (
        <Card>
          <DetailRow isTotal label={t('debts.total')} value={formatMoney(totalCents)} />
        </Card>
      )}
      {outstandingDebts.map((debt) => (
        <DebtCard key={debt.id} debt={debt} />
      ))}
      <NavigationRow
        icon="life-buoy"
        title={t('debts.hardship.title')}
        subtitle={t('debts.hardship.message')}
        onPress={() => navigation.navigate('Help', { topicId: 'hardship' })}
      />
    </>
  );
}

export function DebtsScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(debtsRecord);
  return (
    <RecordPage record={record} title={t('features.money-owed')} subtitle={t('debts.subtitle')}>
      {({ items, skippedCount }) => <DebtList items={items} skippedCount={skippedCount} />}
    </RecordPage>
  );
}
