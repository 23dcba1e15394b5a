import { timestampSchema } from '@bluewren/contract/dates';
import type { NewsItem } from '@bluewren/contract/news';
import type { RecordList } from '@bluewren/contract/records';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { createListSchema } from '../gateway/listSchema';
import { linkSchema } from '../messages/linkSchema';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';

type NewsCopy = RecordCopy<RecordList<NewsItem>>;

/** A phone downloads every article for offline reading, so the list is bounded. */
const MAX_ARTICLE_COUNT = 30;

const newsListSchema = createListSchema(
  Joi.object<NewsItem>({
    id: createTextSchema(100).required(),
    title: createTextSchema(200).required(),
    body: createTextSchema(20_000).required(),
    publishedAt: timestampSchema.required(),
    link: linkSchema,
  }),
);

/** Read-through copy of the agency's news, which is the same for all customers. */
export class NewsStore {
  private pendingFetch: Promise<NewsCopy> | null = null;

  constructor(private readonly context: ServerContext) {}

  /** Returns the copy, refreshed if due. Throws the gateway's error only when no copy exists. */
  async readNews({ refresh = false }: ReadOptions): Promise<NewsCopy> {
    const { database, clock, settings, logger } = this.context;
    const row = await database.selectFrom('news_copy').selectAll().executeTakeFirst();
    if (!row) {
      return this.fetchOnce();
    }
    const copy = { data: row.body as NewsCopy['data'], asAt: row.fetched_at.toISOString() };
    const expiresAtMs = row.fetched_at.getTime() + settings.RECORD_MAX_AGE_SECONDS * 1000;
    if (!refresh && clock.getTime().getTime() < expiresAtMs) {
      return { ...copy, isStale: false };
    }
    try {
      return await this.fetchOnce();
    } catch (error) {
      logger.warn({ err: error }, 'News refresh failed');
      return { ...copy, isStale: true };
    }
  }

  /** Shares one gateway request between concurrent reads. */
  private fetchOnce(): Promise<NewsCopy> {
    this.pendingFetch ??= this.fetchAndSave().finally(() => {
      this.pendingFetch = null;
    });
    return this.pendingFetch;
  }

  private async fetchAndSave(): Promise<NewsCopy> {
    const { database, gateway, clock } = this.context;
    const fetchedAt = clock.getTime();
    const { items, skippedCount } = await gateway.requestJson({ path: '/news' }, newsListSchema);
    const newestItems = items
      .toSorted((first, second) => second.publishedAt.localeCompare(first.publishedAt))
      .slice(0, MAX_ARTICLE_COUNT);
    const data = { items: newestItems, skippedCount };
    const row = { body: JSON.stringify(data), fetched_at: fetchedAt };
    await database
      .insertInto('news_copy')
      .values(row)
      .onConflict((conflict) => conflict.column('is_only_row').doUpdateSet(row))
      .execute();
    return { data, asAt: fetchedAt.toISOString(), isStale: false };
  }
}
