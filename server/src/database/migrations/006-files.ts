export default `
  create table files (
    key uuid primary key,
    customer_id uuid not null references customers on delete cascade,
    mime text not null,
    size_bytes integer not null,
    attached_to text,
    created_at timestamptz not null
  );
  create index on files (customer_id);
  create index on files (created_at) where attached_to is null;

  create table file_chunks (
    file_key uuid not null references files on delete cascade,
    chunk_index integer not null,
    ciphertext bytea not null,
    primary key (file_key, chunk_index)
  );
  -- Ciphertext does not compress, so PostgreSQL need not try.
  alter table file_chunks alter ciphertext set storage external;

  create table letter_reads (
    customer_id uuid not null references customers on delete cascade,
    letter_id uuid not null,
    primary key (customer_id, letter_id)
  );

  create table vault_items (
    id uuid primary key default gen_random_uuid(),
    customer_id uuid not null references customers on delete cascade,
    file_key uuid not null unique references files on delete cascade,
    letter_id uuid,
    title text not null,
    created_at timestamptz not null,
    unique (customer_id, letter_id)
  );
`;
