import type { Coordinates } from '@bluewren/contract/places';
import { createElement } from 'react';
import type {
  LocationCapabilities,
  LocationPermission,
  MapViewProps,
} from '../../../src/device/location';

function TestMapView({ markers }: MapViewProps) {
  return markers.map(({ id, view, onPress }) =>
    createElement('View', { key: id, testID: `marker-${id}`, onPress }, view),
  );
}

export function createLocationCapabilities() {
  const location = {
    permission: 'granted' as LocationPermission,
    /** In Parramatta. Null makes `getPosition` fail. */
    position: { lat: -33.81734, lng: 151.00348 } as Coordinates | null,
    permissionRequestCount: 0,
    async requestPermission() {
      location.permissionRequestCount += 1;
      return location.permission;
    },
    async getPosition() {
      if (!location.position) {
        throw new Error('No position is available.');
      }
      return location.position;
    },
  };
  return { location, MapView: TestMapView as LocationCapabilities['MapView'] };
}
