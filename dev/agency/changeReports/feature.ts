import type { ChangeReport } from '@bluewren/contract/changeReports';
import { AgencyRejection } from '../AgencyRejection';
import type { AgencyFeature } from '../feature';
import { registerDocumentIntake } from '../uploads/documentIntake';

export const changeReportsFeature: AgencyFeature = {
  registerRoutes(app, agency) {
    registerDocumentIntake<ChangeReport>(app, agency, {
      path: '/change-reports',
      referencePrefix: 'CHG',
      checkDetails({ answers }, family) {
        if (answers.worker === 'partner' && family.profile.partnerName === null) {
          throw new AgencyRejection(
            'There is no partner on your record. Tell us about your relationship first.',
          );
        }
      },
    });
  },
};
