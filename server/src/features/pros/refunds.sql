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

-- The triggers below run once per statement, so that all the balances are locked in one order. Each
-- checks only the requests that its change can affect, since one Pro may have thousands.

create function refund_unanswerable_requests(p_request_ids uuid[]) returns void
language plpgsql as $$
begin
  perform refund_pro_requests(array(
    select id from pro_requests
    where id = any (p_request_ids) and not is_request_answerable(pro_requests)));
end $$;

create function list_open_request_ids(p_user_ids uuid[]) returns uuid[] language sql stable
return array(
  select id from pro_requests
  where state = 'open' and (pro_id = any (p_user_ids) or asker_id = any (p_user_ids)));

create function refund_requests_of_changed_users() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform refund_unanswerable_requests(list_open_request_ids(array(
    select id from (
      select id, status, is_pro, birth_date, time_zone, city_id from new_users
      except
      select id, status, is_pro, birth_date, time_zone, city_id from old_users) changed_users)));
  return null;
end $$;

create trigger refund_pro_requests after update on users
referencing old table as old_users new table as new_users
for each statement execute function refund_requests_of_changed_users();

-- The trigger's arguments name the two columns of `changed_rows` that hold the users' ids.
create function refund_requests_between_users() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  user_ids uuid[] := array(
    select to_jsonb(changed_rows) ->> column_name from changed_rows, unnest(tg_argv) column_name);
begin
  perform refund_unanswerable_requests(array(
    select id from pro_requests
    where state = 'open' and pro_id = any (user_ids) and asker_id = any (user_ids)));
  return null;
end $$;

create trigger refund_pro_requests after insert on blocks
referencing new table as changed_rows
for each statement execute function refund_requests_between_users('blocker_id', 'blocked_id');

create trigger refund_pro_requests after delete on friendships
referencing old table as changed_rows
for each statement execute function refund_requests_between_users('user_a', 'user_b');

create function refund_requests_of_former_members() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform refund_unanswerable_requests(
    list_open_request_ids(array(select user_id from former_members)));
  return null;
end $$;

create trigger refund_pro_requests after delete on circle_members
referencing old table as former_members
for each statement execute function refund_requests_of_former_members();

-- A report on a user blocks them, which the trigger on `blocks` covers.
create function refund_requests_of_reported_asks() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform refund_unanswerable_requests(array(
    select request.id
    from new_reports join pro_requests request on ask_id = target_id and pro_id = reporter_id
    where request.state = 'open'));
  return null;
end $$;

create trigger refund_pro_requests after insert on reports
referencing new table as new_reports
for each statement execute function refund_requests_of_reported_asks();
