export default `
  create table payments (
    customer_id uuid not null references customers on delete cascade,
    date date not null,
    id text collate "C" not null,
    body text not null,
    primary key (customer_id, date, id)
  );

  create table payment_months (
    customer_id uuid not null references customers on delete cascade,
    month text collate "C" not null,
    digest text not null,
    primary key (customer_id, month)
  );
`;
