import pg from 'pg';
import { onTestFinished } from 'vitest';
import { waitUntil } from './waitUntil';

/**
 * A transaction that holds its locks until it is committed or the test ends. It runs under the
 * request role with `user` as the subject, or as the database's owner if `user` is omitted.
 */
export async function beginTransaction(world, user = undefined) {
  const client = new pg.Client({
    connectionString: world.databaseUrl,
    options: '-c search_path=app',
  });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  if (user) {
    await client.query('set local role app_request');
    await client.query(`select set_config('app.user_id', $1, true)`, [user.id]);
  }

  async function isBlockingQuery() {
    const statement = 'select from pg_stat_activity where $1 = any (pg_blocking_pids(pid))';
    return (await world.query(statement, [client.processID])).length > 0;
  }

  return {
    query: async (text, values = []) => (await client.query(text, values)).rows,
    commit: () => client.query('commit'),
    /** Resolves once another connection waits for a lock of this transaction. */
    waitForBlockedQuery: () => waitUntil(isBlockingQuery),
  };
}
