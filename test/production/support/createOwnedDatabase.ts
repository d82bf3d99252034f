import { randomUUID } from 'node:crypto';
import { buildDatabaseUrl, dropDatabase, runStatement } from '../../../dev/server/databases';

/** An empty database whose owner is a new role with `roleOptions`, and no superuser. */
export async function createOwnedDatabase(roleOptions) {
  const name = `pov_owner_${randomUUID().slice(0, 8)}`;
  const password = randomUUID();
  const runAsAdministrator = (statement) => runStatement(buildDatabaseUrl('postgres'), statement);
  await runAsAdministrator(`create role ${name} login password '${password}' ${roleOptions}`);
  await runAsAdministrator(`create database ${name} owner ${name}`);

  const url = new URL(buildDatabaseUrl(name));
  url.searchParams.set('user', name);
  url.searchParams.set('password', password);
  return {
    url: url.href,
    ownerName: name,
    runAsAdministrator,
    async drop() {
      await dropDatabase(name);
      await runAsAdministrator(`drop role ${name}`);
    },
  };
}
