-- Each feature that shows a photo to others adds a policy of its own.
create policy own_rows on photos for select
using (owner_id = current_user_id() and can_view_person(owner_id));

grant select on photos to app_request;
grant execute on function begin_photo_upload, finish_photo_upload to app_request;
