import pg from 'pg';
import { waitUntil } from '../../support/waitUntil';

/** Holds a lock that makes every update of `user` wait. */
export async function lockUserRow(world, user) {
  const client = new pg.Client(world.databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from app.users where id = $1 for no key update', [user.id]);

  const blockedQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    waitForBlockedQuery: () => waitUntil(async () => (await world.query(blockedQuery)).length > 0),
    release: () => client.end(),
  };
}
