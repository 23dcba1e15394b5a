import Joi from 'joi';
import { createCentsSchema } from './amountSchemas';
import { calendarDateSchema, countDaysBetween, isCalendarDate, type CalendarDate } from './dates';
import type { RecordList } from './records';
import type { MessageKey } from './validation/messages';
import { reportViolation } from './validation/validate';

/** 52 weeks, counting the first and the last day. */
const MAX_PERIOD_DAYS = 364;

export interface ChildCareRecord {
  id: string;
  childName: string;
  providerName: string;
  careType: 'approved' | 'registered';
  weeklyHours: number;
  benefitPercent: number;
}

export interface ClaimPeriod {
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
}

export interface ChildCareClaimRequest extends ClaimPeriod {
  recordId: string;
  feesPaidCents: number;
}

export type ChildCareClaimSummary = ChildCareClaimRequest &
  Pick<ChildCareRecord, 'childName' | 'providerName'>;

export interface ChildCareClaim extends ChildCareClaimSummary {
  id: string;
  reference: string;
  status: 'submitted' | 'assessed' | 'rejected';
  /** Null until the claim is assessed. */
  benefitCents: number | null;
  reason: string | null;
}

export interface ChildCareOverview extends RecordList<ChildCareRecord> {
  claims: ChildCareClaim[];
}

/** Validation context of `childCareClaimSchema`. Without it, the period's rules are not applied. */
export interface ChildCareClaimLimits {
  today: CalendarDate;
  claimedPeriods: ClaimPeriod[];
}

export function listClaimedPeriods(claims: ChildCareClaim[], recordId: string): ClaimPeriod[] {
  return claims.filter((claim) => claim.recordId === recordId && claim.status !== 'rejected');
}

export function findPeriodViolation(
  { periodStart, periodEnd }: ClaimPeriod,
  { today, claimedPeriods }: ChildCareClaimLimits,
): MessageKey | null {
  if (periodEnd < periodStart) {
    return 'childCare.endBeforeStart';
  }
  if (periodEnd > today) {
    return 'childCare.futurePeriod';
  }
  if (countDaysBetween(periodStart, periodEnd) + 1 > MAX_PERIOD_DAYS) {
    return 'childCare.periodTooLong';
  }
  const hasOverlap = claimedPeriods.some(
    (claimed) => claimed.periodStart <= periodEnd && periodStart <= claimed.periodEnd,
  );
  return hasOverlap ? 'childCare.overlap' : null;
}

function validatePeriodEnd(
  periodEnd: CalendarDate,
  helpers: Joi.CustomHelpers,
): CalendarDate | Joi.ErrorReport {
  const { periodStart } = helpers.state.ancestors[0];
  const { today, claimedPeriods } = helpers.prefs.context ?? {};
  if (!today || !isCalendarDate(periodStart)) {
    return periodEnd;
  }
  const key = findPeriodViolation({ periodStart, periodEnd }, { today, claimedPeriods });
  return key === null ? periodEnd : reportViolation(helpers, key);
}

export const childCareClaimSchema: Joi.ObjectSchema<ChildCareClaimRequest> = Joi.object({
  recordId: Joi.string().max(100).required(),
  periodStart: calendarDateSchema.required(),
  periodEnd: calendarDateSchema.custom(validatePeriodEnd).required(),
  feesPaidCents: createCentsSchema(1).required(),
}).required();
