import type { Locality, Place } from '@bluewren/contract/places';
import type { Database } from '../database/connection';
import { bulkInsert } from './bulkInsert';
import { findCentralPoint } from './geometry';
import { createNameKey, createSpellingKeys } from './nameKeys';
import type { LocalityRow } from './tables';

function createLocalityRow(locality: Locality, placeCount: number): LocalityRow {
  const nameKey = locality.name && createNameKey(locality.name);
  return {
    ...locality,
    place_count: placeCount,
    name_key: nameKey,
    spelling_keys: nameKey ? createSpellingKeys(nameKey) : [],
  };
}

export async function hasImportedLocalities(database: Database): Promise<boolean> {
  const row = await database
    .selectFrom('localities')
    .select('name')
    .where('place_count', '=', 0)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Replaces the previous import in one transaction. Searches use the old rows until it commits. */
export function replaceImportedLocalities(
  database: Database,
  localities: Locality[],
): Promise<void> {
  const rows = localities.map((locality) => createLocalityRow(locality, 0));
  return database.transaction().execute(async (transaction) => {
    // This row lock serialises all writers of `localities`.
    await transaction.selectFrom('place_copy').select('version').forUpdate().execute();
    await transaction.deleteFrom('localities').where('place_count', '=', 0).execute();
    await bulkInsert(transaction, 'localities', rows);
  });
}

/** Makes the suburbs and postcodes of `places` searchable, each at the position of its places. */
export async function replacePlaceLocalities(
  transaction: Database,
  places: Place[],
): Promise<void> {
  const groups = new Map<string, [Place, ...Place[]]>();
  for (const place of places) {
    const key = `${createNameKey(place.suburb ?? '')}/${place.state}/${place.postcode}`;
    const group = groups.get(key);
    if (group) {
      group.push(place);
    } else {
      groups.set(key, [place]);
    }
  }
  const rows = [...groups.values()].map((group) => {
    const [{ suburb: name, state, postcode }] = group;
    return createLocalityRow({ name, state, postcode, ...findCentralPoint(group) }, group.length);
  });
  await transaction.deleteFrom('localities').where('place_count', '>', 0).execute();
  await bulkInsert(transaction, 'localities', rows);
}
