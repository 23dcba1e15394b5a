import type { AgencyContacts, AgencyStatus, PhoneLine } from '@bluewren/contract/help';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';

const optionalTextSchema = createTextSchema(500).empty(['', null]).default(null);
const webAddressSchema = Joi.string().uri({ scheme: 'https' }).required();

const phoneLineSchema = Joi.object<PhoneLine>({
  id: createTextSchema(100).required(),
  name: createTextSchema(100).required(),
  number: Joi.string()
    .pattern(/^\+?[\d ()-]{3,20}$/)
    .required(),
  hours: optionalTextSchema,
});

export const contactsSchema = Joi.object<AgencyContacts>({
  phoneLines: Joi.array().items(phoneLineSchema).min(1).unique('id').required(),
  registrationUrl: webAddressSchema,
  passwordResetUrl: webAddressSchema,
});

export const statusSchema = Joi.object<AgencyStatus>({
  isAvailable: Joi.boolean().required(),
  notice: optionalTextSchema,
});
