import { hash } from 'node:crypto';
import { addDays, type CalendarDate } from '@bluewren/contract/dates';
import type { Payment } from '@bluewren/contract/payments';
import type { Family } from '../family';
import { FORTNIGHT_DAYS, listPaydays } from './paydays';

type TransactionFields = Omit<Payment, 'kind' | 'status'>;

const MERCHANTS = [
  { name: 'Harris Park Supermarket', maxCents: 14_000 },
  { name: 'Church Street Pharmacy', maxCents: 4500 },
  { name: 'Westmead Fuel Stop', maxCents: 7000 },
  { name: 'Granville Fruit Market', maxCents: 3800 },
  { name: 'Little Steps Clothing', maxCents: 6000 },
  { name: 'Phở Hương Bakery & Café', maxCents: 2200 },
] as const;

const MIN_PURCHASE_CENTS = 450;

function createTransaction(fields: TransactionFields): Payment {
  return { ...fields, kind: 'transaction', status: 'paid' };
}

/** A pseudo-random integer below `limit`, which is the same for the same `seed`. */
function getSeededInteger(seed: string, limit: number): number {
  return hash('sha256', seed, 'buffer').readUInt32BE() % limit;
}

function createPurchase(date: CalendarDate, sequence: number): Payment {
  const id = `purchase-${date}-${sequence}`;
  const merchant = MERCHANTS[getSeededInteger(id, MERCHANTS.length)] ?? MERCHANTS[0];
  const priceCents = MIN_PURCHASE_CENTS + getSeededInteger(`${id}-price`, merchant.maxCents);
  return createTransaction({
    id,
    date,
    type: 'Card purchase',
    description: merchant.name,
    amountCents: -priceCents,
  });
}

/** A transaction for each repayment that was deducted from a paid payment. */
export function listRepayments(payments: Payment[]): Payment[] {
  return payments
    .filter((payment) => payment.status === 'paid')
    .flatMap(({ id, date, type, lines = [] }) =>
      lines
        .filter((line) => line.category)
        .map(({ label, category, amountCents }) =>
          createTransaction({
            id: `${id}-${category}`,
            date,
            type: label,
            description: `Taken from ${type}`,
            amountCents,
            lines: [{ label, category, amountCents }],
          }),
        ),
    );
}

export function createTaxRefundRecovery(family: Family): Payment {
  return createTransaction({
    id: 'tax-refund-recovery',
    date: addDays(family.createdOn, -20),
    type: 'Debt repayment',
    description: 'Taken from your tax refund',
    amountCents: -36_000,
  });
}

/** Rent, a transfer to the card and purchases for each fortnight before `today`. */
export function generateManagedTransactions(family: Family, today: CalendarDate): Payment[] {
  return listPaydays(family, today)
    .flatMap(({ date }) => [
      createTransaction({
        id: `rent-${date}`,
        date,
        type: 'Rent',
        description: 'Parramatta Community Housing',
        amountCents: -48_000,
      }),
      createTransaction({
        id: `transfer-${date}`,
        date,
        type: 'Card transfer',
        description: 'To your payment card',
        amountCents: 35_000,
      }),
      ...Array.from({ length: FORTNIGHT_DAYS }, (_, offset) => addDays(date, offset))
        .filter((purchaseDate) => getSeededInteger(purchaseDate, 3) > 0)
        .map((purchaseDate) => createPurchase(purchaseDate, 0)),
    ])
    .filter((transaction) => transaction.date < today);
}

/** The `count` newest purchases before `today`, at one to four a day. */
export function generatePurchases(today: CalendarDate, count: number): Payment[] {
  const purchases: Payment[] = [];
  for (let date = addDays(today, -1); purchases.length < count; date = addDays(date, -1)) {
    for (let sequence = getSeededInteger(date, 4); sequence >= 0; sequence -= 1) {
      purchases.push(createPurchase(date, sequence));
    }
  }
  return purchases.slice(0, count);
}
