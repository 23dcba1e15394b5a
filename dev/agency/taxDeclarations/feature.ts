import {
  addFinancialYears,
  getFinancialYear,
  type FinancialYear,
} from '@bluewren/contract/financialYears';
import type { TaxDeclaration, TaxDeclarationRequest } from '@bluewren/contract/taxDeclarations';
import { AgencyRejection } from '../AgencyRejection';
import { defineFamilyRecord, getAgencyDate, type Family } from '../family';
import type { AgencyFeature, AgencyJob } from '../feature';
import { scheduleJob } from '../jobs';
import { getByReference } from '../submissions/references';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { changeSubmissionStatus } from '../submissions/submissionLog';

const OPEN_YEAR_OFFSETS = [-1, -2];

const getDeclarations = defineFamilyRecord<TaxDeclaration[]>('taxDeclarations', () => []);

function listOpenYears(family: Family): FinancialYear[] {
  const currentYear = getFinancialYear(getAgencyDate());
  const declaredYears = getDeclarations(family).map(({ financialYear }) => financialYear);
  const years = OPEN_YEAR_OFFSETS.map((offset) => addFinancialYears(currentYear, offset));
  return years.filter((year) => !declaredYears.includes(year));
}

const acceptanceJob: AgencyJob<string> = {
  name: 'acceptTaxDeclaration',
  run(agency, family, reference) {
    getByReference(getDeclarations(family), reference).status = 'accepted';
    const resources = ['tax-declarations'];
    return changeSubmissionStatus(agency, family, { reference, status: 'accepted', resources });
  },
};

export const taxDeclarationsFeature: AgencyFeature = {
  jobs: [acceptanceJob],
  registerRoutes(app, agency) {
    app.get('/customers/:crn/tax-declarations', async ({ family }) => ({
      openYears: listOpenYears(family),
      items: getDeclarations(family),
    }));

    registerSubmissionHandler<TaxDeclarationRequest>(app, {
      path: '/tax-declarations',
      referencePrefix: 'TAX',
      acceptSubmission(family, { financialYear }, reference) {
        if (!listOpenYears(family).includes(financialYear)) {
          throw new AgencyRejection('We are not taking a declaration for that financial year.');
        }
        getDeclarations(family).unshift({
          reference,
          financialYear,
          declaredAt: new Date().toISOString(),
          status: 'submitted',
        });
        scheduleJob(agency, family, acceptanceJob, reference);
      },
    });
  },
};
