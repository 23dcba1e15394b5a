import { addDays, toZonedCalendarDate, type Timestamp } from '@bluewren/contract/dates';
import { formatFinancialYear } from '@bluewren/contract/financialYears';
import {
  findEstimate,
  incomeEstimateSchema,
  type IncomeEstimateRecord,
  type IncomeEstimateRequest,
} from '@bluewren/contract/incomeEstimates';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError } from '../submissions/rules';
import { incomeEstimateSource } from './incomeEstimateSource';

const calendarDateFormat = new Intl.DateTimeFormat('en-AU', { dateStyle: 'long', timeZone: 'UTC' });

export const estimateSubmission: SubmissionDefinition<
  IncomeEstimateRequest,
  IncomeEstimateRequest,
  IncomeEstimateRecord
> = {
  kind: 'incomeEstimate',
  url: '/income-estimates',
  description: 'Update the family income estimate, in whole dollars',
  schema: incomeEstimateSchema,
  gatewayPath: '/income-estimates',
  invalidatedResources: [incomeEstimateSource.resource],
  readRecord: ({ context, customer }) => context.records.readRecord(customer, incomeEstimateSource),
  checkRules({ context, body, record, pendingReceipts, today }) {
    const { financialYear } = body;
    const year = formatFinancialYear(financialYear);
    if (!record.openYears.includes(financialYear)) {
      throw createRuleError('incomeEstimate.yearClosed', { year });
    }
    if (body.partnerAmount !== undefined && record.partnerName === null) {
      throw createRuleError('incomeEstimate.noPartner');
    }

    const isToday = (timestamp: Timestamp): boolean =>
      toZonedCalendarDate(new Date(timestamp), context.settings.AGENCY_TIME_ZONE) === today;
    const estimate = findEstimate(record, financialYear);
    const hasPendingToday = pendingReceipts.some(
      ({ summary, sentAt }) => summary.financialYear === financialYear && isToday(sentAt),
    );
    if (hasPendingToday || (estimate && isToday(estimate.submittedAt))) {
      const date = calendarDateFormat.format(new Date(addDays(today, 1)));
      throw createRuleError('incomeEstimate.dailyLimit', { year, date });
    }
  },
  createSummary: ({ body }) => body,
};
