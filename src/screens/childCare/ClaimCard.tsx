import type { ChildCareClaim } from '@bluewren/contract/childCare';
import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components/DetailRow';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { SubmissionCard } from '../receipts/SubmissionCard';

export function ClaimCard({ claim }: { claim: ChildCareClaim }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <SubmissionCard
      icon="calendar"
      title={claim.childName}
      subtitle={t('childCare.period', {
        start: formatDate(claim.periodStart, 'medium'),
        end: formatDate(claim.periodEnd, 'medium'),
      })}
      reference={claim.reference}
      status={claim.status}
      reason={claim.reason}
    >
      <DetailRow label={t('childCare.feesPaid')} value={formatMoney(claim.feesPaidCents)} />
      {claim.benefitCents !== null && (
        <DetailRow label={t('childCare.benefit')} value={formatMoney(claim.benefitCents)} />
      )}
    </SubmissionCard>
  );
}
