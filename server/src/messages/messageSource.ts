import { calendarDateSchema, timestampSchema } from '@bluewren/contract/dates';
import { messageIdSchema, type Message } from '@bluewren/contract/messages';
import type { RecordList } from '@bluewren/contract/records';
import { createTextSchema } from '@bluewren/contract/text';
import Joi from 'joi';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createListSchema } from '../gateway/listSchema';
import type { RecordSource } from '../records/recordSource';
import { linkSchema } from './linkSchema';

export const gatewayMessageSchema: Joi.ObjectSchema<Message> = Joi.object({
  id: messageIdSchema.required(),
  title: createTextSchema(200).required(),
  body: createTextSchema(10_000).allow('').required(),
  link: linkSchema,
  // The pattern excludes the years that ISO 8601 allows and PostgreSQL does not.
  sentAt: timestampSchema.pattern(/^[1-9]/).required(),
  dueDate: calendarDateSchema.allow(null).default(null),
  completed: Joi.boolean().default(false),
  read: Joi.boolean().default(false),
});

/**
 * Inserts or updates `messages`; one that is read stays read. `transaction` must hold the lock on
 * the customer's copy of `messageSource`, so that `sequence` follows commit order.
 */
export async function saveMessages(
  transaction: Database,
  customerId: string,
  messages: Message[],
  origin: 'event' | 'list',
): Promise<void> {
  await sql`
    insert into messages (
      customer_id, id, title, body, link, sent_at, due_date, is_completed, is_read,
      event_received_at
    )
    select
      ${customerId}, id, title, body, link, "sentAt", "dueDate", completed, read,
      case when ${origin === 'event'} then now() end
    from json_to_recordset(${JSON.stringify(messages)}::json) as message (
      id text, title text, body text, link text, "sentAt" timestamptz, "dueDate" date,
      completed boolean, read boolean
    )
    order by "sentAt"
    on conflict (customer_id, id) do update set
      title = excluded.title,
      body = excluded.body,
      link = excluded.link,
      sent_at = excluded.sent_at,
      due_date = excluded.due_date,
      is_completed = excluded.is_completed,
      is_read = messages.is_read or excluded.is_read,
      event_received_at = excluded.event_received_at
  `.execute(transaction);
}

export const messageSource: RecordSource<{ skippedCount: number }, RecordList<Message>> = {
  resource: 'messages',
  responseSchema: createListSchema(gatewayMessageSchema),
  async createCopy({ items, skippedCount }, transaction, customerId) {
    await saveMessages(transaction, customerId, items, 'list');
    // A list can predate a recent event, so it does not withdraw that event's message.
    await sql`
      delete from messages
      where customer_id = ${customerId}
        and id <> all(${items.map((message) => message.id)}::text[])
        and (event_received_at is null or event_received_at < now() - interval '1 hour')
    `.execute(transaction);
    return { skippedCount };
  },
};
