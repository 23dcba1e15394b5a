import type { BirthProof } from '@bluewren/contract/birthProofs';
import { addMonths } from '@bluewren/contract/dates';
import { AgencyRejection } from '../AgencyRejection';
import { getAgencyDate } from '../family';
import type { AgencyFeature } from '../feature';
import { registerDocumentIntake } from '../uploads/documentIntake';

const MAX_AGE_MONTHS = 24;

export const birthProofsFeature: AgencyFeature = {
  registerRoutes(app, agency) {
    registerDocumentIntake<BirthProof>(app, agency, {
      path: '/birth-proofs',
      referencePrefix: 'POB',
      checkDetails({ dob }) {
        if (dob < addMonths(getAgencyDate(), -MAX_AGE_MONTHS)) {
          throw new AgencyRejection(
            `A newborn claim is for a child under ${MAX_AGE_MONTHS} months old. Check the date of birth.`,
          );
        }
      },
    });
  },
};
