-- The request's user's notifications, with the text that they may see now.
create view own_notifications with (security_invoker) as
select
  id, position, type, data, is_read, created_at,
  ask_id, (select question from asks where asks.id = notifications.ask_id) as question,
  get_profile(actor_id) as actor,
  circle_id, (select name from circles where circles.id = notifications.circle_id) as circle_name
from notifications;
