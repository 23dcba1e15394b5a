import type { AdvanceSummary } from '@bluewren/contract/advances';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { ReceiptDescription } from '../receipts/receiptDescriber';

export function formatRepayment(t: TFunction, { repaymentCents }: AdvanceSummary): string {
  return t('advance.perFortnight', { amount: formatMoney(repaymentCents) });
}

export function describeAdvance(summary: AdvanceSummary, t: TFunction): ReceiptDescription {
  return {
    icon: 'fast-forward',
    title: t('advance.receiptTitle'),
    sentTitle: t('advance.sentTitle'),
    rows: [
      { label: t('advance.amount'), value: formatMoney(summary.amountCents) },
      { label: t('advance.repayment'), value: formatRepayment(t, summary) },
    ],
  };
}
