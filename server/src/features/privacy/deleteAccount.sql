-- The user's own asks, and other people's asks that were made from the user's cart photos.
-- An id can occur more than once.
create function list_dependent_ask_ids(p_user_id uuid) returns setof uuid
language sql stable as $$
  select id from asks where owner_id = p_user_id
  union all
  select asks.id
  from photos join asks on asks.photo_a_id = photos.id or asks.photo_b_id = photos.id
  where photos.owner_id = p_user_id and photos.circle_id is not null;
$$;

-- Hides the account, frees its contact and username, and queues the purge.
-- Circles, Pro requests and pushes follow `users.status` through triggers of their own.
create function delete_own_account() returns void
language plpgsql security definer set search_path from current as $$
declare
  own_id uuid := current_user_id();
  -- Not a valid contact or username, so nobody can sign in as it or look it up.
  placeholder text := 'deleted:' || own_id;
  own_contact_key text;
  previous_status text;
begin
  select contact_key into own_contact_key from accounts where id = own_id for no key update;
  select status into previous_status from users where id = own_id for no key update;
  delete from sign_in_codes where contact_key = own_contact_key;

  if previous_status is null then
    delete from accounts where id = own_id;
    return;
  elsif previous_status = 'suspended' then
    insert into refused_contacts (contact_key, error_code, expires_at)
    values (
      own_contact_key, 'suspended',
      now() + make_interval(days => get_limit('suspendedContactRetentionDays')))
    on conflict (contact_key) do update
      set error_code = excluded.error_code, expires_at = excluded.expires_at;
  end if;

  perform from circles where id = any (list_joined_or_invited_circle_ids(own_id))
  order by id for no key update;
  perform from asks where id in (select list_dependent_ask_ids(own_id))
  order by id for no key update;
  -- Without the ask's id, since a push about a deleted ask is not sent.
  perform notify_users(array[owner_id], 'ask_removed', p_data => '{"reasonCode": "deletedCartPhoto"}')
  from asks
  where id in (select list_dependent_ask_ids(own_id)) and owner_id <> own_id and state <> 'removed';
  update asks set state = 'removed', deleted_at = now()
  where id in (select list_dependent_ask_ids(own_id)) and deleted_at is null;

  update users set status = 'deleted', username = placeholder where id = own_id;
  update accounts set contact = placeholder, contact_key = placeholder, is_moderator = false
  where id = own_id;
  delete from sessions where account_id = own_id;
  delete from friendships where own_id in (user_a, user_b);
  delete from blocks where own_id in (blocker_id, blocked_id);

  perform publish_change('user_' || owner_id, 'reasons')
  from asks where id in (select ask_id from votes where voter_id = own_id and reason is not null)
  group by owner_id;
  perform publish_change('user_' || user_id, 'notifications')
  from notifications where actor_id = own_id group by user_id;

  perform queue_purge();
end $$;

-- True once the account is deleted, whether or not it has been purged.
create function is_account_deleted(p_account_id uuid) returns boolean
language sql stable security definer set search_path from current
return not exists (select from accounts where id = p_account_id)
    or exists (select from users where id = p_account_id and status = 'deleted');
