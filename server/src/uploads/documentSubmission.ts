import {
  createDocumentRequestSchema,
  type DocumentReference,
  type SentDocument,
  type WithDocuments,
} from '@bluewren/contract/documents';
import type { SubmissionKind } from '@bluewren/contract/submissions';
import type Joi from 'joi';
import type { ServerFeature } from '../feature';
import type { SubmissionDefinition } from '../submissions/definition';
import { enforceLimits } from '../submissions/rules';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { inspectStoredDocuments, retainDocuments, transferDocuments } from './storedDocuments';

interface DocumentSubmissionOptions<Details> {
  kind: SubmissionKind;
  /** The path of the route, and of the gateway call. */
  url: string;
  description: string;
  formSchema: Joi.ObjectSchema<Details>;
}

/** Creates a feature with one submission route whose body lists stored `documents`. */
export function createDocumentSubmissionFeature<Details>({
  formSchema,
  ...route
}: DocumentSubmissionOptions<Details>): ServerFeature {
  const definition: SubmissionDefinition<
    WithDocuments<Details, DocumentReference>,
    WithDocuments<Details, SentDocument>,
    SentDocument[]
  > = {
    ...route,
    schema: createDocumentRequestSchema(formSchema),
    gatewayPath: route.url,
    invalidatedResources: [],
    readRecord: async ({ context, customer, body }) => ({
      data: await inspectStoredDocuments(context, customer, body.documents),
      asAt: context.clock.getTime().toISOString(),
      isStale: false,
    }),
    checkRules: ({ body, today }) => enforceLimits(formSchema, body, { today }),
    createSummary: ({ body, record }) => ({ ...(body as Details), documents: record }),
    createGatewayBody: async ({ context, customer, body }) => ({
      ...body,
      documents: await transferDocuments(context, customer, body.documents),
    }),
    onAccepted: ({ transaction, summary }) => retainDocuments(transaction, summary.documents),
  };
  return { registerRoutes: (app, context) => registerSubmissionRoute(app, context, definition) };
}
