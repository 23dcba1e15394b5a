import type { DateRange } from '@bluewren/contract/dates';
import { getCalendarMonth, type MonthDigest, type Payment } from '@bluewren/contract/payments';
import type { MonthCache } from './monthCache';

/** Reads the saved history, newest first. Only the months that a query covers are parsed. */
export class PaymentHistory {
  constructor(
    private readonly months: MonthDigest[],
    private readonly cache: Pick<MonthCache, 'readMonth'>,
  ) {}

  listPayments({ from = '0000-01-01', to = '9999-12-31' }: Partial<DateRange> = {}): Payment[] {
    const [firstMonth, lastMonth] = [getCalendarMonth(from), getCalendarMonth(to)];
    const payments: Payment[] = [];
    for (const monthDigest of this.months) {
      if (monthDigest.month < firstMonth || monthDigest.month > lastMonth) {
        continue;
      }
      for (const payment of this.cache.readMonth(monthDigest)) {
        if (payment.date >= from && payment.date <= to) {
          payments.push(payment);
        }
      }
    }
    return payments;
  }

  findNewestPayment(predicate: (payment: Payment) => boolean): Payment | undefined {
    for (const monthDigest of this.months) {
      const payment = this.cache.readMonth(monthDigest).find(predicate);
      if (payment) {
        return payment;
      }
    }
    return undefined;
  }

  /** Parses one month per event loop turn, starting after `delayMs`. Returns a cancel function. */
  startPreload(delayMs: number): () => void {
    const pendingMonths = [...this.months];
    const parseNextMonth = (): void => {
      const monthDigest = pendingMonths.shift();
      if (monthDigest) {
        this.cache.readMonth(monthDigest);
        timer = setTimeout(parseNextMonth, 0);
      }
    };
    let timer = setTimeout(parseNextMonth, delayMs);
    return () => clearTimeout(timer);
  }
}
