import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer } from '@pov/server';
import { createDatabase, dropDatabase, runStatement } from '../../dev/server/databases';
import { createLocalSettings } from '../../dev/server/localSettings';
import { createSigner } from '../../server/src/http/createSigner';
import { createFakePorts } from '../fakes/serverPorts';

/**
 * The real server on a new database and a free loopback port. `TEST_LOG_LEVEL=error` shows its log.
 * `beforeListen(server)` may add pages.
 */
export async function startTestServer({ settings: overrides = {}, beforeListen = undefined } = {}) {
  const databaseName = `pov_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = await createDatabase(databaseName, process.env.TEST_TEMPLATE_DATABASE);
  // No test crashes PostgreSQL itself, so no commit needs to wait for the disk.
  await runStatement(databaseUrl, `alter database ${databaseName} set synchronous_commit = off`);
  const directory = await mkdtemp(join(tmpdir(), 'pov-test-'));
  const ports = createFakePorts(directory, databaseUrl);
  const settings = {
    ...createLocalSettings(randomUUID(), 'https://shouldi.example'),
    databasePoolSize: 8,
    logLevel: process.env.TEST_LOG_LEVEL ?? 'silent',
    ...overrides,
  };

  const server = await createServer({ databaseUrl, settings, ports });
  await beforeListen?.(server);
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    await server.close();
    await dropDatabase(databaseName);
    await rm(directory, { recursive: true });
  }
  const signer = createSigner(settings.secret);
  return { serverUrl, databaseUrl, directory, settings, signer, ports, stopServer };
}
