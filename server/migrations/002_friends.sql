create table friendships (
  -- The requester.
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  position bigint generated always as identity,
  state text not null default 'requested' check (state in ('requested', 'accepted')),
  created_at timestamptz not null default now(),
  primary key (user_a, user_b),
  check (user_a <> user_b)
);
create index on friendships (user_b, user_a);
create unique index on friendships (least(user_a, user_b), greatest(user_a, user_b));
create index on friendships (user_a, position) where state = 'requested';
create index on friendships (user_b, position) where state = 'requested';

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  position bigint generated always as identity,
  created_at timestamptz not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id, blocker_id);

alter table friendships enable row level security;
alter table blocks enable row level security;
