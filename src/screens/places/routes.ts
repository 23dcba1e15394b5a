import type { ScreenLoaders } from '../../navigation/types';

export type PlacesRoutes = { Places: { kind: 'serviceCentre' | 'merchant' } };

export const placesScreens = {} as ScreenLoaders<PlacesRoutes>;
