create sequence ask_live_positions;

create table asks (
  id uuid primary key,
  position bigint generated always as identity,
  owner_id uuid not null references users on delete cascade,
  is_posted_by_teen boolean not null,
  question text not null,
  photo_a_id uuid not null references photos,
  photo_b_id uuid references photos,
  photo_aspect_ratio real not null,
  kind text not null
    generated always as (case when photo_b_id is null then 'single' else 'ab' end) stored,
  audience text not null check (audience in ('everyone', 'nearby', 'friends', 'circle')),
  circle_id uuid references circles on delete set null,
  city_id integer not null,
  city text not null,
  -- Null for an open-ended ask.
  duration_minutes integer,
  state text not null default 'pending'
    check (state in ('pending', 'live', 'closed', 'decided', 'removed')),
  live_at timestamptz,
  -- The order of going live, by which feeds are paged.
  live_position bigint,
  ends_at timestamptz,
  boosted_until timestamptz,
  -- Every boost so far, so that a feed's later pages rank the ask as its first page did.
  boost_periods tstzmultirange not null default '{}',
  decision text check (decision in ('yes', 'no', 'a', 'b')),
  removal_reason text,
  -- Set when the owner deletes the ask.
  deleted_at timestamptz,
  count_yes integer not null default 0,
  count_no integer not null default 0,
  count_a integer not null default 0,
  count_b integer not null default 0,
  version integer not null default 1,
  created_at timestamptz not null default now()
) with (fillfactor = 85); -- Free space lets a vote update the row without touching an index.

create index on asks (owner_id, position);
create index on asks (circle_id, position) where circle_id is not null;
create index on asks (photo_a_id);
create index on asks (photo_b_id) where photo_b_id is not null;
create index on asks (ends_at) where state = 'live';

-- Each feed tab has its own index. None covers all live asks, so no plan walks those for a sparse tab.
-- With `boosted_until` in the key, the search for boosted asks reads no other row of the table.
create index asks_nearby_feed on asks (city_id, live_position, boosted_until)
  where state = 'live' and audience in ('everyone', 'nearby');
create index asks_friends_feed on asks (owner_id, live_position, boosted_until) where state = 'live';
create index asks_circles_feed on asks (circle_id, live_position, boosted_until)
  where state = 'live' and circle_id is not null;
create index asks_everyone_feed on asks (live_position) where state = 'live' and audience = 'everyone';
create index asks_everyone_feed_boosted on asks (live_position, boosted_until)
  where state = 'live' and audience = 'everyone' and boosted_until is not null;
-- For a viewer whose age group posts few of the asks.
create index asks_everyone_feed_age_group on asks (is_posted_by_teen)
  where state = 'live' and audience = 'everyone';

alter table asks enable row level security;
