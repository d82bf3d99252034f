-- No vote may commit between the copy and the drop.
lock table asks;

-- Apart from `asks`, so that a vote rewrites a narrow row with one index. The pages of `asks` then
-- stay all-visible, which the feeds' index-only scans need.
create table tallies (
  ask_id uuid primary key references asks on delete cascade,
  count_yes integer not null default 0,
  count_no integer not null default 0,
  count_a integer not null default 0,
  count_b integer not null default 0,
  version integer not null default 1
) with (fillfactor = 70); -- Free space lets a vote update the row without touching the index.

alter table tallies enable row level security;

insert into tallies select id, count_yes, count_no, count_a, count_b, version from asks;

-- The views that `cascade` drops are restored by the reload that follows the migrations.
alter table asks
  drop column count_yes cascade, drop column count_no cascade,
  drop column count_a cascade, drop column count_b cascade,
  drop column version cascade;
