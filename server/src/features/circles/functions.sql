-- Every change to a circle's members, chat or cart first locks the circle's row.
-- Lock order: the user, then circles by id, then asks by id.

create function require_circle_member(p_circle_id uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  if not can_view_circle(p_circle_id) then
    perform raise_refusal('not_found');
  end if;
end $$;

-- The rule for a message, a poll and a cart item. `p_target_type` is its type in a report.
create function list_circle_content_viewer_ids(
  p_circle_id uuid, p_author_id uuid, p_target_type text, p_id uuid
) returns setof uuid language sql stable as $$
  select viewer_id from circle_members join visible_people on viewer_id = user_id
  where circle_id = p_circle_id and person_id = p_author_id
    and not exists (select from list_reported_ids(viewer_id, p_target_type) id where id = p_id);
$$;

create function can_view_circle_content(
  p_circle_id uuid, p_author_id uuid, p_target_type text, p_id uuid
) returns boolean language plpgsql stable security definer set search_path from current as $$
begin
  return exists (
    select from list_circle_content_viewer_ids(p_circle_id, p_author_id, p_target_type, p_id) viewer_id
    where viewer_id = current_user_id());
end $$;

create function lock_circle(p_circle_id uuid) returns circles language sql as $$
  select * from circles where id = p_circle_id for no key update;
$$;

-- Locks a circle of the request's user. The check follows the lock, so it sees a concurrent removal.
create function lock_joined_circle(p_circle_id uuid) returns circles language plpgsql as $$
declare
  locked_circle circles := lock_circle(p_circle_id);
begin
  perform require_circle_member(p_circle_id);
  return locked_circle;
end $$;

create function lock_owned_circle(p_circle_id uuid) returns void language plpgsql as $$
begin
  if (lock_joined_circle(p_circle_id)).owner_id <> current_user_id() then
    perform raise_refusal('not_circle_owner');
  end if;
end $$;

-- Orders a new membership against the user's other new memberships and their account's deletion.
create function lock_joining_user() returns void language plpgsql as $$
begin
  perform from users where id = current_user_id() and status = 'active' for no key update;
  if not found then
    perform raise_refusal('forbidden');
  end if;
end $$;

create function add_own_membership(p_circle_id uuid, p_role text) returns void
language plpgsql as $$
begin
  if (select count(*) from circle_members where user_id = current_user_id())
    >= get_limit('circlesPerUser')
  then
    perform raise_refusal('too_many_circles');
  end if;
  insert into circle_members (circle_id, user_id, role, joined_at)
  values (p_circle_id, current_user_id(), p_role, clock_timestamp());
end $$;

create function count_circle_members(p_circle_id uuid) returns integer language sql stable
return (select count(*) from circle_members where circle_id = p_circle_id);

create function count_circle_invites(p_circle_id uuid) returns integer language sql stable
return (select count(*) from circle_invites where circle_id = p_circle_id);

-- Whether `p_user_id` is a teen, and the circle has an adult member who is not their friend.
create function has_adult_strangers(p_user_id uuid, p_circle_id uuid) returns boolean
language plpgsql stable as $$
begin
  return get_active_age_group(p_user_id) = 'teen' and exists (
    select from circle_members
    where circle_id = p_circle_id
      and get_active_age_group(user_id) = 'adult'
      and not are_friends(p_user_id, user_id));
end $$;

-- The true counts, which include people whom the request's user may not see.
create function get_circle_statistics(p_circle_id uuid)
returns table (member_count integer, invitation_count integer, has_adult_strangers boolean)
language sql stable rows 1 security definer set search_path from current as $$
  select
    count_circle_members(p_circle_id), count_circle_invites(p_circle_id),
    has_adult_strangers(current_user_id(), p_circle_id)
  where can_view_circle(p_circle_id) or is_invited(p_circle_id);
$$;

create function is_invited(p_circle_id uuid) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return exists (
    select from circle_invites
    where circle_id = p_circle_id and user_id = current_user_id() and can_view_person(invited_by));
end $$;

create function create_circle(p_id uuid, p_name text) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform lock_joining_user();
  insert into circles (id, owner_id, name) values (p_id, current_user_id(), p_name)
  on conflict (id) do nothing;

  -- A circle with a deleted one's id would show the messages that are not purged yet.
  if exists (select from deleted_circles where id = p_id) then
    perform raise_refusal('id_in_use');
  elsif found then
    perform add_own_membership(p_id, 'owner');
  elsif not exists (select from circles where id = p_id and owner_id = current_user_id()) then
    perform raise_refusal('id_in_use');
  end if;
end $$;

create function rename_circle(p_circle_id uuid, p_name text) returns void
language sql security definer set search_path from current as $$
  select lock_owned_circle(p_circle_id);
  update circles set name = p_name where id = p_circle_id;
  select publish_to_members(p_circle_id);
$$;

create function mute_circle(p_circle_id uuid, p_is_muted boolean) returns void
language sql security definer set search_path from current as $$
  update circle_members set is_muted = p_is_muted
  where circle_id = p_circle_id and user_id = current_user_id();

  select publish_change('user_' || current_user_id(), 'circles');
$$;

create function invite_member(p_circle_id uuid, p_user_id uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform lock_owned_circle(p_circle_id);
  -- A concurrent end of the friendship waits, so that its trigger sees this invitation.
  perform from friendships
  where (user_a, user_b) in ((current_user_id(), p_user_id), (p_user_id, current_user_id()))
  for share;

  if not can_view_person(p_user_id) then
    perform raise_refusal('not_found');
  elsif is_circle_member(p_user_id, p_circle_id)
    or exists (select from circle_invites where circle_id = p_circle_id and user_id = p_user_id)
  then
    return;
  elsif count_circle_members(p_circle_id) + count_circle_invites(p_circle_id)
    >= get_limit('circleMembers')
  then
    perform raise_refusal('circle_full');
  elsif not are_friends(current_user_id(), p_user_id) then
    perform raise_refusal('invitee_not_friend');
  end if;

  insert into circle_invites (circle_id, user_id, invited_by)
  values (p_circle_id, p_user_id, current_user_id());

  perform notify_users(
    array[p_user_id], 'circle_invite', current_user_id(), p_circle_id => p_circle_id,
    p_data => jsonb_build_object('hasAdultStrangers', has_adult_strangers(p_user_id, p_circle_id)));
end $$;

create function join_circle(p_circle_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  circle_owner_id uuid;
  warned_teen_ids uuid[];
begin
  perform lock_joining_user();
  circle_owner_id := (lock_circle(p_circle_id)).owner_id;
  if can_view_circle(p_circle_id) then
    return;
  end if;

  delete from circle_invites
  where circle_id = p_circle_id and user_id = current_user_id() and is_invited(p_circle_id);
  if not found then
    perform raise_refusal('not_found');
  end if;

  warned_teen_ids := array(select list_teens_with_adult_strangers(p_circle_id)) || current_user_id();
  perform add_own_membership(p_circle_id, 'member');
  -- A teen who joined before the first adult stranger had no warning on their invitation.
  perform notify_users(
    array(select list_teens_with_adult_strangers(p_circle_id) except select unnest(warned_teen_ids)),
    'circle_adult_strangers', p_circle_id => p_circle_id);

  if circle_owner_id = any (list_circle_recipients(p_circle_id, current_user_id())) then
    perform notify_users(
      array[circle_owner_id], 'circle_join', current_user_id(), p_circle_id => p_circle_id);
  end if;
end $$;

create function decline_circle_invite(p_circle_id uuid) returns void
language sql security definer set search_path from current as $$
  delete from circle_invites where circle_id = p_circle_id and user_id = current_user_id();
$$;

-- Closes the circle's open asks: those of `p_owner_id`, or all where it is null.
create function close_circle_asks(p_circle_id uuid, p_owner_id uuid default null) returns void
language plpgsql as $$
declare
  ask asks;
begin
  for ask in
    select * from asks
    where circle_id = p_circle_id
      and state in ('pending', 'live')
      and owner_id = coalesce(p_owner_id, owner_id)
    order by id
    for no key update
  loop
    update asks
    set state = 'closed', ends_at = case when state = 'live' then least(ends_at, now()) end
    where id = ask.id;
    if ask.owner_id is distinct from current_user_id() then
      perform notify_users(array[ask.owner_id], 'ask_closed', p_ask_id => ask.id);
    end if;
  end loop;
end $$;

-- The caller holds the circle's lock.
create function drop_circle(p_circle_id uuid) returns void language plpgsql as $$
begin
  -- The delete clears these asks' `circle_id` in no fixed order, so they are locked by id first.
  perform from asks where circle_id = p_circle_id order by id for no key update;
  delete from circles where id = p_circle_id;
end $$;

create function delete_circle(p_circle_id uuid) returns void
language sql security definer set search_path from current as $$
  select lock_owned_circle(p_circle_id);
  select drop_circle(p_circle_id);
$$;

-- Makes the longest-standing member the owner, or deletes a circle that has no members.
-- A suspended member cannot manage a circle, so they come last.
create function transfer_circle_ownership(p_circle_id uuid) returns void language plpgsql as $$
declare
  successor_id uuid;
begin
  select user_id into successor_id
  from circle_members join users on users.id = user_id
  where circle_id = p_circle_id
  order by status <> 'active', joined_at, user_id
  limit 1;

  if not found then
    perform drop_circle(p_circle_id);
    return;
  end if;
  update circles set owner_id = successor_id where id = p_circle_id;
  update circle_members set role = 'owner' where circle_id = p_circle_id and user_id = successor_id;
  perform notify_users(array[successor_id], 'circle_ownership', p_circle_id => p_circle_id);
end $$;

-- Ends the user's membership or invitation, if there is one.
create function end_membership(p_circle_id uuid, p_user_id uuid) returns void
language plpgsql as $$
declare
  circle_owner_id uuid := (lock_circle(p_circle_id)).owner_id;
begin
  -- An open ask would keep bringing the circle's votes and reasons to a former member.
  perform close_circle_asks(p_circle_id, p_user_id);
  delete from circle_invites where circle_id = p_circle_id and p_user_id in (user_id, invited_by);
  delete from circle_members where circle_id = p_circle_id and user_id = p_user_id;
  delete from notifications
  where circle_id = p_circle_id and user_id = p_user_id and is_circle_activity(type);

  if circle_owner_id = p_user_id then
    perform transfer_circle_ownership(p_circle_id);
  end if;
end $$;

create function leave_circle(p_circle_id uuid) returns void
language sql security definer set search_path from current as $$
  select end_membership(p_circle_id, current_user_id());
$$;

create function remove_member(p_circle_id uuid, p_user_id uuid) returns void
language sql security definer set search_path from current as $$
  select lock_owned_circle(p_circle_id);
  select end_membership(p_circle_id, p_user_id);
$$;

-- Without this, a member could block the owner to become impossible to remove.
create function remove_hidden_members(p_circle_id uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform lock_owned_circle(p_circle_id);
  perform end_membership(p_circle_id, user_id)
  from circle_members where circle_id = p_circle_id and not can_view_person(user_id);
end $$;
