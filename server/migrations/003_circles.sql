create table circles (
  id uuid primary key,
  owner_id uuid not null references users,
  name text not null,
  created_at timestamptz not null default now()
);
create index on circles (owner_id);

create table circle_members (
  circle_id uuid not null references circles on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null default 'member' check (role in ('owner', 'member')),
  joined_at timestamptz not null default now(),
  primary key (circle_id, user_id)
);
create index on circle_members (user_id, circle_id);

alter table circles enable row level security;
alter table circle_members enable row level security;
