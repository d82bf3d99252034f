import pg from 'pg';
import { onTestFinished } from 'vitest';
import { waitUntil } from './waitUntil';

/** Runs `statement` as `user` in a transaction that stays open. Returns its client. */
export async function beginTransaction(world, user, statement, values) {
  const client = new pg.Client({
    connectionString: world.databaseUrl,
    options: '-c search_path=app',
  });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; set local role app_request');
  await client.query(`select set_config('app.user_id', $1, true)`, [user.id]);
  await client.query(statement, values);
  return client;
}

export function waitForLockContention(world) {
  const statement = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return waitUntil(async () => (await world.query(statement)).length > 0);
}
