import Joi from 'joi';
import { createCentsSchema, reportOverMaximum } from './amountSchemas';
import type { CalendarDate } from './dates';

export const MIN_ADVANCE_CENTS = 100;

export interface RepaymentTerms {
  fortnightCount: number;
  /** The share of the advance that is repaid each fortnight, in hundredths of a percent. */
  rateBasisPoints: number;
}

export interface AdvanceClaimRequest {
  amountCents: number;
}

export interface AdvanceSummary extends AdvanceClaimRequest {
  repaymentCents: number;
}

export interface AdvanceClaim extends AdvanceSummary {
  reference: string;
  claimedOn: CalendarDate;
  status: 'submitted' | 'approved' | 'declined';
  /** The part of an approved advance that is not yet repaid. */
  outstandingCents: number;
}

export interface AdvanceRecord {
  /** The agency's explanation; null when the customer is eligible. */
  ineligibleReason: string | null;
  maxAvailableCents: number;
  terms: RepaymentTerms;
  claims: AdvanceClaim[];
}

export function isOpenAdvance({ status, outstandingCents }: AdvanceClaim): boolean {
  return status === 'submitted' || (status === 'approved' && outstandingCents > 0);
}

export function summarizeAdvance(amountCents: number, terms: RepaymentTerms): AdvanceSummary {
  return { amountCents, repaymentCents: Math.ceil((amountCents * terms.rateBasisPoints) / 10_000) };
}

/** The maximum applies when the validation context has `maxAvailableCents`. */
export const advanceClaimSchema: Joi.ObjectSchema<AdvanceClaimRequest> = Joi.object({
  amountCents: createCentsSchema(MIN_ADVANCE_CENTS)
    .custom((cents: number, helpers) => {
      const maxAvailableCents: number = helpers.prefs.context?.maxAvailableCents ?? Infinity;
      return cents <= maxAvailableCents ? cents : reportOverMaximum(helpers, maxAvailableCents);
    })
    .required(),
}).required();
