grant execute on function list_feed to app_request;
