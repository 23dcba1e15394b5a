import { addDays, type CalendarDate } from '@bluewren/contract/dates';
import { getFinancialYear } from '@bluewren/contract/financialYears';
import { sumAmounts, type Payment, type PaymentLine } from '@bluewren/contract/payments';
import type { Family } from '../family';
import { FORTNIGHT_DAYS, getPaydayDate, listPaydays, type Payday } from './paydays';
import { getAccountEnding, listDeductions, PAST_ADVANCE } from './paymentInstructions';

type PaymentDraft = Pick<Payment, 'id' | 'type' | 'description' | 'date' | 'period'> & {
  lines: PaymentLine[];
  isCancelled?: boolean;
};

const YEARLY_INDEXATION = 1.025;

/** `currentRateCents` as it stood on `date`: rates are indexed each 1 July, in whole cents a day. */
function getRateCents(family: Family, date: CalendarDate, currentRateCents: number): number {
  // Anchored before the newest paid rows, so that indexation never masks their sample changes.
  const currentYear = parseInt(getFinancialYear(getPaydayDate(family, -3)));
  const yearCount = Math.max(0, currentYear - parseInt(getFinancialYear(date)));
  const dailyRateCents = currentRateCents / FORTNIGHT_DAYS / YEARLY_INDEXATION ** yearCount;
  return Math.round(dailyRateCents) * FORTNIGHT_DAYS;
}

function createRentAssistanceLine(family: Family, { index, date }: Payday): PaymentLine {
  const label = 'Rent Assistance';
  if (family.template === 'managed') {
    return { label, amountCents: getRateCents(family, date, 25_312) };
  }
  const note = 'The rent you pay went down, so Rent Assistance was worked out again.';
  return { label, amountCents: index < -1 ? 6496 : 4676, ...(index === -1 && { note }) };
}

function draftFortnightlyPayment(
  family: Family,
  date: CalendarDate,
  draft: Pick<PaymentDraft, 'id' | 'type' | 'lines'>,
): PaymentDraft {
  const managedLine: PaymentLine = {
    label: 'To your managed account (50%)',
    amountCents: -Math.round(sumAmounts(draft.lines) / 2),
  };
  return {
    ...draft,
    date,
    description: 'Fortnightly payment',
    period: { from: addDays(date, -17), to: addDays(date, -4) },
    lines: family.template === 'managed' ? [...draft.lines, managedLine] : draft.lines,
  };
}

function draftFamilyTaxBenefit(family: Family, payday: Payday): PaymentDraft {
  const { date } = payday;
  const partBRateCents = family.template === 'managed' ? 19_334 : 13_496;
  const partACents = family.childNames.length * getRateCents(family, date, 22_736);
  return draftFortnightlyPayment(family, date, {
    id: `ftb-${date}`,
    type: 'Family Tax Benefit',
    lines: [
      { label: 'Part A', amountCents: partACents },
      { label: 'Part B', amountCents: getRateCents(family, date, partBRateCents) },
      createRentAssistanceLine(family, payday),
      ...listDeductions(family, date),
    ],
  });
}

function draftParentingPayment(family: Family, { date }: Payday): PaymentDraft {
  return draftFortnightlyPayment(family, date, {
    id: `parenting-${date}`,
    type: 'Parenting Payment',
    lines: [{ label: 'Single rate', amountCents: getRateCents(family, date, 99_820) }],
  });
}

function draftOccasionalPayments(family: Family, { index, date }: Payday): PaymentDraft[] {
  const drafts: PaymentDraft[] = [];
  if ((index + 2) % 6 === 0) {
    drafts.push({
      id: `child-care-${date}`,
      type: 'Child Care Benefit',
      description: `Approved care for ${family.childNames[0]}`,
      date: addDays(date, -5),
      period: { from: addDays(date, -92), to: addDays(date, -9) },
      lines: [{ label: 'Benefit for fees paid', amountCents: 8400 }],
      isCancelled: index === -2,
    });
  }
  if ((index + 7) % 26 === 0) {
    drafts.push({
      id: `top-up-${date}`,
      type: 'Family Tax Benefit top-up',
      description: 'Your family income was lower than your estimate',
      date: addDays(date, 3),
      lines: [
        { label: 'Part A top-up', amountCents: getRateCents(family, date, 41_230) },
        { label: 'Part B top-up', amountCents: getRateCents(family, date, 8820) },
      ],
    });
  }
  if (index === PAST_ADVANCE.paydayIndex && family.template === 'typical') {
    drafts.push({
      id: `advance-${date}`,
      type: 'Advance payment',
      description: 'Repaid from Family Tax Benefit over 13 fortnights',
      date: addDays(date, 2),
      lines: [{ label: 'Family Tax Benefit advance', amountCents: PAST_ADVANCE.totalCents }],
    });
  }
  return drafts;
}

/** The family's payments as they stand on `today`: earlier ones are paid, the rest scheduled. */
export function generatePayments(family: Family, today: CalendarDate): Payment[] {
  return listPaydays(family, today)
    .flatMap((payday) => [
      draftFamilyTaxBenefit(family, payday),
      ...(family.template === 'managed'
        ? [draftParentingPayment(family, payday)]
        : draftOccasionalPayments(family, payday)),
    ])
    .map(({ isCancelled, ...draft }) => {
      const status = draft.date < today ? 'paid' : 'scheduled';
      return {
        ...draft,
        kind: 'payment',
        amountCents: sumAmounts(draft.lines),
        status: isCancelled ? 'cancelled' : status,
        accountEnding: getAccountEnding(family, draft.date),
      };
    });
}
