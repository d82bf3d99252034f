grant execute on function can_view_person, can_view_ask, can_view_circle to app_request;
