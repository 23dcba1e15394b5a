import type {
  Coordinates,
  NearbyPlace,
  PlaceQuery,
  PlaceSearchResult,
} from '@bluewren/contract/places';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import { getDistanceKm, projectCoordinates } from './geometry';
import type { LocalityMatch } from './localityGroups';
import { findLocalities } from './localitySearch';

interface NearestQuery extends Pick<PlaceQuery, 'kind' | 'category'> {
  origin: Coordinates;
}

const RESULT_COUNT = 20;
/** The index's order is approximate, so more rows than are returned are ranked by true distance. */
const CANDIDATE_COUNT = 2 * RESULT_COUNT;
/** A remote postcode spans hundreds of kilometres, so few of its places outrank nearer ones. */
const MAX_POSTCODE_FALLBACK_COUNT = 3;

async function findNearestPlaces(
  database: Database,
  { kind, category, origin }: NearestQuery,
  match: NearbyPlace['match'] = 'distance',
  condition: Expression<SqlBool> = sql`true`,
): Promise<NearbyPlace[]> {
  const places = await database
    .selectFrom('places')
    .select(['id', 'kind', 'name', 'category', 'hours'])
    .select(['address', 'suburb', 'state', 'postcode', 'lat', 'lng'])
    .where('kind', '=', kind)
    .$if(category !== undefined, (query) =>
      query.where(sql<SqlBool>`lower(category) = lower(${category})`),
    )
    .where(condition)
    .orderBy(sql`projected_point <-> ${projectCoordinates(origin)}::point`)
    .limit(CANDIDATE_COUNT)
    .execute();
  return places
    .map((place) => ({ ...place, match, distanceKm: getDistanceKm(origin, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, RESULT_COUNT)
    .map((place) => ({ ...place, distanceKm: Number(place.distanceKm.toFixed(1)) }));
}

/** The places in the matched suburb or, when it has none, in its postcode. */
async function findLocalPlaces(
  database: Database,
  query: NearestQuery,
  { nameKey, postcodes, locality }: LocalityMatch,
): Promise<NearbyPlace[]> {
  const isInPostcode = sql<SqlBool>`postcode = any(${postcodes})`;
  if (nameKey === null) {
    return findNearestPlaces(database, query, 'postcode', isInPostcode);
  }
  // A place's postcode, or else its state, separates suburbs that share a name.
  const isInSuburb = sql<SqlBool>`
    suburb_key = ${nameKey}
    and (${isInPostcode} or postcode is null and (state = ${locality.state}) is not false)
  `;
  const suburbPlaces = await findNearestPlaces(database, query, 'suburb', isInSuburb);
  if (suburbPlaces.length > 0) {
    return suburbPlaces;
  }
  const postcodePlaces = await findNearestPlaces(database, query, 'postcode', isInPostcode);
  return postcodePlaces.slice(0, MAX_POSTCODE_FALLBACK_COUNT);
}

export async function searchPlaces(
  database: Database,
  query: PlaceQuery,
): Promise<Pick<PlaceSearchResult, 'items' | 'locality' | 'localities'>> {
  if (!('q' in query)) {
    const items = await findNearestPlaces(database, { ...query, origin: query });
    return { items, locality: null, localities: [] };
  }

  const matches = await findLocalities(database, query.q);
  const [bestMatch] = matches;
  if (!bestMatch) {
    return { items: [], locality: null, localities: [] };
  }
  const nearestQuery = { ...query, origin: bestMatch.locality };
  const localPlaces = await findLocalPlaces(database, nearestQuery, bestMatch);
  const localIds = new Set(localPlaces.map((place) => place.id));
  const nearestPlaces = await findNearestPlaces(database, nearestQuery);
  const otherPlaces = nearestPlaces.filter((place) => !localIds.has(place.id));
  return {
    items: [...localPlaces, ...otherPlaces].slice(0, RESULT_COUNT),
    locality: bestMatch.locality,
    localities: matches.length > 1 ? matches.map((match) => match.locality) : [],
  };
}
