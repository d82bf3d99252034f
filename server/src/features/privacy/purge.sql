-- The steps of the `purge_deleted_data` job. Each call is one short transaction.

-- The queue runs these one at a time. A job key's row lock could deadlock with the caller's later locks.
create function queue_purge() returns void language plpgsql as $$
begin
  perform graphile_worker.add_job('purge_deleted_data', queue_name => 'purge_deleted_data');
end $$;

-- Runs of the job can overlap, and their steps lock the same rows in different orders.
create function lock_purge_step() returns void language sql as $$
  select pg_advisory_xact_lock(hashtext('purge_deleted_data'));
$$;

-- Deletes one slice of a deleted circle's messages. Returns the number of circles that it found, 0 or 1.
create function purge_circle_messages() returns integer language plpgsql as $$
declare
  slice_size constant integer := 2000;
  deleted_circle_id uuid;
begin
  perform lock_purge_step();
  select id into deleted_circle_id from deleted_circles limit 1;
  if not found then
    return 0;
  end if;

  -- Newest first, so that no reply is rewritten for the loss of its quote.
  delete from messages where id = any (array(
    select id from messages where circle_id = deleted_circle_id order by position desc limit slice_size));
  if not found then
    delete from deleted_circles where id = deleted_circle_id;
  end if;
  return 1;
end $$;

-- Deletes one slice of the user's votes, which lowers the counts. Returns how many.
create function purge_votes_of_user(p_user_id uuid) returns integer language plpgsql as $$
declare
  slice_size constant integer := 250;
  ask_ids uuid[] := array(select ask_id from votes where voter_id = p_user_id limit slice_size);
begin
  perform lock_purge_step();
  perform from asks where id = any (ask_ids) order by id for no key update;
  delete from votes where voter_id = p_user_id and ask_id = any (ask_ids);
  return cardinality(ask_ids);
end $$;

-- One slice of the deleted asks whose voters have all been paid. Unless it goes with an account, an
-- ask stays for an hour, so that a repeat of the request that made or deleted it finds its row.
create function list_purgeable_ask_ids() returns uuid[] language plpgsql stable as $$
declare
  slice_size constant integer := 100;
begin
  return array(
    select id
    from (
      select id from asks where deleted_at <= now() - interval '1 hour'
      union all
      select ask_id from users, list_dependent_ask_ids(users.id) ask_id where status = 'deleted'
    ) deleted_ask
    where not exists (select from settlements where ask_id = deleted_ask.id)
    limit slice_size);
end $$;

-- Does the bulk of the cascade ahead of `purge_asks`, which then holds its locks only briefly.
-- The voters' points and accuracy are in their ledgers and balances, which stay as they are.
create function detach_asks(p_ask_ids uuid[]) returns void language sql as $$
  select lock_purge_step();
  update notifications set ask_id = null where ask_id = any (p_ask_ids);
  delete from votes where ask_id = any (p_ask_ids);
$$;

create function purge_asks(p_ask_ids uuid[]) returns void language sql as $$
  select lock_purge_step();
  update photos set purge_after = now()
  where id in (select unnest(array[photo_a_id, photo_b_id]) from asks where id = any (p_ask_ids));

  select from asks where id = any (p_ask_ids) order by id for update;
  delete from asks where id = any (p_ask_ids);
$$;

-- Deletes a deleted user's remaining rows by cascade, unless one of their asks is still settling.
create function purge_account(p_user_id uuid) returns void language plpgsql as $$
begin
  perform lock_purge_step();
  -- Waits for any request that was authenticated before the deletion and is still inserting rows.
  perform from users where id = p_user_id and status = 'deleted' for update;
  if not found or exists (select from list_dependent_ask_ids(p_user_id)) then
    return;
  end if;

  -- Such a request may have created a circle, or have paid for this user's verdict.
  perform end_membership(id, p_user_id) from circles where owner_id = p_user_id order by id;
  perform refund_pro_requests(
    array(select id from pro_requests where pro_id = p_user_id and state = 'open'));

  -- An upload in progress gets an hour, or it could store its files after they were deleted.
  update photos set
    owner_id = null,
    purge_after = case state when 'uploading' then created_at + interval '1 hour' else now() end
  where owner_id = p_user_id;

  delete from accounts where id = p_user_id;
end $$;

-- Checks one slice of the photos that are due, and deletes the unused ones. Returns the slice's size.
create function purge_unused_photos() returns integer language plpgsql as $$
declare
  slice_size constant integer := 250;
  photo_ids uuid[];
  rejected_ids uuid[];
begin
  perform lock_purge_step();
  -- `lock_usable_photo` conflicts with this lock, so no photo is posted while it is being deleted.
  photo_ids := array(
    select id from photos where purge_after <= now() and not is_photo_held(id)
    limit slice_size for update skip locked);
  rejected_ids := array(select id from photos where id = any (photo_ids) and state = 'rejected');

  -- A rejected photo takes its removed asks along, and is due again once they are purged.
  update asks set deleted_at = now()
  where (photo_a_id = any (rejected_ids) or photo_b_id = any (rejected_ids)) and deleted_at is null;
  delete from cart_items where photo_id = any (rejected_ids);

  delete from photos
  where id = any (photo_ids)
    and not exists (select from asks where photo_a_id = photos.id)
    and not exists (select from asks where photo_b_id = photos.id)
    and not exists (select from cart_items where photo_id = photos.id);
  update photos set purge_after = null where id = any (photo_ids);
  return cardinality(photo_ids);
end $$;

-- True for a photo of the request's user that nothing shows, and that only a case keeps.
create function is_own_photo_evidence_only(p_photo_id uuid) returns boolean
language plpgsql stable security definer set search_path from current as $$
begin
  return exists (select from photos where id = p_photo_id and owner_id = current_user_id())
    and exists (select from case_evidence where photo_ids @> array[p_photo_id])
    and not exists (select from asks where photo_a_id = p_photo_id or photo_b_id = p_photo_id)
    and not exists (select from cart_items where photo_id = p_photo_id);
end $$;
