import type { AdvanceClaim } from '@bluewren/contract/advances';
import { formatMoney } from '@bluewren/contract/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { StatusPill } from '../receipts/StatusPill';
import { formatRepayment } from './describeAdvance';

export function OpenAdvanceCard({ claim }: { claim: AdvanceClaim }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <Card title={t('advance.openTitle')} accessory={<StatusPill status={claim.status} />}>
      <AppText variant="amount">{formatMoney(claim.amountCents)}</AppText>
      {claim.status === 'approved' && (
        <>
          <ProgressBar
            label={t('advance.repaidSoFar')}
            fraction={1 - claim.outstandingCents / claim.amountCents}
          />
          <DetailRow label={t('advance.outstanding')} value={formatMoney(claim.outstandingCents)} />
        </>
      )}
      <DetailRow label={t('advance.repayment')} value={formatRepayment(t, claim)} />
      <DetailRow label={t('advance.claimedOn')} value={formatDate(claim.claimedOn)} />
      <DetailRow label={t('receipts.reference')} value={claim.reference} />
    </Card>
  );
}
