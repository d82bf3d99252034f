create view pending_ask_photos as
select
  photo_a_id as photo_id, case kind when 'ab' then 'A: ' || question else question end as question,
  audience, duration_minutes
from asks where state = 'pending'
union all
select photo_b_id, 'B: ' || question, audience, duration_minutes
from asks where state = 'pending' and photo_b_id is not null;

-- For each photo, the pending ask with the shortest duration.
create view waiting_asks as
select distinct on (photo_id) * from pending_ask_photos order by photo_id, duration_minutes;

-- The console reads the views below. They run with their owner's rights, so that moderators need
-- no access to the tables beneath them, and each is empty unless `is_moderator()`.

-- The contract's `ModerationAction`, with `position`.
create view moderation_log as
select
  entry.id, position, moderator_name, action, target_type, item_id, username, reason_code, note,
  action = 'approve'
    and moderator_id is not distinct from current_user_id()
    and (select state from photos where photos.id = item_id) is not distinct from 'approved'
    as can_withdraw,
  exists (select from case_evidence where case_id = item_id)
    or (action = 'remove' and can_moderate_photo(item_id, 'rejected')) as has_evidence,
  entry.created_at
from moderation_actions entry left join users on users.id = user_id
where is_moderator();

-- The contract's `UserHistory`, without its actions.
create view moderation_users as
select
  id, display_name, username, city, status, created_at,
  is_teen(birth_date, time_zone), get_age(birth_date, time_zone) as age,
  (select count(*) from asks where owner_id = users.id) as ask_count,
  (select count(*) from moderation_actions where user_id = users.id and action = 'remove')
    as removed_photo_count,
  case_counts.*
from users, lateral (
  select
    count(*) filter (where state = 'open') as open_case_count,
    count(*) filter (where state = 'actioned') as upheld_case_count,
    count(*) filter (where state = 'dismissed') as dismissed_case_count
  from moderation_cases where author_id = users.id and author_id <> current_user_id()
) case_counts
where is_moderator() and status <> 'deleted';

-- Photos and cases. A moderator never sees a case about themselves, which would name its reporter.
create view moderation_items as
select
  id, 'photo' as target_type, false as is_urgent, state = 'pending' as is_open, created_at,
  owner_id as author_id, (select audience from waiting_asks where photo_id = photos.id), 0 as report_count
from photos
where is_moderator() and state <> 'uploading'
union all
select
  id, target_type, is_urgent, state = 'open', created_at, author_id,
  (select audience from asks where asks.id = target_id and target_type = 'ask'),
  (select count(*)::integer from reports where case_id = moderation_cases.id)
from moderation_cases
where is_moderator() and author_id is distinct from current_user_id();

-- The contract's `Evidence`, with photo ids in place of addresses.
create view moderation_evidence as
select
  case_id as item_id, id, author_name, author_username, body, context, poll_options, photo_ids,
  messages, captured_at
from case_evidence
where exists (select from moderation_items where moderation_items.id = case_id)
union all
select
  photos.id, photos.id, coalesce(display_name, ''), coalesce(username, ''),
  coalesce(
    (select question from waiting_asks where photo_id = photos.id),
    (select note from cart_items where photo_id = photos.id),
    ''),
  (select name from circles where circles.id = photos.circle_id),
  '{}', array[photos.id], '[]', photos.created_at
from photos left join users on users.id = owner_id
where can_moderate_photo(photos.id, photos.state);

-- The contract's `CaseReport`, with `case_id` and `is_urgent`.
create view moderation_reports as
select
  case_id, is_urgent_reason(reason_code) as is_urgent, case_number, source,
  username as reporter_username, subject, reason_code, note, reports.created_at
from reports left join users on users.id = reporter_id and status <> 'deleted'
-- A scalar subquery is one index probe. `exists` would become a join with every photo.
where (select true from moderation_items where moderation_items.id = case_id limit 1);
