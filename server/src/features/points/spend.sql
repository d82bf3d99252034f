-- Spends points on the ask `p_ref_id`. `p_id` is minted by the client, and makes a repeat harmless.
create function spend_points(
  p_kind text, p_ref_id uuid, p_id uuid default gen_random_uuid(), p_pro_id uuid default null,
  p_is_boost_enabled boolean default true
) returns void language plpgsql security definer set search_path from current as $$
declare
  ask asks := lock_own_ask(p_ref_id);
  cost integer := get_limit(p_kind || 'Cost');
begin
  insert into spends (id, user_id, kind, ask_id) values (p_id, ask.owner_id, p_kind, ask.id)
  on conflict (id) do nothing;
  if not found then
    perform require_same_spend(p_id, p_kind, ask.id, p_pro_id);
    return;
  end if;

  if p_kind = 'boost' and not p_is_boost_enabled then
    perform raise_refusal('boost_disabled');
  end if;
  case p_kind
    when 'extend' then perform extend_ask(ask);
    when 'boost' then perform boost_ask(ask);
    when 'pro' then perform open_pro_request(p_id, ask, p_pro_id, cost);
  end case;
  -- Last, so that nobody is told to earn points for a spend that would be refused anyway.
  perform charge_points(ask.owner_id, cost, p_kind, p_id);
end $$;

create function require_same_spend(p_id uuid, p_kind text, p_ask_id uuid, p_pro_id uuid)
returns void language plpgsql as $$
begin
  perform from spends left join pro_requests using (id)
  where id = p_id and kind = p_kind and spends.ask_id = p_ask_id
    and pro_id is not distinct from p_pro_id;
  if not found then
    perform raise_refusal('id_in_use');
  end if;
end $$;

create function charge_points(p_user_id uuid, p_cost integer, p_reason text, p_ref_id uuid)
returns void language plpgsql as $$
declare
  balance_points integer;
begin
  select points into balance_points from balances where user_id = p_user_id for no key update;
  if balance_points < p_cost then
    perform raise_refusal(
      'not_enough_points', jsonb_build_object('missingPoints', p_cost - balance_points));
  end if;
  perform add_points(p_user_id, -p_cost, p_reason, p_ref_id);
  perform publish_change('user_' || p_user_id, 'points');
end $$;

create function extend_ask(p_ask asks) returns void language plpgsql as $$
declare
  extended_ends_at timestamptz := p_ask.ends_at + make_interval(mins => get_limit('extendMinutes'));
begin
  perform require_live_ask(p_ask);
  if p_ask.ends_at is null then
    perform raise_refusal('ask_open_ended');
  elsif extended_ends_at > p_ask.live_at + make_interval(days => get_limit('askMaxDays')) then
    perform raise_refusal('ask_at_max_duration');
  end if;
  update asks set ends_at = extended_ends_at where id = p_ask.id;
end $$;

create function boost_ask(p_ask asks) returns void language plpgsql as $$
declare
  boost_ends_at timestamptz := now() + make_interval(mins => get_limit('boostMinutes'));
begin
  perform require_live_ask(p_ask);
  if p_ask.boosted_until > now() then
    perform raise_refusal('already_boosted');
  end if;
  update asks set
    boosted_until = boost_ends_at,
    boost_periods = boost_periods + tstzmultirange(tstzrange(now(), boost_ends_at))
  where id = p_ask.id;
end $$;
