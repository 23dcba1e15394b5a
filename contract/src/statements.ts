import Joi from 'joi';
import type { CalendarDate, Timestamp } from './dates';
import {
  addFinancialYears,
  financialYearSchema,
  getFinancialYear,
  type FinancialYear,
} from './financialYears';
import type { Letter } from './letters';

export const STATEMENT_KINDS = ['statement', 'incomeStatement', 'paymentSummary'] as const;

export const PAST_STATEMENT_YEAR_COUNT = 6;

export type StatementKind = (typeof STATEMENT_KINDS)[number];

export interface NewStatementRequest {
  kind: StatementKind;
  /** Absent for the kind `statement`, which describes the present. */
  financialYear?: FinancialYear;
}

export interface StatementRequest extends NewStatementRequest {
  id: string;
  reference: string;
  requestedAt: Timestamp;
  status: 'requested' | 'issued';
  /** Null until the statement is issued. */
  letter: Letter | null;
}

/** The financial years for which a statement can be requested on `today`, newest first. */
export function listStatementYears(today: CalendarDate): FinancialYear[] {
  return Array.from({ length: PAST_STATEMENT_YEAR_COUNT + 1 }, (_, index) =>
    addFinancialYears(getFinancialYear(today), -index),
  );
}

export const statementKindSchema: Joi.StringSchema = Joi.string()
  .valid(...STATEMENT_KINDS)
  .required()
  .messages({ 'any.only': 'statement.kindRequired', 'any.required': 'statement.kindRequired' });

export const statementRequestSchema: Joi.ObjectSchema<NewStatementRequest> = Joi.object({
  kind: statementKindSchema,
  financialYear: Joi.when('kind', {
    is: 'statement',
    then: Joi.any().strip(),
    otherwise: financialYearSchema.required(),
  }),
}).required();
