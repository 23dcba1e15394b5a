import type { NearbyPlace, PlaceKind } from '@bluewren/contract/places';
import type { ScreenLoaders } from '../../navigation/types';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import { PlacesScreen } from './PlacesScreen';

export type PlacesRoutes = {
  Places: { kind: PlaceKind };
  PlaceDetail: { place: NearbyPlace; pinNumber: number };
};

export const placesScreens: ScreenLoaders<PlacesRoutes> = {
  Places: () => PlacesScreen,
  PlaceDetail: () => PlaceDetailScreen,
};
