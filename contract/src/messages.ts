import Joi from 'joi';
import type { CalendarDate, Timestamp } from './dates';

export interface Message {
  id: string;
  title: string;
  body: string;
  /** The name of the screen on which the customer can act, as the agency wrote it. */
  link: string | null;
  sentAt: Timestamp;
  /** Set when the message is a reminder to act by a date. */
  dueDate: CalendarDate | null;
  /** Whether the agency has received what the reminder asks for. */
  completed: boolean;
  read: boolean;
}

export interface Reminder extends Pick<Message, 'id' | 'title' | 'link'> {
  dueDate: CalendarDate;
}

export const messageIdSchema: Joi.StringSchema = Joi.string().pattern(/^[\w-]{1,100}$/);
