import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import type { LocationPermission, LocationProvider } from '../location';

const POSITION_TIMEOUT_MS = 15_000;
const POSITION_MAX_AGE_MS = 120_000;

async function requestPermission(): Promise<LocationPermission> {
  if (Platform.OS === 'ios') {
    const result = await Geolocation.requestAuthorization('whenInUse');
    return result === 'restricted' ? 'denied' : result;
  }
  const result = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
  return result === 'granted' ? 'granted' : 'denied';
}

export const nativeLocation: LocationProvider = {
  requestPermission,
  getPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code }) => reject(new Error(`getCurrentPosition failed with code ${code}`)),
        {
          accuracy: { android: 'balanced', ios: 'kilometer' },
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: POSITION_MAX_AGE_MS,
        },
      );
    }),
};
