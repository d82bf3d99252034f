-- Returns false for a repeat of an upload that has already finished.
create function begin_photo_upload(p_photo_id uuid, p_width integer, p_height integer)
returns boolean language sql security definer set search_path from current as $$
  insert into photos (id, owner_id, width, height)
  values (p_photo_id, current_user_id(), p_width, p_height)
  on conflict (id) do nothing;

  select exists (
    select from photos
    where id = p_photo_id and owner_id = current_user_id() and state = 'uploading');
$$;

create function finish_photo_upload(p_photo_id uuid) returns void
language sql security definer set search_path from current as $$
  with finished_photos as (
    update photos set state = 'pending'
    where id = p_photo_id and owner_id = current_user_id() and state = 'uploading'
    returning id)
  select graphile_worker.add_job(
    'screen_photo', json_build_object('photoId', id), max_attempts => 5, priority => -1)
  from finished_photos;
$$;

-- Records the verdict on a pending photo. Returns false if another verdict came first.
create function resolve_photo(p_photo_id uuid, p_state text, p_rejection_reason text)
returns boolean language plpgsql as $$
begin
  update photos
  set state = p_state, rejection_reason = case when p_state = 'rejected' then p_rejection_reason end
  where id = p_photo_id and state = 'pending';
  return found;
end $$;

-- The photo, if the request's user may post it to `p_circle_id` (null for no circle). The lock
-- makes a concurrent verdict wait, so that its triggers see whatever the caller posts.
create function lock_usable_photo(p_photo_id uuid, p_circle_id uuid) returns photos
language plpgsql as $$
declare
  photo photos;
begin
  select * into photo from photos
  where id = p_photo_id
    and state <> 'uploading'
    and (circle_id is null or circle_id = p_circle_id)
    and (
      owner_id = current_user_id()
      or (circle_id = p_circle_id and state = 'approved' and can_view_person(owner_id)))
  for share;

  if not found then
    perform raise_refusal('photo_not_found');
  end if;
  return photo;
end $$;
