import type { PaymentHistoryState, PaymentPage } from '@bluewren/contract/payments';
import type { Pool } from 'pg';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { CopyStatus, RecordCopy } from '../records/RecordStore';
import { encodeCursor, type PageQuery } from './pageQuery';
import { paymentSource } from './paymentSource';

interface PageRow extends CopyStatus {
  fetched_at: Date;
  state: PaymentHistoryState;
  /** Up to `limit + 1` JSON rows, separated by ROW_SEPARATOR. */
  bodies: string | null;
  row_count: number;
}

// JSON.stringify escapes line breaks, so this sequence never occurs inside a row.
const ROW_SEPARATOR = ',\n';

// One statement reads the rows and the state of their copy from the same snapshot.
const PAGE_STATEMENT = `
  select copy.body as state, fetched_at, version, fetched_version, bodies, row_count
  from record_copies as copy, (
    select string_agg(body, '${ROW_SEPARATOR}') as bodies, count(*) as row_count
    from (
      select body from payments
      where customer_id = $1 and date >= $2 and date <= $3 and (date, id) < ($4, $5)
      order by date desc, id desc
      limit $6
    ) as newest_rows
  ) as page
  where customer_id = $1 and resource = '${paymentSource.resource}' and fetched_at is not null`;

async function selectPage(
  pool: Pool,
  customerId: string,
  { from = '-infinity', to = 'infinity', cursor, limit }: PageQuery,
): Promise<PageRow | undefined> {
  const { rows } = await pool.query<PageRow>({
    name: 'select_payment_page',
    text: PAGE_STATEMENT,
    values: [customerId, from, to, cursor?.date ?? 'infinity', cursor?.id ?? '', limit + 1],
  });
  return rows[0];
}

function splitLastRow(bodies: string): [otherRows: string, lastRow: string] {
  const index = bodies.lastIndexOf(ROW_SEPARATOR);
  return index < 0
    ? ['', bodies]
    : [bodies.slice(0, index), bodies.slice(index + ROW_SEPARATOR.length)];
}

function serializePage(row: PageRow, limit: number, isStale: boolean): RecordCopy<string> {
  const asAt = row.fetched_at.toISOString();
  let items = row.bodies ?? '';
  let nextCursor: string | null = null;
  if (row.row_count > limit) {
    [items] = splitLastRow(items);
    const [, lastItem] = splitLastRow(items);
    nextCursor = encodeCursor(JSON.parse(lastItem));
  }
  const fields: Omit<PaymentPage, 'items'> = { nextCursor, ...row.state, asAt };
  return { asAt, isStale, data: `{"items":[${items}],${JSON.stringify(fields).slice(1)}` };
}

/** Returns one `PaymentPage` as JSON text. A fresh copy costs one round trip to the database. */
export async function readPaymentPage(
  { pool, records }: ServerContext,
  customer: Customer,
  query: PageQuery,
): Promise<RecordCopy<string>> {
  const row = query.refresh ? undefined : await selectPage(pool, customer.id, query);
  if (row && records.isCopyFresh(row)) {
    return serializePage(row, query.limit, false);
  }
  const { isStale } = await records.readRecord(customer, paymentSource, query);
  // `readRecord` throws unless a copy exists.
  const refreshedRow = (await selectPage(pool, customer.id, query)) as PageRow;
  return serializePage(refreshedRow, query.limit, isStale);
}
