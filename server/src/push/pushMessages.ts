import type { PushMessagePage } from '@bluewren/contract/push';
import type { ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import { messageSource } from '../messages/messageSource';
import type { PushRecipient } from './pushTokens';

const MAX_MESSAGES_PER_POLL = 5;

/** Events deliver messages; a poll fetches the list this rarely, in case an event was lost. */
const MAX_LIST_AGE_MS = 12 * 60 * 60_000;

async function recoverMissedMessages(context: ServerContext, customer: Customer): Promise<void> {
  const recentCopy = await context.database
    .selectFrom('record_copies')
    .select('resource')
    .where('customer_id', '=', customer.id)
    .where('resource', '=', messageSource.resource)
    .where('fetched_at', '>', new Date(context.clock.getTime().getTime() - MAX_LIST_AGE_MS))
    .executeTakeFirst();
  if (!recentCopy) {
    await context.records.readRecord(customer, messageSource);
  }
}

/** Lists the newest unread messages that follow cursor `after` and were sent since the sign-in. */
export async function listPushMessages(
  context: ServerContext,
  recipient: PushRecipient,
  after: number,
): Promise<PushMessagePage> {
  await recoverMissedMessages(context, recipient);
  const rows = await context.database
    .selectFrom('messages')
    .select(['id', 'link', 'sequence'])
    .where('customer_id', '=', recipient.id)
    .where('sequence', '>', after)
    .where('sent_at', '>=', recipient.signedInAt)
    .where('is_read', '=', false)
    .where('is_completed', '=', false)
    .orderBy('sequence', 'desc')
    .limit(MAX_MESSAGES_PER_POLL)
    .execute();
  return {
    items: rows.toReversed().map(({ id, link }) => ({ messageId: id, link })),
    cursor: rows[0]?.sequence ?? after,
  };
}
