-- All reports on one target, until a moderator decides them together.
create table moderation_cases (
  id uuid primary key default gen_random_uuid(),
  -- 'unmatched' is a web report whose link or username names nothing. It has no target id.
  target_type text not null check (target_type in (
    'ask', 'user', 'message', 'vote', 'cartItem', 'poll', 'proNote', 'unmatched')),
  -- No foreign key: a case outlives its target.
  target_id uuid,
  author_id uuid references users on delete set null,
  is_urgent boolean not null,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null default now(),
  decided_at timestamptz,
  -- Set while a decided child-safety case still has its evidence.
  evidence_expires_at timestamptz
);
create unique index on moderation_cases (target_type, target_id) where state = 'open';
create index on moderation_cases (author_id);
create index on moderation_cases (evidence_expires_at) where evidence_expires_at is not null;

create table reports (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references moderation_cases on delete cascade,
  -- Random and per report. A shared or sequential number would show that two reports hit one account.
  case_number text not null unique,
  source text not null default 'member' check (source in ('member', 'web', 'wordCheck')),
  reporter_id uuid references users on delete set null,
  target_type text not null,
  target_id uuid,
  -- The link or username as it was typed on the web page.
  subject text,
  reason_code text not null,
  note text,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null default now(),
  unique (case_id, reporter_id)
);
create index on reports (reporter_id, target_id);

-- A copy of the target as it was reported: one row for each distinct text.
create table case_evidence (
  id uuid primary key default gen_random_uuid(),
  case_id uuid not null references moderation_cases on delete cascade,
  author_name text not null,
  author_username text not null,
  body text not null,
  -- Where it was posted: a circle's name or an ask's question.
  context text,
  poll_options text[] not null,
  photo_ids uuid[] not null,
  -- A reported message and its neighbours, oldest first.
  messages jsonb not null default '[]',
  -- The chat whose next `missing_message_count` messages complete `messages`.
  circle_id uuid,
  missing_message_count integer not null default 0,
  captured_at timestamptz not null default now()
);
create unique index on case_evidence (case_id, md5(body));
create index on case_evidence using gin (photo_ids);
create index on case_evidence (circle_id) where missing_message_count > 0;

create table moderation_actions (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity unique,
  moderator_id uuid references accounts on delete set null,
  -- Copied, since an account without a user is deleted once it loses the role.
  moderator_name text not null,
  action text not null check (action in (
    'approve', 'remove', 'uphold', 'dismiss', 'suspend', 'unsuspend')),
  target_type text not null,
  -- The photo or case that was decided.
  item_id uuid,
  user_id uuid references users on delete set null,
  reason_code text,
  note text,
  created_at timestamptz not null default now()
);
create index on moderation_actions (item_id);
create index on moderation_actions (user_id, position);
create index on moderation_actions (moderator_id);

-- The queue item that each moderator has open. Advisory, so a crash may lose it.
create unlogged table moderation_claims (
  moderator_id uuid primary key references accounts on delete cascade,
  item_id uuid not null,
  expires_at timestamptz not null
);

-- Set once the automatic screen has left the verdict to a moderator.
alter table photos add column is_referred boolean not null default false;

create index on asks (id) where state = 'pending';

alter table moderation_cases enable row level security;
alter table reports enable row level security;
alter table case_evidence enable row level security;
alter table moderation_actions enable row level security;
alter table moderation_claims enable row level security;
