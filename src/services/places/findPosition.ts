import type { Coordinates } from '@bluewren/contract/places';
import type { LocationProvider } from '../../device/location';

export type PositionFailure = 'denied' | 'unavailable';

/** Two decimal places of a degree are about 1 km. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(2));
}

/** Asks for permission and returns the phone's position, rounded so that it identifies no home. */
export async function findPosition(
  location: LocationProvider,
): Promise<Coordinates | PositionFailure> {
  try {
    const permission = await location.requestPermission();
    if (permission !== 'granted') {
      return permission === 'denied' ? 'denied' : 'unavailable';
    }
    const { lat, lng } = await location.getPosition();
    return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
  } catch {
    return 'unavailable';
  }
}
