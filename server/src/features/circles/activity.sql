-- What members are told about a circle, by socket and by notification.

-- Tells members and invitees to read their circles again.
create function publish_to_members(p_circle_id uuid) returns void language plpgsql as $$
begin
  perform publish_change('user_' || user_id, 'circles')
  from (
    select user_id from circle_members where circle_id = p_circle_id
    union all
    select user_id from circle_invites where circle_id = p_circle_id) recipients;
end $$;

create function is_circle_activity(p_notification_type text) returns boolean
language sql immutable
return starts_with(p_notification_type, 'circle_');

-- The other members who have not muted the circle and may see `p_actor_id`.
create function list_circle_recipients(p_circle_id uuid, p_actor_id uuid) returns uuid[]
language plpgsql stable as $$
begin
  return array(
    select user_id from circle_members
    where circle_id = p_circle_id and user_id <> p_actor_id and not is_muted
      and is_person_visible(user_id, p_actor_id));
end $$;

create function list_teens_with_adult_strangers(p_circle_id uuid) returns setof uuid
language sql stable as $$
  select user_id from circle_members
  where circle_id = p_circle_id and has_adult_strangers(user_id, p_circle_id);
$$;

create function notify_circle(
  p_circle_id uuid, p_type text, p_actor_id uuid, p_ask_id uuid default null
) returns void language sql as $$
  select notify_users(
    list_circle_recipients(p_circle_id, p_actor_id), p_type, p_actor_id, p_ask_id, p_circle_id);
$$;
