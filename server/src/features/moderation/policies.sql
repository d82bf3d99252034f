-- Reporters

create policy own_rows on reports for select using (reporter_id = current_user_id());

create policy visible_targets on reports for insert
with check (reporter_id = current_user_id() and can_report(target_type, target_id));

create policy own_notes on reports for update using (reporter_id = current_user_id());

create policy not_reported on votes as restrictive for select
using (voter_id = current_user_id() or not has_reported('vote', id));

grant
  select (id, case_number, reporter_id, target_type, target_id, reason_code, note, state, created_at),
  insert (id, reporter_id, target_type, target_id, reason_code, note),
  update (note)
on reports to app_request;

grant execute on function has_reported, can_report, file_report, file_web_report, raise_refusal
to app_request;

-- Moderators

create policy shown_to_moderators on photos for select using (can_moderate_photo(id, state));

-- Not even the uploader reads a photo that was removed for child safety.
create policy not_child_safety_evidence on photos as restrictive for select
using (rejection_reason is distinct from 'childSafety' or is_moderator());

grant select
on moderation_log, moderation_users, moderation_items, moderation_evidence, moderation_reports
to app_request;

grant execute on function
  is_moderator, can_moderate_photo, is_urgent_reason, get_moderation_queue, claim_moderation_item,
  review_photo, withdraw_photo_approval, decide_case, change_suspension
to app_request;
