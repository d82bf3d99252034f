create function block_user(p_user_id uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  if p_user_id = current_user_id() then
    perform raise_refusal('forbidden');
  end if;

  perform lock_relationships(current_user_id(), p_user_id);
  -- Someone who blocked first can be blocked back, or they could unblock, write and block again.
  if not can_view_person(p_user_id)
    and p_user_id not in (select * from list_blocked_ids(current_user_id()))
  then
    perform raise_refusal('not_found');
  end if;

  insert into blocks (blocker_id, blocked_id) values (current_user_id(), p_user_id)
  on conflict do nothing;
  perform delete_friendship(current_user_id(), p_user_id);
  -- `access.changed` makes the blocker's phones read everything again except their feeds.
  perform publish_change('user_' || current_user_id(), 'feed');
end $$;

create function unblock_user(p_user_id uuid) returns void
language sql security definer set search_path from current as $$
  delete from blocks where blocker_id = current_user_id() and blocked_id = p_user_id;
$$;

create function list_blocked_users()
returns table (id uuid, display_name text, username text, "position" bigint)
language sql stable security definer set search_path from current as $$
  select users.id, display_name, username, blocks.position
  from blocks join users on users.id = blocked_id
  where blocker_id = current_user_id() and status <> 'deleted';
$$;
