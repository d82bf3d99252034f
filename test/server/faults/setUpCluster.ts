import { afterAll } from 'vitest';
import { startCluster } from '../../../bench/faults/startCluster';
import { createBenchDatabase } from '../../../bench/support/database';

/** Two server processes on a database of this test file's own. */
export async function setUpCluster() {
  const database = await createBenchDatabase();
  const cleanups: (() => unknown)[] = [database.drop];
  afterAll(async () => {
    for (const cleanup of cleanups.reverse()) await cleanup();
  });
  return startCluster({ database, addCleanup: (cleanup) => cleanups.push(cleanup) });
}
