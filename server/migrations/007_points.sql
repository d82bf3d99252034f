-- Apart from `users`, so that a vote rewrites a narrow row.
create table balances (
  user_id uuid primary key references users on delete cascade,
  points integer not null default 0 check (points >= 0),
  votes_cast integer not null default 0,
  correct_calls integer not null default 0,
  decided_calls integer not null default 0,
  -- The UTC day of the latest vote, and how many votes were cast on it.
  vote_day date,
  vote_day_count integer not null default 0
) with (fillfactor = 70);

create table point_transactions (
  id uuid not null default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  delta integer not null,
  reason text not null check (reason in ('vote', 'correct', 'extend', 'boost', 'pro', 'refund')),
  -- The vote, spend or Pro request that caused the entry.
  ref_id uuid not null,
  created_at timestamptz not null default now(),
  primary key (user_id, position),
  unique (ref_id, reason, user_id)
);

-- The id is minted by the client. It is also the `ref_id` of the ledger entry, and a Pro request's id.
create table spends (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  kind text not null check (kind in ('extend', 'boost', 'pro')),
  ask_id uuid references asks on delete set null
);
create index on spends (user_id);
create index on spends (ask_id);

-- A decided ask whose voters are not all paid yet. They are settled in the order of their ids.
create table settlements (
  ask_id uuid primary key references asks on delete cascade,
  last_voter_id uuid not null default '00000000-0000-0000-0000-000000000000'
);

alter table balances enable row level security;
alter table point_transactions enable row level security;
alter table spends enable row level security;
alter table settlements enable row level security;
