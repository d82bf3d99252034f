-- For a photo that the automatic screen was unsure of, or failed on.
create function refer_photo_to_moderators(p_photo_id uuid) returns void language sql as $$
  update photos set is_referred = true where id = p_photo_id and state = 'pending' and not is_referred;
$$;

create function review_photo(p_photo_id uuid, p_action text, p_reason_code text, p_note text)
returns void language plpgsql security definer set search_path from current as $$
declare
  verdict text := case p_action when 'approve' then 'approved' else 'rejected' end;
  photo photos;
begin
  perform require_moderator();
  select * into photo from photos where id = p_photo_id and state <> 'uploading' for no key update;

  if not found then
    perform raise_refusal('not_found');
  elsif resolve_photo(photo.id, verdict, p_reason_code) then
    perform log_moderation_action(p_action, 'photo', photo.id, photo.owner_id, p_reason_code, p_note);
  elsif not has_logged_action(photo.id, p_action) then
    perform raise_refusal('already_reviewed');
  end if;
end $$;

-- The triggers on `photos` then remove every ask and cart item that shows one of them.
create function reject_photos(p_photo_ids uuid[], p_reason_code text) returns void
language sql as $$
  update photos set state = 'rejected', rejection_reason = p_reason_code
  where id = any (p_photo_ids) and state <> 'rejected';
$$;

-- Only the moderator who approved a photo can take that back, so nobody undoes a colleague.
create function withdraw_photo_approval(p_photo_id uuid, p_reason_code text, p_note text)
returns void language plpgsql security definer set search_path from current as $$
declare
  photo photos;
begin
  perform require_moderator();
  select * into photo from photos where id = p_photo_id for no key update;

  if not found or not has_logged_action(photo.id, 'approve') then
    perform raise_refusal('not_found');
  elsif photo.state = 'approved' then
    perform reject_photos(array[photo.id], p_reason_code);
    perform log_moderation_action('remove', 'photo', photo.id, photo.owner_id, p_reason_code, p_note);
  end if;
end $$;
