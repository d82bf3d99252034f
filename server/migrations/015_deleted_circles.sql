-- Deleted circles whose messages the purge has yet to delete. A cascade would take seconds for a
-- long chat, inside the request that deletes the circle or its last member's account.
create table deleted_circles (
  id uuid primary key
);

alter table deleted_circles enable row level security;

alter table messages drop constraint messages_circle_id_fkey;
