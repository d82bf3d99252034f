-- The moderator role, the log, and the signal that keeps consoles live.

create function is_active_moderator(p_account_id uuid) returns boolean
language plpgsql stable as $$
begin
  return exists (select from accounts where id = p_account_id and is_moderator)
     and not exists (select from users where id = p_account_id and status <> 'active');
end $$;

create function is_moderator() returns boolean
language sql stable security definer set search_path from current
return is_active_moderator(current_user_id());

create function require_moderator() returns void language plpgsql as $$
begin
  if not is_moderator() then
    perform raise_refusal('moderator_required');
  end if;
end $$;

-- The username. Without a user, part of the contact: never enough to write or call.
create function get_moderator_name(p_account_id uuid) returns text language sql stable as $$
  select coalesce(
    '@' || username,
    case when contact like '%@%' then split_part(contact, '@', 1) else '…' || right(contact, 4) end)
  from accounts left join users using (id) where id = p_account_id;
$$;

create function log_moderation_action(
  p_action text, p_target_type text, p_item_id uuid, p_user_id uuid, p_reason_code text,
  p_note text, p_id uuid default gen_random_uuid()
) returns void language sql as $$
  insert into moderation_actions (
    id, moderator_id, moderator_name, action, target_type, item_id, user_id, reason_code, note)
  values (
    p_id, current_user_id(), get_moderator_name(current_user_id()), p_action, p_target_type,
    p_item_id, p_user_id,
    case when p_action in ('remove', 'uphold', 'suspend') then p_reason_code end,
    nullif(p_note, ''));
$$;

-- Whether the request's moderator has already taken `p_action` on the item.
create function has_logged_action(p_item_id uuid, p_action text) returns boolean
language sql stable
return exists (
  select from moderation_actions
  where item_id = p_item_id and action = p_action and moderator_id = current_user_id());

create function publish_queue_change() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform publish_change('moderation', 'moderationQueue');
  return null;
end $$;

create trigger publish_to_moderators after update of state, circle_id, is_referred or delete on photos
for each row execute function publish_queue_change();

create trigger publish_pending_to_moderators after insert on asks
for each row execute function publish_queue_change();

create trigger publish_to_moderators after update of state on asks
for each row when (old.state = 'pending') execute function publish_queue_change();

create trigger publish_to_moderators after insert or update of note on reports
for each row execute function publish_queue_change();

create trigger publish_to_moderators after insert on moderation_actions
for each row execute function publish_queue_change();

create trigger publish_to_moderators after insert or update or delete on moderation_claims
for each row execute function publish_queue_change();
