export default `
  create table payments (
    customer_id uuid not null references customers on delete cascade,
    date date not null,
    id text collate "C" not null,
    body json not null,
    primary key (customer_id, date, id)
  );
`;
