import { createHmac, hash, randomBytes } from 'node:crypto';
import type { TokenPair } from '@bluewren/contract/auth';

interface TokenColumns {
  token_hash: Buffer;
  token_expires_at: Date;
  refresh_token_hash: Buffer;
  /** Written only when tokens are issued, so it lags by up to the session token's lifetime. */
  last_used_at: Date;
}

export const SESSION_TOKEN_LIFETIME_MS = 15 * 60_000;

function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** HMAC-SHA256 of `value`. `purpose` separates the uses of one `secret`. */
export function computeHmac(secret: string, purpose: string, value: string): Buffer {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
}

/**
 * A refresh token is `<revocation token>.<rotating secret>`. The constant prefix identifies the
 * device, so the replay of a refresh token of any age is detected without a token history.
 */
export function createTokenPair(): TokenPair {
  return {
    token: createRandomToken(),
    refreshToken: `${createRandomToken()}.${createRandomToken()}`,
  };
}

export function extractRevocationToken(refreshToken: string): string {
  return refreshToken.replace(/\..*/s, '');
}

/** Deterministic, so that a repeated refresh request gets the same response. */
export function deriveSuccessorPair(secret: string, refreshToken: string): TokenPair {
  const deriveToken = (purpose: string): string =>
    computeHmac(secret, purpose, refreshToken).toString('base64url');
  return {
    token: deriveToken('session'),
    refreshToken: `${extractRevocationToken(refreshToken)}.${deriveToken('refresh')}`,
  };
}

export function toTokenColumns({ token, refreshToken }: TokenPair, now: Date): TokenColumns {
  return {
    token_hash: hashToken(token),
    token_expires_at: new Date(now.getTime() + SESSION_TOKEN_LIFETIME_MS),
    refresh_token_hash: hashToken(refreshToken),
    last_used_at: now,
  };
}
