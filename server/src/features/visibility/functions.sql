-- The parts of the rules in rules.sql, and the functions that apply those rules.

-- Relationships

-- Those whom the user blocked, and those who blocked the user.
create function list_blocked_ids(p_user_id uuid) returns setof uuid language sql stable as $$
  select blocked_id from blocks where blocker_id = p_user_id
  union all
  select blocker_id from blocks where blocked_id = p_user_id;
$$;

create function list_friend_ids(p_user_id uuid) returns setof uuid language sql stable as $$
  select user_b from friendships where user_a = p_user_id and state = 'accepted'
  union all
  select user_a from friendships where user_b = p_user_id and state = 'accepted';
$$;

create function are_friends(p_user_id uuid, p_other_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from list_friend_ids(p_user_id) friend_id where friend_id = p_other_id);
end $$;

create function has_requested_friendship(p_user_id uuid, p_other_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from friendships where user_a = p_user_id and user_b = p_other_id);
end $$;

create function is_circle_member(p_user_id uuid, p_circle_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from circle_members where circle_id = p_circle_id and user_id = p_user_id);
end $$;

-- Members of the user's circles, once per shared circle.
create function list_circle_peer_ids(p_user_id uuid) returns setof uuid language sql stable as $$
  select peer.user_id
  from circle_members own join circle_members peer using (circle_id)
  where own.user_id = p_user_id;
$$;

-- Friends, or members of one circle. Everyone else is a stranger.
create function are_connected(p_user_id uuid, p_other_id uuid) returns boolean
language plpgsql stable as $$
begin
  return are_friends(p_user_id, p_other_id)
      or exists (select from list_circle_peer_ids(p_user_id) peer_id where peer_id = p_other_id);
end $$;

-- An id can occur more than once. PL/pgSQL keeps its plan apart from the caller's.
create function list_connected_ids(p_user_id uuid) returns setof uuid language plpgsql stable as $$
begin
  return query
    select * from list_friend_ids(p_user_id) union all select * from list_circle_peer_ids(p_user_id);
end $$;

create function list_voter_ids(p_ask_id uuid) returns setof uuid language sql stable as $$
  select voter_id from votes where ask_id = p_ask_id;
$$;

create function has_voted(p_user_id uuid, p_ask_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from list_voter_ids(p_ask_id) voter_id where voter_id = p_user_id);
end $$;

create function is_asked_pro(p_user_id uuid, p_ask_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from pro_requests
    where ask_id = p_ask_id and pro_id = p_user_id and state in ('open', 'answered'));
end $$;

-- 'teen' or 'adult', or null for a user who is suspended, deleted or unknown.
create function get_active_age_group(p_user_id uuid) returns text
language plpgsql stable as $$
begin
  return (select case when is_teen then 'teen' else 'adult' end from active_users where id = p_user_id);
end $$;

-- Whether either photo is a cart's whose uploader the viewer may not see, or whose item they reported.
create function has_hidden_cart_photo(p_viewer_id uuid, p_photo_a_id uuid, p_photo_b_id uuid)
returns boolean language plpgsql stable as $$
begin
  return exists (
    select from photos left join cart_items on cart_items.photo_id = photos.id
    where photos.id in (p_photo_a_id, p_photo_b_id)
      and photos.circle_id is not null
      and (
        not is_person_visible(p_viewer_id, photos.owner_id)
        or is_reported_by(p_viewer_id, 'cartItem', cart_items.id)));
end $$;

-- The rules for one viewer and one subject

create function is_person_visible(p_viewer_id uuid, p_person_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from visible_people where viewer_id = p_viewer_id and person_id = p_person_id);
end $$;

create function is_in_ask_audience(p_viewer_id uuid, p_ask_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from addressed_asks where viewer_id = p_viewer_id and id = p_ask_id);
end $$;

create function get_ask_access(p_viewer_id uuid, p_ask_id uuid) returns text
language plpgsql stable as $$
begin
  return coalesce(
    (select access from asks_with_access where viewer_id = p_viewer_id and id = p_ask_id), 'none');
end $$;

create function is_ask_visible(p_viewer_id uuid, p_ask_id uuid) returns boolean
language sql stable
return get_ask_access(p_viewer_id, p_ask_id) in ('ask', 'split');

-- The same rules for the request's own user, as policies call them

create function can_view_person(p_person_id uuid) returns boolean
language sql stable security definer set search_path from current
return is_person_visible(current_user_id(), p_person_id);

create function can_view_ask(p_ask_id uuid) returns boolean
language sql stable security definer set search_path from current
return is_ask_visible(current_user_id(), p_ask_id);

create function can_view_circle(p_circle_id uuid) returns boolean
language sql stable security definer set search_path from current
return get_active_age_group(current_user_id()) is not null
   and is_circle_member(current_user_id(), p_circle_id);
