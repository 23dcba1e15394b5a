import type { Accommodation } from '@bluewren/contract/details/accommodation';
import type { Address } from '@bluewren/contract/details/address';
import type { BankAccount } from '@bluewren/contract/details/bankAccount';
import { defineFamilyRecord, type Family } from '../family';

/** The e-mail address is not here: it is `family.profile.email`. */
export interface FamilyDetails {
  address: Address | null;
  accommodation: Accommodation | null;
  mobile: string | null;
  bankAccount: BankAccount | null;
}

function createSeedDetails({ template, profile }: Family): FamilyDetails {
  const bankAccount = { bsb: '062000', accountNumber: '00104821', accountName: profile.name };
  switch (template) {
    case 'typical':
      return {
        address: {
          line1: '12 Sample Street',
          suburb: 'Parramatta',
          state: 'NSW',
          postcode: '2150',
        },
        accommodation: { accommodationType: 'rent', rentFortnightlyCents: 92000 },
        mobile: '0491570156',
        bankAccount,
      };
    case 'managed':
      return {
        address: { line1: '3/48 Example Road', suburb: 'Gillen', state: 'NT', postcode: '0870' },
        accommodation: { accommodationType: 'rent', rentFortnightlyCents: 56000 },
        mobile: '0491570157',
        bankAccount: { ...bankAccount, accountNumber: '00105530' },
      };
    case 'long':
      return {
        address: {
          line1: 'Apartment 1204, 350–362 Old Illustration Boulevard',
          suburb: 'Upper Ferntree Gully',
          state: 'VIC',
          postcode: '3156',
        },
        accommodation: { accommodationType: 'own', rentFortnightlyCents: null },
        mobile: '0491570158',
        bankAccount,
      };
    case 'empty':
      return { address: null, accommodation: null, mobile: null, bankAccount: null };
  }
}

export const getFamilyDetails: (family: Family) => FamilyDetails = defineFamilyRecord(
  'details',
  createSeedDetails,
);
