import { toZonedCalendarDate } from '@bluewren/contract/dates';
import {
  findEstimate,
  type IncomeEstimate,
  type IncomeEstimateRequest,
} from '@bluewren/contract/incomeEstimates';
import { AgencyRejection } from '../AgencyRejection';
import { getAgencyDate } from '../family';
import type { AgencyFeature, AgencyJob } from '../feature';
import { scheduleJob } from '../jobs';
import { getByReference } from '../submissions/references';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { changeSubmissionStatus } from '../submissions/submissionLog';
import { createEstimateRecord, getEstimates } from './estimates';

const acceptanceJob: AgencyJob<string> = {
  name: 'acceptIncomeEstimate',
  run(agency, family, reference) {
    getByReference(getEstimates(family), reference).status = 'accepted';
    const resources = ['income-estimates'];
    return changeSubmissionStatus(agency, family, { reference, status: 'accepted', resources });
  },
};

function isSubmittedToday({ submittedAt }: IncomeEstimate): boolean {
  return toZonedCalendarDate(new Date(submittedAt), 'Australia/Sydney') === getAgencyDate();
}

export const incomeEstimatesFeature: AgencyFeature = {
  jobs: [acceptanceJob],
  registerRoutes(app, agency) {
    app.get('/customers/:crn/income-estimates', async ({ family }) => createEstimateRecord(family));

    registerSubmissionHandler<IncomeEstimateRequest>(app, {
      path: '/income-estimates',
      referencePrefix: 'INC',
      acceptSubmission(family, body, reference) {
        const record = createEstimateRecord(family);
        const previous = findEstimate(record, body.financialYear);
        if (!record.openYears.includes(body.financialYear)) {
          throw new AgencyRejection('We are not taking estimates for that financial year.');
        }
        if (previous && isSubmittedToday(previous)) {
          throw new AgencyRejection('We take one estimate a day. Send another tomorrow.');
        }
        getEstimates(family).unshift({
          ...body,
          partnerAmount: body.partnerAmount ?? previous?.partnerAmount,
          reference,
          submittedAt: new Date().toISOString(),
          status: 'submitted',
        });
        scheduleJob(agency, family, acceptanceJob, reference);
      },
    });
  },
};
