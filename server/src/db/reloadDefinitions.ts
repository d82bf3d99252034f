import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { retry, sortBy } from 'es-toolkit';
import type pg from 'pg';
import { limits } from '@pov/contract';
import { serverDirectory } from '../paths';
import { schemaName } from './connection';
import { hasSqlState, sqlStates } from './hasSqlState';

interface SqlFile {
  path: string;
  text: string;
}

const deadlockRetryCount = 10;

/** Any other file holds functions and triggers, and loads in phase 1. */
const loadPhases: Record<string, number> = {
  'beforeReload.sql': 0,
  'rules.sql': 2,
  'views.sql': 3,
  'policies.sql': 4,
  'afterReload.sql': 5,
};

/** Every SQL file under `src/`, by phase and then by path. */
async function readDefinitions(): Promise<SqlFile[]> {
  const sourceDirectory = join(serverDirectory, 'src');
  const paths = await readdir(sourceDirectory, { recursive: true });
  const files = await Promise.all(
    paths
      .filter((path) => path.endsWith('.sql'))
      .map(async (path) => ({ path, text: await readFile(join(sourceDirectory, path), 'utf8') })),
  );
  const limitsFile = {
    path: 'get_limit',
    text: `create function get_limit(p_name text) returns integer language sql immutable
           return ('${JSON.stringify(limits)}'::jsonb ->> p_name)::integer`,
  };
  return sortBy([...files, limitsFile], [({ path }) => loadPhases[basename(path)] ?? 1, 'path']);
}

/** A restored dump has the checksum even where its grants were left out, hence the second test. */
async function isLoaded(client: pg.ClientBase, checksum: string): Promise<boolean> {
  const { rowCount } = await client.query(
    `select where obj_description('${schemaName}'::regnamespace, 'pg_namespace') = $1
       and has_schema_privilege('app_request', '${schemaName}', 'usage')`,
    [checksum],
  );
  return rowCount === 1;
}

async function loadFiles(client: pg.ClientBase, files: SqlFile[], checksum: string): Promise<void> {
  await client.query('begin');
  for (const { path, text } of files) {
    await client.query(text).catch(async (error: unknown) => {
      await client.query('rollback');
      throw new Error(`Loading ${path} failed: ${String(error)}`, { cause: error });
    });
  }
  await client.query(`comment on schema ${schemaName} is '${checksum}'; commit`);
}

/** Replaces all functions, triggers, views, policies and grants in one transaction. */
export async function reloadDefinitions(client: pg.ClientBase): Promise<void> {
  const files = await readDefinitions();
  const checksum = hash('sha256', files.map(({ text }) => text).join());
  // A reload locks every table, which a restart of the same release must not do.
  if (await isLoaded(client, checksum)) return;
  await retry(() => loadFiles(client, files, checksum), {
    retries: deadlockRetryCount,
    shouldRetry: (error) => hasSqlState(error, sqlStates.deadlock),
  });
}
