import { formatFinancialYear, type FinancialYear } from '@bluewren/contract/financialYears';
import { findEstimate, type IncomeEstimateRecord } from '@bluewren/contract/incomeEstimates';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/NavigationRow';
import { formatFamilyIncome } from './describeEstimate';

interface LaterYearRowsProps {
  estimates: IncomeEstimateRecord;
  shownYear: FinancialYear;
}

export const LaterYearRows: ComponentType<LaterYearRowsProps> = memo(function LaterYearRows({
  estimates,
  shownYear,
}: LaterYearRowsProps): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const laterYears = estimates.openYears.filter((financialYear) => financialYear > shownYear);
  return laterYears.map((financialYear) => {
    const estimate = findEstimate(estimates, financialYear);
    return (
      <NavigationRow
        key={financialYear}
        icon="calendar"
        title={t('incomeEstimate.yearTitle', { year: formatFinancialYear(financialYear) })}
        subtitle={estimate ? formatFamilyIncome(estimate) : t('incomeEstimate.noEstimate')}
        onPress={() => navigation.dispatch(StackActions.push('IncomeEstimate', { financialYear }))}
      />
    );
  });
});
