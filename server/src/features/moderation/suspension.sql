-- Returns false where the user is already in that state, or deleted. The visibility rules and
-- the session check read `status`, so the change applies at once.
create function set_user_suspended(p_user_id uuid, p_is_suspended boolean, p_reason_code text)
returns boolean language plpgsql as $$
begin
  if p_is_suspended then
    update users set status = 'suspended', suspension_reason = p_reason_code
    where id = p_user_id and status = 'active';
  else
    update users set status = 'active', suspension_reason = null
    where id = p_user_id and status = 'suspended';
  end if;
  return found;
end $$;

-- `p_id` keeps a late repeat from reversing what another moderator did in between.
create function change_suspension(
  p_id uuid, p_user_id uuid, p_action text, p_reason_code text, p_note text
) returns void language plpgsql security definer set search_path from current as $$
begin
  perform require_moderator();
  perform from users where id = p_user_id and status <> 'deleted' for no key update;

  if not found then
    perform raise_refusal('not_found');
  elsif p_user_id = current_user_id() then
    perform raise_refusal('own_suspension');
  elsif exists (
    select from moderation_actions where id = p_id and user_id = p_user_id and action = p_action
  ) then
    return;
  elsif exists (select from moderation_actions where id = p_id) then
    perform raise_refusal('id_in_use');
  elsif not set_user_suspended(p_user_id, p_action = 'suspend', p_reason_code) then
    perform raise_refusal('already_reviewed');
  end if;

  perform log_moderation_action(p_action, 'user', null, p_user_id, p_reason_code, p_note, p_id);
  if p_action = 'unsuspend' then
    perform notify_users(array[p_user_id], 'account_restored');
  end if;
end $$;
