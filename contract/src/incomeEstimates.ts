import Joi from 'joi';
import { createWholeDollarsSchema } from './amountSchemas';
import type { Timestamp } from './dates';
import { financialYearSchema, type FinancialYear } from './financialYears';

const MAX_INCOME_DOLLARS = 9_999_999;

/** Amounts are whole dollars. Without `partnerAmount`, a partner's earlier amount stands. */
export interface IncomeEstimateRequest {
  financialYear: FinancialYear;
  customerAmount: number;
  partnerAmount?: number;
}

export interface IncomeEstimate extends IncomeEstimateRequest {
  reference: string;
  submittedAt: Timestamp;
  status: 'submitted' | 'accepted';
}

export interface IncomeEstimateRecord {
  partnerName: string | null;
  /** The years for which the agency takes an estimate, starting with the current one. */
  openYears: [FinancialYear, ...FinancialYear[]];
  /** The latest estimate of each year that has one. */
  items: IncomeEstimate[];
}

export interface AmountChange {
  field: 'customerAmount' | 'partnerAmount';
  oldAmount: number;
  newAmount: number;
}

export function findEstimate(
  record: Pick<IncomeEstimateRecord, 'items'>,
  financialYear: FinancialYear,
): IncomeEstimate | undefined {
  return record.items.find((estimate) => estimate.financialYear === financialYear);
}

/** Lists the amounts that differ from `current` by more than 50%. Each is compared on its own. */
export function listLargeChanges(
  current: IncomeEstimateRequest | undefined,
  request: IncomeEstimateRequest,
): AmountChange[] {
  return (['customerAmount', 'partnerAmount'] as const).flatMap((field) => {
    const oldAmount = current?.[field];
    const newAmount = request[field];
    if (oldAmount === undefined || newAmount === undefined) {
      return [];
    }
    return Math.abs(newAmount - oldAmount) > oldAmount / 2 ? [{ field, oldAmount, newAmount }] : [];
  });
}

const incomeSchema = createWholeDollarsSchema(MAX_INCOME_DOLLARS);

/** `partnerAmount` is required when the validation context has `hasPartner: true`. */
export const incomeEstimateSchema: Joi.ObjectSchema<IncomeEstimateRequest> = Joi.object({
  financialYear: financialYearSchema.required(),
  customerAmount: incomeSchema.required(),
  partnerAmount: incomeSchema.empty(null).when('$hasPartner', { is: true, then: Joi.required() }),
}).required();
