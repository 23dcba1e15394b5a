import {
  listStatementYears,
  PAST_STATEMENT_YEAR_COUNT,
  statementRequestSchema,
  type NewStatementRequest,
} from '@bluewren/contract/statements';
import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import type { SubmissionDefinition } from '../submissions/definition';
import { createRuleError } from '../submissions/rules';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { readStatementRequests, statementSource } from './statementList';

const statementSubmission: SubmissionDefinition<NewStatementRequest, NewStatementRequest> = {
  kind: 'statement',
  url: '/statement-requests',
  description: 'Request a statement, an income statement or a payment summary',
  schema: statementRequestSchema,
  gatewayPath: '/statement-requests',
  invalidatedResources: [statementSource.resource],
  checkRules({ body: { financialYear }, today }) {
    if (financialYear && !listStatementYears(today).includes(financialYear)) {
      throw createRuleError('statement.yearUnavailable', { limit: PAST_STATEMENT_YEAR_COUNT });
    }
  },
  createSummary: ({ body }) => body,
};

export const statementsFeature: ServerFeature = {
  recordSources: [statementSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/statement-requests',
      summary: 'List statement requests and their status, newest first',
      readRecord: (customer, options) => readStatementRequests(context, customer, options),
    });
    registerSubmissionRoute(app, context, statementSubmission);
  },
};
