import Joi from 'joi';
import type { Timestamp } from './dates';

export interface Letter {
  id: string;
  subject: string;
  issuedAt: Timestamp;
  /** The key of the letter's PDF in the file store. */
  fileKey: string;
  read: boolean;
}

export interface LetterSubscription {
  /** True when the agency sends letters to the app instead of by post. */
  subscribed: boolean;
}

export const letterSubscriptionSchema: Joi.ObjectSchema<LetterSubscription> = Joi.object({
  subscribed: Joi.boolean().required(),
}).required();
