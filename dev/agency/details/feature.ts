import type { Accommodation } from '@bluewren/contract/details/accommodation';
import type { Address } from '@bluewren/contract/details/address';
import { maskBankAccount, type BankAccount } from '@bluewren/contract/details/bankAccount';
import type { ContactChange } from '@bluewren/contract/details/contact';
import type { PersonalDetails } from '@bluewren/contract/details/personalDetails';
import { AgencyRejection } from '../AgencyRejection';
import type { AgencyFeature } from '../feature';
import { redirectPayments } from '../payments/ledger';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { getFamilyDetails } from './familyDetails';

const POST_OFFICE_BOX_PATTERN = /^G?P\.?O\.? Box\b/i;
const UNASSIGNED_BSB = '000000';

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

    registerSubmissionHandler<Address>(app, {
      path: '/details/address',
      referencePrefix: 'ADR',
      initialStatus: 'done',
      acceptSubmission(family, address) {
        if (POST_OFFICE_BOX_PATTERN.test(address.line1)) {
          throw new AgencyRejection('We need the address where you live, not a post office box.');
        }
        getFamilyDetails(family).address = address;
      },
    });

    registerSubmissionHandler<Accommodation>(app, {
      path: '/details/accommodation',
      referencePrefix: 'ACM',
      initialStatus: 'done',
      acceptSubmission(family, accommodation) {
        getFamilyDetails(family).accommodation = accommodation;
      },
    });

    registerSubmissionHandler<ContactChange>(app, {
      path: '/details/contact',
      referencePrefix: 'CNT',
      initialStatus: 'done',
      acceptSubmission(family, { mobile, email }) {
        getFamilyDetails(family).mobile = mobile;
        family.profile.email = email;
      },
    });

    registerSubmissionHandler<BankAccount>(app, {
      path: '/details/bank-account',
      referencePrefix: 'BNK',
      initialStatus: 'done',
      acceptSubmission(family, bankAccount) {
        if (bankAccount.bsb === UNASSIGNED_BSB) {
          throw new AgencyRejection('No bank uses that BSB. Check it with your bank.');
        }
        getFamilyDetails(family).bankAccount = bankAccount;
        redirectPayments(family, maskBankAccount(bankAccount).accountEnding);
      },
    });
  },
};
