-- Whatever may leave a photo unused sets `photos.purge_after`, so the purge never scans all photos.

create function start_photo_retention() returns trigger language plpgsql as $$
begin
  new.purge_after := now() + make_interval(days => get_limit('unusedPhotoRetentionDays'));
  return new;
end $$;

create trigger retain_upload before insert on photos
for each row execute function start_photo_retention();

create trigger retain_rejected before update of state on photos
for each row when (new.state = 'rejected' and old.state <> 'rejected' and new.owner_id is not null)
execute function start_photo_retention();

create function release_cart_photo() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  update photos set purge_after = now() where id = old.photo_id;
  return null;
end $$;

create trigger release_photo after delete on cart_items
for each row execute function release_cart_photo();

-- Queued in the transaction that deletes the row, so a failing photo store never orphans a file.
create function queue_photo_file_deletions() returns trigger language plpgsql as $$
begin
  insert into photo_file_deletions select id from deleted_photos on conflict do nothing;
  return null;
end $$;

create trigger queue_file_deletions after delete on photos referencing old table as deleted_photos
for each statement execute function queue_photo_file_deletions();

-- A repeated upload has the same photo id, and stores its files again.
create function cancel_photo_file_deletion() returns trigger language plpgsql as $$
begin
  delete from photo_file_deletions where photo_id = new.id;
  return null;
end $$;

create trigger cancel_file_deletion after insert on photos
for each row execute function cancel_photo_file_deletion();
