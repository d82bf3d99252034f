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

-- One registration per session, so that signing out removes it.
create table push_devices (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users on delete cascade,
  token text not null unique,
  created_at timestamptz not null default now()
);
create index on push_devices (user_id);

-- A push that is still to be sent to one device.
create table push_deliveries (
  id bigint generated always as identity primary key,
  notification_id uuid not null references notifications on delete cascade,
  session_id uuid not null references push_devices on delete cascade,
  -- The notification's ask or circle. It has no foreign key, so that it outlasts a deleted subject.
  subject_id uuid,
  due_at timestamptz not null default now(),
  -- Set once quiet hours have delayed the push.
  was_held boolean not null default false,
  attempt_count integer not null default 0
);
create index on push_deliveries (due_at, id);
create index on push_deliveries (notification_id);
create index on push_deliveries (session_id, subject_id, id);

-- The time zone and city that a teen had before their phone's time zone changed.
create table home_time_zones (
  user_id uuid primary key references users on delete cascade,
  time_zone text not null,
  city_id integer not null,
  -- The latest change of `users.time_zone`.
  changed_at timestamptz not null default now()
);

alter table notifications enable row level security;
alter table push_devices enable row level security;
alter table push_deliveries enable row level security;
alter table home_time_zones enable row level security;
