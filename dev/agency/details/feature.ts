import { maskBankAccount } from '@bluewren/contract/details/bankAccount';
import type { PersonalDetails } from '@bluewren/contract/details/personalDetails';
import type { AgencyFeature } from '../feature';
import { getFamilyDetails } from './familyDetails';

export const detailsFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/details', async ({ family }): Promise<PersonalDetails> => {
      const { address, accommodation, mobile, bankAccount } = getFamilyDetails(family);
      return {
        address,
        accommodation,
        contact: { mobile, email: family.profile.email },
        bankAccount: bankAccount && maskBankAccount(bankAccount),
      };
    });
  },
};
