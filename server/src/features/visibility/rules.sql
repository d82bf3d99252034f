-- Who may see a person and who may see an ask. Feeds, details, votes, photos, sockets, notifications
-- and Pro requests all read these views, by a join or through the functions in functions.sql.
-- Each has a row for every viewer, so a query must name its `viewer_id`.

create view active_users as
select id, city_id, is_teen(birth_date, time_zone) from users where status = 'active';

-- The person rule.
create view visible_people as
select viewer.id as viewer_id, person.id as person_id
from active_users viewer, active_users person
where case
  when exists (select from list_blocked_ids(viewer.id) id where id = person.id) then false
  when viewer.is_teen or not person.is_teen then true
  -- An adult sees a teen only if they are connected, or the teen has sent them a friend request.
  else are_connected(viewer.id, person.id) or has_requested_friendship(person.id, viewer.id)
end;

-- The asks that are addressed to the viewer, whatever their state.
create view addressed_asks as
select viewer.id as viewer_id, ask.*
from active_users viewer, asks ask
join active_users asker on asker.id = ask.owner_id,
-- False for everyone once the owner of a teen's ask is 18, which closes it to all strangers.
lateral (select viewer.is_teen = asker.is_teen and is_posted_by_teen = asker.is_teen) age (is_peer)
where case
  when viewer.id = owner_id then true
  when exists (select from list_blocked_ids(viewer.id) id where id = owner_id) then false
  when exists (select from list_reported_ids(viewer.id, 'ask') id where id = ask.id) then false
  when not age.is_peer and not are_connected(viewer.id, owner_id) then false
  when audience = 'everyone' then true
  when audience = 'circle' then
    is_circle_member(viewer.id, circle_id)
    and not has_hidden_cart_photo(viewer.id, photo_a_id, photo_b_id)
  when audience = 'friends' and are_friends(viewer.id, owner_id) then true
  -- A voter who moves to another city still learns the outcome.
  when audience = 'nearby' and not viewer.is_teen
    and (viewer.city_id = ask.city_id or has_voted(viewer.id, ask.id)) then true
  else is_asked_pro(viewer.id, ask.id) and (age.is_peer or are_friends(viewer.id, owner_id))
end;

-- The ask rule. Without a row, the access is 'none'.
--   'split': the viewer sees the ask and its counts.
--   'ask':   the viewer sees the ask without its counts.
--   'ended': the viewer sees nothing, but a late vote is told that the ask ended.
--   'none':  the ask does not exist for the viewer.
create view asks_with_access as
select *, case
  when deleted_at is not null then 'none'
  when viewer_id = owner_id then 'split'
  when state in ('pending', 'removed') or live_at is null then 'none'
  when exists (select from list_voter_ids(ask.id) id where id = viewer_id) then 'split'
  when get_current_state(state, ends_at) = 'live' then 'ask'
  when are_connected(viewer_id, owner_id) or is_asked_pro(viewer_id, id) then 'split'
  else 'ended'
end as access
from addressed_asks ask;
