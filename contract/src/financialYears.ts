import Joi from 'joi';
import type { CalendarDate, DateRange } from './dates';
import { reportViolation } from './validation/validate';

/** 1 July to 30 June, written `2026-27`. */
export type FinancialYear = string;

function createFinancialYear(startYear: number): FinancialYear {
  return `${startYear}-${String(startYear + 1).slice(2)}`;
}

function getStartYear(financialYear: FinancialYear): number {
  return Number(financialYear.slice(0, 4));
}

export function getFinancialYear(date: CalendarDate): FinancialYear {
  const year = Number(date.slice(0, 4));
  return createFinancialYear(date.slice(5) >= '07-01' ? year : year - 1);
}

export function addFinancialYears(financialYear: FinancialYear, yearCount: number): FinancialYear {
  return createFinancialYear(getStartYear(financialYear) + yearCount);
}

export function getFinancialYearRange(financialYear: FinancialYear): DateRange {
  const startYear = getStartYear(financialYear);
  return { from: `${startYear}-07-01`, to: `${startYear + 1}-06-30` };
}

/** Formats with an en dash: `2026–27`. */
export function formatFinancialYear(financialYear: FinancialYear): string {
  return financialYear.replace('-', '\u2013');
}

export const financialYearSchema: Joi.StringSchema = Joi.string()
  .trim()
  .replace('\u2013', '-')
  .custom((text: string, helpers) =>
    /^\d{4}-/.test(text) && text === createFinancialYear(getStartYear(text))
      ? text
      : reportViolation(helpers, 'financialYear.invalid'),
  )
  .messages({ 'string.empty': 'financialYear.required', 'any.required': 'financialYear.required' });
