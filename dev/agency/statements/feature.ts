import type { NewStatementRequest, StatementRequest } from '@bluewren/contract/statements';
import { AgencyRejection } from '../AgencyRejection';
import { defineFamilyRecord } from '../family';
import type { AgencyFeature, AgencyJob } from '../feature';
import { scheduleJob } from '../jobs';
import { issueLetter } from '../letters/familyLetters';
import { registerSubmissionHandler } from '../submissions/submissionHandler';
import { changeSubmissionStatus } from '../submissions/submissionLog';
import { createStatementContent } from './statementContent';

interface AgencyStatementRequest extends Omit<StatementRequest, 'letter'> {
  letterId: string | null;
}

const getRequests = defineFamilyRecord<AgencyStatementRequest[]>('statementRequests', () => []);

const issueStatementJob: AgencyJob<string> = {
  name: 'issueStatement',
  async run(agency, family, reference) {
    const request = getRequests(family).find((candidate) => candidate.reference === reference);
    if (!request) {
      throw new Error(`No statement request has the reference ${reference}.`);
    }
    request.letterId = issueLetter(family, createStatementContent(family, request)).id;
    request.status = 'issued';
    const resources = ['statement-requests', 'letters'];
    await changeSubmissionStatus(agency, family, { reference, status: 'issued', resources });
  },
};

export const statementsFeature: AgencyFeature = {
  jobs: [issueStatementJob],
  registerRoutes(app, agency) {
    app.get('/customers/:crn/statement-requests', async ({ family }) => ({
      items: getRequests(family),
    }));

    registerSubmissionHandler<NewStatementRequest>(app, {
      path: '/statement-requests',
      referencePrefix: 'STM',
      initialStatus: 'requested',
      acceptSubmission(family, { kind, financialYear }, reference) {
        if (kind !== 'statement' && !financialYear) {
          throw new AgencyRejection('Tell us which financial year you need.');
        }
        getRequests(family).push({
          id: reference,
          reference,
          kind,
          financialYear,
          requestedAt: new Date().toISOString(),
          status: 'requested',
          letterId: null,
        });
        scheduleJob(agency, family, issueStatementJob, reference);
      },
    });
  },
};
