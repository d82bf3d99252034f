-- A request that is answered or cancelled leaves no notification to act on.
create function delete_friend_request_notification() returns trigger language plpgsql as $$
begin
  delete from notifications
  where user_id = old.user_b and actor_id = old.user_a and type = 'friend_request';
  return null;
end $$;

create trigger delete_request_notification after update of state or delete on friendships
for each row when (old.state = 'requested')
execute function delete_friend_request_notification();

-- Skips whoever is already notified or no longer a friend, since its job may run twice or late.
create function notify_friends(p_ask_id uuid, p_friend_ids uuid[]) returns void language plpgsql as $$
begin
  -- Concurrent runs of one slice go one after the other.
  perform pg_advisory_xact_lock(hashtext(concat(p_ask_id, p_friend_ids[1])));
  perform notify_users(
    array(
      select friend_id from unnest(p_friend_ids) friend_id where are_friends(owner_id, friend_id)
      except
      select user_id from notifications where ask_id = p_ask_id and type = 'friend_ask'),
    'friend_ask', p_actor_id => owner_id, p_ask_id => id)
  from asks where id = p_ask_id and state = 'live';
end $$;

-- The first slice is notified as the ask goes live. Each further slice is a job.
create function notify_friends_of_ask() returns trigger language plpgsql as $$
declare
  slice_size constant integer := 200;
  friend_ids uuid[] := array(select * from list_friend_ids(new.owner_id));
begin
  perform notify_friends(new.id, friend_ids[:slice_size]);
  perform graphile_worker.add_job(
    'notify_friends',
    json_build_object('askId', new.id, 'friendIds', friend_ids[start_index:start_index + slice_size - 1]))
  from generate_series(slice_size + 1, cardinality(friend_ids), slice_size) start_index;
  return null;
end $$;

create trigger notify_friends after update of state on asks
for each row when (old.state = 'pending' and new.state = 'live' and new.audience = 'friends')
execute function notify_friends_of_ask();
