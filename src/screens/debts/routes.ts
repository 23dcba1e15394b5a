import type { ScreenLoaders } from '../../navigation/types';
import { DebtsScreen } from './DebtsScreen';

export type DebtsRoutes = { Debts: undefined };

export const debtsScreens: ScreenLoaders<DebtsRoutes> = { Debts: () => DebtsScreen };
