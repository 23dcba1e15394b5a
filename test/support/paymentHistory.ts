import { groupPaymentsByMonth, type Payment } from '@bluewren/contract/payments';
import { PaymentHistory } from '../../src/services/payments/PaymentHistory';

/** A history that holds `payments` in memory. */
export function createHistory(payments: Payment[]) {
  const paymentsByMonth = groupPaymentsByMonth(
    [...payments].sort((first, second) => second.date.localeCompare(first.date)),
  );
  return new PaymentHistory(
    Array.from(paymentsByMonth.keys(), (month) => ({ month, digest: '' })),
    { readMonth: ({ month }) => paymentsByMonth.get(month) ?? [] },
  );
}
