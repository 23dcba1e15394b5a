export default `
  create table devices (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers on delete cascade,
    name text not null,
    token_hash bytea not null unique,
    token_expires_at timestamptz not null,
    refresh_token_hash bytea not null,
    revocation_token_hash bytea not null unique,
    created_at timestamptz not null,
    last_used_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on devices (customer_id);
  create index on devices (expires_at);

  create table password_attempts (
    id uuid primary key default gen_random_uuid(),
    crn_digest bytea not null,
    address_digest bytea not null,
    expires_at timestamptz not null
  );
  create index on password_attempts (crn_digest, expires_at);
  create index on password_attempts (address_digest, expires_at);
`;
