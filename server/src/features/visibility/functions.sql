-- Who may see a person and who may see an ask. Feeds, details, votes, photos, sockets,
-- notifications and Pro requests all ask these functions.

-- Relationships

create function is_blocked(p_user_id uuid, p_other_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from blocks where blocker_id = p_user_id and blocked_id = p_other_id)
      or exists (select from blocks where blocker_id = p_other_id and blocked_id = p_user_id);
end $$;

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

create function has_voted(p_user_id uuid, p_ask_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from votes where ask_id = p_ask_id and voter_id = p_user_id);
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
declare
  person record;
begin
  select birth_date, time_zone into person from users where id = p_user_id and status = 'active';
  if not found then
    return null;
  end if;
  return case when is_teen(person.birth_date, person.time_zone) then 'teen' else 'adult' end;
end $$;

-- The person rule

create function is_person_visible(p_viewer_id uuid, p_person_id uuid) returns boolean
language plpgsql stable as $$
declare
  viewer_group text := get_active_age_group(p_viewer_id);
  person_group text := get_active_age_group(p_person_id);
begin
  if viewer_group is null or person_group is null or is_blocked(p_viewer_id, p_person_id) then
    return false;
  elsif person_group = 'adult' or viewer_group = 'teen' then
    return true;
  end if;
  -- An adult sees a teen only if they are connected, or the teen has sent them a friend request.
  return are_connected(p_viewer_id, p_person_id)
      or exists (select from friendships where user_a = p_person_id and user_b = p_viewer_id);
end $$;

-- The ask rule

-- Whether a circle's ask shows a cart photo whose uploader the viewer may not see, or whose cart
-- item they reported.
create function has_hidden_cart_photo(p_viewer_id uuid, p_ask asks) returns boolean
language plpgsql stable as $$
begin
  return exists (
    select from photos left join cart_items on cart_items.photo_id = photos.id
    where photos.id in (p_ask.photo_a_id, p_ask.photo_b_id)
      and photos.circle_id is not null
      and (
        not is_person_visible(p_viewer_id, photos.owner_id)
        or is_reported_by(p_viewer_id, 'cartItem', cart_items.id)));
end $$;

-- Whether the ask is addressed to the viewer, whatever its state.
create function is_in_ask_audience(p_viewer_id uuid, p_ask asks) returns boolean
language plpgsql stable as $$
declare
  viewer_group text := get_active_age_group(p_viewer_id);
  owner_group text := get_active_age_group(p_ask.owner_id);
  -- False for everyone once the owner of a teen's ask is 18, which closes it to all strangers.
  is_age_peer boolean :=
    viewer_group = owner_group and p_ask.is_posted_by_teen = (owner_group = 'teen');
begin
  if viewer_group is null or owner_group is null then
    return false;
  elsif p_viewer_id = p_ask.owner_id then
    return true;
  elsif is_blocked(p_viewer_id, p_ask.owner_id) or is_reported_by(p_viewer_id, 'ask', p_ask.id) then
    return false;
  elsif not is_age_peer and not are_connected(p_viewer_id, p_ask.owner_id) then
    return false;
  elsif p_ask.audience = 'everyone' then
    return true;
  elsif p_ask.audience = 'circle' then
    return is_circle_member(p_viewer_id, p_ask.circle_id)
      and not has_hidden_cart_photo(p_viewer_id, p_ask);
  elsif p_ask.audience = 'friends' and are_friends(p_viewer_id, p_ask.owner_id) then
    return true;
  elsif p_ask.audience = 'nearby' and viewer_group = 'adult' then
    -- A voter who moves to another city still learns the outcome.
    if (select city_id from users where id = p_viewer_id) = p_ask.city_id
      or has_voted(p_viewer_id, p_ask.id)
    then
      return true;
    end if;
  end if;
  return is_asked_pro(p_viewer_id, p_ask.id)
     and (is_age_peer or are_friends(p_viewer_id, p_ask.owner_id));
end $$;

-- 'split': the viewer sees the ask and its counts.
-- 'ask':   the viewer sees the ask without its counts.
-- 'ended': the viewer sees nothing, but a late vote is told that the ask ended.
-- 'none':  the ask does not exist for the viewer.
create function get_ask_access(p_viewer_id uuid, p_ask asks) returns text
language plpgsql stable as $$
begin
  if p_ask.deleted_at is not null or not is_in_ask_audience(p_viewer_id, p_ask) then
    return 'none';
  elsif p_viewer_id = p_ask.owner_id then
    return 'split';
  elsif p_ask.state in ('pending', 'removed') or p_ask.live_at is null then
    return 'none';
  elsif has_voted(p_viewer_id, p_ask.id) then
    return 'split';
  elsif get_current_state(p_ask.state, p_ask.ends_at) = 'live' then
    return 'ask';
  elsif are_connected(p_viewer_id, p_ask.owner_id) or is_asked_pro(p_viewer_id, p_ask.id) then
    return 'split';
  end if;
  return 'ended';
end $$;

create function get_ask_access_by_id(p_viewer_id uuid, p_ask_id uuid) returns text
language plpgsql stable as $$
declare
  ask asks;
begin
  select * into ask from asks where id = p_ask_id;
  return get_ask_access(p_viewer_id, ask);
end $$;

create function is_ask_visible(p_viewer_id uuid, p_ask_id uuid) returns boolean
language sql stable
return get_ask_access_by_id(p_viewer_id, p_ask_id) in ('ask', 'split');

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
