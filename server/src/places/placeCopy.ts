import { hash } from 'node:crypto';
import type { Place, PlaceKind } from '@bluewren/contract/places';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Job } from '../jobs/job';
import { bulkInsert } from './bulkInsert';
import { placeListSchema } from './gatewaySchema';
import { projectCoordinates } from './geometry';
import { replacePlaceLocalities } from './localityStore';
import { createNameKey } from './nameKeys';
import type { PlacesTables } from './tables';

type PlaceCopy = PlacesTables['place_copy'];

function listCategories(places: Place[], kind: PlaceKind): string[] {
  const categories = places.flatMap((place) =>
    place.kind === kind && place.category ? [place.category] : [],
  );
  return [...new Set(categories)].sort();
}

async function replacePlaces(transaction: Database, places: Place[]): Promise<void> {
  const rows = places.map((place) => ({
    ...place,
    suburb_key: place.suburb && createNameKey(place.suburb),
    projected_point: projectCoordinates(place),
  }));
  await transaction.deleteFrom('places').execute();
  await bulkInsert(transaction, 'places', rows);
  await replacePlaceLocalities(transaction, places);
}

/** Replaces the copy with the gateway's places. Of concurrent calls, the last to start wins. */
export async function refreshPlaceCopy({
  database,
  gateway,
}: Pick<ServerContext, 'database' | 'gateway'>): Promise<void> {
  const { version } = await database
    .updateTable('place_copy')
    .set({ version: sql`version + 1` })
    .returning('version')
    .executeTakeFirstOrThrow();
  const { items, skippedCount } = await gateway.requestJson({ path: '/places' }, placeListSchema);
  const digest = hash('sha256', JSON.stringify(items));

  await database.transaction().execute(async (transaction) => {
    const copy = await transaction
      .selectFrom('place_copy')
      .select(['fetched_version', 'digest'])
      .forUpdate()
      .executeTakeFirstOrThrow();
    if (copy.fetched_version > version) {
      return;
    }
    if (copy.digest !== digest) {
      await replacePlaces(transaction, items);
    }
    const categories = {
      serviceCentre: listCategories(items, 'serviceCentre'),
      merchant: listCategories(items, 'merchant'),
    };
    await transaction
      .updateTable('place_copy')
      .set({ fetched_version: version, digest, categories, skipped_count: skippedCount })
      .execute();
  });
}

/** Returns a reader of the copy's summary. Before the first fetch, reads share one and await it. */
export function createPlaceCopyReader(context: ServerContext): () => Promise<PlaceCopy> {
  const query = context.database.selectFrom('place_copy').selectAll();
  let pendingRefresh: Promise<void> | undefined;
  return async () => {
    const copy = await query.executeTakeFirstOrThrow();
    if (copy.fetched_version > 0) {
      return copy;
    }
    pendingRefresh ??= refreshPlaceCopy(context).finally(() => {
      pendingRefresh = undefined;
    });
    await pendingRefresh;
    return query.executeTakeFirstOrThrow();
  };
}

/** The schedule covers a `placesChanged` event that never arrived. */
export const refreshPlacesJob: Job = {
  name: 'refresh_places',
  schedule: '17 */6 * * *',
  run: refreshPlaceCopy,
};
