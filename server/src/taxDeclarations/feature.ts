import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { registerSubmissionRoute } from '../submissions/submissionRoute';
import { declarationSubmission } from './declarationSubmission';
import { taxDeclarationSource } from './taxDeclarationSource';

export const taxDeclarationsFeature: ServerFeature = {
  recordSources: [taxDeclarationSource],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/tax-declarations',
      summary: 'List earlier declarations and the years that can be declared',
      readRecord: (customer, options) =>
        context.records.readRecord(customer, taxDeclarationSource, options),
    });
    registerSubmissionRoute(app, context, declarationSubmission);
  },
};
