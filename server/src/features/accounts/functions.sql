-- Whole years by the calendar date in `p_time_zone`. A 29 February birthday falls on 1 March.
create function get_age(p_birth_date date, p_time_zone text, p_at timestamptz default now())
returns integer language sql stable
return date_part('year', age(p_at at time zone p_time_zone, p_birth_date::timestamp))::integer;

create function is_teen(p_birth_date date, p_time_zone text) returns boolean
language sql stable as $$
  select get_age(p_birth_date, p_time_zone) < get_limit('adultAge');
$$;

create function require_time_zone(p_time_zone text) returns void language plpgsql as $$
begin
  perform now() at time zone p_time_zone;
  -- PostgreSQL also reads POSIX rules such as 'ABC-99', which would move a birthday by days.
  if p_time_zone ~ '\d' and p_time_zone !~ '^(Etc/GMT[+-]?(\d|1[0-4])|[A-Z]{3}\d[A-Z]{3})$' then
    perform raise_refusal('unknown_time_zone');
  end if;
exception when invalid_parameter_value then
  perform raise_refusal('unknown_time_zone');
end $$;

-- Returns null on success. Otherwise it erases the account and returns the error code.
create function sign_up(
  p_birth_date date, p_time_zone text, p_display_name text, p_username text,
  p_city_id integer, p_city text, p_city_country text
) returns text language plpgsql security definer set search_path from current as $$
declare
  account accounts;
  existing_user users;
  refusal text;
begin
  select * into account from accounts where id = current_user_id() for update;
  if not found then
    return 'signed_out';
  end if;

  select * into existing_user from users where id = account.id;
  if found then
    if (existing_user.username, existing_user.birth_date) <> (p_username, p_birth_date) then
      perform raise_refusal('already_signed_up');
    end if;
    return null;
  end if;

  perform require_time_zone(p_time_zone);
  if p_birth_date > (now() at time zone p_time_zone)::date
    or get_age(p_birth_date, p_time_zone) > get_limit('maximumAge')
  then
    perform raise_refusal('invalid_birth_date');
  end if;

  delete from refused_contacts where contact_key = account.contact_key and expires_at <= now();
  if get_age(p_birth_date, p_time_zone) < get_limit('minimumAge') then
    insert into refused_contacts (contact_key, error_code, expires_at)
    values (account.contact_key, 'under_age', now() + interval '1 day')
    on conflict do nothing;
  end if;

  select error_code into refusal from refused_contacts where contact_key = account.contact_key;
  if found then
    delete from accounts where id = account.id;
    return refusal;
  end if;

  insert into users (id, display_name, username, birth_date, time_zone, city_id, city, country)
  values (account.id, p_display_name, p_username, p_birth_date, p_time_zone, p_city_id, p_city,
          coalesce(account.phone_country, p_city_country))
  on conflict (username) where username is not null do nothing;
  if not found then
    perform raise_refusal('username_taken');
  end if;

  insert into balances (user_id) values (account.id);
  return null;
end $$;

-- A null parameter leaves its column unchanged.
create function update_own_user(
  p_display_name text, p_city_id integer, p_city text, p_time_zone text,
  p_is_discoverable boolean, p_allows_analytics boolean
) returns void language sql security definer set search_path from current as $$
  select require_time_zone(p_time_zone);

  update users set
    display_name = coalesce(p_display_name, display_name),
    city_id = coalesce(p_city_id, city_id),
    city = coalesce(p_city, city),
    time_zone = coalesce(p_time_zone, time_zone),
    is_discoverable = coalesce(p_is_discoverable, is_discoverable),
    allows_analytics =
      coalesce(p_allows_analytics, allows_analytics) and not is_teen(birth_date, time_zone)
  where id = current_user_id();

  select publish_change('user_' || current_user_id(), 'me');
$$;

-- The contract's `Profile`: all that one user learns about another.
create function build_profile(p_user users) returns json language sql stable
return json_build_object(
  'id', (p_user).id, 'displayName', (p_user).display_name, 'username', (p_user).username,
  'city', (p_user).city, 'isPro', (p_user).is_pro);

-- Null where the request's user may not see that person.
create function get_profile(p_user_id uuid) returns json
language plpgsql stable security definer set search_path from current as $$
begin
  return (
    select build_profile(users) from users
    where id = p_user_id and is_person_visible(current_user_id(), id));
end $$;
