-- Rows as release 1.0.0 stored them, and one of its views that reads columns which have since moved.
set search_path = app;

create view ask_details as select id, version, count_yes from asks;

with new_accounts as (
  insert into accounts (contact, contact_key) values ('asker', 'asker'), ('voter', 'voter')
  returning id, contact
)
insert into users (id, display_name, username, birth_date, time_zone, city_id, city, country)
select id, contact, contact, '1990-01-01', 'UTC', 1, 'Lisbon', 'PT' from new_accounts;

insert into photos (owner_id, state, width, height)
select id, 'approved', 3, 4 from users where username = 'asker';

insert into asks (
  id, owner_id, is_posted_by_teen, question, photo_a_id, photo_aspect_ratio, audience, city_id, city,
  state, live_at, live_position, count_yes, count_no, count_a, count_b, version)
select id, owner_id, false, 'Should I?', id, 0.75, 'everyone', 1, 'Lisbon', 'live', now(), 7, 1, 2, 3, 4, 12
from photos;

insert into votes (id, ask_id, voter_id, choice)
select gen_random_uuid(), asks.id, users.id, 'yes' from asks, users where username = 'voter';
