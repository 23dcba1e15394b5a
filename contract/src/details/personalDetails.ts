import type { Accommodation } from './accommodation';
import type { Address } from './address';
import type { MaskedBankAccount } from './bankAccount';
import type { Contact } from './contact';

/** A section is null when the agency holds nothing for it. */
export interface PersonalDetails {
  address: Address | null;
  accommodation: Accommodation | null;
  contact: Contact;
  bankAccount: MaskedBankAccount | null;
}
