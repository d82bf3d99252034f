-- The contract's `Ask` for the request's user, with photo ids in place of addresses.
create view ask_details with (security_invoker) as
select
  id, owner_id, get_profile(owner_id) as owner, question, kind,
  photo_a_id, photo_b_id, photo_aspect_ratio, audience, circle_id,
  (select name from circles where circles.id = asks.circle_id) as circle_name,
  city, get_current_state(state, ends_at) as state, live_at, ends_at, boosted_until,
  decision, removal_reason, version, created_at, counts.*,
  (select build_vote(votes) from votes where ask_id = asks.id and voter_id = current_user_id())
    as my_vote
from asks
left join get_visible_counts(id) counts on true;
