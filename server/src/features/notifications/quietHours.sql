-- Both null where quiet hours are off. A teen's are fixed.
create function get_quiet_hours(p_user users, out starts_at time, out ends_at time)
language plpgsql stable as $$
begin
  if is_teen(p_user.birth_date, p_user.time_zone) then
    starts_at := '22:00';
    ends_at := '07:00';
  else
    starts_at := p_user.quiet_start;
    ends_at := p_user.quiet_end;
  end if;
end $$;

create function set_quiet_hours(p_starts_at time, p_ends_at time) returns void
language plpgsql security definer set search_path from current as $$
begin
  update users set quiet_start = p_starts_at, quiet_end = p_ends_at
  where id = current_user_id() and not is_teen(birth_date, time_zone);
  if not found then
    perform raise_refusal('quiet_hours_locked');
  end if;
  perform publish_change('user_' || current_user_id(), 'me');
end $$;

-- When the daily period that contains `p_at` ends, or null if none does. It includes its start only.
create function get_period_end(p_starts_at time, p_ends_at time, p_time_zone text, p_at timestamptz)
returns timestamptz language plpgsql stable as $$
declare
  local_date date := p_at at time zone p_time_zone;
  local_time time := p_at at time zone p_time_zone;
  spans_midnight boolean := p_starts_at > p_ends_at;
begin
  if spans_midnight and local_time >= p_starts_at then
    return (local_date + 1 + p_ends_at) at time zone p_time_zone;
  elsif local_time < p_ends_at and (spans_midnight or local_time >= p_starts_at) then
    return (local_date + p_ends_at) at time zone p_time_zone;
  end if;
  return null;
end $$;

-- Until when a push at `p_at` is held, or null if it may be sent. A teen's quiet hours apply in the
-- home time zone as well as in the phone's, so that changing the phone's cannot shorten them.
create function get_quiet_end(p_user users, p_at timestamptz) returns timestamptz
language sql stable as $$
  select greatest(
    get_period_end(starts_at, ends_at, p_user.time_zone, p_at),
    get_period_end(starts_at, ends_at, get_home_time_zone(p_user), p_at))
  from get_quiet_hours(p_user);
$$;

-- A teen's home time zone lasts until they have moved: another city, and a week in one time zone.
-- An adult's is always their phone's.
create function get_home_time_zone(p_user users) returns text language plpgsql stable as $$
begin
  return coalesce(
    (select time_zone from home_time_zones
     where user_id = p_user.id and is_teen(p_user.birth_date, p_user.time_zone)
       and (city_id = p_user.city_id or changed_at > now() - interval '7 days')),
    p_user.time_zone);
end $$;

create function record_home_time_zone() returns trigger language plpgsql as $$
begin
  if get_home_time_zone(old) = old.time_zone then
    delete from home_time_zones where user_id = old.id;
  end if;
  insert into home_time_zones (user_id, time_zone, city_id)
  values (old.id, old.time_zone, old.city_id)
  on conflict (user_id) do update set changed_at = now();
  return null;
end $$;

create trigger record_home_time_zone after update of time_zone on users
for each row when (old.time_zone <> new.time_zone and is_teen(old.birth_date, old.time_zone))
execute function record_home_time_zone();

-- The job holds them again if the new quiet hours still apply.
create function reschedule_held_pushes() returns trigger language plpgsql as $$
begin
  update push_deliveries set due_at = now()
  where id in (
    select id from push_deliveries join push_devices using (session_id)
    where user_id = new.id and was_held and attempt_count = 0
    for no key update of push_deliveries skip locked);
  if found then
    perform queue_push_job();
  end if;
  return null;
end $$;

create trigger reschedule_pushes after update of quiet_start, quiet_end, time_zone on users
for each row when (
  (old.quiet_start, old.quiet_end, old.time_zone)
    is distinct from (new.quiet_start, new.quiet_end, new.time_zone))
execute function reschedule_held_pushes();
