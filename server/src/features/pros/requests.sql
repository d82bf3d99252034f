-- Lock order: the ask, then the asker's balance, then the request.

create function get_pro_request_expiry(p_created_at timestamptz) returns timestamptz
language sql stable as $$
  select p_created_at + make_interval(hours => get_limit('proRequestHours'));
$$;

-- Called by `spend_points`, which has locked the ask and charges `p_cost`.
create function open_pro_request(p_id uuid, p_ask asks, p_pro_id uuid, p_cost integer) returns void
language plpgsql as $$
declare
  request pro_requests;
begin
  if p_ask.state not in ('live', 'closed') then
    perform require_live_ask(p_ask);
  elsif not is_pro_eligible(p_pro_id, p_ask) then
    perform raise_refusal('pro_not_found');
  end if;

  insert into pro_requests (id, ask_id, asker_id, pro_id, cost)
  values (p_id, p_ask.id, p_ask.owner_id, p_pro_id, p_cost)
  on conflict (ask_id, pro_id) do nothing
  returning * into request;
  if not found then
    perform raise_refusal('pro_already_asked');
  elsif not is_request_answerable(request) then
    perform raise_refusal('pro_not_found'); -- The Pro has reported this ask.
  end if;

  perform notify_users(
    array[p_pro_id], 'pro_request', p_actor_id => p_ask.owner_id, p_ask_id => p_ask.id);
end $$;

create function is_request_answerable(p_request pro_requests) returns boolean
language plpgsql stable as $$
declare
  ask asks;
begin
  select * into ask from asks where id = p_request.ask_id;
  return ask.state in ('live', 'closed')
     and get_pro_request_expiry(p_request.created_at) > now()
     and is_pro_eligible(p_request.pro_id, ask)
     and is_ask_visible(p_request.pro_id, ask.id);
end $$;

-- Locks a request that was sent to the request's user.
create function lock_received_request(p_request_id uuid) returns pro_requests
language plpgsql as $$
declare
  request pro_requests;
begin
  select * into request from pro_requests where id = p_request_id and pro_id = current_user_id();
  if not found or not can_view_person(request.asker_id) then
    perform raise_refusal('not_found');
  end if;

  perform lock_balances(array[request.asker_id]);
  select * into request from pro_requests where id = p_request_id for no key update;
  return request;
end $$;

create function answer_pro_request(p_request_id uuid, p_verdict text, p_note text) returns void
language plpgsql security definer set search_path from current as $$
declare
  request pro_requests := lock_received_request(p_request_id);
begin
  if request.verdict = p_verdict and request.note = p_note then
    return;
  elsif request.state <> 'open' or not is_request_answerable(request) then
    perform raise_refusal('pro_request_closed');
  elsif not is_choice_of_kind(p_verdict, (select kind from asks where id = request.ask_id)) then
    perform raise_refusal('wrong_choice_kind');
  end if;

  update pro_requests set state = 'answered', verdict = p_verdict, note = p_note
  where id = request.id;
  perform notify_users(
    array[request.asker_id], 'pro_verdict', p_actor_id => request.pro_id,
    p_ask_id => request.ask_id, p_data => jsonb_build_object('verdict', p_verdict));
end $$;

create function decline_pro_request(p_request_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  request pro_requests := lock_received_request(p_request_id);
begin
  if request.state = 'answered' then
    perform raise_refusal('pro_request_closed');
  end if;
  perform refund_pro_requests(array[request.id]);
end $$;

create function publish_pro_request_change() returns trigger language plpgsql as $$
begin
  perform publish_change('user_' || new.asker_id, 'pros');
  perform publish_change('user_' || new.pro_id, 'pros');
  return null;
end $$;

create trigger publish_change after insert or update on pro_requests
for each row execute function publish_pro_request_change();
