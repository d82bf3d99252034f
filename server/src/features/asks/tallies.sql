-- The contract's `Tally`.
create function build_tally(p_ask asks, p_includes_counts boolean) returns json
language plpgsql stable as $$
begin
  return json_build_object(
    'id', p_ask.id,
    'version', p_ask.version,
    'state', get_current_state(p_ask.state, p_ask.ends_at),
    'endsAt', p_ask.ends_at,
    'boostedUntil', p_ask.boosted_until,
    'decision', p_ask.decision,
    'countYes', case when p_includes_counts then p_ask.count_yes end,
    'countNo', case when p_includes_counts then p_ask.count_no end,
    'countA', case when p_includes_counts then p_ask.count_a end,
    'countB', case when p_includes_counts then p_ask.count_b end);
end $$;

create function build_tally_event(p_ask asks, p_includes_counts boolean) returns json
language sql stable
return json_build_object('type', 'tally.changed', 'tally', build_tally(p_ask, p_includes_counts));

-- Called after votes commit, since a NOTIFY inside each vote would serialise their commits.
create function publish_tallies(p_ask_ids uuid[]) returns void language plpgsql as $$
begin
  perform publish_event('tally_' || id, build_tally_event(asks, true))
  from asks where id = any (p_ask_ids);
end $$;

-- No row where the request's user may not see the split.
create function get_visible_counts(p_ask_id uuid)
returns table (count_yes integer, count_no integer, count_a integer, count_b integer)
language plpgsql stable rows 1 security definer set search_path from current as $$
begin
  return query
    select ask.count_yes, ask.count_no, ask.count_a, ask.count_b from asks ask
    where ask.id = p_ask_id and get_ask_access(current_user_id(), ask) = 'split';
end $$;
