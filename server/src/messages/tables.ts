import type { CalendarDate } from '@bluewren/contract/dates';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

export interface MessagesTables {
  agency_events: { id: string; received_at: Date };
  messages: {
    customer_id: string;
    id: string;
    /** Increases in the order in which one customer's messages are committed. */
    sequence: GeneratedAlways<number>;
    title: string;
    body: string;
    link: string | null;
    sent_at: Date;
    due_date: CalendarDate | null;
    is_completed: boolean;
    is_read: boolean;
    /** Null once the gateway's list has included the message. */
    event_received_at: Date | null;
  };
  push_tokens: { device_id: string; token_hash: Buffer };
  news_copy: {
    is_only_row: Generated<boolean>;
    body: ColumnType<unknown, string, string>;
    fetched_at: Date;
  };
}
