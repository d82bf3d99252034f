-- A verified contact. It has no user until sign-up, and a moderator may never have one.
create table accounts (
  id uuid primary key default gen_random_uuid(),
  contact text not null unique,
  -- HMAC of the contact's SHA-256, which is what phones send to match their address books.
  contact_key text not null unique,
  phone_country text,
  is_moderator boolean not null default false,
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key references accounts on delete cascade,
  display_name text not null,
  username text not null check (username = lower(username)),
  birth_date date not null,
  time_zone text not null,
  city_id integer not null,
  city text not null,
  -- The phone number's country, or else the first city's.
  country text not null,
  is_pro boolean not null default false,
  quiet_start time,
  quiet_end time,
  is_discoverable boolean not null default true,
  allows_analytics boolean not null default false,
  status text not null default 'active' check (status in ('active', 'suspended', 'deleted')),
  suspension_reason text,
  -- Sign-up requires the terms, so this is also when they were accepted.
  created_at timestamptz not null default now(),
  check ((quiet_start is null) = (quiet_end is null))
);
-- Partial, so that no foreign key can refer to it. Changing a username then takes no key lock on the
-- row, which would deadlock an account's deletion with writes that refer to the user.
create unique index on users (username) where username is not null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null
);
create index on sessions (account_id);
create index on sessions (expires_at);

create table sign_in_codes (
  contact_key text primary key,
  code_key text not null,
  request_id uuid not null,
  is_sent boolean not null default false,
  failure_count integer not null default 0,
  -- Both are set once the code is spent.
  verification_id uuid,
  session_id uuid references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on sign_in_codes (session_id);

create table refused_contacts (
  contact_key text primary key,
  error_code text not null check (error_code in ('under_age', 'suspended')),
  expires_at timestamptz not null
);

-- Unlogged, since losing the counters in a crash only restarts their windows.
create unlogged table rate_limits (
  key text primary key,
  used_count integer not null,
  expires_at timestamptz not null
);

alter table accounts enable row level security;
alter table users enable row level security;
alter table sessions enable row level security;
alter table sign_in_codes enable row level security;
alter table refused_contacts enable row level security;
alter table rate_limits enable row level security;
