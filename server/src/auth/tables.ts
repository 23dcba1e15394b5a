import type { Generated } from 'kysely';

export interface AuthTables {
  devices: {
    id: Generated<string>;
    customer_id: string;
    name: string;
    token_hash: Buffer;
    token_expires_at: Date;
    refresh_token_hash: Buffer;
    created_at: Date;
    expires_at: Date;
  };
}
