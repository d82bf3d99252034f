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
  is_muted boolean not null default false,
  -- The `position` of the newest message that the member has read.
  last_read_position bigint not null default 0,
  joined_at timestamptz not null default now(),
  primary key (circle_id, user_id)
);
create index on circle_members (user_id, circle_id);

-- An open invitation, which counts toward the member limit. Answering it deletes the row.
create table circle_invites (
  circle_id uuid not null references circles on delete cascade,
  user_id uuid not null references users on delete cascade,
  invited_by uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  primary key (circle_id, user_id)
);
create index on circle_invites (user_id);
create index on circle_invites (invited_by);

alter table circles enable row level security;
alter table circle_members enable row level security;
alter table circle_invites enable row level security;
