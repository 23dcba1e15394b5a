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

/**
 * Finds the name as typed. Unless that name has places, names that differ only in doubled letters
 * match too: "Paramatta" is a small locality in South Australia, but usually means Parramatta.
 */
const findNamedRows: RowFinder = async (database, { nameKey, state }) => {
  const collapsedKey = collapseRepeatedLetters(nameKey);
  const rows = await selectRows(database, sql`spelling_keys && ${[collapsedKey]}`, { state });
  const exactRows = rows.filter((row) => row.name_key === nameKey);
  return exactRows.some((row) => row.place_count > 0)
    ? exactRows
    : rows.filter((row) => collapseRepeatedLetters(row.name_key ?? '') === collapsedKey);
};

/** Finds misspelt and unfinished names. */
const findSimilarRows: RowFinder = async (database, { nameKey, state }) => {
  if (nameKey.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  const hasSimilarSpelling = sql<SqlBool>`spelling_keys && ${createSpellingKeys(nameKey)}`;
  const similarRows = await selectRows(database, hasSimilarSpelling, { state });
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
  const namedMatches = await findFirstMatches(database, nameQueries, findNamedRows);
  if (postcode) {
    const match = namedMatches.find(({ postcodes }) => postcodes.includes(postcode));
    if (match) {
      return [match];
    }
    const rows = await selectRows(database, sql`postcode = ${postcode}`);
    if (rows.length > 0) {
      return [createPostcodeMatch(postcode, rows)];
    }
  }
  if (namedMatches.length > 0) {
    return namedMatches;
  }
  const similarMatches = await findFirstMatches(database, nameQueries, findSimilarRows);
  return similarMatches.slice(0, MAX_SUGGESTION_COUNT);
}
