import type { TokenPair } from '@bluewren/contract/auth';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createUnauthorizedError } from './authentication';
import { deriveSuccessorPair, extractRevocationToken, hashToken, toTokenColumns } from './tokens';

export async function revokeDevice(database: Database, revocationToken: string): Promise<void> {
  await database
    .deleteFrom('devices')
    .where('revocation_token_hash', '=', hashToken(revocationToken))
    .execute();
}

/**
 * Accepts the device's newest refresh token, or its predecessor in case the response was lost.
 * An older one shows that the token was copied, and revokes the device.
 */
export async function rotateTokens(
  { database, clock, settings }: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const now = clock.getTime();
  const revocationToken = extractRevocationToken(refreshToken);
  const successor = deriveSuccessorPair(settings.TOKEN_SECRET, refreshToken);
  const device = await database
    .updateTable('devices')
    .set(toTokenColumns(successor, now))
    .where('revocation_token_hash', '=', hashToken(revocationToken))
    .where('refresh_token_hash', 'in', [hashToken(refreshToken), hashToken(successor.refreshToken)])
    .where('expires_at', '>', now)
    .returning('id')
    .executeTakeFirst();
  if (!device) {
    await revokeDevice(database, revocationToken);
    throw createUnauthorizedError();
  }
  return successor;
}
