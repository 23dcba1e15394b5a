import type { Locality, Place, PlaceKind } from '@bluewren/contract/places';

export interface LocalityRow extends Locality {
  /** The number of places that the row was derived from; 0 for an imported row. */
  place_count: number;
  name_key: string | null;
  spelling_keys: string[];
}

export interface PlaceRow extends Place {
  suburb_key: string | null;
  /** A PostgreSQL `point` literal from `projectCoordinates`. */
  projected_point: string;
}

export interface PlacesTables {
  /** One row that describes the content of `places`. */
  place_copy: {
    /** Incremented when a fetch starts. */
    version: number;
    /** The `version` of the newest completed fetch; 0 before the first. */
    fetched_version: number;
    digest: string | null;
    categories: Record<PlaceKind, string[]>;
    skipped_count: number;
  };
  places: PlaceRow;
  localities: LocalityRow;
}
