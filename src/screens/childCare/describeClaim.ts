import type { ChildCareClaimSummary } from '@bluewren/contract/childCare';
import { formatMoney } from '@bluewren/contract/money';
import type { TFunction } from 'i18next';
import type { DateFormatter } from '../../i18n/dateFormatter';
import type { ReceiptDescription } from '../receipts/receiptDescriber';

export function describeClaim(
  claim: ChildCareClaimSummary,
  t: TFunction,
  { formatDate }: DateFormatter,
): ReceiptDescription {
  return {
    icon: 'smile',
    title: t('childCare.claimTitle'),
    sentTitle: t('childCare.sentTitle'),
    rows: [
      { label: t('childCare.child'), value: claim.childName },
      { label: t('childCare.provider'), value: claim.providerName },
      { label: t('childCare.periodStart'), value: formatDate(claim.periodStart) },
      { label: t('childCare.periodEnd'), value: formatDate(claim.periodEnd) },
      { label: t('childCare.feesPaid'), value: formatMoney(claim.feesPaidCents) },
    ],
  };
}
