create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  type text not null,
  -- The other user whom the notification is about.
  actor_id uuid references users on delete cascade,
  ask_id uuid references asks on delete set null,
  circle_id uuid references circles on delete set null,
  -- Codes and numbers only. Users' text is joined at read time, under the visibility rule.
  data jsonb not null default '{}',
  is_read boolean not null default false,
  created_at timestamptz not null default now()
);
create index on notifications (user_id, position);
create index on notifications (user_id, position) where not is_read;
create index on notifications (actor_id) where actor_id is not null;
create index on notifications (ask_id) where ask_id is not null;
create index on notifications (circle_id) where circle_id is not null;

alter table notifications enable row level security;
