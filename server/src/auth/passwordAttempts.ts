import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { HttpError } from '../http/HttpError';
import { computeHmac } from './tokens';

type DigestColumn = 'crn_digest' | 'address_digest';

const ATTEMPT_WINDOW_MS = 15 * 60_000;

// The address limit is loose because mobile carriers put many customers behind one address.
const attemptLimits: Record<DigestColumn, number> = { crn_digest: 10, address_digest: 200 };

/** Reduces an IPv6 address to its /64 prefix, all of which belongs to one subscriber. */
function toSubscriberAddress(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) {
    return clientAddress;
  }
  return ipaddr.process(clientAddress).toByteArray().slice(0, 8).join('.');
}

/** Locks `digest` until `transaction` ends, and throws a 429 if its limit is reached. */
async function enforceLimit(
  transaction: Database,
  column: DigestColumn,
  digest: Buffer,
  now: Date,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${digest.readBigInt64BE()})`.execute(transaction);
  const limitingAttempt = await transaction
    .selectFrom('password_attempts')
    .select('expires_at')
    .where(column, '=', digest)
    .where('expires_at', '>', now)
    .orderBy('expires_at', 'desc')
    .offset(attemptLimits[column] - 1)
    .limit(1)
    .executeTakeFirst();
  if (limitingAttempt) {
    const waitMs = Math.min(
      limitingAttempt.expires_at.getTime() - now.getTime(),
      ATTEMPT_WINDOW_MS,
    );
    throw new HttpError(429, 'Too many tries. Wait up to 15 minutes, then try again.', {
      'retry-after': String(Math.ceil(waitMs / 1000)),
    });
  }
}

/** Counts a password check as failed before it runs, and returns the attempt's id. */
export function reservePasswordAttempt(
  { database, clock, settings }: ServerContext,
  crn: string,
  clientAddress: string,
): Promise<string> {
  const crnDigest = computeHmac(settings.TOKEN_SECRET, 'crn', crn);
  const addressDigest = computeHmac(
    settings.TOKEN_SECRET,
    'address',
    toSubscriberAddress(clientAddress),
  );
  return database.transaction().execute(async (transaction) => {
    const now = clock.getTime();
    await enforceLimit(transaction, 'crn_digest', crnDigest, now);
    await enforceLimit(transaction, 'address_digest', addressDigest, now);
    const { id } = await transaction
      .insertInto('password_attempts')
      .values({
        crn_digest: crnDigest,
        address_digest: addressDigest,
        expires_at: new Date(now.getTime() + ATTEMPT_WINDOW_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

export async function releasePasswordAttempt(database: Database, attemptId: string): Promise<void> {
  await database.deleteFrom('password_attempts').where('id', '=', attemptId).execute();
}
