import { ACCOMMODATION_TYPES } from '@bluewren/contract/details/accommodation';
import type { PersonalDetails } from '@bluewren/contract/details/personalDetails';
import Joi from 'joi';
import type { RecordSource } from '../records/recordSource';
import { saveCurrentEmail } from './heldEmailAddresses';

// Looser than the form rules, so that a customer can see and correct an irregular agency record.
const responseSchema = Joi.object<PersonalDetails>({
  address: Joi.object({
    line1: Joi.string().required(),
    suburb: Joi.string().required(),
    state: Joi.string().required(),
    postcode: Joi.string().required(),
  })
    .allow(null)
    .required(),
  accommodation: Joi.object({
    accommodationType: Joi.valid(...ACCOMMODATION_TYPES).required(),
    rentFortnightlyCents: Joi.number().integer().min(0).allow(null).default(null),
  })
    .allow(null)
    .required(),
  contact: Joi.object({
    mobile: Joi.string().allow(null).default(null),
    email: Joi.string().email({ tlds: false }).allow(null).default(null).failover(null),
  }).required(),
  bankAccount: Joi.object({
    bsb: Joi.string()
      .pattern(/^\d{6}$/)
      .required(),
    accountEnding: Joi.string()
      .pattern(/^\d{1,4}$/)
      .required(),
    accountName: Joi.string().required(),
  })
    .allow(null)
    .required(),
});

export const detailsSource: RecordSource<PersonalDetails> = {
  resource: 'details',
  responseSchema,
  async createCopy(details, transaction, customerId, fetchedAt) {
    await saveCurrentEmail(transaction, customerId, details.contact.email, fetchedAt);
    return details;
  },
};
