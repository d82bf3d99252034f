create policy member_rows on circles for select using (can_view_circle(id));

grant select on circles to app_request;
