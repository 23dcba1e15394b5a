import Joi from 'joi';
import { createTextSchema, normalizeDigits } from './text';
import { reportViolation } from './validation/validate';

export const PLACE_KINDS = ['serviceCentre', 'merchant'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Decimal degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Place extends Coordinates {
  id: string;
  kind: PlaceKind;
  name: string;
  address: string;
  suburb: string | null;
  state: string | null;
  postcode: string | null;
  category: string | null;
  hours: string | null;
}

export interface NearbyPlace extends Place {
  /** Whether the place is in the suburb or postcode that was searched for, or only near it. */
  match: 'suburb' | 'postcode' | 'distance';
  /** Great-circle distance from the origin of the search. */
  distanceKm: number;
}

/** A suburb or town, or a whole postcode when `name` is null. */
export interface Locality extends Coordinates {
  name: string | null;
  state: string | null;
  postcode: string | null;
}

export type SearchArea = { q: string } | Coordinates;

export type PlaceQuery = SearchArea & { kind: PlaceKind; category?: string };

export interface PlaceSearchResult {
  items: NearbyPlace[];
  /** The best match for `q`, which `items` are near. Null for a search by position or no match. */
  locality: Locality | null;
  /** The choices when `q` fits several localities; otherwise empty. */
  localities: Locality[];
  /** Every category that places of this kind have. */
  categories: string[];
  /** Gateway rows that failed validation and are missing from every search. */
  skippedCount: number;
}

export const searchTextSchema = createTextSchema(80)
  .custom((text: string, helpers) =>
    /^(\d{1,2}|\d{5,})$/.test(normalizeDigits(text))
      ? reportViolation(helpers, 'placeSearch.postcodeLength')
      : text,
  )
  .messages({ 'string.empty': 'placeSearch.required' });

export const placeQuerySchema = Joi.object<PlaceQuery>({
  kind: Joi.string()
    .valid(...PLACE_KINDS)
    .required(),
  category: createTextSchema(100).empty(''),
  q: searchTextSchema,
  lat: Joi.number().unsafe().min(-90).max(90),
  lng: Joi.number().unsafe().min(-180).max(180),
})
  .and('lat', 'lng')
  .xor('q', 'lat')
  .messages({ 'object.missing': 'placeSearch.required' });

/** Formats as "Richmond VIC 3121", which as `q` selects exactly that locality. */
export function formatLocality(locality: Omit<Locality, keyof Coordinates>): string {
  return [locality.name, locality.state, locality.postcode].filter(Boolean).join(' ');
}
