-- The contract's `User`.
create view own_user with (security_invoker) as
select
  id, display_name, username, birth_date, is_teen(birth_date, time_zone),
  city, city_id, country, time_zone,
  points, votes_cast, correct_calls, decided_calls, is_pro,
  to_char(quiet_hours.starts_at, 'HH24:MI') as quiet_start,
  to_char(quiet_hours.ends_at, 'HH24:MI') as quiet_end,
  is_discoverable, allows_analytics, status, suspension_reason, created_at
from users
join balances on balances.user_id = users.id
cross join get_quiet_hours(users) quiet_hours
where id = current_user_id();
