create policy own_rows on notifications for select
using (user_id = current_user_id() and (actor_id is null or can_view_person(actor_id)));

grant select on notifications, own_notifications to app_request;
grant execute on function
  mark_notifications_read, mark_notification_read, get_quiet_hours, set_quiet_hours,
  register_push_device
to app_request;
