import type { ScreenLoaders } from '../../navigation/types';

export type CardsRoutes = Record<never, never>;

export const cardsScreens = {} as ScreenLoaders<CardsRoutes>;
