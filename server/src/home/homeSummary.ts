import type { HomeSummary } from '@bluewren/contract/home';
import type { Logger } from 'pino';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { profileSource } from '../customers/profileSource';
import { readUnreadLetterCount } from '../letters/unreadCount';
import { readMessageSummary } from '../messages/messageQueries';
import { readNextPayment } from '../payments/nextPayment';
import { combineFreshness } from '../records/recordRoutes';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';

/** Longer than the record store's wait for a refresh, so that a stale copy still arrives. */
const OPTIONAL_RECORD_TIMEOUT_MS = 5000;

/** Resolves with the data of `pendingCopy`, or with null when it fails or times out. */
function settleOptionalRecord<Data>(
  pendingCopy: Promise<RecordCopy<Data>>,
  logger: Logger,
): Promise<Data | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, OPTIONAL_RECORD_TIMEOUT_MS, null);
    pendingCopy
      .then((copy) => resolve(copy.data))
      .catch((error: unknown) => {
        logger.warn({ err: error }, 'An optional record of /home is unavailable');
        resolve(null);
      })
      .finally(() => clearTimeout(timer));
  });
}

/** The profile and the payments are required, and they alone decide the summary's freshness. */
export async function readHomeSummary(
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<HomeSummary>> {
  const [profile, nextPayment, unreadLetterCount, messageSummary] = await Promise.all([
    context.records.readRecord(customer, profileSource, options),
    readNextPayment(context, customer, options),
    settleOptionalRecord(readUnreadLetterCount(context, customer, options), context.logger),
    settleOptionalRecord(readMessageSummary(context, customer, options), context.logger),
  ]);
  const { email, ...names } = profile.data;
  const data: HomeSummary = {
    customer: names,
    nextPayment: nextPayment.data,
    unreadLetterCount,
    unreadMessageCount: messageSummary?.unreadCount ?? null,
    reminder: messageSummary?.reminder ?? null,
  };
  return { data, ...combineFreshness(profile, nextPayment) };
}
