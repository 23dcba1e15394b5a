import { IDEMPOTENCY_KEY_HEADER, type SettleResponse } from '@bluewren/contract/submissions';
import type { ServerFeature } from '../feature';
import { registerRecordRoute } from '../records/recordRoutes';
import { readReceipts } from './receipts';
import { settleKey } from './settlement';
import { settlementJob } from './settlementJob';
import { submissionHeadersSchema, type SubmissionHeaders } from './submissionRoute';
import { toReceipt } from './toReceipt';

export const submissionsFeature: ServerFeature = {
  jobs: [settlementJob],
  registerRoutes(app, context) {
    registerRecordRoute(app, {
      url: '/receipts',
      summary: 'List every submission with its current status',
      readRecord: (customer, options) => readReceipts(context, customer, options),
    });

    app.post<{ Headers: SubmissionHeaders }>(
      '/submissions/settle',
      {
        schema: {
          summary: 'Get the outcome of an Idempotency-Key, or void the key if it has none',
          headers: submissionHeadersSchema,
        },
      },
      async ({ customer, headers }): Promise<SettleResponse> => {
        const row = await settleKey(context, customer, headers[IDEMPOTENCY_KEY_HEADER]);
        return { receipt: row.kind === null ? null : toReceipt(row) };
      },
    );
  },
};
