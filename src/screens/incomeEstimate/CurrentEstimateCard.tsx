import { formatFinancialYear, type FinancialYear } from '@bluewren/contract/financialYears';
import type { IncomeEstimate } from '@bluewren/contract/incomeEstimates';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { SummaryRows } from '../../components/form/SummaryRows';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { StatusPill } from '../receipts/StatusPill';
import { formatFamilyIncome, listAmountRows } from './describeEstimate';

interface CurrentEstimateCardProps {
  financialYear: FinancialYear;
  estimate: IncomeEstimate | undefined;
}

export const CurrentEstimateCard: ComponentType<CurrentEstimateCardProps> = memo(
  function CurrentEstimateCard({
    financialYear,
    estimate,
  }: CurrentEstimateCardProps): ReactElement {
    const { t } = useTranslation();
    const { formatTimestamp } = useDateFormatter();
    const title = t('incomeEstimate.yearTitle', { year: formatFinancialYear(financialYear) });
    if (!estimate) {
      return (
        <Card title={title}>
          <AppText color="mutedText">{t('incomeEstimate.noEstimate')}</AppText>
        </Card>
      );
    }
    return (
      <Card title={title} accessory={<StatusPill status={estimate.status} />}>
        <AppText variant="amount">{formatFamilyIncome(estimate)}</AppText>
        {estimate.partnerAmount !== undefined && <SummaryRows rows={listAmountRows(estimate, t)} />}
        <DetailRow
          label={t('incomeEstimate.updated')}
          value={formatTimestamp(estimate.submittedAt, 'long')}
        />
      </Card>
    );
  },
);
