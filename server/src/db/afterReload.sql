-- PostgreSQL lets PUBLIC execute each new function.
revoke all on all functions in schema app, graphile_worker from public;

-- The two migration tools create these tables.
alter table migrations enable row level security;
alter table graphile_worker.migrations enable row level security;
