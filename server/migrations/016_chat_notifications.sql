-- Each message looks up its circle's chat notifications, which are few among all of the circle's.
create index on notifications (circle_id, user_id) where type = 'circle_message';
