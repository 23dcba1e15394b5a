import { IDEMPOTENCY_KEY_HEADER } from '@bluewren/contract/submissions';
import type { FastifyInstance } from 'fastify';
import { notifyRecordsChanged } from '../events';
import type { Agency } from '../feature';
import { getMessages } from './familyMessages';

/** The submissions that complete a reminder, by the reminder's link. */
const submissionPathsByLink = new Map<string | null, RegExp>([
  ['income-estimate', /\/income-estimates$/],
  ['my-details', /\/details\//],
  ['no-tax-return', /\/tax-declarations$/],
  ['report-change', /\/change-reports$/],
  ['upload-documents', /uploads$/],
]);

/** Marks a reminder as completed when the agency accepts the submission that it asks for. */
export function registerReminderCompletion(app: FastifyInstance, agency: Agency): void {
  app.addHook('preSerialization', async ({ family, headers, url }, reply) => {
    if (!headers[IDEMPOTENCY_KEY_HEADER] || reply.statusCode !== 200) {
      return;
    }
    const reminders = getMessages(family).filter(
      ({ dueDate, completed, link }) =>
        dueDate && !completed && submissionPathsByLink.get(link)?.test(url),
    );
    for (const reminder of reminders) {
      reminder.completed = true;
    }
    if (reminders.length > 0) {
      await notifyRecordsChanged(agency, family, ['messages']);
    }
  });
}
