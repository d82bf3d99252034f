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

create function notify_friends_of_ask() returns trigger language plpgsql as $$
begin
  perform notify_users(
    array(select list_friend_ids(new.owner_id)), 'friend_ask',
    p_actor_id => new.owner_id, p_ask_id => new.id);
  return null;
end $$;

create trigger notify_friends after update of state on asks
for each row when (old.state = 'pending' and new.state = 'live' and new.audience = 'friends')
execute function notify_friends_of_ask();
