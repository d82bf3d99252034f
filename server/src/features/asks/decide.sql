create function decide(p_ask_id uuid, p_decision text) returns void
language plpgsql security definer set search_path from current as $$
declare
  -- `cast_vote` takes the same lock, so no vote can arrive after the decision.
  ask asks := lock_own_ask(p_ask_id);
begin
  if ask.decision = p_decision then
    return;
  elsif not is_choice_of_kind(p_decision, ask.kind) then
    perform raise_refusal('wrong_choice_kind');
  elsif ask.decision is not null then
    perform raise_refusal('already_decided');
  elsif ask.state not in ('live', 'closed') then
    perform require_live_ask(ask);
  end if;

  update asks set state = 'decided', decision = p_decision where id = ask.id;
  perform settle_votes(ask.id);
end $$;

-- Pays and notifies the next slice of voters after `p_last_voter_id`, and queues a job for the rest.
-- Slices keep a large ask from holding many balances locked. `votes.correct` marks what is done.
create function settle_votes(
  p_ask_id uuid, p_last_voter_id uuid default '00000000-0000-0000-0000-000000000000'
) returns void language plpgsql as $$
declare
  slice_size constant integer := 250;
  ask asks;
  slice_voter_ids uuid[];
  settled_votes votes[];
begin
  select * into ask from asks where id = p_ask_id;
  slice_voter_ids := array(
    select voter_id from votes
    where ask_id = p_ask_id and voter_id > p_last_voter_id
    order by voter_id limit slice_size);
  perform lock_balances(slice_voter_ids);

  with settled as (
    update votes set correct = (choice = ask.decision)
    where ask_id = p_ask_id and voter_id = any (slice_voter_ids) and correct is null
    returning votes as vote
  )
  select array_agg(vote) into settled_votes from settled;

  update balances set
    decided_calls = decided_calls + 1,
    correct_calls = correct_calls + vote.correct::integer
  from unnest(settled_votes) vote
  where user_id = vote.voter_id;

  perform add_points(voter_id, get_limit('correctCallPoints'), 'correct', id)
  from unnest(settled_votes) where correct;

  perform publish_change('user_' || voter_id, 'points') from unnest(settled_votes);

  perform notify_users(
    array_agg(voter_id), 'decision', p_actor_id => ask.owner_id, p_ask_id => ask.id,
    p_data => jsonb_build_object('decision', ask.decision, 'isMatch', correct))
  from unnest(settled_votes) group by correct;

  if cardinality(slice_voter_ids) = slice_size then
    perform graphile_worker.add_job(
      'settle_votes',
      json_build_object('askId', p_ask_id, 'lastVoterId', slice_voter_ids[slice_size]));
  end if;
end $$;
