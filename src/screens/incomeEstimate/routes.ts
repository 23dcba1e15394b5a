import type { ScreenLoaders } from '../../navigation/types';

export type IncomeEstimateRoutes = { IncomeEstimate: undefined };

export const incomeEstimateScreens = {} as ScreenLoaders<IncomeEstimateRoutes>;
