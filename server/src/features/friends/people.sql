-- Reading and finding people, always as the request's user.

-- The contract's `Person`.
create function build_person(p_user users) returns jsonb language plpgsql stable as $$
begin
  return build_profile(p_user)::jsonb
      || jsonb_build_object('relationship', get_relationship(current_user_id(), p_user.id));
end $$;

create function get_relationship(p_user_id uuid, p_other_id uuid) returns text
language plpgsql stable as $$
declare
  friendship friendships;
begin
  select * into friendship from friendships
  where (user_a, user_b) in ((p_user_id, p_other_id), (p_other_id, p_user_id));

  return case
    when p_user_id = p_other_id then 'self'
    when friendship.state = 'accepted' then 'friend'
    when friendship.user_a = p_user_id then 'outgoing'
    when friendship.user_b = p_user_id then 'incoming'
    else 'none'
  end;
end $$;

-- Stricter than `is_person_visible`: sharing a circle does not let an adult find a teen.
create function is_person_findable(p_viewer_id uuid, p_person_id uuid) returns boolean
language plpgsql stable as $$
begin
  return is_person_visible(p_viewer_id, p_person_id)
     and (get_active_age_group(p_person_id) = 'adult'
       or get_active_age_group(p_viewer_id) = 'teen'
       or are_friends(p_viewer_id, p_person_id));
end $$;

-- No row where the request's user may not see that person.
create function get_person(p_username text) returns setof jsonb
language sql stable security definer set search_path from current as $$
  select build_person(users) from users where username = p_username and can_view_person(id);
$$;

-- Lower-cases `p_name` and removes its accents.
create function fold_name(p_name text) returns text language sql immutable
return lower(regexp_replace(normalize(p_name, nfd), '[\u0300-\u036f]', '', 'g'));

-- `sort_key` is the page cursor. It is hexadecimal, so that it is safe in a URL.
create function list_friends(p_search text, p_cursor text, p_limit integer)
returns table (profile json, sort_key text)
language sql stable security definer set search_path from current as $$
  select get_profile(id), sort_key
  from (
    select id, sort_key
    from (
      select id, concat(fold_name(display_name), ' @', username) as search_text
      from users where id = any (array(select * from list_friend_ids(current_user_id())))
      offset 0 -- Folds each name once.
    ) friend,
      lateral (select encode(convert_to(search_text, 'UTF8'), 'hex') collate "C" as sort_key) encoded
    where strpos(search_text, (select fold_name(p_search))) > 0 and sort_key > p_cursor
    order by sort_key
    offset 0 -- Keeps the visibility check outside the sort, so that it runs for one page only.
  ) sorted_friends
  where can_view_person(id)
  order by sort_key
  limit p_limit;
$$;

create function count_friends(p_user_id uuid) returns integer language sql stable as $$
  select count(*)::integer
  from users
  where id = any (array(select * from list_friend_ids(p_user_id))) and status = 'active';
$$;

create function count_own_friends() returns integer
language sql stable security definer set search_path from current as $$
  select count_friends(current_user_id());
$$;
