import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';

export const readUnreadLetterCount: (
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
) => Promise<RecordCopy<number>> = async ({ clock }) => ({
  data: 0,
  asAt: clock.getTime().toISOString(),
  isStale: false,
});
