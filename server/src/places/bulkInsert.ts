import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { PlacesTables } from './tables';

/** Inserts any number of `rows` in one statement, then updates the planner's statistics. */
export async function bulkInsert<Table extends 'places' | 'localities'>(
  transaction: Database,
  tableName: Table,
  rows: PlacesTables[Table][],
): Promise<void> {
  const table = sql.table(tableName);
  await sql`
    insert into ${table}
    select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
  `.execute(transaction);
  await sql`analyze ${table}`.execute(transaction);
}
