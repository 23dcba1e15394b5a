import Joi from 'joi';
import { createLineSchema } from '../text';
import { createDigitsSchema } from './digits';

export const STATE_CODES = ['ACT', 'NSW', 'NT', 'QLD', 'SA', 'TAS', 'VIC', 'WA'] as const;

export interface Address {
  line1: string;
  suburb: string;
  state: string;
  postcode: string;
}

export const addressSchema: Joi.ObjectSchema<Address> = Joi.object({
  line1: createLineSchema(100).required().messages({ 'string.empty': 'address.line1Required' }),
  suburb: createLineSchema(60).required().messages({ 'string.empty': 'address.suburbRequired' }),
  state: Joi.string()
    .trim()
    .uppercase()
    .valid(...STATE_CODES)
    .required()
    .messages({ '*': 'address.stateRequired' }),
  postcode: createDigitsSchema(/^\d{4}$/, 'address.postcodeInvalid'),
}).required();
