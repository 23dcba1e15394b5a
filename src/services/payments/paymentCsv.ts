import type { CalendarDate } from '@bluewren/contract/dates';
import { formatMoney } from '@bluewren/contract/money';
import type { Payment } from '@bluewren/contract/payments';
import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import { getCountedCents, getDisplayStatus } from './paymentStatus';

const COLUMNS = [
  'date',
  'type',
  'description',
  'status',
  'amount',
  'countedAmount',
  'periodFrom',
  'periodTo',
  'breakdown',
] as const;

type CsvRow = Record<(typeof COLUMNS)[number], string>;

// Excel reads a file without this mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// A cell that a spreadsheet would evaluate. A plain negative decimal is exempt, to stay a number.
const FORMULA_PATTERN = /^(?!-\d+\.\d{2}$)[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;

function formatDecimal(cents: number): string {
  return (cents / 100).toFixed(2);
}

function createCsvRow(t: TFunction, payment: Payment, today: CalendarDate): CsvRow {
  const { date, type, description, period, lines = [] } = payment;
  return {
    date,
    type,
    description,
    status: t(`payments.status.${getDisplayStatus(payment, today)}`),
    amount: formatDecimal(payment.amountCents),
    countedAmount: formatDecimal(getCountedCents(payment, today)),
    periodFrom: period?.from ?? '',
    periodTo: period?.to ?? '',
    breakdown: lines.map((line) => `${line.label} ${formatMoney(line.amountCents)}`).join(' | '),
  };
}

export function createPaymentCsv(t: TFunction, payments: Payment[], today: CalendarDate): string {
  const fields = COLUMNS.map((column) => t(`paymentCsv.columns.${column}`));
  const data = payments.map((payment) => {
    const row = createCsvRow(t, payment, today);
    return COLUMNS.map((column) => row[column]);
  });
  // A spreadsheet that also splits on semicolons or tabs must not start a new cell inside a text.
  const quotes = (cell: string): boolean => /[;\t]/.test(cell);
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN, quotes })
  );
}
