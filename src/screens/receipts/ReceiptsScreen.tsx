import type { Receipt } from '@bluewren/contract/submissions';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListPage } from '../../components/page/ListPage';
import { EmptyState } from '../../components/states/EmptyState';
import { useAccount } from '../../hooks/useAccount';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { removeAcceptedAttempts } from '../../services/submissions/attemptStore';
import { SubmissionCard } from './SubmissionCard';
import { useReceiptDescription } from './useReceiptDescription';
import { useReceipts } from './useReceipts';

function ReceiptCard({ receipt }: { receipt: Receipt }): ReactElement {
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormatter();
  const { icon, title } = useReceiptDescription(receipt);
  return (
    <SubmissionCard
      icon={icon}
      title={title}
      subtitle={formatTimestamp(receipt.sentAt)}
      reference={receipt.reference}
      status={receipt.status}
      onPress={() => navigation.navigate('Receipt', { receipt })}
    />
  );
}

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const record = useReceipts();
  const receipts = record.data?.items;
  useEffect(() => removeAcceptedAttempts(account, receipts ?? []), [account, receipts]);
  return (
    <ListPage
      title={t('features.receipts')}
      subtitle={t('receipts.subtitle')}
      record={record}
      items={receipts ?? []}
      initialRowCount={6}
      getItemKey={(receipt) => receipt.id}
      renderItem={(receipt) => <ReceiptCard receipt={receipt} />}
      emptyState={
        <EmptyState
          icon="clipboard"
          title={t('receipts.empty.title')}
          message={t('receipts.empty.message')}
        />
      }
    />
  );
}
