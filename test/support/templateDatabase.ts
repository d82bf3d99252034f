import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase } from '../../dev/server/databases';
// Not from `@pov/server`, since every worker would wait while the whole server loads.
import { migrateDatabase } from '../../server/src/db/migrateDatabase';

/** Migrates once per run. Each test server then clones the result. */
export default async function createTemplateDatabase() {
  if (process.env.TEST_TEMPLATE_DATABASE) return undefined;
  const name = `pov_template_${randomUUID().slice(0, 8)}`;
  await migrateDatabase(await createDatabase(name)).catch(async (error) => {
    await dropDatabase(name);
    throw error;
  });
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
