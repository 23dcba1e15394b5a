import type { Payment } from '@bluewren/contract/payments';
import type { JSONColumnType } from 'kysely';

export interface PaymentsTables {
  payments: { customer_id: string; date: string; id: string; body: JSONColumnType<Payment> };
}
