create table messages (
  id uuid primary key,
  -- Assigned under the circle's row lock, so within a circle it is also the commit order.
  position bigint generated always as identity,
  circle_id uuid not null references circles on delete cascade,
  author_id uuid not null references users on delete cascade,
  body text not null,
  reply_to_id uuid references messages on delete set null,
  created_at timestamptz not null default clock_timestamp()
);
create index on messages (circle_id, position);
create index on messages (author_id);
create index on messages (reply_to_id) where reply_to_id is not null;

-- Stops a late repeat of a send from restoring a deleted message.
create table deleted_messages (
  circle_id uuid not null references circles on delete cascade,
  id uuid not null,
  primary key (circle_id, id)
);

create table message_reactions (
  message_id uuid not null references messages on delete cascade,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('love', 'wow', 'agree', 'unsure')),
  created_at timestamptz not null default now(),
  primary key (message_id, user_id)
);
create index on message_reactions (user_id);

create table circle_polls (
  id uuid primary key,
  position bigint generated always as identity,
  circle_id uuid not null references circles on delete cascade,
  author_id uuid not null references users on delete cascade,
  question text not null,
  options text[] not null,
  closes_at timestamptz not null,
  created_at timestamptz not null default now()
);
create index on circle_polls (circle_id, position);
create index on circle_polls (author_id);

create table poll_votes (
  poll_id uuid not null references circle_polls on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Zero-based.
  option_index integer not null check (option_index >= 0),
  created_at timestamptz not null default now(),
  primary key (poll_id, user_id)
);
create index on poll_votes (user_id);

create table cart_items (
  id uuid primary key,
  position bigint generated always as identity,
  circle_id uuid not null references circles on delete cascade,
  added_by uuid not null references users on delete cascade,
  photo_id uuid not null unique references photos on delete cascade,
  note text,
  created_at timestamptz not null default now()
);
create index on cart_items (circle_id, position);
create index on cart_items (added_by);

alter table messages enable row level security;
alter table deleted_messages enable row level security;
alter table message_reactions enable row level security;
alter table circle_polls enable row level security;
alter table poll_votes enable row level security;
alter table cart_items enable row level security;
