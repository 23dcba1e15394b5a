import Joi from 'joi';

/** Request header that identifies the phone to `GET /push/messages`. */
export const PUSH_TOKEN_HEADER = 'x-push-token';

/** All that a phone learns of a message before its PIN is entered: no title and no text. */
export interface PushMessage {
  messageId: string;
  link: string | null;
}

export interface PushMessagePage {
  items: PushMessage[];
  /** The value of `after` for the next request. */
  cursor: number;
}

export interface PushTokenRequest {
  pushToken: string;
}

export const pushTokenRequestSchema: Joi.ObjectSchema<PushTokenRequest> = Joi.object({
  pushToken: Joi.string()
    .pattern(/^[!-~]{32,512}$/)
    .required(),
}).required();
