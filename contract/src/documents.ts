import Joi from 'joi';
import { MAX_PAGE_COUNT } from './documentPages';
import { fileKeySchema, type FileMime } from './files';
import { createTextSchema } from './text';

/** A photo or PDF in the file store, as a request refers to it. */
export interface DocumentReference {
  fileKey: string;
  /** The file name of a PDF. */
  title: string | null;
}

/** A document as its receipt describes it. */
export interface SentDocument extends DocumentReference {
  mime: FileMime;
  pageCount: number;
}

/** A submission's `Details` and its documents, in page order. */
export type WithDocuments<Details, Document> = Details & { documents: Document[] };

export const documentTitleSchema: Joi.StringSchema = createTextSchema(255);

export const optionalDocumentsSchema: Joi.ArraySchema = Joi.array()
  .max(MAX_PAGE_COUNT)
  .default([])
  .messages({ 'array.max': 'pages.limit' });

export const requiredDocumentsSchema: Joi.ArraySchema = optionalDocumentsSchema
  .min(1)
  .required()
  .messages({ 'array.min': 'pages.required' });

const documentReferenceSchema = Joi.object<DocumentReference>({
  fileKey: fileKeySchema.required(),
  title: documentTitleSchema.allow(null).default(null),
});

/** Derives a route's schema from `formSchema`, whose documents are still files on the phone. */
export function createDocumentRequestSchema<Details>(
  formSchema: Joi.ObjectSchema<Details>,
): Joi.Schema<WithDocuments<Details, DocumentReference>> {
  const requestSchema: Joi.Schema = formSchema.fork('documents', (documentsSchema) =>
    (documentsSchema as Joi.ArraySchema).items(documentReferenceSchema).unique('fileKey'),
  );
  return requestSchema;
}

export function sumPageCounts(documents: { pageCount: number }[]): number {
  return documents.reduce((sum, { pageCount }) => sum + pageCount, 0);
}
