-- What the data export holds. These views run as their owner, because the export also covers what
-- policies hide from its user: a circle that they left, or everything while they are suspended.
-- Another person appears as an id at most. `sort_key` is unique, and pages the section.

create view exported_account as
select
  accounts.id, contact, phone_country, is_moderator,
  display_name, username, birth_date, users.city_id, city, country, users.time_zone,
  home.time_zone as home_time_zone, home.city_id as home_city_id,
  points, votes_cast, correct_calls, decided_calls, is_pro,
  to_char(quiet_start, 'HH24:MI') as quiet_start, to_char(quiet_end, 'HH24:MI') as quiet_end,
  is_discoverable, allows_analytics, status, suspension_reason,
  users.created_at as accepted_terms_at, accounts.created_at
from accounts
left join users using (id)
left join balances on balances.user_id = accounts.id
left join home_time_zones home on home.user_id = accounts.id
where accounts.id = current_user_id();

create view exported_sessions as
select id as sort_key, token as push_token, sessions.created_at, expires_at
from sessions left join push_devices on session_id = sessions.id
where account_id = current_user_id();

create view exported_asks as
select
  position as sort_key, id, question, kind, photo_a_id, photo_b_id, audience, circle_id, city,
  duration_minutes, state, decision, removal_reason, count_yes, count_no, count_a, count_b,
  live_at, ends_at, boosted_until, deleted_at, created_at
from asks join tallies on ask_id = id where owner_id = current_user_id();

create view exported_votes as
select position as sort_key, id, ask_id, choice, reason, reason_state, correct, created_at
from votes where voter_id = current_user_id();

create view exported_point_transactions as
select
  position as sort_key, id, delta, reason, ref_id,
  (select ask_id from spends where spends.id = ref_id and spends.user_id = entry.user_id)
    as spent_on_ask_id,
  created_at
from point_transactions entry where user_id = current_user_id();

-- The verdict and its note are the Pro's.
create view exported_pro_requests as
select position as sort_key, id, ask_id, pro_id, cost, state, created_at
from pro_requests where asker_id = current_user_id();

create view exported_pro_verdicts as
select position as sort_key, id, ask_id, verdict, note, created_at
from pro_requests where pro_id = current_user_id() and state = 'answered';

-- A request that the user has not accepted is its sender's.
create view exported_friendships as
select
  position as sort_key, case current_user_id() when user_a then user_b else user_a end as user_id,
  state, created_at
from friendships
where user_a = current_user_id() or (user_b = current_user_id() and state = 'accepted');

create view exported_blocks as
select blocked_id as sort_key, blocked_id as user_id, created_at
from blocks where blocker_id = current_user_id();

create view exported_circles as
select id as sort_key, id, name, role, is_muted, joined_at
from circle_members join circles on circles.id = circle_id
where user_id = current_user_id();

create view exported_circle_invites as
select concat(circle_id, user_id) as sort_key, circle_id, user_id, created_at
from circle_invites where invited_by = current_user_id();

create view exported_messages as
select position as sort_key, id, circle_id, body, reply_to_id, created_at
from messages where author_id = current_user_id();

create view exported_message_reactions as
select message_id as sort_key, message_id, kind, created_at
from message_reactions where user_id = current_user_id();

create view exported_polls as
select position as sort_key, id, circle_id, question, options, closes_at, created_at
from circle_polls where author_id = current_user_id();

create view exported_poll_votes as
select poll_id as sort_key, poll_id, option_index, created_at
from poll_votes where user_id = current_user_id();

create view exported_cart_items as
select position as sort_key, id, circle_id, photo_id, note, created_at
from cart_items where added_by = current_user_id();

-- `data` is left out, since it can repeat another person's decision or verdict.
create view exported_notifications as
select position as sort_key, id, type, ask_id, circle_id, is_read, created_at
from notifications where user_id = current_user_id();

-- Only the reports that the user filed. One about them would expose its reporter.
create view exported_reports as
select id as sort_key, case_number, target_type, reason_code, note, state, created_at
from reports where reporter_id = current_user_id();

create view exported_moderation_decisions as
select position as sort_key, action, target_type, reason_code, created_at
from moderation_actions
where user_id = current_user_id() and action in ('remove', 'uphold', 'suspend', 'unsuspend');

-- A photo that remains only as evidence is left out, since it would reveal a report.
create view exported_photos as
select id as sort_key, id, state, rejection_reason, width, height, created_at
from photos where owner_id = current_user_id() and not is_own_photo_evidence_only(id);
