import type { StatementKind } from '@bluewren/contract/statements';
import type { ScreenLoaders } from '../../navigation/types';
import { StatementRequestScreen } from './StatementRequestScreen';
import { StatementsScreen } from './StatementsScreen';

export type StatementsRoutes = { Statements: undefined; StatementRequest: { kind: StatementKind } };

export const statementsScreens: ScreenLoaders<StatementsRoutes> = {
  Statements: () => StatementsScreen,
  StatementRequest: () => StatementRequestScreen,
};
