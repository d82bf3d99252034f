create table photos (
  id uuid primary key default gen_random_uuid(),
  -- No cascade: a row may only go after its files have left the photo store.
  owner_id uuid not null references users,
  state text not null default 'uploading'
    check (state in ('uploading', 'pending', 'approved', 'rejected')),
  rejection_reason text,
  -- Set once the photo is in a circle's cart. It then never leaves that circle, even a deleted one.
  circle_id uuid,
  width integer not null,
  height integer not null,
  created_at timestamptz not null default now()
);
create index on photos (owner_id);
create index on photos (created_at) where state = 'pending';

alter table photos enable row level security;
