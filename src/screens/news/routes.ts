import type { ScreenLoaders } from '../../navigation/types';

export type NewsRoutes = { News: undefined };

export const newsScreens = {} as ScreenLoaders<NewsRoutes>;
