import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/connection';
import {
  createPostcodeMatch,
  groupByLocality,
  type LocalityMatch,
  type MatchedRow,
} from './localityGroups';
import { collapseRepeatedLetters, createSpellingKeys } from './nameKeys';
import { parseSearchText, type NameQuery } from './searchText';

type RowFinder = (database: Database, query: NameQuery) => Promise<MatchedRow[]>;

const MIN_PREFIX_LENGTH = 3;
const MAX_PREFIX_ROW_COUNT = 30;
const MAX_ROW_COUNT = 500;
const MAX_SUGGESTION_COUNT = 10;

function selectRows(
  database: Database,
  condition: Expression<SqlBool>,
  { state, limit = MAX_ROW_COUNT }: { state?: string; limit?: number } = {},
): Promise<MatchedRow[]> {
  const query = database
    .selectFrom('localities')
    .select(['name', 'state', 'postcode', 'lat', 'lng', 'place_count', 'name_key'])
    .where(condition)
    .orderBy('name_key')
    .limit(limit);
  return (state ? query.where('state', '=', state) : query).execute();
}

const findExactRows: RowFinder = (database, { nameKey, state }) =>
  selectRows(database, sql`name_key = ${nameKey}`, { state });

/** Finds misspelt and unfinished names. A mistake in doubled letters alone outranks the others. */
const findSimilarRows: RowFinder = async (database, { nameKey, state }) => {
  const hasSimilarSpelling = sql<SqlBool>`spelling_keys && ${createSpellingKeys(nameKey)}`;
  const similarRows = await selectRows(database, hasSimilarSpelling, { state });
  const closestRows = similarRows.filter(
    (row) => collapseRepeatedLetters(row.name_key ?? '') === collapseRepeatedLetters(nameKey),
  );
  if (closestRows.length > 0 || nameKey.length < MIN_PREFIX_LENGTH) {
    return closestRows;
  }
  // A name key has only letters and digits, so it holds no LIKE wildcard.
  const hasPrefix = sql<SqlBool>`name_key like ${`${nameKey}%`}`;
  const prefixRows = await selectRows(database, hasPrefix, { state, limit: MAX_PREFIX_ROW_COUNT });
  return [...similarRows, ...prefixRows];
};

async function findFirstMatches(
  database: Database,
  queries: NameQuery[],
  findRows: RowFinder,
): Promise<LocalityMatch[]> {
  for (const query of queries) {
    const rows = await findRows(database, query);
    if (rows.length > 0) {
      return groupByLocality(rows);
    }
  }
  return [];
}

/** Returns the localities that `searchText` may refer to, best match first. */
export async function findLocalities(
  database: Database,
  searchText: string,
): Promise<LocalityMatch[]> {
  const { nameQueries, postcode } = parseSearchText(searchText);
  const exactMatches = await findFirstMatches(database, nameQueries, findExactRows);
  if (postcode) {
    const match = exactMatches.find(({ postcodes }) => postcodes.includes(postcode));
    if (match) {
      return [match];
    }
    const rows = await selectRows(database, sql`postcode = ${postcode}`);
    if (rows.length > 0) {
      return [createPostcodeMatch(postcode, rows)];
    }
  }
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const similarMatches = await findFirstMatches(database, nameQueries, findSimilarRows);
  return similarMatches.slice(0, MAX_SUGGESTION_COUNT);
}
