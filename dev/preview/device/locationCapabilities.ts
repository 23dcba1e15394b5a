import type { LocationCapabilities } from '../../../src/device/location';
import { positionSetting } from '../controls/locationSettings';
import { locationPermissionSetting } from '../controls/phoneSettings';
import { DrawnMapView } from './map/DrawnMapView';

export function createLocationCapabilities(): LocationCapabilities {
  return {
    location: {
      requestPermission: async () => (locationPermissionSetting.getValue() ? 'granted' : 'denied'),
      async getPosition() {
        const position = positionSetting.getValue();
        if (position === 'unavailable') {
          throw new Error('The simulated phone has no position.');
        }
        return position;
      },
    },
    MapView: DrawnMapView,
  };
}
