-- A copy of `asks.live_position`, which never changes once it is set. A feed merges this index with
-- its own to skip the asks that its viewer has voted on. It may be null once the ask has ended.
alter table votes add column ask_position bigint;
update votes set ask_position = live_position from asks where asks.id = ask_id and state = 'live';
create index on votes (voter_id, ask_position);

drop index
  asks_nearby_feed, asks_friends_feed, asks_circles_feed,
  asks_everyone_feed, asks_everyone_feed_boosted, asks_everyone_feed_age_group;

-- Each tab has its own index, which holds every column that chooses the tab's candidates.
-- None covers all live asks in feed order, so no plan walks those for a sparse tab.
create index asks_everyone_feed on asks (live_position)
  include (id, owner_id, is_posted_by_teen)
  where state = 'live' and audience = 'everyone';
create index asks_nearby_feed on asks (city_id, live_position)
  include (id, owner_id, is_posted_by_teen)
  where state = 'live' and audience in ('everyone', 'nearby');
create index asks_friends_feed on asks (owner_id, live_position, boosted_until) include (id)
  where state = 'live';
create index asks_circles_feed on asks (circle_id, live_position, boosted_until) include (id)
  where state = 'live' and circle_id is not null;

create index asks_everyone_feed_boosted on asks (live_position, boosted_until)
  include (id, owner_id, is_posted_by_teen)
  where state = 'live' and audience = 'everyone' and boosted_until is not null;
create index asks_nearby_feed_boosted on asks (city_id, live_position, boosted_until)
  include (id, owner_id, is_posted_by_teen)
  where state = 'live' and audience in ('everyone', 'nearby') and boosted_until is not null;
