import type { ScreenLoaders } from '../../navigation/types';
import { TransferScreen } from '../managedAccount/TransferScreen';
import { ConcessionCardScreen } from './ConcessionCardScreen';

export type CardsRoutes = { ConcessionCard: { cardId: string }; Transfer: undefined };

export const cardsScreens: ScreenLoaders<CardsRoutes> = {
  ConcessionCard: () => ConcessionCardScreen,
  Transfer: () => TransferScreen,
};
