export default `
  create table agency_events (
    id text primary key,
    received_at timestamptz not null
  );
  create index on agency_events (received_at);

  create table messages (
    customer_id uuid not null references customers on delete cascade,
    id text not null,
    sequence bigint generated always as identity,
    title text not null,
    body text not null,
    link text,
    sent_at timestamptz not null,
    due_date date,
    is_completed boolean not null,
    is_read boolean not null,
    event_received_at timestamptz,
    primary key (customer_id, id)
  );

  create table push_tokens (
    device_id uuid primary key references devices on delete cascade,
    token_hash bytea not null unique
  );

  create table news_copy (
    is_only_row boolean primary key default true check (is_only_row),
    body json not null,
    fetched_at timestamptz not null
  );
`;
