import { join } from 'node:path';
import { noop } from 'es-toolkit';
import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as migrateTables } from 'node-pg-migrate';
import { serverDirectory } from '../paths';
import { createPool, schemaName } from './connection';
import { ensureRequestRole } from './ensureRequestRole';
import { reloadDefinitions } from './reloadDefinitions';

/** Brings tables, functions and policies up to date. Safe when several servers start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A lost connection also rejects the running query, which is how the caller learns of it.
  const pool = createPool(databaseUrl, { size: 2 }, noop);
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrate_database'))`);
    await ensureRequestRole(client);
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => noop) });
    await migrateTables({
      dbClient: client,
      dir: join(serverDirectory, 'migrations'),
      direction: 'up',
      schema: schemaName,
      createSchema: true,
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: noop,
    });
    await reloadDefinitions(client);
  } finally {
    // Closing the connection releases the lock and rolls back a failed transaction.
    client.release(true);
    await pool.end();
  }
}
