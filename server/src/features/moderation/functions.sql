create function is_moderator() returns boolean
language sql stable security definer set search_path from current
return exists (select from accounts where id = current_user_id() and is_moderator);

create function review_photo(p_photo_id uuid, p_action text, p_reason_code text) returns void
language plpgsql security definer set search_path from current as $$
declare
  photo_state text := case p_action when 'approve' then 'approved' else 'rejected' end;
begin
  if not is_moderator() then
    perform raise_refusal('moderator_required');
  elsif not resolve_photo(p_photo_id, photo_state, p_reason_code) then
    perform raise_refusal('already_reviewed');
  end if;
end $$;
