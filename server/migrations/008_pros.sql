create table pro_requests (
  id uuid primary key,
  ask_id uuid not null references asks on delete cascade,
  asker_id uuid not null references users on delete cascade,
  pro_id uuid not null references users on delete cascade,
  cost integer not null,
  state text not null default 'open' check (state in ('open', 'answered', 'expired', 'refunded')),
  verdict text check (verdict in ('yes', 'no', 'a', 'b')),
  note text,
  created_at timestamptz not null default now(),
  unique (ask_id, pro_id)
);

alter table pro_requests enable row level security;
