-- The contract's `Vote`.
create function build_vote(p_vote votes) returns json language plpgsql stable as $$
begin
  return json_build_object(
    'id', p_vote.id, 'askId', p_vote.ask_id, 'voterId', p_vote.voter_id, 'choice', p_vote.choice,
    'reason', p_vote.reason, 'reasonState', p_vote.reason_state, 'correct', p_vote.correct,
    'createdAt', p_vote.created_at);
end $$;

-- Returns `{ vote, split, points }`. `p_id` is minted by the client, and makes a repeat harmless.
create function cast_vote(
  p_ask_id uuid, p_choice text, p_reason text default null,
  p_reason_state text default 'ok', p_id uuid default gen_random_uuid()
) returns json language plpgsql security definer set search_path from current as $$
declare
  voter uuid := current_user_id();
  ask asks;
  access text;
  vote votes;
  tally tallies;
  balance_points integer;
begin
  select * into ask from asks where id = p_ask_id for no key update;
  access := get_ask_access(voter, p_ask_id);

  if access = 'none' then
    perform raise_refusal('not_found');
  elsif ask.owner_id = voter then
    perform raise_refusal('own_ask');
  elsif access = 'ask' then
    if not is_choice_of_kind(p_choice, ask.kind) then
      perform raise_refusal('wrong_choice_kind');
    end if;

    insert into votes (id, ask_id, ask_position, voter_id, choice, reason, reason_state)
    values (p_id, ask.id, ask.live_position, voter, p_choice, p_reason, p_reason_state)
    on conflict (id) do nothing
    returning * into vote;
    if not found then
      perform raise_refusal('id_in_use');
    end if;

    tally := add_to_count(ask.id, p_choice, 1);
    balance_points := award_vote(vote);
    perform notify_vote_milestone(ask, tally);
    if p_reason is not null then
      perform publish_change('user_' || ask.owner_id, 'reasons', ask.id);
    end if;
  else
    select * into vote from votes where ask_id = ask.id and voter_id = voter;
    if not found then
      perform raise_refusal('ask_ended');
    elsif vote.id <> p_id then
      perform raise_refusal('already_voted');
    end if;
    select * into tally from tallies where ask_id = ask.id;
    select points into balance_points from balances where user_id = voter;
  end if;

  return json_build_object(
    'vote', build_vote(vote), 'split', build_tally(ask, tally, true), 'points', balance_points);
end $$;

create function add_to_count(p_ask_id uuid, p_choice text, p_delta integer) returns tallies
language plpgsql as $$
declare
  tally tallies;
begin
  update tallies set
    count_yes = count_yes + p_delta * (p_choice = 'yes')::integer,
    count_no = count_no + p_delta * (p_choice = 'no')::integer,
    count_a = count_a + p_delta * (p_choice = 'a')::integer,
    count_b = count_b + p_delta * (p_choice = 'b')::integer,
    version = version + 1
  where ask_id = p_ask_id
  returning * into tally;
  return tally;
end $$;

create function get_utc_date() returns date language sql stable return now() at time zone 'UTC';

create function count_votes_today(p_balance balances) returns integer language sql stable as $$
  select case when p_balance.vote_day = get_utc_date() then p_balance.vote_day_count else 0 end;
$$;

-- What the day's vote number `p_vote_number` earns: nothing beyond the cap.
create function get_vote_points(p_vote_number integer) returns integer language sql immutable as $$
  select case
    when p_vote_number * get_limit('votePoints') <= get_limit('dailyVotePoints') then get_limit('votePoints')
    else 0
  end;
$$;

-- Counts the vote for its voter and pays it. Returns the balance. `add_points` would write the row twice.
create function award_vote(p_vote votes) returns integer language plpgsql as $$
declare
  balance balances;
begin
  update balances set
    votes_cast = votes_cast + 1,
    vote_day = get_utc_date(),
    vote_day_count = count_votes_today(balances) + 1,
    points = points + get_vote_points(count_votes_today(balances) + 1)
  where user_id = p_vote.voter_id
  returning * into balance;

  if get_vote_points(balance.vote_day_count) > 0 then
    insert into point_transactions (user_id, delta, reason, ref_id)
    values (p_vote.voter_id, get_vote_points(balance.vote_day_count), 'vote', p_vote.id);
  end if;
  return balance.points;
end $$;

create function set_reason(p_ask_id uuid, p_reason text, p_reason_state text) returns json
language plpgsql security definer set search_path from current as $$
declare
  vote votes;
begin
  if not can_view_ask(p_ask_id) then
    perform raise_refusal('not_found');
  end if;

  -- Sending a hidden reason again leaves it hidden, whoever hid it.
  update votes set
    reason = p_reason,
    reason_state = case when reason = p_reason then reason_state else p_reason_state end
  where ask_id = p_ask_id and voter_id = current_user_id()
  returning * into vote;
  if not found then
    perform raise_refusal('vote_required');
  end if;

  perform publish_change('user_' || owner_id, 'reasons', id) from asks where id = p_ask_id;
  return build_vote(vote);
end $$;

-- Counts follow the rows when votes are deleted with their voter's account.
create function subtract_deleted_votes() returns trigger language plpgsql as $$
begin
  perform from asks where id in (select ask_id from deleted_votes) order by id for no key update;
  perform add_to_count(ask_id, choice, -vote_count)
  from (
    select ask_id, choice, count(*)::integer as vote_count
    from deleted_votes group by ask_id, choice order by ask_id
  ) totals;
  perform publish_tallies(array(select distinct ask_id from deleted_votes));
  return null;
end $$;

create trigger subtract_counts after delete on votes referencing old table as deleted_votes
for each statement execute function subtract_deleted_votes();
