-- The state by the clock, which does not wait for the closing job.
create function get_current_state(p_state text, p_ends_at timestamptz) returns text
language sql stable
return case when p_state = 'live' and p_ends_at <= now() then 'closed' else p_state end;

create function is_choice_of_kind(p_choice text, p_kind text) returns boolean
language sql immutable
return case p_kind when 'single' then p_choice in ('yes', 'no') else p_choice in ('a', 'b') end;

-- No row where the request's user may not see the ask.
create function get_ask_details(p_ask_id uuid)
returns table (fields json, photo_a_id uuid, photo_b_id uuid)
language plpgsql stable rows 1 security definer set search_path from current as $$
begin
  return query select ask.fields, ask.photo_a_id, ask.photo_b_id from ask_details ask where id = p_ask_id;
end $$;

-- Locks an ask that the request's user owns. Asks are always locked before balances.
create function lock_own_ask(p_ask_id uuid) returns asks language plpgsql as $$
declare
  ask asks;
begin
  select * into ask from asks
  where id = p_ask_id and owner_id = current_user_id() and deleted_at is null
  for no key update;

  if not found then
    perform raise_refusal(case when can_view_ask(p_ask_id) then 'not_ask_owner' else 'not_found' end);
  end if;
  return ask;
end $$;

create function require_live_ask(p_ask asks) returns void language plpgsql as $$
begin
  if p_ask.state = 'pending' then
    perform raise_refusal('ask_not_live_yet');
  elsif get_current_state(p_ask.state, p_ask.ends_at) <> 'live' then
    perform raise_refusal('ask_ended');
  end if;
end $$;

create function create_ask(
  p_id uuid, p_question text, p_photo_a_id uuid, p_photo_b_id uuid, p_duration_minutes integer,
  p_audience text, p_circle_id uuid
) returns void language plpgsql security definer set search_path from current as $$
declare
  asker users;
  is_asker_teen boolean;
  photo_a photos;
begin
  -- Concurrent repeats run one after the other.
  perform pg_advisory_xact_lock(hashtext(p_id::text));
  if exists (select from asks where id = p_id and owner_id = current_user_id()) then
    return;
  elsif exists (select from asks where id = p_id) then
    perform raise_refusal('id_in_use');
  end if;

  select * into asker from users where id = current_user_id();
  is_asker_teen := is_teen(asker.birth_date, asker.time_zone);
  if p_audience = 'nearby' and is_asker_teen then
    perform raise_refusal('nearby_unavailable');
  elsif p_audience = 'circle' then
    -- A concurrent removal or deletion waits, and then closes this ask too.
    perform lock_joined_circle(p_circle_id);
  end if;

  photo_a := lock_usable_photo(p_photo_a_id, p_circle_id);
  if p_photo_b_id is not null then
    perform lock_usable_photo(p_photo_b_id, p_circle_id);
  end if;

  insert into asks (
    id, owner_id, is_posted_by_teen, question, photo_a_id, photo_b_id, photo_aspect_ratio,
    duration_minutes, audience, circle_id, city_id, city)
  values (
    p_id, asker.id, is_asker_teen, p_question, p_photo_a_id, p_photo_b_id,
    photo_a.width::real / photo_a.height,
    p_duration_minutes, p_audience, p_circle_id, asker.city_id, asker.city);

  perform publish_change('user_' || asker.id, 'ownAsks');
  perform apply_photo_verdicts(p_id);
end $$;

-- Removes an ask for moderation, and tells its owner why.
create function remove_ask(p_ask_id uuid, p_reason_code text) returns void language plpgsql as $$
declare
  ask asks;
begin
  update asks set state = 'removed', removal_reason = p_reason_code
  where id = p_ask_id and state <> 'removed'
  returning * into ask;

  if found then
    perform notify_users(
      array[ask.owner_id], 'ask_removed', p_ask_id => ask.id,
      p_data => jsonb_build_object('reasonCode', p_reason_code));
  end if;
end $$;

-- Removes the ask if a photo is rejected, or starts its clock once all are approved.
create function apply_photo_verdicts(p_ask_id uuid) returns void language plpgsql as $$
declare
  ask asks;
  failed_photo photos;
begin
  -- After the lock, the second of two concurrent approvals sees the first.
  select * into ask from asks where id = p_ask_id for no key update;

  select * into failed_photo from photos
  where id in (ask.photo_a_id, ask.photo_b_id) and state <> 'approved'
  order by state = 'rejected' desc;

  if failed_photo.state = 'rejected' then
    perform remove_ask(ask.id, failed_photo.rejection_reason);
  elsif failed_photo.id is null and ask.state = 'pending' then
    update asks set
      state = 'live',
      live_at = now(),
      live_position = nextval('ask_live_positions'),
      ends_at = now() + make_interval(mins => duration_minutes)
    where id = ask.id;
  end if;
end $$;

create function open_ask_to_everyone(p_ask_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  ask asks := lock_own_ask(p_ask_id);
begin
  if ask.audience = 'everyone' then
    return;
  elsif ask.audience <> 'friends' then
    perform raise_refusal('not_a_friends_ask');
  end if;
  perform require_live_ask(ask);
  update asks set audience = 'everyone' where id = ask.id;
end $$;

-- The row stays until it is purged, so that a settlement in progress can finish.
create function delete_ask(p_ask_id uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  update asks set state = 'removed', deleted_at = coalesce(deleted_at, now())
  where id = p_ask_id and owner_id = current_user_id();

  if not found then
    perform lock_own_ask(p_ask_id); -- Raises the matching refusal.
  end if;
end $$;

-- Closes one slice of the asks whose time is up, and queues itself again if more may be left.
create function close_expired_asks() returns void language plpgsql as $$
declare
  slice_size constant integer := 200;
  closed_count integer := 0;
  ask asks;
begin
  for ask in
    select * from asks
    where id in (select id from asks where state = 'live' and ends_at <= now() limit slice_size)
      and state = 'live' and ends_at <= now() -- Checked again once the row is locked.
    order by id
    for no key update
  loop
    update asks set state = 'closed' where id = ask.id;
    perform notify_users(array[ask.owner_id], 'ask_closed', p_ask_id => ask.id);
    closed_count := closed_count + 1;
  end loop;

  if closed_count = slice_size then
    perform graphile_worker.add_job('close_expired_asks');
  end if;
end $$;
