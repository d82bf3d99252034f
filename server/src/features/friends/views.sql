-- The open requests between the request's user and the people whom they may see.
create view own_friend_requests with (security_invoker) as
select position, 'incoming' as direction, user_a as person_id
from friendships where user_b = current_user_id() and state = 'requested'
union all
select position, 'outgoing', user_b
from friendships where user_a = current_user_id() and state = 'requested';
