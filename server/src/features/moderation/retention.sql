-- How long evidence lasts, and what a purged account leaves in these tables.

create function is_child_safety_case(p_case_id uuid, p_decision_reason_code text) returns boolean
language sql stable
return p_decision_reason_code = 'childSafety'
    or exists (select from reports where case_id = p_case_id and reason_code = 'childSafety');

create function retain_case_evidence(p_case_id uuid) returns void language sql as $$
  update moderation_cases
  set evidence_expires_at = now() + make_interval(days => get_limit('evidenceRetentionDays'))
  where id = p_case_id;

  update case_evidence set missing_message_count = 0 where case_id = p_case_id;

  -- This reason withholds the files from their uploader, whichever reason the moderator chose.
  update photos set rejection_reason = 'childSafety'
  where id = any (list_case_photo_ids(p_case_id)) and state = 'rejected';
$$;

create function delete_case_evidence(p_case_id uuid) returns void language sql as $$
  delete from case_evidence where case_id = p_case_id;
  update moderation_cases set evidence_expires_at = null where id = p_case_id;

  -- A web report's text belongs to no account, so no purge would ever find it.
  update reports set subject = null, note = null where case_id = p_case_id and source = 'web';

  -- What was kept past the purge of a reporter or of the author.
  delete from reports where case_id = p_case_id and source = 'member' and reporter_id is null;
  delete from moderation_cases
  where id = p_case_id and author_id is null and target_type <> 'unmatched';
$$;

create function delete_expired_evidence() returns void language plpgsql as $$
begin
  perform delete_case_evidence(id) from moderation_cases where evidence_expires_at <= now();
end $$;

create function purge_moderation_records() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  -- An account without a user is a former moderator's, whose name stays in the log.
  if not exists (select from users where id = old.id) then
    return old;
  end if;

  delete from moderation_cases
  where author_id = old.id and state <> 'open' and evidence_expires_at is null;

  delete from reports using moderation_cases
  where reporter_id = old.id and moderation_cases.id = case_id
    and moderation_cases.state <> 'open' and evidence_expires_at is null;

  update moderation_actions
  set user_id = null, note = null, item_id = case when target_type <> 'photo' then item_id end
  where user_id = old.id;

  update moderation_actions set moderator_id = null, moderator_name = 'Former moderator'
  where moderator_id = old.id;
  return old;
end $$;

create trigger purge_moderation_records before delete on accounts
for each row execute function purge_moderation_records();
