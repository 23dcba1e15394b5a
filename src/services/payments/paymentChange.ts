import { sumAmounts, type Payment, type PaymentLine } from '@bluewren/contract/payments';
import type { PaymentHistory } from './PaymentHistory';

/** A null `label` marks the part of the amount that the agency's lines do not account for. */
export type BreakdownLine = Omit<PaymentLine, 'label'> & { label: string | null };

export interface LineChange {
  label: string | null;
  /** `increased` and `decreased` refer to the size of the line, also for a deduction. */
  kind: 'started' | 'ended' | 'increased' | 'decreased';
  /** The effect on the amount of the payment. */
  differenceCents: number;
}

export interface PaymentChange {
  previous: Payment;
  differenceCents: number;
  /** Largest effect first. Empty when either payment has no lines. */
  lineChanges: LineChange[];
}

/** The lines of `payment`, with any remainder, so that they add up to its amount. */
export function listBreakdownLines({ lines = [], amountCents }: Payment): BreakdownLine[] {
  const remainderCents = amountCents - sumAmounts(lines);
  return lines.length === 0 || remainderCents === 0
    ? lines
    : [...lines, { label: null, amountCents: remainderCents }];
}

function classifyChange(previousCents: number, currentCents: number): LineChange['kind'] {
  if (previousCents === 0) {
    return 'started';
  }
  if (currentCents === 0) {
    return 'ended';
  }
  const sign = previousCents < 0 && currentCents < 0 ? -1 : 1;
  return sign * currentCents > sign * previousCents ? 'increased' : 'decreased';
}

function compareLines(previousLines: BreakdownLine[], currentLines: BreakdownLine[]): LineChange[] {
  if (previousLines.length === 0 || currentLines.length === 0) {
    return [];
  }
  const labels = new Set([...currentLines, ...previousLines].map((line) => line.label));
  return Array.from(labels, (label) => {
    const previousCents = sumAmounts(previousLines.filter((line) => line.label === label));
    const currentCents = sumAmounts(currentLines.filter((line) => line.label === label));
    const kind = classifyChange(previousCents, currentCents);
    return { label, kind, differenceCents: currentCents - previousCents };
  })
    .filter((change) => change.differenceCents !== 0)
    .sort((first, second) => Math.abs(second.differenceCents) - Math.abs(first.differenceCents));
}

function findPreviousPayment(history: PaymentHistory, payment: Payment): Payment | undefined {
  const isEarlierOfSameType = ({ kind, type, status, date }: Payment): boolean =>
    kind === payment.kind && type === payment.type && status !== 'cancelled' && date < payment.date;
  const newest = history.findNewestPayment(isEarlierOfSameType);
  if (!newest) {
    return undefined;
  }
  // One type can be paid several times on a day, such as once for each child.
  const counterpart = history
    .listPayments({ from: newest.date, to: newest.date })
    .find((other) => isEarlierOfSameType(other) && other.description === payment.description);
  return counterpart ?? newest;
}

/** Compares `payment` with the last one of its type. Transactions and cancelled rows have no change. */
export function findPaymentChange(
  history: PaymentHistory,
  payment: Payment,
): PaymentChange | undefined {
  const isComparable = payment.kind === 'payment' && payment.status !== 'cancelled';
  const previous = isComparable ? findPreviousPayment(history, payment) : undefined;
  return (
    previous && {
      previous,
      differenceCents: payment.amountCents - previous.amountCents,
      lineChanges: compareLines(listBreakdownLines(previous), listBreakdownLines(payment)),
    }
  );
}
