import { accommodationSchema, type Accommodation } from '@bluewren/contract/details/accommodation';
import { addressSchema, type Address } from '@bluewren/contract/details/address';
import {
  bankAccountSchema,
  maskBankAccount,
  type BankAccount,
  type MaskedBankAccount,
} from '@bluewren/contract/details/bankAccount';
import { contactChangeSchema, type ContactChange } from '@bluewren/contract/details/contact';
import type { PersonalDetails } from '@bluewren/contract/details/personalDetails';
import { profileSource } from '../customers/profileSource';
import { paymentSource } from '../payments/paymentSource';
import type { RecordCopy } from '../records/RecordStore';
import type { SubmissionDefinition, SubmissionRequest } from '../submissions/definition';
import { enqueueChangeNotices } from './changeNotices';
import { detailsSource } from './detailsSource';
import { saveCurrentEmail } from './heldEmailAddresses';

type DetailsChange<Body, Summary = Body> = SubmissionDefinition<Body, Summary, PersonalDetails>;

/** The fetch saves the e-mail address that the agency holds before the change, for the notice. */
function refreshDetails({
  context,
  customer,
}: SubmissionRequest<unknown>): Promise<RecordCopy<PersonalDetails>> {
  return context.records.readRecord(customer, detailsSource, { refresh: true });
}

export const addressChange: DetailsChange<Address> = {
  kind: 'address',
  url: '/details/address',
  description: 'Change the home address',
  schema: addressSchema,
  gatewayPath: '/details/address',
  invalidatedResources: [detailsSource.resource],
  readRecord: refreshDetails,
  createSummary: ({ body }) => body,
  onAccepted: (acceptance) => enqueueChangeNotices(acceptance, 'home address'),
};

export const accommodationChange: DetailsChange<Accommodation> = {
  kind: 'accommodation',
  url: '/details/accommodation',
  description: 'Change the accommodation type and rent',
  schema: accommodationSchema,
  gatewayPath: '/details/accommodation',
  invalidatedResources: [detailsSource.resource],
  readRecord: refreshDetails,
  createSummary: ({ body }) => body,
  onAccepted: (acceptance) => enqueueChangeNotices(acceptance, 'accommodation details'),
};

export const contactChange: DetailsChange<ContactChange> = {
  kind: 'contact',
  url: '/details/contact',
  description: 'Change the mobile number and e-mail address',
  schema: contactChangeSchema,
  gatewayPath: '/details/contact',
  invalidatedResources: [detailsSource.resource, profileSource.resource],
  readRecord: refreshDetails,
  createSummary: ({ body }) => body,
  async onAccepted(acceptance) {
    const { context, transaction, customer, summary } = acceptance;
    await saveCurrentEmail(transaction, customer.id, summary.email, context.clock.getTime());
    await enqueueChangeNotices(acceptance, 'contact details');
  },
};

export const bankAccountChange: DetailsChange<BankAccount, MaskedBankAccount> = {
  kind: 'bank',
  url: '/details/bank-account',
  description: 'Change the bank account that receives payments',
  schema: bankAccountSchema,
  gatewayPath: '/details/bank-account',
  invalidatedResources: [detailsSource.resource, paymentSource.resource],
  readRecord: refreshDetails,
  createSummary: ({ body }) => maskBankAccount(body),
  onAccepted: (acceptance) => enqueueChangeNotices(acceptance, 'bank account'),
};
