import type { ScreenLoaders } from '../../navigation/types';

export type DetailsRoutes = { Details: undefined };

export const detailsScreens = {} as ScreenLoaders<DetailsRoutes>;
