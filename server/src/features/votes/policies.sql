create policy own_rows on votes for select using (voter_id = current_user_id());

-- The asker reads a vote only for its reason, so nobody gets a list of voters.
create policy reasons_on_own_asks on votes for select using (
  reason is not null
  and reason_state = 'ok'
  and (select owner_id from asks where id = votes.ask_id) = current_user_id()
  and can_view_person(voter_id));

grant select on votes to app_request;
grant execute on function
  cast_vote, cast_votes, cast_vote_batch, lock_vote_rows, set_reason
to app_request;
