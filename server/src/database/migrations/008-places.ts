export default `
  create table place_copy (
    is_singleton boolean primary key default true check (is_singleton),
    version integer not null default 0,
    fetched_version integer not null default 0,
    digest text,
    categories jsonb not null default '{"serviceCentre": [], "merchant": []}',
    skipped_count integer not null default 0
  );
  insert into place_copy default values;

  create table places (
    id text primary key,
    kind text not null,
    name text not null,
    address text not null,
    suburb text,
    state text,
    postcode text,
    category text,
    hours text,
    lat double precision not null,
    lng double precision not null,
    suburb_key text,
    projected_point point not null
  );
  create index on places using gist (projected_point) where kind = 'serviceCentre';
  create index on places using gist (projected_point) where kind = 'merchant';
  create index on places (lower(category));
  create index on places (suburb_key);
  create index on places (postcode);

  create table localities (
    name text,
    state text,
    postcode text,
    lat double precision not null,
    lng double precision not null,
    place_count integer not null,
    name_key text collate "C",
    spelling_keys text[] collate "C" not null
  );
  create index on localities (name_key);
  create index on localities (postcode);
  create index on localities using gin (spelling_keys) with (fastupdate = off);
`;
