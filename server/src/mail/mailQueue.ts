import type { Database } from '../database/connection';
import { enqueueJob, type Job } from '../jobs/job';
import type { MailMessage } from './mailer';

export const sendMailJob: Job<MailMessage> = {
  name: 'send_mail',
  run: ({ mailer }, message) => mailer.sendMail(message),
};

/** Queues `message` in PostgreSQL, so an SMTP outage delays it without failing the caller. */
export function enqueueMail(database: Database, message: MailMessage): Promise<void> {
  return enqueueJob(database, sendMailJob, message);
}
