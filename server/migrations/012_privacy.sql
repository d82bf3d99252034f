alter table photos
  -- Null once the uploader's account is purged. Only evidence stays in that state.
  alter column owner_id drop not null,
  -- When the purge next checks whether anything uses the photo. Null while it is known to be used.
  add column purge_after timestamptz;
create index on photos (purge_after) where purge_after is not null;

-- Photos whose row is gone and whose files are still in the photo store.
create table photo_file_deletions (
  photo_id uuid primary key
);

create index on asks (deleted_at) where deleted_at is not null;
create index on users (id) where status = 'deleted';

alter table photo_file_deletions enable row level security;
