import {
  isOpenAdvance,
  MIN_ADVANCE_CENTS,
  summarizeAdvance,
  type AdvanceClaimRequest,
  type AdvanceRecord,
} from '@bluewren/contract/advances';
import { AgencyRejection } from '../AgencyRejection';
import { defineFamilyRecord, getAgencyDate, type Family, type FamilyTemplate } from '../family';
import type { AgencyFeature, AgencyJob } from '../feature';
import { scheduleJob } from '../jobs';
import { postPayment, startAdvanceRepayment } from '../payments/ledger';
import { getByReference } from '../submissions/references';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { changeSubmissionStatus } from '../submissions/submissionLog';

type Eligibility = Pick<AdvanceRecord, 'ineligibleReason' | 'maxAvailableCents'>;

const OPEN_ADVANCE_REASON =
  'You can have one advance at a time. You can claim again once this one is repaid.';

const eligibilityByTemplate: Record<FamilyTemplate, Eligibility> = {
  typical: { ineligibleReason: null, maxAvailableCents: 50_000 },
  long: { ineligibleReason: null, maxAvailableCents: 138_105 },
  managed: {
    ineligibleReason: 'You have already had the most we can advance you in 12 months.',
    maxAvailableCents: 0,
  },
  empty: {
    ineligibleReason: 'You need to be getting a fortnightly payment to claim an advance.',
    maxAvailableCents: 0,
  },
};

const getStoredAdvance = defineFamilyRecord<AdvanceRecord>('advance', ({ template }) => ({
  ...eligibilityByTemplate[template],
  terms: { fortnightCount: 13, rateBasisPoints: 770 },
  claims: [],
}));

function assessEligibility(family: Family): AdvanceRecord {
  const advance = getStoredAdvance(family);
  return advance.claims.some(isOpenAdvance)
    ? { ...advance, ineligibleReason: OPEN_ADVANCE_REASON, maxAvailableCents: 0 }
    : advance;
}

const approvalJob: AgencyJob<string> = {
  name: 'approveAdvance',
  async run(agency, family, reference) {
    const claim = getByReference(getStoredAdvance(family).claims, reference);
    claim.status = 'approved';
    claim.outstandingCents = claim.amountCents;
    postPayment(family, {
      id: reference,
      kind: 'payment',
      type: 'Advance payment',
      description: `Advance claim ${reference}`,
      date: getAgencyDate(),
      amountCents: claim.amountCents,
      status: 'paid',
    });
    startAdvanceRepayment(family, {
      totalCents: claim.amountCents,
      instalmentCents: claim.repaymentCents,
    });
    const resources = ['advance', 'payments'];
    await changeSubmissionStatus(agency, family, { reference, status: 'approved', resources });
  },
};

export const advancesFeature: AgencyFeature = {
  jobs: [approvalJob],
  registerRoutes(app, agency) {
    app.get('/customers/:crn/advance', async ({ family }) => assessEligibility(family));

    registerSubmissionHandler<AdvanceClaimRequest>(app, {
      path: '/advance-claims',
      referencePrefix: 'ADV',
      acceptSubmission(family, { amountCents }, reference) {
        const { ineligibleReason, maxAvailableCents, terms } = assessEligibility(family);
        if (ineligibleReason !== null) {
          throw new AgencyRejection(ineligibleReason);
        }
        if (amountCents < MIN_ADVANCE_CENTS || amountCents > maxAvailableCents) {
          throw new AgencyRejection('That amount is outside what we can advance you.');
        }
        getStoredAdvance(family).claims.unshift({
          ...summarizeAdvance(amountCents, terms),
          reference,
          claimedOn: getAgencyDate(),
          status: 'submitted',
          outstandingCents: 0,
        });
        scheduleJob(agency, family, approvalJob, reference);
      },
    });
  },
};
