grant usage on schema app to app_request;
grant execute on function authenticate_request, current_user_id, get_limit to app_request;
