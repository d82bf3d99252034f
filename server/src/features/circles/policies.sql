create policy member_rows on circles for select using (can_view_circle(id) or is_invited(id));

create policy visible_rows on circle_members for select
using (can_view_circle(circle_id) and can_view_person(user_id));

create policy own_rows on circle_invites for select
using (current_user_id() in (user_id, invited_by) and can_view_person(user_id) and can_view_person(invited_by));

create policy visible_rows on circle_polls for select
using (can_view_circle_content(circle_id, author_id, 'poll', id));

create policy own_rows on poll_votes for select using (user_id = current_user_id());

create policy visible_rows on cart_items for select using (can_view_cart_item(cart_items));

create policy shown_in_cart on photos for select
using (circle_id is not null and can_view_cart_photo(id));

-- Holds whichever ask shows the photo, also for an ask's owner who has left the circle.
create policy confined_to_circle on photos as restrictive for select using (
  circle_id is null
  or owner_id = current_user_id()
  or (can_view_circle(circle_id) and can_view_person(owner_id))
  or is_moderator());

grant select on
  circles, circle_invites, circle_polls, poll_votes, cart_items,
  own_circles, own_circle_invites, poll_details, cart_item_details
to app_request;
grant select (circle_id, user_id, role, is_muted, joined_at) on circle_members to app_request;

grant execute on function
  require_circle_member, can_view_circle_content, is_invited, get_circle_statistics,
  create_circle, rename_circle, mute_circle, delete_circle,
  invite_member, join_circle, decline_circle_invite, leave_circle, remove_member, remove_hidden_members,
  create_poll, set_poll_vote, close_poll, delete_poll, count_poll_votes,
  add_cart_item, remove_cart_item, can_view_cart_item, can_view_cart_photo
to app_request;
