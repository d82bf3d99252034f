grant execute on function is_moderator, review_photo to app_request;
