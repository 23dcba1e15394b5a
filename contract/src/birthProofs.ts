import Joi from 'joi';
import { createBoundedDateSchema } from './boundedDate';
import type { CalendarDate } from './dates';
import { requiredDocumentsSchema } from './documents';
import { createLineSchema } from './text';
import { typedReferenceSchema } from './typedReference';

export interface BirthProof {
  childName: string;
  dob: CalendarDate;
  claimRef: string;
}

export const birthProofSchema: Joi.ObjectSchema<BirthProof> = Joi.object({
  childName: createLineSchema(100)
    .required()
    .messages({ 'string.empty': 'birthProof.nameRequired' }),
  dob: createBoundedDateSchema(0, 'birthProof.futureDate').required(),
  claimRef: typedReferenceSchema
    .required()
    .messages({ 'string.empty': 'birthProof.referenceRequired' }),
  documents: requiredDocumentsSchema,
}).required();
