import type { CardTransfer } from '@bluewren/contract/cardTransfers';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { ReceiptDescription } from '../receipts/receiptDescriber';

export function describeTransfer(transfer: CardTransfer, t: TFunction): ReceiptDescription {
  const isToCard = transfer.direction === 'toCard';
  const account = t('managedAccount.account');
  const card = t('managedAccount.card');
  return {
    icon: 'repeat',
    title: t('transfer.receiptTitle'),
    sentTitle: t('transfer.sentTitle'),
    rows: [
      { label: t('transfer.amount'), value: formatMoney(transfer.amountCents) },
      { label: t('transfer.from'), value: isToCard ? account : card },
      { label: t('transfer.to'), value: isToCard ? card : account },
    ],
  };
}
