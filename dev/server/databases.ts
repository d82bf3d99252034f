import pg from 'pg';
import { getDefaultDatabaseUser } from '../../server/src/db/connection';

const localServerUrl = 'postgres://127.0.0.1:5432/postgres';

/** `DATABASE_URL`, or else the local server, with the user name that psql would use. */
export function getServerUrl(): string {
  const url = new URL(process.env.DATABASE_URL || localServerUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', getDefaultDatabaseUser());
  }
  return url.href;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string, values: unknown[] = []) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the new database's URL. */
export async function createDatabase(name: string, templateName = 'template1'): Promise<string> {
  const statement = `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`;
  await runStatement(buildDatabaseUrl('postgres'), statement);
  return buildDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  const statement = `drop database if exists ${pg.escapeIdentifier(name)} with (force)`;
  await runStatement(buildDatabaseUrl('postgres'), statement);
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    const isMissing = error instanceof pg.DatabaseError && error.code === '3D000';
    if (!isMissing) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}
