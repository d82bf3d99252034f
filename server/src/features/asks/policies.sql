create policy visible_rows on asks for select using (can_view_ask(id));

create policy shown_in_ask on photos for select using (
  (state = 'approved' or owner_id = current_user_id())
  and exists (select from asks where photo_a_id = photos.id or photo_b_id = photos.id));

-- `tallies` has no grant: `get_ask_details` gives the counts to those who may see the split.
grant select (
  id, position, live_position, owner_id, circle_id, question, photo_a_id, photo_b_id, state
) on asks to app_request;

grant execute on function
  create_ask, decide, open_ask_to_everyone, delete_ask, get_ask_details
to app_request;
