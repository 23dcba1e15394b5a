import type { ScreenLoaders } from '../../navigation/types';

export type StatementsRoutes = { Statements: undefined };

export const statementsScreens = {} as ScreenLoaders<StatementsRoutes>;
