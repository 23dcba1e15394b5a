import {
  getCalendarMonth,
  getMonthRange,
  groupPaymentsByMonth,
  type MonthDigest,
  type Payment,
  type PaymentMonthIndex,
  type PaymentPage,
} from '@bluewren/contract/payments';
import type { DateRange } from '@bluewren/contract/dates';
import type { Account } from '../session/account';
import { getMonthCache } from './monthCache';

// About 10 KB compressed, which a weak signal can deliver within the request timeout.
const PAGE_SIZE = 500;

/** The date ranges of the runs of `missingMonths` that are adjacent in `index`. */
function findMissingRanges(index: PaymentMonthIndex, missingMonths: MonthDigest[]): DateRange[] {
  const ranges: DateRange[] = [];
  let currentRange: DateRange | undefined;
  for (const monthDigest of index.items) {
    if (!missingMonths.includes(monthDigest)) {
      currentRange = undefined;
    } else if (currentRange) {
      currentRange.from = getMonthRange(monthDigest.month).from;
    } else {
      currentRange = getMonthRange(monthDigest.month);
      ranges.push(currentRange);
    }
  }
  return ranges;
}

async function downloadRange(
  account: Account,
  index: PaymentMonthIndex,
  range: DateRange,
): Promise<boolean> {
  const cache = getMonthCache(account.store);
  let unsavedPayments: Payment[] = [];
  let cursor: string | undefined;
  do {
    const { body: page } = await account.api.sendRequest<PaymentPage>({
      path: '/payments',
      query: { ...range, limit: PAGE_SIZE, cursor },
    });
    if (page.version !== index.version) {
      return false;
    }
    cursor = page.nextCursor ?? undefined;
    const paymentsByMonth = groupPaymentsByMonth([...unsavedPayments, ...page.items]);
    const lastPayment = page.items.at(-1);
    if (cursor && lastPayment) {
      // The oldest month of the page may continue on the next page.
      const partialMonth = getCalendarMonth(lastPayment.date);
      unsavedPayments = paymentsByMonth.get(partialMonth) ?? [];
      paymentsByMonth.delete(partialMonth);
    }
    for (const monthDigest of index.items) {
      const payments = paymentsByMonth.get(monthDigest.month);
      if (payments) {
        cache.writeMonth(monthDigest, payments);
      }
    }
  } while (cursor);
  return true;
}

/**
 * Saves the months of `index` that the phone does not hold. Returns false, leaving the rest
 * unsaved, if the server's history stops matching `index.version`.
 */
export async function downloadMissingMonths(
  account: Account,
  index: PaymentMonthIndex,
): Promise<boolean> {
  const missingMonths = getMonthCache(account.store).listMissingMonths(index.items);
  for (const range of findMissingRanges(index, missingMonths)) {
    if (!(await downloadRange(account, index, range))) {
      return false;
    }
  }
  return true;
}
