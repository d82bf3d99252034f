-- Open sockets follow every change to what the visibility rules read.

-- The trigger's arguments name the columns that hold the affected users' ids.
create function recheck_affected_users() returns trigger language plpgsql
security definer set search_path from current as $$
declare
  changed_row jsonb := coalesce(to_jsonb(new), to_jsonb(old));
begin
  perform recheck_user_sockets((changed_row ->> column_name)::uuid)
  from unnest(tg_argv) column_name;
  return null;
end $$;

create trigger access_changed after delete on sessions
for each row execute function recheck_affected_users('account_id');

create trigger access_changed after update of is_moderator on accounts
for each row execute function recheck_affected_users('id');

create trigger access_changed after update of status, city_id on users
for each row when ((old.status, old.city_id) is distinct from (new.status, new.city_id))
execute function recheck_affected_users('id');

create trigger access_changed after insert or delete on blocks
for each row execute function recheck_affected_users('blocker_id', 'blocked_id');

create trigger access_changed after insert or update of state or delete on friendships
for each row execute function recheck_affected_users('user_a', 'user_b');

-- The remaining members lose a connection too: to the leaver, and so to some of their asks.
create function recheck_circle_members() returns trigger language plpgsql
security definer set search_path from current as $$
begin
  perform recheck_user_sockets(old.user_id);
  perform recheck_user_sockets(user_id) from circle_members where circle_id = old.circle_id;
  return null;
end $$;

create trigger access_gained after insert on circle_members
for each row execute function recheck_affected_users('user_id');

create trigger access_lost after delete on circle_members
for each row execute function recheck_circle_members();

create trigger access_changed after update of state on pro_requests
for each row when (new.state in ('expired', 'refunded'))
execute function recheck_affected_users('pro_id');

-- Others lose or regain a suspended or deleted user: their friends, their circles' members, and
-- whoever is watching one of their asks.
create function recheck_viewers_of_user() returns trigger language plpgsql
security definer set search_path from current as $$
begin
  perform recheck_user_sockets(viewer_id)
  from (select list_friend_ids(new.id) union select list_circle_peer_ids(new.id)) viewer (viewer_id);

  perform recheck_topic_sockets('ask_' || id), recheck_topic_sockets('tally_' || id)
  from asks where owner_id = new.id and state in ('live', 'closed', 'decided');
  return null;
end $$;

create trigger access_changed_for_viewers after update of status on users
for each row when (old.status <> new.status) execute function recheck_viewers_of_user();
