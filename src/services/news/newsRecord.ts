import type { NewsItem } from '@bluewren/contract/news';
import type { RecordList } from '@bluewren/contract/records';
import { defineRecord, type RecordDefinition } from '../records/recordDefinition';
import { prefetchRecord } from '../records/recordQueries';
import type { Account } from '../session/account';

const PREFETCH_INTERVAL_MS = 7 * 24 * 60 * 60_000;

export const newsRecord: RecordDefinition<RecordList<NewsItem>> = defineRecord('/news');

/** Saves the news for offline reading, at most once a week. Opening News always revalidates it. */
export async function prefetchNews(account: Account): Promise<void> {
  const savedAt = newsRecord.readSaved(account)?.savedAt;
  if (!savedAt || account.clock.getTime().getTime() - Date.parse(savedAt) > PREFETCH_INTERVAL_MS) {
    await prefetchRecord(account, newsRecord);
  }
}
