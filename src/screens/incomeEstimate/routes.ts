import type { FinancialYear } from '@bluewren/contract/financialYears';
import type { ScreenLoaders } from '../../navigation/types';
import { IncomeEstimateScreen } from './IncomeEstimateScreen';

export type IncomeEstimateRoutes = {
  /** Without params, the current financial year. */
  IncomeEstimate: { financialYear: FinancialYear } | undefined;
};

export const incomeEstimateScreens: ScreenLoaders<IncomeEstimateRoutes> = {
  IncomeEstimate: () => IncomeEstimateScreen,
};
