import { addDays } from '@bluewren/contract/dates';
import type { Message, Reminder } from '@bluewren/contract/messages';
import type { RecordList } from '@bluewren/contract/records';
import { sql } from 'kysely';
import { getAgencyDate, type ServerContext } from '../context';
import type { Customer } from '../customers/customer';
import type { ReadOptions, RecordCopy } from '../records/RecordStore';
import { messageSource } from './messageSource';

interface MessageSummary {
  unreadCount: number;
  reminder: Reminder | null;
}

/** How long an overdue reminder stays on Home when the agency never marks it completed. */
const MAX_OVERDUE_DAYS = 14;

export async function readMessages(
  { records, database }: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<RecordList<Message>>> {
  const copy = await records.readRecord(customer, messageSource, options);
  const rows = await database
    .selectFrom('messages')
    .select([
      'id',
      'title',
      'body',
      'link',
      'sent_at as sentAt',
      'due_date as dueDate',
      'is_completed as completed',
      'is_read as read',
    ])
    .where('customer_id', '=', customer.id)
    .orderBy('sent_at', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
  const items = rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
  return { ...copy, data: { items, skippedCount: copy.data.skippedCount } };
}

export async function readMessageSummary(
  context: ServerContext,
  customer: Customer,
  options: ReadOptions,
): Promise<RecordCopy<MessageSummary>> {
  const copy = await context.records.readRecord(customer, messageSource, options);
  const earliestDueDate = addDays(getAgencyDate(context), -MAX_OVERDUE_DAYS);
  const summary = await context.database
    .selectFrom('messages')
    .select([
      sql<number>`count(*) filter (where not is_read)`.as('unreadCount'),
      sql<Reminder | null>`
        json_agg(
          json_build_object('id', id, 'title', title, 'link', link, 'dueDate', due_date)
          order by due_date, sequence
        ) filter (where not is_completed and due_date >= ${earliestDueDate}) -> 0
      `.as('reminder'),
    ])
    .where('customer_id', '=', customer.id)
    .executeTakeFirstOrThrow();
  return { ...copy, data: summary };
}
