export default `
  create table submissions (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers on delete cascade,
    idempotency_key text not null,
    kind text,
    request_digest bytea,
    summary json,
    state text not null check (state in ('unsettled', 'accepted', 'rejected', 'voided')),
    reference text,
    agency_status text,
    reason text,
    in_flight_count integer not null default 0,
    created_at timestamptz not null,
    active_at timestamptz not null,
    settled_at timestamptz,
    unique (customer_id, idempotency_key),
    check ((state = 'accepted') = (reference is not null)),
    check (kind is not null or state = 'voided')
  );
  create index on submissions (active_at) where state = 'unsettled';
`;
