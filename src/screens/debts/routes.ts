import type { ScreenLoaders } from '../../navigation/types';

export type DebtsRoutes = { Debts: undefined };

export const debtsScreens = {} as ScreenLoaders<DebtsRoutes>;
