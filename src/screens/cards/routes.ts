import type { ScreenLoaders } from '../../navigation/types';
import { ConcessionCardScreen } from './ConcessionCardScreen';

export type CardsRoutes = { ConcessionCard: { cardId: string } };

export const cardsScreens: ScreenLoaders<CardsRoutes> = {
  ConcessionCard: () => ConcessionCardScreen,
};
