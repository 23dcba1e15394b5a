import {
  findPeriodViolation,
  listClaimedPeriods,
  type ChildCareClaimRequest,
} from '@bluewren/contract/childCare';
import { AgencyRejection } from '../AgencyRejection';
import { getAgencyDate } from '../family';
import type { AgencyFeature, AgencyJob } from '../feature';
import { scheduleJob } from '../jobs';
import { postPayment } from '../payments/ledger';
import { getByReference } from '../submissions/references';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { changeSubmissionStatus } from '../submissions/submissionLog';
import { computeBenefitCents, getCareClaims, getCareRecords } from './records';

const assessmentJob: AgencyJob<{ reference: string; benefitCents: number }> = {
  name: 'assessChildCareClaim',
  run(agency, family, { reference, benefitCents }) {
    const claim = getByReference(getCareClaims(family), reference);
    claim.status = 'assessed';
    claim.benefitCents = benefitCents;
    postPayment(family, {
      id: reference,
      kind: 'payment',
      type: 'Child Care Benefit',
      description: `${claim.childName}, ${claim.providerName}`,
      date: getAgencyDate(),
      amountCents: benefitCents,
      status: 'paid',
      period: { from: claim.periodStart, to: claim.periodEnd },
    });
    const resources = ['child-care-claims', 'payments'];
    return changeSubmissionStatus(agency, family, { reference, status: 'assessed', resources });
  },
};

export const childCareFeature: AgencyFeature = {
  jobs: [assessmentJob],
  registerRoutes(app, agency) {
    app.get('/customers/:crn/child-care', async ({ family }) => ({
      items: getCareRecords(family),
    }));
    app.get('/customers/:crn/child-care-claims', async ({ family }) => ({
      items: getCareClaims(family),
    }));

    registerSubmissionHandler<ChildCareClaimRequest>(app, {
      path: '/child-care-claims',
      referencePrefix: 'CCB',
      acceptSubmission(family, body, reference) {
        const care = getCareRecords(family).find(({ id }) => id === body.recordId);
        if (care?.careType !== 'approved') {
          throw new AgencyRejection('We pay the benefit only for approved care.');
        }
        const claims = getCareClaims(family);
        const claimedPeriods = listClaimedPeriods(claims, care.id);
        if (findPeriodViolation(body, { today: getAgencyDate(), claimedPeriods }) !== null) {
          throw new AgencyRejection('We cannot take a claim for those dates.');
        }
        claims.unshift({
          ...body,
          id: reference,
          reference,
          childName: care.childName,
          providerName: care.providerName,
          status: 'submitted',
          benefitCents: null,
          reason: null,
        });
        const benefitCents = computeBenefitCents(body.feesPaidCents, care.benefitPercent);
        scheduleJob(agency, family, assessmentJob, { reference, benefitCents });
      },
    });
  },
};
