import { pino, type DestinationStream, type Logger } from 'pino';

/** Allow-lists error fields: pg's `detail` and Joi's `_original` contain customer data. */
function serializeError(error: Error & { code?: string }): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
