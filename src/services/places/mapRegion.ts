import type { Coordinates, NearbyPlace } from '@bluewren/contract/places';
import type { MapRegion } from '../../device/location';

const MIN_SPAN_DEGREES = 0.01;
const SPAN_PADDING_FACTOR = 1.4;
const MAX_FRAMED_PLACE_COUNT = 6;
const MIN_FRAMED_RADIUS_KM = 12;
const MAX_FRAMED_PHONE_DISTANCE_KM = 1000;

function measureRange(values: number[]): { centre: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {
    centre: (minimum + maximum) / 2,
    span: Math.max((maximum - minimum) * SPAN_PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

/** The smallest padded region that contains the non-empty `points`. */
export function fitRegion(points: Coordinates[]): MapRegion {
  const latRange = measureRange(points.map((point) => point.lat));
  const lngRange = measureRange(points.map((point) => point.lng));
  return {
    lat: latRange.centre,
    lng: lngRange.centre,
    latSpan: latRange.span,
    lngSpan: lngRange.span,
  };
}

/** The first results and the phone, without any so far away that the nearest place is illegible. */
export function selectFramedPoints(
  places: NearbyPlace[],
  phonePosition?: Coordinates,
): Coordinates[] {
  const firstDistanceKm = places[0]?.distanceKm ?? 0;
  const radiusKm = Math.max(2 * firstDistanceKm, MIN_FRAMED_RADIUS_KM);
  const framedPlaces = places
    .slice(0, MAX_FRAMED_PLACE_COUNT)
    .filter((place) => place.distanceKm <= radiusKm);
  return phonePosition && firstDistanceKm <= MAX_FRAMED_PHONE_DISTANCE_KM
    ? [...framedPlaces, phonePosition]
    : framedPlaces;
}
