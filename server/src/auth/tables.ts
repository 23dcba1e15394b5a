import type { Generated } from 'kysely';

export interface AuthTables {
  /** One row per signed-in phone. Signing out deletes the row. */
  devices: {
    id: Generated<string>;
    customer_id: string;
    name: string;
    token_hash: Buffer;
    token_expires_at: Date;
    /** Hash of the newest refresh token. */
    refresh_token_hash: Buffer;
    revocation_token_hash: Buffer;
    created_at: Date;
    last_used_at: Date;
    /** The absolute expiry, which no refresh extends. */
    expires_at: Date;
  };
  /** Password checks that failed or are in flight. */
  password_attempts: {
    id: Generated<string>;
    crn_digest: Buffer;
    address_digest: Buffer;
    expires_at: Date;
  };
}
