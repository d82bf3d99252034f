-- The asks that the request's user may see. `fields` is the contract's `Ask` without its photos.
-- It runs as its owner, so that the ask rule runs once for a row, and has no grant.
create view ask_details as
select
  ask.id, computed.access, live_position, boost_periods, photo_a_id, photo_b_id,
  json_build_object(
    'id', ask.id, 'ownerId', owner_id, 'owner', build_profile(asker),
    'question', question, 'kind', kind, 'photoAspectRatio', photo_aspect_ratio,
    'audience', audience, 'city', ask.city, 'circleId', circle_id,
    'circleName', (
      select name from circle_members join circles on circles.id = circle_members.circle_id
      where circles.id = ask.circle_id and user_id = viewer_id),
    'state', get_current_state(state, ends_at), 'decision', decision, 'removalReason', removal_reason,
    'createdAt', format_timestamp(ask.created_at), 'liveAt', format_timestamp(live_at),
    'endsAt', format_timestamp(ends_at), 'boostedUntil', format_timestamp(boosted_until),
    'version', version,
    'countYes', case when has_split then count_yes end,
    'countNo', case when has_split then count_no end,
    'countA', case when has_split then count_a end,
    'countB', case when has_split then count_b end,
    'myVote', (
      select build_vote(votes) from votes where has_split and ask_id = ask.id and voter_id = viewer_id)
  ) as fields
from asks_with_access ask
join users asker on asker.id = owner_id
join tallies on tallies.ask_id = ask.id,
-- `offset 0` computes `access` once, rather than at each use.
lateral (select ask.access offset 0) computed,
lateral (select computed.access = 'split') split (has_split)
where viewer_id = (select current_user_id()) and computed.access in ('ask', 'split');
