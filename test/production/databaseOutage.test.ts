import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildDatabaseUrl, runStatement } from '../../dev/server/databases';
import { createPool } from '../../server/src/db/connection';
import { createDatabase, DatabaseUnavailableError } from '../../server/src/db/createDatabase';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const [owner, voter] = await world.createUsers(2);
const ask = await world.createAsk(owner);

describe('while the database refuses connections', () => {
  const name = new URL(world.databaseUrl).pathname.slice(1);
  const runAsAdministrator = (statement) => runStatement(buildDatabaseUrl('postgres'), statement);

  beforeAll(async () => {
    await world.waitForJobs();
    await runAsAdministrator(`alter database ${name} allow_connections false`);
    await runAsAdministrator(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
    );
  });
  afterAll(() => runAsAdministrator(`alter database ${name} allow_connections true`));

  test.each([
    ['a read', () => owner.api.getAsk({ askId: ask.id })],
    ['a vote', () => world.castVote(voter, ask)],
    ['a rate-limited write', () => world.uploadPhoto(owner)],
    ['a sign-in', () => world.signIn()],
    ['the readiness check', () => world.signedOutApi.getHealth()],
  ])('%s gets a 503', async (_, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  });

  test('the liveness check passes', async () => {
    expect(await world.signedOutApi.getLiveness()).toEqual({ status: 'ok' });
  });
});

test('requests and jobs resume after the outage', async () => {
  expect(await world.createAsk(owner)).toMatchObject({ state: 'live' });
});

describe('a pool of one connection', () => {
  function openDatabase(options = {}) {
    const pool = createPool(world.databaseUrl, { size: 1, ...options }, () => {});
    onTestFinished(() => pool.end());
    return createDatabase(pool);
  }

  test('is unavailable while the connection is taken', async () => {
    const database = openDatabase();
    const runSecondRequest = () => database.runRequest(null, 'public', async () => {});
    await expect(database.runRequest(null, 'public', runSecondRequest)).rejects.toThrow(
      DatabaseUnavailableError,
    );
  });

  test('is unavailable to a query that times out', async () => {
    const request = openDatabase({ queryTimeoutMs: 100 }).runRequest(null, 'public', (db) =>
      db.execute(sql`select pg_sleep(60)`),
    );
    await expect(request).rejects.toThrow(DatabaseUnavailableError);
  });

  test('passes on the error of a faulty query', async () => {
    await expect(openDatabase().system.execute(sql`select 1 / 0`)).rejects.toMatchObject({
      code: '22012',
    });
  });
});
