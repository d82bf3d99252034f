create table pro_requests (
  id uuid primary key,
  position bigint generated always as identity,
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
create index on pro_requests (asker_id, position);
create index on pro_requests (pro_id, position);
create index on pro_requests (created_at) where state = 'open';

create index on users (id) where is_pro;

alter table pro_requests enable row level security;
