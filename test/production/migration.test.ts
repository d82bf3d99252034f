import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrateDatabase } from '@pov/server';
import { runner as migrateTables } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runStatement } from '../../dev/server/databases';
import { waitUntil } from '../support/waitUntil';
import { createOwnedDatabase } from './support/createOwnedDatabase';

const database = await createOwnedDatabase('noinherit in role app_request');
afterAll(database.drop);

const readFunctionOid = () =>
  runStatement(database.url, `select 'app.current_user_id'::regproc::oid`);

test('three servers that start together on an empty database apply each migration once', async () => {
  await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
  const query = 'select distinct count(*)::integer from app.migrations group by name';
  expect(await runStatement(database.url, query)).toEqual([{ count: 1 }]);
});

test('an ask and its vote from the first release open whole', async () => {
  const { url, drop } = await createOwnedDatabase('noinherit in role app_request');
  onTestFinished(drop);
  await migrateTables({
    databaseUrl: url,
    dir: join(import.meta.dirname, '../../server/migrations'),
    direction: 'up',
    count: 12,
    schema: 'app',
    createSchema: true,
    migrationsTable: 'migrations',
    log() {},
  });
  await runStatement(
    url,
    await readFile(join(import.meta.dirname, 'support/firstRelease.sql'), 'utf8'),
  );

  await migrateDatabase(url);

  const [{ voter_id: voterId, ask_position: askPosition }] = await runStatement(
    url,
    'table app.votes',
  );
  const voterUrl = new URL(url);
  voterUrl.searchParams.set('options', `-c search_path=app -c app.user_id=${voterId}`);
  const [{ fields }] = await runStatement(voterUrl.href, 'table ask_details');
  expect({ ...fields, askPosition }).toMatchObject({
    question: 'Should I?',
    countYes: 1,
    countNo: 2,
    countA: 3,
    countB: 4,
    version: 12,
    myVote: { choice: 'yes' },
    askPosition: '7',
  });
});

test('a restart of the same release reloads nothing', async () => {
  await migrateDatabase(database.url);
  const oid = await readFunctionOid();
  await migrateDatabase(database.url);
  expect(await readFunctionOid()).toEqual(oid);
});

test('a database that was restored without its grants gets them back', async () => {
  await migrateDatabase(database.url);
  await runStatement(database.url, 'revoke all on schema app from app_request');
  await runStatement(database.url, 'revoke all on all functions in schema app from app_request');
  await migrateDatabase(database.url);
  const query = `select has_function_privilege('app_request', 'app.current_user_id()', 'execute') as is_granted`;
  expect(await runStatement(database.url, query)).toEqual([{ is_granted: true }]);
});

test('a reload that deadlocks with a running job is retried', async () => {
  await migrateDatabase(database.url);
  await runStatement(database.url, `comment on schema app is 'another release'`);
  const job = new pg.Client(database.url);
  await job.connect();
  await job.query('begin; lock table app.asks in access share mode');

  const migration = migrateDatabase(database.url);
  const blockedQuery = `select from pg_locks where relation = 'app.asks'::regclass and not granted`;
  await waitUntil(async () => (await job.query(blockedQuery)).rowCount > 0);
  await Promise.allSettled([job.query('select from app.sessions')]);
  await job.end();
  await expect(migration).resolves.toBeUndefined();
});

test('an owner who may not use the request role is told what to grant', async () => {
  const { url, drop } = await createOwnedDatabase('nocreaterole');
  onTestFinished(drop);
  await expect(migrateDatabase(url)).rejects.toThrow('grant app_request to <user>');
});

test("an owner with the rights of the role's creator grants it to itself", async () => {
  const { url, ownerName, runAsAdministrator, drop } = await createOwnedDatabase('createrole');
  onTestFinished(drop);
  // The role already exists in this cluster. From PostgreSQL 16, its creator would hold this grant.
  const [{ server_version_num: version }] = await runAsAdministrator('show server_version_num');
  if (Number(version) >= 160_000) {
    await runAsAdministrator(
      `grant app_request to ${ownerName} with admin true, inherit false, set false`,
    );
  }
  await migrateDatabase(url);
  const query = `select set_config('role', 'app_request', false) as role`;
  expect(await runStatement(url, query)).toEqual([{ role: 'app_request' }]);
});
