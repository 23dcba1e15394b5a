import type { AgencyFeature } from '../feature';
import { listAcceptedSubmissions, resolveOutcome } from './submissionLog';

export const submissionsFeature: AgencyFeature = {
  registerRoutes(app) {
    app.get('/customers/:crn/submissions', async ({ family }) => ({
      items: listAcceptedSubmissions(family).map(({ reference, status, reason }) => ({
        id: reference,
        status,
        reason,
      })),
    }));

    app.post<{ Body: { idempotencyKey: string } }>(
      '/customers/:crn/submissions/settle',
      async ({ family, body }) => {
        const outcome = resolveOutcome(family, body.idempotencyKey, () => ({ state: 'voided' }));
        return outcome.state === 'accepted'
          ? { state: outcome.state, reference: outcome.reference, status: outcome.status }
          : outcome;
      },
    );

    app.get('/control/families/:crn/submissions', async ({ family }) => ({
      items: listAcceptedSubmissions(family),
    }));
  },
};
