-- A token belongs to one session. Registering it elsewhere drops the pushes that waited for it.
create function register_push_device(p_session_id uuid, p_token text) returns void
language plpgsql security definer set search_path from current as $$
begin
  -- Concurrent registrations of one token run one after the other.
  perform pg_advisory_xact_lock(hashtext(p_token));
  perform from sessions where id = p_session_id and account_id = current_user_id() for key share;
  if not found then
    perform raise_refusal('signed_out');
  elsif exists (select from push_devices where session_id = p_session_id and token = p_token) then
    return;
  end if;

  delete from push_devices where token = p_token;
  insert into push_devices (session_id, user_id, token)
  values (p_session_id, current_user_id(), p_token)
  on conflict (session_id) do update set token = excluded.token;
end $$;

-- Runs after other due jobs. It has no job key, whose row lock would serialise its callers.
create function queue_push_job() returns void language plpgsql as $$
begin
  perform graphile_worker.add_job('send_pushes', priority => 1);
end $$;

create function queue_push_deliveries() returns trigger language plpgsql as $$
begin
  -- The lock keeps a concurrent sign-out from failing the notification's cause on the foreign key.
  insert into push_deliveries (notification_id, session_id, subject_id)
  select id, session_id, coalesce(ask_id, circle_id)
  from new_notifications join push_devices using (user_id)
  for key share of push_devices skip locked;
  if found then
    perform queue_push_job();
  end if;
  return null;
end $$;

create trigger queue_pushes after insert on notifications
referencing new table as new_notifications
for each statement execute function queue_push_deliveries();

-- False once the session has expired, or the recipient may no longer see the actor or the subject.
create function is_push_allowed(p_delivery push_deliveries) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from notifications
    where id = p_delivery.notification_id
      and get_session_refusal(user_id, p_delivery.session_id, 'account') is null
      and coalesce(ask_id, circle_id) is not distinct from p_delivery.subject_id
      and (actor_id is null or is_person_visible(user_id, actor_id))
      and (ask_id is null or is_ask_visible(user_id, ask_id))
      and (
        circle_id is null
        or is_circle_member(user_id, circle_id)
        or user_id in (select user_id from circle_invites where circle_id = p_delivery.subject_id)));
end $$;

-- A held milestone or chat push is replaced by a newer one about the same ask or circle.
create function is_push_superseded(p_delivery push_deliveries) returns boolean
language plpgsql stable as $$
declare
  push_type text := (select type from notifications where id = p_delivery.notification_id);
begin
  return p_delivery.was_held and push_type in ('milestone', 'circle_message') and exists (
    select from push_deliveries newer join notifications on notifications.id = newer.notification_id
    where newer.session_id = p_delivery.session_id and newer.subject_id = p_delivery.subject_id
      and newer.id > p_delivery.id and type = push_type and is_push_allowed(newer));
end $$;

-- A row of `own_notifications`, read under the request role so that a push obeys the same policies.
create function read_notification_as(p_user_id uuid, p_notification_id uuid) returns json
language plpgsql set role = app_request as $$
begin
  perform set_config('app.user_id', p_user_id::text, true);
  return (select to_json(own_notifications) from own_notifications where id = p_notification_id);
end $$;

-- Drops, holds or returns each of one batch of due pushes, and queues a job if more may be due.
-- A returned push is leased: it becomes due again if its server dies before recording the result.
create function claim_due_pushes()
returns table (delivery_id bigint, device_token text, notification json) language plpgsql as $$
declare
  batch_size constant integer := 100;
  max_attempt_count constant integer := 10;
  lease_duration constant interval := '2 minutes';
  due_count integer := 0;
  delivery push_deliveries;
  device push_devices;
  held_until timestamptz;
begin
  for delivery in
    select * from push_deliveries where due_at <= now()
    order by due_at, id limit batch_size
    for update skip locked
  loop
    due_count := due_count + 1;
    select * into device from push_devices where session_id = delivery.session_id;
    select get_quiet_end(users, now()) into held_until from users where id = device.user_id;
    if held_until is not null then
      update push_deliveries set due_at = held_until, was_held = true where id = delivery.id;
      continue;
    end if;

    notification := read_notification_as(device.user_id, delivery.notification_id);
    if notification is null or delivery.attempt_count >= max_attempt_count
      or not is_push_allowed(delivery) or is_push_superseded(delivery)
    then
      delete from push_deliveries where id = delivery.id;
      continue;
    end if;

    update push_deliveries set due_at = now() + lease_duration, attempt_count = attempt_count + 1
    where id = delivery.id;
    delivery_id := delivery.id;
    device_token := device.token;
    return next;
  end loop;

  if due_count = batch_size then
    perform queue_push_job();
  end if;
end $$;

-- The delay doubles from 10 seconds, and is never less than the push service asked for.
create function retry_push(p_delivery_id bigint, p_min_delay_seconds double precision) returns void
language sql as $$
  update push_deliveries
  set due_at = now() + make_interval(secs => greatest(p_min_delay_seconds, 10 * 2 ^ (attempt_count - 1)))
  where id = p_delivery_id;
$$;
