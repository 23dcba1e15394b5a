import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';

const TIMESTAMP_TOLERANCE_SECONDS = 300;

/** Throws a 401 unless `headers` hold a recent timestamp and the agency's signature of `body`. */
export function verifyEventSignature(
  { settings, clock }: ServerContext,
  headers: IncomingHttpHeaders,
  body: Buffer,
): void {
  const timestamp = String(headers['x-agency-timestamp']);
  const signature = Buffer.from(String(headers['x-agency-signature']), 'hex');
  const expectedSignature = createHmac('sha256', settings.AGENCY_EVENT_SECRET)
    .update(`${timestamp}.`)
    .update(body)
    .digest();
  if (
    signature.length !== expectedSignature.length ||
    !timingSafeEqual(signature, expectedSignature)
  ) {
    throw new HttpError(401, 'x-agency-signature does not match the timestamp and body.');
  }
  const ageSeconds = clock.getTime().getTime() / 1000 - Number(timestamp);
  const isRecent = Math.abs(ageSeconds) <= TIMESTAMP_TOLERANCE_SECONDS;
  if (!isRecent) {
    throw new HttpError(
      401,
      `x-agency-timestamp is not within ${TIMESTAMP_TOLERANCE_SECONDS} seconds of the current time.`,
    );
  }
}
