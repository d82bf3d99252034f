-- The contract's `Circle` for the request's user.
create view own_circles with (security_invoker) as
select
  id, case when can_view_person(owner_id) then owner_id end as owner_id, name,
  member_count, invitation_count, role, is_muted, has_adult_strangers, created_at
from circle_members
join circles on circles.id = circle_id
cross join get_circle_statistics(circle_id)
where user_id = current_user_id();

-- The contract's `CircleInvitation`.
create view own_circle_invites with (security_invoker) as
select
  circle_id, name, get_profile(invited_by) as inviter, member_count, has_adult_strangers,
  circle_invites.created_at
from circle_invites
join circles on circles.id = circle_id
cross join get_circle_statistics(circle_id)
where user_id = current_user_id();

-- The contract's `Poll`, with its position.
create view poll_details with (security_invoker) as
select
  id, position, circle_id, get_profile(author_id) as author, question, options,
  count_poll_votes(id) as vote_counts,
  (select option_index from poll_votes where poll_id = id and user_id = current_user_id())
    as my_option_index,
  closes_at, closes_at <= now() as is_closed, created_at
from circle_polls;

-- The contract's `CartItem`, without the photo's address.
create view cart_item_details with (security_invoker) as
select
  id, position, circle_id, added_by, get_profile(added_by) as author, photo_id,
  -- The row of a photo that was removed for child safety is hidden from its uploader.
  coalesce((select state from photos where photos.id = photo_id), 'rejected') as photo_state,
  note, created_at
from cart_items;
