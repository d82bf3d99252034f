-- Serializes changes to two users' friendships and blocks. The order prevents a deadlock.
create function lock_relationships(p_user_id uuid, p_other_id uuid) returns void
language sql as $$
  select pg_advisory_xact_lock(hashtextextended('relationships:' || least(p_user_id, p_other_id), 0));
  select pg_advisory_xact_lock(hashtextextended('relationships:' || greatest(p_user_id, p_other_id), 0));
$$;

-- `consume_rate_limit` for the request's user, refusing with `p_error_code`.
create function consume_user_quota(
  p_name text, p_max_count integer, p_window_days integer, p_error_code text,
  p_cost integer default 1
) returns void language plpgsql as $$
declare
  -- Hashed, so that a counter that outlives an account holds no user id.
  counter_key text := encode(sha256(convert_to(p_name || ':' || current_user_id(), 'UTF8')), 'hex');
begin
  perform consume_rate_limit(counter_key, p_max_count, p_window_days * 86400, p_cost);
exception when sqlstate 'RF001' then
  perform raise_refusal(p_error_code);
end $$;

create function send_friend_request(p_recipient_id uuid) returns void language plpgsql as $$
declare
  open_request_count integer;
begin
  if not is_person_findable(current_user_id(), p_recipient_id) then
    perform raise_refusal('no_such_user');
  end if;

  select count(*) into open_request_count from friendships join users on users.id = user_b
  where user_a = current_user_id() and state = 'requested' and status = 'active';
  if open_request_count >= get_limit('openFriendRequests') then
    perform raise_refusal('too_many_open_requests');
  elsif count_friends(current_user_id()) >= get_limit('friends') then
    perform raise_refusal('friend_list_full');
  end if;

  perform consume_user_quota(
    'friend-requests', get_limit('friendRequestsPerDay'), 1, 'daily_request_limit');
  perform consume_user_quota(
    'friend-requests:' || p_recipient_id, get_limit('friendRequestsPerPerson'),
    get_limit('friendRequestsPerPersonDays'), 'repeated_request_limit');

  insert into friendships (user_a, user_b) values (current_user_id(), p_recipient_id);
  perform notify_users(array[p_recipient_id], 'friend_request', p_actor_id => current_user_id());
end $$;

create function accept_friend_request(p_requester_id uuid) returns void language plpgsql as $$
begin
  if greatest(count_friends(current_user_id()), count_friends(p_requester_id)) >= get_limit('friends') then
    perform raise_refusal('friend_list_full');
  end if;

  update friendships set state = 'accepted'
  where user_a = p_requester_id and user_b = current_user_id();
  perform notify_users(array[p_requester_id], 'friend_accepted', p_actor_id => current_user_id());
end $$;

-- Returns the contract's `Person`.
create function add_friend(p_username text) returns jsonb
language plpgsql security definer set search_path from current as $$
declare
  person users;
begin
  select * into person from users where username = p_username;
  -- The visibility check follows the lock, so that it sees a block that committed meanwhile.
  perform lock_relationships(current_user_id(), person.id);
  if not can_view_person(person.id) then
    perform raise_refusal('no_such_user');
  end if;

  case get_relationship(current_user_id(), person.id)
    when 'self' then perform raise_refusal('own_username');
    when 'incoming' then perform accept_friend_request(person.id);
    when 'none' then perform send_friend_request(person.id);
    else null; -- A repeat.
  end case;
  return build_person(person);
end $$;

-- Deletes the two users' friendship or request, whoever started it.
create function delete_friendship(p_user_id uuid, p_other_id uuid) returns void language sql as $$
  select lock_relationships(p_user_id, p_other_id);

  delete from friendships
  where (user_a, user_b) in ((p_user_id, p_other_id), (p_other_id, p_user_id));
$$;

create function remove_friend(p_user_id uuid) returns void
language sql security definer set search_path from current as $$
  select delete_friendship(current_user_id(), p_user_id);
$$;
