create table votes (
  id uuid primary key,
  position bigint generated always as identity,
  ask_id uuid not null references asks on delete cascade,
  voter_id uuid not null references users on delete cascade,
  choice text not null check (choice in ('yes', 'no', 'a', 'b')),
  reason text,
  reason_state text not null default 'ok' check (reason_state in ('ok', 'hidden')),
  -- Null until the decision is settled for this vote.
  correct boolean,
  created_at timestamptz not null default now(),
  unique (ask_id, voter_id)
);
create index on votes (voter_id, position);
create index on votes (ask_id, position) where reason is not null;

alter table votes enable row level security;
