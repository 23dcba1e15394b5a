import { crnSchema } from '@bluewren/contract/crn';
import type { Message } from '@bluewren/contract/messages';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';
import { gatewayMessageSchema } from '../messages/messageSource';

export type CustomerEvent = { id: string; crn: string } & (
  { type: 'recordsChanged'; resources: string[] } | { type: 'messageSent'; message: Message }
);

export type AgencyEvent = CustomerEvent | { id: string; type: 'placesChanged' };

function requireForTypes(schema: Joi.Schema, ...types: AgencyEvent['type'][]): Joi.Schema {
  return schema.when('type', { is: Joi.valid(...types), then: Joi.required() });
}

export const agencyEventSchema: Joi.ObjectSchema<AgencyEvent> = Joi.object({
  id: createTextSchema(100).required(),
  type: Joi.string().valid('recordsChanged', 'messageSent', 'placesChanged').required(),
  crn: requireForTypes(crnSchema, 'recordsChanged', 'messageSent'),
  resources: requireForTypes(Joi.array().items(createTextSchema(100)).max(50), 'recordsChanged'),
  message: requireForTypes(gatewayMessageSchema, 'messageSent'),
})
  .prefs({ stripUnknown: { objects: true } })
  .required();
