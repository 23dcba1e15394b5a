import { formatLocality, type NearbyPlace, type Place } from '@bluewren/contract/places';
import type { TFunction } from 'i18next';

export function getAddressLines({ address, suburb, state, postcode }: Place): string[] {
  return [address, formatLocality({ name: suburb, state, postcode })].filter(Boolean);
}

export function formatShortAddress({ address, suburb }: Place): string {
  return [address, suburb].filter(Boolean).join(', ');
}

/** Whole kilometres, because the origin of a search is accurate to about 1 km. */
export function describeDistance(t: TFunction, { match, distanceKm }: NearbyPlace): string {
  if (match !== 'distance') {
    return t(`places.match.${match}`);
  }
  return distanceKm < 1
    ? t('places.underOneKm')
    : t('places.distanceKm', { distance: Math.round(distanceKm) });
}
