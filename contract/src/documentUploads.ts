import Joi from 'joi';
import { requiredDocumentsSchema } from './documents';
import { createLineSchema } from './text';
import { typedReferenceSchema } from './typedReference';

export interface DocumentUpload {
  /** The customer's own name for the documents. */
  description?: string;
  /** The reference of the claim, report or request that the documents belong to. */
  linkedRef?: string;
}

export const documentUploadSchema: Joi.ObjectSchema<DocumentUpload> = Joi.object({
  documents: requiredDocumentsSchema,
  description: createLineSchema(100).empty(''),
  linkedRef: typedReferenceSchema.empty(''),
}).required();
