-- The only way for a request to end unanswered. It acts on open requests alone, so each is
-- refunded once.
create function refund_pro_requests(p_request_ids uuid[]) returns void language plpgsql as $$
declare
  request pro_requests;
begin
  perform lock_balances(array(select asker_id from pro_requests where id = any (p_request_ids)));

  for request in
    update pro_requests
    set state = case when get_pro_request_expiry(created_at) <= now() then 'expired' else 'refunded' end
    where id = any (p_request_ids) and state = 'open'
    returning *
  loop
    perform add_points(request.asker_id, request.cost, 'refund', request.id);
    perform publish_change('user_' || request.asker_id, 'points');
    -- It names neither the Pro nor the cause, so that it reveals no block or suspension.
    perform notify_users(
      array[request.asker_id], 'pro_refund', p_ask_id => request.ask_id,
      p_data => jsonb_build_object('state', request.state, 'cost', request.cost));
  end loop;
end $$;

-- Refunds one slice of the requests that are overdue, and queues itself again if more may be left.
-- It also finds what no trigger below sees: an 18th birthday, or a block that raced a new request.
create function expire_pro_requests() returns void language plpgsql as $$
declare
  slice_size constant integer := 200;
  request_ids uuid[] := array(
    select id from pro_requests
    where state = 'open' and not is_request_answerable(pro_requests)
    order by created_at limit slice_size);
begin
  perform refund_pro_requests(request_ids);
  if cardinality(request_ids) = slice_size then
    perform graphile_worker.add_job('expire_pro_requests');
  end if;
end $$;

create function refund_requests_of_ask() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform refund_pro_requests(
    array(select id from pro_requests where ask_id = new.id and state = 'open'));
  return null;
end $$;

create trigger refund_pro_requests after update of state on asks
for each row when (new.state in ('decided', 'removed'))
execute function refund_requests_of_ask();

-- The trigger's argument names the column of `changed_rows` that holds a user's id. It runs once
-- per statement, so that all the balances are locked in one order.
create function refund_requests_of_users() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  user_ids uuid[] := array(select to_jsonb(changed_rows) ->> tg_argv[0] from changed_rows);
begin
  perform refund_pro_requests(array(
    select id from pro_requests
    where state = 'open' and (pro_id = any (user_ids) or asker_id = any (user_ids))
      and not is_request_answerable(pro_requests)));
  return null;
end $$;

create trigger refund_pro_requests after update on users
referencing new table as changed_rows
for each statement execute function refund_requests_of_users('id');

create trigger refund_pro_requests after insert on blocks
referencing new table as changed_rows
for each statement execute function refund_requests_of_users('blocker_id');

create trigger refund_pro_requests after delete on friendships
referencing old table as changed_rows
for each statement execute function refund_requests_of_users('user_a');

create trigger refund_pro_requests after delete on circle_members
referencing old table as changed_rows
for each statement execute function refund_requests_of_users('user_id');

create trigger refund_pro_requests after insert on reports
referencing new table as changed_rows
for each statement execute function refund_requests_of_users('reporter_id');
