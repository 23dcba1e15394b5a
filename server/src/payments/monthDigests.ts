import { hash } from 'node:crypto';
import type { MonthDigest } from '@bluewren/contract/payments';
import type { Database } from '../database/connection';

// 66 bits: short enough to list ten years of months in about 2 KB.
const DIGEST_LENGTH = 11;

export function computeDigest(rows: object[]): string {
  return hash('sha256', JSON.stringify(rows), 'base64url').slice(0, DIGEST_LENGTH);
}

/** The digest of each month in the customer's copy, newest first. */
export function listMonthDigests(database: Database, customerId: string): Promise<MonthDigest[]> {
  return database
    .selectFrom('payment_months')
    .select(['month', 'digest'])
    .where('customer_id', '=', customerId)
    .orderBy('month', 'desc')
    .execute();
}
