import Joi from 'joi';
import { calendarDateSchema, type CalendarDate, type DateRange, type Timestamp } from './dates';

export type PaymentKind = 'payment' | 'transaction';
export type PaymentStatus = 'scheduled' | 'paid' | 'cancelled';

export interface PaymentLine {
  label: string;
  /** Negative for a deduction. */
  amountCents: number;
}

export interface Payment {
  id: string;
  kind: PaymentKind;
  type: string;
  description: string;
  date: CalendarDate;
  /** Negative for money going out. */
  amountCents: number;
  status: PaymentStatus;
  lines?: PaymentLine[];
  period?: DateRange;
  /** Last digits of the destination account. */
  accountEnding?: string;
}

export interface PaymentPage {
  items: Payment[];
  nextCursor: string | null;
  skippedCount: number;
  asAt: Timestamp;
}

/** The sum of the payments scheduled on the next payment day. */
export interface NextPayment {
  date: CalendarDate;
  amountCents: number;
}

export interface PaymentQuery {
  from?: CalendarDate;
  to?: CalendarDate;
  limit: number;
  cursor?: string;
  refresh: boolean;
}

export const paymentQuerySchema: Joi.ObjectSchema<PaymentQuery> = Joi.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  limit: Joi.number().integer().min(1).max(1000).default(50),
  cursor: Joi.string().max(512),
  refresh: Joi.boolean().default(false),
});
