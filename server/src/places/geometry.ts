import type { Coordinates } from '@bluewren/contract/places';

const EARTH_RADIUS_KM = 6371;
const PROJECTION_CENTRE: Coordinates = { lat: -28, lng: 137 };

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The angle in radians between two points, seen from the centre of the Earth (haversine). */
function getCentralAngle(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The initial bearing in radians, clockwise from north. */
function getBearing(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lngDifference = toRadians(to.lng - from.lng);
  return Math.atan2(
    Math.cos(toLat) * Math.sin(lngDifference),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDifference),
  );
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return EARTH_RADIUS_KM * getCentralAngle(from, to);
}

/**
 * Returns a PostgreSQL `point` literal in a stereographic projection centred on Australia. Its
 * scale is the same in every direction, so the built-in planar nearest-neighbour index orders
 * places almost exactly by true distance, with no PostGIS.
 */
export function projectCoordinates(coordinates: Coordinates): string {
  const radius = Math.tan(getCentralAngle(PROJECTION_CENTRE, coordinates) / 2);
  const bearing = getBearing(PROJECTION_CENTRE, coordinates);
  const scale = 2 * EARTH_RADIUS_KM * radius;
  return `(${scale * Math.sin(bearing)},${scale * Math.cos(bearing)})`;
}

function getMedian(values: number[]): number {
  return values.sort((first, second) => first - second)[Math.floor(values.length / 2)] as number;
}

/** The member of non-empty `points` nearest to their median, which a misplaced point can't move. */
export function findCentralPoint(points: Coordinates[]): Coordinates {
  const median = {
    lat: getMedian(points.map((point) => point.lat)),
    lng: getMedian(points.map((point) => point.lng)),
  };
  const { lat, lng } = points.reduce((nearest, point) =>
    getDistanceKm(median, point) < getDistanceKm(median, nearest) ? point : nearest,
  );
  return { lat, lng };
}
