import { addDays, type DateRange } from '@bluewren/contract/dates';
import {
  formatFinancialYear,
  getFinancialYearRange,
  type FinancialYear,
} from '@bluewren/contract/financialYears';
import { formatMoney } from '@bluewren/contract/money';
import type { Payment } from '@bluewren/contract/payments';
import type { NewStatementRequest } from '@bluewren/contract/statements';
import { getAgencyDate, type Family } from '../family';
import type { LetterBlock, LetterContent, TableRow } from '../letters/letterContent';
import { listPayments } from '../payments/ledger';

const RECENT_WEEK_COUNT = 12;

const monthFormat = new Intl.DateTimeFormat('en-AU', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** A table of the payments made within `range`, summed by `getLabel`. */
function tabulatePayments(
  family: Family,
  range: DateRange,
  getLabel: (payment: Payment) => string,
): LetterBlock {
  const payments = (listPayments(family) as Payment[])
    .filter(({ kind, status }) => kind === 'payment' && status === 'paid')
    .filter(({ date }) => date >= range.from && date <= range.to)
    .sort((first, second) => first.date.localeCompare(second.date));
  const centsByLabel = new Map<string, number>();
  let totalCents = 0;
  for (const payment of payments) {
    const label = getLabel(payment);
    centsByLabel.set(label, (centsByLabel.get(label) ?? 0) + payment.amountCents);
    totalCents += payment.amountCents;
  }
  return {
    rows: [...centsByLabel].map(([label, cents]): TableRow => [label, formatMoney(cents)]),
    totalRow: ['Total paid to you', formatMoney(totalCents)],
  };
}

function createAgencyStatement(family: Family): LetterContent {
  const today = getAgencyDate();
  const range = { from: addDays(today, 1 - RECENT_WEEK_COUNT * 7), to: today };
  return {
    subject: 'Your agency statement',
    blocks: [
      'This statement confirms the details we hold for you today. You can show it to a landlord, lender or other organisation.',
      {
        rows: [
          ['Customer', family.profile.name],
          ['Partner', family.profile.partnerName ?? 'None'],
          ['Children in your care', String(family.childNames.length)],
        ],
      },
      { heading: `Payments in the last ${RECENT_WEEK_COUNT} weeks` },
      tabulatePayments(family, range, ({ type }) => type),
    ],
  };
}

function createIncomeStatement(family: Family, year: FinancialYear): LetterContent {
  return {
    subject: `Your income statement for ${formatFinancialYear(year)}`,
    blocks: [
      'This statement shows what we paid you each month, after deductions. You can use it as proof of income.',
      tabulatePayments(family, getFinancialYearRange(year), ({ date }) =>
        monthFormat.format(new Date(date)),
      ),
    ],
  };
}

function createPaymentSummary(family: Family, year: FinancialYear): LetterContent {
  return {
    subject: `Your payment summary for ${formatFinancialYear(year)}`,
    blocks: [
      'This summary shows the total of each payment we made to you in the financial year, up to the date of this letter.',
      tabulatePayments(family, getFinancialYearRange(year), ({ type }) => type),
      { heading: 'At tax time' },
      'Keep this summary with your tax records. If you do not need to lodge a tax return, tell us in the app.',
    ],
  };
}

export function createStatementContent(
  family: Family,
  { kind, financialYear }: NewStatementRequest,
): LetterContent {
  if (!financialYear) {
    return createAgencyStatement(family);
  }
  return kind === 'incomeStatement'
    ? createIncomeStatement(family, financialYear)
    : createPaymentSummary(family, financialYear);
}
