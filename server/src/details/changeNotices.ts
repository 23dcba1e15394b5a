import { enqueueMail } from '../mail/mailQueue';
import type { Acceptance } from '../submissions/definition';
import { listHeldEmails } from './heldEmailAddresses';

/**
 * Queues a notice that `sectionName` changed, one message for each recently held address. A former
 * partner may read an old address, so no message has the new details or names another recipient.
 */
export async function enqueueChangeNotices(
  { context, transaction, customer }: Acceptance<unknown>,
  sectionName: string,
): Promise<void> {
  const now = context.clock.getTime();
  const date = now.toLocaleDateString('en-AU', {
    dateStyle: 'long',
    timeZone: context.settings.AGENCY_TIME_ZONE,
  });
  const subject = `A change to your ${sectionName}`;
  const text = [
    `On ${date}, the agency confirmed a change to your ${sectionName}. It was sent from the Bluewren app, for the customer reference number ending in ${customer.crn.slice(-4)}.`,
    'If you made this change, you do not need to do anything.',
    'If you did not, contact the agency now and change your online services password. Then open Bluewren, go to Menu, then Security, and sign out any phone that is not yours.',
    'For your safety, this email has no links and does not show the new details.',
  ].join('\n\n');
  for (const email of await listHeldEmails(transaction, customer.id, now)) {
    await enqueueMail(transaction, { to: email, subject, text });
  }
}
