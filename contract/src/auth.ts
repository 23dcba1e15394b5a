import Joi from 'joi';
import { crnSchema } from './crn';
import type { Timestamp } from './dates';
import { createLineSchema } from './text';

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
  /** Can do nothing but sign this device out. It never rotates. */
  revocationToken: string;
  customer: CustomerProfile & { id: string };
  /** IANA zone in which the agency's calendar day is counted. */
  agencyTimeZone: string;
}

export interface RefreshRequest {
  refreshToken: string;
}

export type SignOutRequest = RefreshRequest | { revocationToken: string };

export interface SignedInDevice {
  id: string;
  name: string;
  registeredAt: Timestamp;
  lastUsedAt: Timestamp;
  /** True for the device that made the request. */
  isCurrent: boolean;
}

const tokenSchema = Joi.string().max(256);

export const registrationSchema: Joi.ObjectSchema<RegistrationRequest> = Joi.object({
  crn: crnSchema.required(),
  password: Joi.string()
    .max(256)
    .required()
    .messages({ 'string.empty': 'password.required', 'any.required': 'password.required' }),
  deviceName: createLineSchema(100).empty(''),
}).required();

export const refreshSchema: Joi.ObjectSchema<RefreshRequest> = Joi.object({
  refreshToken: tokenSchema.required(),
}).required();

export const signOutSchema: Joi.ObjectSchema<SignOutRequest> = Joi.object({
  refreshToken: tokenSchema,
  revocationToken: tokenSchema,
})
  .xor('refreshToken', 'revocationToken')
  .required();
