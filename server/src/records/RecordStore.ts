import { setTimeout as delay } from 'node:timers/promises';
import type { Freshness } from '@bluewren/contract/records';
import { sql } from 'kysely';
import type { ServerDependencies } from '../context';
import type { Customer } from '../customers/customer';
import type { Database } from '../database/connection';
import type { AnyRecordSource, RecordSource } from './recordSource';

export interface RecordCopy<Data> extends Freshness {
  data: Data;
}

export interface CopyStatus {
  fetched_at: Date | null;
  version: number;
  fetched_version: number;
}

export interface ReadOptions {
  /** Fetch from the gateway even when the copy is fresh. */
  refresh?: boolean;
}

/** How long a read waits for the gateway before it returns an existing copy as stale. */
const REFRESH_WAIT_MS = 4000;

/** Read-through copy of customers' agency records. */
export class RecordStore {
  private readonly pendingFetches = new Map<string, Promise<RecordCopy<unknown>>>();
  private readonly pendingPrefetches = new Set<Promise<unknown>>();

  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly prefetchSources: AnyRecordSource[],
  ) {}

  /** Returns the copy, refreshed if due. Throws the gateway's error only when no copy exists. */
  async readRecord<Copy, Response>(
    customer: Customer,
    source: RecordSource<Copy, Response>,
    { refresh = false }: ReadOptions = {},
  ): Promise<RecordCopy<Copy>> {
    const { database, logger } = this.dependencies;
    const row = await database
      .selectFrom('record_copies')
      .select(['body', 'fetched_at', 'version', 'fetched_version'])
      .where('customer_id', '=', customer.id)
      .where('resource', '=', source.resource)
      .executeTakeFirst();
    if (!row?.fetched_at) {
      return this.fetchOnce(customer, source, row?.version ?? 0);
    }

    const copy = { data: row.body as Copy, asAt: row.fetched_at.toISOString() };
    if (!refresh && this.isCopyFresh(row)) {
      return { ...copy, isStale: false };
    }

    const staleCopy = { ...copy, isStale: true };
    const refreshedCopy = this.fetchOnce(customer, source, row.version).catch((error: unknown) => {
      logger.warn({ err: error, resource: source.resource }, 'Record refresh failed');
      return staleCopy;
    });
    return Promise.race([refreshedCopy, delay(REFRESH_WAIT_MS, staleCopy, { ref: false })]);
  }

  /** True when the copy has not been invalidated and is younger than RECORD_MAX_AGE_SECONDS. */
  isCopyFresh(status: CopyStatus): boolean {
    const { clock, settings } = this.dependencies;
    if (!status.fetched_at || status.version !== status.fetched_version) {
      return false;
    }
    const ageMs = clock.getTime().getTime() - status.fetched_at.getTime();
    return ageMs < settings.RECORD_MAX_AGE_SECONDS * 1000;
  }

  /** Makes the next read of each resource fetch again, even if a fetch is in flight now. */
  async invalidateRecords(
    customerId: string,
    resources: string[],
    database: Database = this.dependencies.database,
  ): Promise<void> {
    if (resources.length === 0) {
      return;
    }
    // A fixed order keeps concurrent invalidations from deadlocking on the row locks.
    const sortedResources = [...new Set(resources)].sort();
    await database
      .insertInto('record_copies')
      .values(
        sortedResources.map((resource) => ({ customer_id: customerId, resource, version: 1 })),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['customer_id', 'resource'])
          .doUpdateSet({ version: sql`record_copies.version + 1` }),
      )
      .execute();
  }

  /** Fills the customer's copies in the background. A failed fetch is repeated by the next read. */
  startPrefetch(customer: Customer): void {
    const prefetch = Promise.allSettled(
      this.prefetchSources.map((source) => this.readRecord(customer, source)),
    ).finally(() => this.pendingPrefetches.delete(prefetch));
    this.pendingPrefetches.add(prefetch);
  }

  async waitForPendingFetches(): Promise<void> {
    await Promise.allSettled(this.pendingPrefetches);
    await Promise.allSettled(this.pendingFetches.values());
  }

  /** Shares one gateway request between concurrent reads of the same record version. */
  private fetchOnce<Copy, Response>(
    customer: Customer,
    source: RecordSource<Copy, Response>,
    version: number,
  ): Promise<RecordCopy<Copy>> {
    const key = `${customer.id}/${source.resource}/${version}`;
    let pendingFetch = this.pendingFetches.get(key);
    if (!pendingFetch) {
      pendingFetch = this.fetchAndSave(customer, source, version).finally(() =>
        this.pendingFetches.delete(key),
      );
      this.pendingFetches.set(key, pendingFetch);
    }
    return pendingFetch as Promise<RecordCopy<Copy>>;
  }

  private async fetchAndSave<Copy, Response>(
    customer: Customer,
    source: RecordSource<Copy, Response>,
    version: number,
  ): Promise<RecordCopy<Copy>> {
    const { database, gateway, clock } = this.dependencies;
    const { resource } = source;
    const fetchedAt = clock.getTime();
    const response = await gateway.requestJson(
      { crn: customer.crn, path: `/${resource}` },
      source.responseSchema,
    );
    return database.transaction().execute(async (transaction) => {
      // The upsert locks the row, which serialises writers across server processes.
      const row = await transaction
        .insertInto('record_copies')
        .values({ customer_id: customer.id, resource })
        .onConflict((conflict) =>
          conflict.columns(['customer_id', 'resource']).doUpdateSet({ resource }),
        )
        .returning(['body', 'fetched_at'])
        .executeTakeFirstOrThrow();
      if (row.fetched_at && row.fetched_at > fetchedAt) {
        return { data: row.body as Copy, asAt: row.fetched_at.toISOString(), isStale: false };
      }
      const data = await source.createCopy(response, transaction, customer.id, fetchedAt);
      await transaction
        .updateTable('record_copies')
        .set({ body: JSON.stringify(data), fetched_at: fetchedAt, fetched_version: version })
        .where('customer_id', '=', customer.id)
        .where('resource', '=', resource)
        .execute();
      return { data, asAt: fetchedAt.toISOString(), isStale: false };
    });
  }
}
