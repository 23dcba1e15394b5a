export default `
  create table devices (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers on delete cascade,
    name text not null,
    token_hash bytea not null unique,
    token_expires_at timestamptz not null,
    refresh_token_hash bytea not null unique,
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on devices (customer_id);
`;
