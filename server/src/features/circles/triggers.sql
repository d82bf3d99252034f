create function publish_membership_change() returns trigger language plpgsql as $$
declare
  user_topic text := 'user_' || coalesce(new.user_id, old.user_id);
begin
  perform publish_to_members(coalesce(new.circle_id, old.circle_id));
  perform publish_change(user_topic, 'circles');
  return null;
end $$;

create trigger publish_change after insert or delete on circle_members
for each row execute function publish_membership_change();

create trigger publish_change after insert or delete on circle_invites
for each row execute function publish_membership_change();

create function delete_invite_notification() returns trigger language plpgsql as $$
begin
  delete from notifications
  where user_id = old.user_id and circle_id = old.circle_id and type = 'circle_invite';
  perform publish_change('user_' || old.user_id, 'notifications');
  return null;
end $$;

create trigger delete_notification after delete on circle_invites
for each row execute function delete_invite_notification();

create function prepare_circle_deletion() returns trigger language plpgsql as $$
begin
  perform close_circle_asks(old.id);
  delete from notifications where circle_id = old.id and is_circle_activity(type);
  insert into deleted_circles values (old.id);
  perform queue_purge();
  return old;
end $$;

create trigger prepare_deletion before delete on circles
for each row execute function prepare_circle_deletion();

-- An invitation lasts only as long as the friendship that allowed it.
create function delete_invites_between_users() returns trigger language plpgsql
security definer set search_path from current as $$
begin
  delete from circle_invites
  where (invited_by, user_id) in ((old.user_a, old.user_b), (old.user_b, old.user_a));
  return null;
end $$;

create trigger delete_circle_invites after delete on friendships
for each row execute function delete_invites_between_users();

create function list_joined_or_invited_circle_ids(p_user_id uuid) returns uuid[] language sql stable
return array(
  select circle_id from circle_members where user_id = p_user_id
  union
  select circle_id from circle_invites where user_id = p_user_id
  order by circle_id);

create function remove_deleted_user_from_circles() returns trigger language plpgsql
security definer set search_path from current as $$
declare
  circle_ids uuid[] := list_joined_or_invited_circle_ids(new.id);
begin
  perform lock_circle(circle_id) from unnest(circle_ids) circle_id;
  perform end_membership(circle_id, new.id) from unnest(circle_ids) circle_id;
  delete from poll_votes where user_id = new.id;
  return null;
end $$;

create trigger leave_circles after update of status on users
for each row when (new.status = 'deleted' and old.status <> 'deleted')
execute function remove_deleted_user_from_circles();

create function publish_circle_ask() returns trigger language plpgsql as $$
begin
  perform publish_change('circle_' || new.circle_id, 'circleAsks', new.circle_id);
  if old.state = 'pending' and new.state = 'live' then
    perform notify_circle(new.circle_id, 'circle_ask', new.owner_id, new.id);
  end if;
  return null;
end $$;

create trigger publish_to_circle after insert or update of state on asks
for each row when (new.circle_id is not null)
execute function publish_circle_ask();
