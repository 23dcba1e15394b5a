export default `
  create table held_email_addresses (
    customer_id uuid not null references customers on delete cascade,
    email text not null,
    replaced_at timestamptz,
    primary key (customer_id, email)
  );

  create index on held_email_addresses (replaced_at) where replaced_at is not null;
`;
