create policy visible_rows on messages for select using (can_view_message(messages));

create policy visible_rows on message_reactions for select
using (can_view_person(user_id) and (select true from messages where id = message_id));

grant select on messages, message_reactions to app_request;
grant execute on function
  can_view_message, build_message, send_message, delete_message, set_reaction, mark_chat_read,
  list_chat_summaries
to app_request;
