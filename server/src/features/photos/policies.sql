-- Each feature that shows a photo adds a policy of its own. Having uploaded one grants no access.
grant select on photos to app_request;
grant execute on function begin_photo_upload, finish_photo_upload to app_request;
