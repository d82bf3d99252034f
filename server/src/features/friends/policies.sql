create policy own_rows on friendships for select using (
  (user_a = current_user_id() and can_view_person(user_b))
  or (user_b = current_user_id() and can_view_person(user_a)));

grant select on friendships, own_friend_requests to app_request;
grant execute on function
  add_friend, remove_friend, get_person, list_friends, count_own_friends, match_contacts,
  list_matched_people
to app_request;
