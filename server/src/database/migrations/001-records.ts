export default `
  create table customers (
    id uuid primary key default gen_random_uuid(),
    crn text not null unique,
    created_at timestamptz not null
  );

  create table record_copies (
    customer_id uuid not null references customers on delete cascade,
    resource text not null,
    body json,
    fetched_at timestamptz,
    version integer not null default 0,
    fetched_version integer not null default 0,
    primary key (customer_id, resource)
  );
`;
