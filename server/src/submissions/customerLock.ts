import type { Database } from '../database/connection';

/** Serialises inserts of the customer's submissions across processes until `transaction` ends. */
export async function lockCustomer(transaction: Database, customerId: string): Promise<void> {
  await transaction
    .selectFrom('customers')
    .select('id')
    .where('id', '=', customerId)
    .forNoKeyUpdate()
    .execute();
}
