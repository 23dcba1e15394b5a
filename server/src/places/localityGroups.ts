import type { Locality } from '@bluewren/contract/places';
import { findCentralPoint, getDistanceKm } from './geometry';
import type { LocalityRow } from './tables';

export type MatchedRow = Omit<LocalityRow, 'spelling_keys'>;

export interface LocalityMatch {
  locality: Locality;
  /** Null when the match is a whole postcode. */
  nameKey: string | null;
  postcodes: string[];
}

const MAX_LOCALITY_SPAN_KM = 50;
const MAX_POSTCODE_GAP = 2;
const PO_BOX_POSTCODE = /^(0[29]|[189]|[567][89])/;

/** Public data lists a town once for each of its postcodes, not always at the same position. */
function isSameLocality(first: MatchedRow, second: MatchedRow): boolean {
  const hasSameState = !first.state || !second.state || first.state === second.state;
  const isAdjacent =
    getDistanceKm(first, second) <= MAX_LOCALITY_SPAN_KM ||
    Math.abs(Number(first.postcode) - Number(second.postcode)) <= MAX_POSTCODE_GAP;
  return first.name_key === second.name_key && hasSameState && isAdjacent;
}

/** Orders rows with the most places first, then street postcodes before PO box postcodes. */
function compareRows(first: MatchedRow, second: MatchedRow): number {
  const getPoBoxRank = (row: MatchedRow): number =>
    Number(PO_BOX_POSTCODE.test(row.postcode ?? ''));
  return (
    second.place_count - first.place_count ||
    getPoBoxRank(first) - getPoBoxRank(second) ||
    Number(first.postcode) - Number(second.postcode)
  );
}

/** Prefers rows derived from places, because public data misplaces remote towns by over 100 km. */
function selectReliableRows(rows: MatchedRow[]): MatchedRow[] {
  const placeRows = rows.filter((row) => row.place_count > 0);
  return placeRows.length > 0 ? placeRows : rows;
}

/** Merges the rows that describe one locality. The locality with the most places comes first. */
export function groupByLocality(rows: MatchedRow[]): LocalityMatch[] {
  const groups: [MatchedRow, ...MatchedRow[]][] = [];
  for (const row of rows.toSorted(compareRows)) {
    const group = groups.find((members) => members.some((member) => isSameLocality(member, row)));
    if (group) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups.map((group) => {
    const [{ name, state, postcode, name_key: nameKey }] = group;
    return {
      locality: { name, state, postcode, ...findCentralPoint(selectReliableRows(group)) },
      nameKey,
      postcodes: group.flatMap((row) => row.postcode ?? []),
    };
  });
}

/** Merges the non-empty `rows` of `postcode` into one match. */
export function createPostcodeMatch(postcode: string, rows: MatchedRow[]): LocalityMatch {
  return {
    locality: { name: null, state: null, postcode, ...findCentralPoint(selectReliableRows(rows)) },
    nameKey: null,
    postcodes: [postcode],
  };
}
