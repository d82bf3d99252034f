import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { sortBy } from 'es-toolkit';
import type pg from 'pg';
import { limits } from '@pov/contract';
import { serverDirectory } from '../paths';
import { schemaName } from './connection';

/** Any other file holds functions and triggers, and loads in phase 1. */
const loadPhases: Record<string, number> = {
  'beforeReload.sql': 0,
  'views.sql': 2,
  'policies.sql': 3,
  'afterReload.sql': 4,
};

/** Every SQL file under `src/`, by phase and then by path. */
async function readDefinitions(): Promise<{ path: string; text: string }[]> {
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

/** Replaces all functions, triggers, views, policies and grants in one transaction. */
export async function reloadDefinitions(client: pg.ClientBase): Promise<void> {
  const files = await readDefinitions();
  const checksum = hash('sha256', files.map(({ text }) => text).join());
  const { rows } = await client.query<{ checksum: string | null }>(
    `select obj_description('${schemaName}'::regnamespace, 'pg_namespace') as checksum`,
  );
  // A reload locks every table, which a restart of the same release must not do.
  if (rows[0]?.checksum === checksum) return;

  await client.query('begin');
  for (const { path, text } of files) {
    await client.query(text).catch((error: unknown) => {
      throw new Error(`Loading ${path} failed: ${String(error)}`, { cause: error });
    });
  }
  await client.query(`comment on schema ${schemaName} is '${checksum}'; commit`);
}
