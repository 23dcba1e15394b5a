import { hash, randomBytes } from 'node:crypto';
import type { TokenPair } from '@bluewren/contract/auth';

interface IssuedTokens {
  tokens: TokenPair;
  columns: { token_hash: Buffer; token_expires_at: Date; refresh_token_hash: Buffer };
}

const SESSION_TOKEN_LIFETIME_MS = 15 * 60_000;

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function issueTokens(now: Date): IssuedTokens {
  const token = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  return {
    tokens: { token, refreshToken },
    columns: {
      token_hash: hashToken(token),
      token_expires_at: new Date(now.getTime() + SESSION_TOKEN_LIFETIME_MS),
      refresh_token_hash: hashToken(refreshToken),
    },
  };
}
