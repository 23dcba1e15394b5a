import Joi from 'joi';
import { crnSchema } from './crn';
import { createTextSchema } from './text';

export interface RegistrationRequest {
  crn: string;
  password: string;
  deviceName?: string;
}

export interface TokenPair {
  token: string;
  refreshToken: string;
}

export interface CustomerProfile {
  name: string;
  /** The name used in greetings, which cannot be derived from `name` in every culture. */
  preferredName: string;
  partnerName: string | null;
}

export interface RegistrationResponse extends TokenPair {
  customer: CustomerProfile & { id: string };
  /** IANA zone in which the agency's calendar day is counted. */
  agencyTimeZone: string;
}

export interface RefreshRequest {
  refreshToken: string;
}

export const registrationSchema: Joi.ObjectSchema<RegistrationRequest> = Joi.object({
  crn: crnSchema.required(),
  password: Joi.string()
    .max(256)
    .required()
    .messages({ 'string.empty': 'password.required', 'any.required': 'password.required' }),
  deviceName: createTextSchema(100).empty(''),
}).required();

export const refreshSchema: Joi.ObjectSchema<RefreshRequest> = Joi.object({
  refreshToken: Joi.string().max(256).required(),
}).required();
