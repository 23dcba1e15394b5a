import type { CustomerProfile } from '@bluewren/contract/auth';
import Joi from 'joi';
import { defineRecordSource, type RecordSource } from '../records/recordSource';

export interface GatewayProfile extends CustomerProfile {
  /** The address for security notices. */
  email: string | null;
}

export const gatewayProfileSchema: Joi.ObjectSchema<GatewayProfile> = Joi.object({
  name: Joi.string().required(),
  preferredName: Joi.string().default(Joi.ref('name')),
  partnerName: Joi.string().allow(null).default(null),
  email: Joi.string().email({ tlds: false }).allow(null).default(null),
});

export const profileSource: RecordSource<GatewayProfile> = defineRecordSource(
  'profile',
  gatewayProfileSchema,
);
