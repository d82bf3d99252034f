import { hash } from 'node:crypto';
import { createApiError, type Access, type ErrorCode, type ErrorDetails } from '@pov/contract';
import { camelCase, mapKeys, memoize } from 'es-toolkit';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { isUnavailableError } from './isUnavailableError';

export interface Session {
  /** The token's subject. An account and its user share this id. */
  userId: string;
  sessionId: string;
}

/** Column names arrive in camel case. `raise_refusal` in SQL rejects with an `ApiError`. */
export interface Queries {
  queryRows<Row>(query: Sql): Promise<Row[]>;
  /** Rejects with `not_found` where the query returns no row. */
  queryRow<Row>(query: Sql): Promise<Row>;
  /** The first column of `queryRow`. */
  queryValue<Value>(query: Sql): Promise<Value>;
  execute(query: Sql): Promise<void>;
}

export interface Database {
  /** Runs as the owner, outside row-level security. For jobs and plumbing, never for a route. */
  system: Queries;
  /** Runs `callback` in one transaction under the request role, after checking the session. */
  runRequest<Result>(
    session: Session | null,
    access: Access,
    callback: (db: Queries) => Promise<Result>,
  ): Promise<Result>;
}

/** The database is unreachable or overloaded, or no connection of the pool became free. */
export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
}

/** The SQLSTATE of `raise_refusal`. */
const refusalState = 'RF001';

const toFieldName = memoize(camelCase);
/** A named statement is parsed and planned once per connection. */
const toStatementName = memoize((text: string) => hash('sha1', text));

function translateError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.code === refusalState) {
    throw createApiError(
      error.message as ErrorCode,
      JSON.parse(error.detail ?? '{}') as ErrorDetails,
    );
  }
  if (isUnavailableError(error))
    throw new DatabaseUnavailableError(String(error), { cause: error });
  throw error;
}

function createQueries(client: pg.Pool | pg.PoolClient): Queries {
  async function queryRows<Row>({ text, values }: Sql): Promise<Row[]> {
    const { rows } = await client
      .query<Record<string, unknown>>({ name: toStatementName(text), text, values })
      .catch(translateError);
    return rows.map((row) => mapKeys(row, (_, column) => toFieldName(column)) as Row);
  }

  async function queryRow<Row>(query: Sql): Promise<Row> {
    const [row] = await queryRows<Row>(query);
    if (!row) throw createApiError('not_found');
    return row;
  }

  return {
    queryRows,
    queryRow,
    queryValue: async <Value>(query: Sql) =>
      Object.values(await queryRow<object>(query))[0] as Value,
    execute: async (query) => void (await queryRows(query)),
  };
}

/** One round trip. A multi-statement query takes no parameters, hence the escaped literals. */
function buildBeginStatement(session: Session | null, access: Access): string {
  const begin = 'begin; set local role app_request';
  if (!session) return begin;
  const literals = [session.userId, session.sessionId, access].map(pg.escapeLiteral);
  return `${begin}; select authenticate_request(${literals.join(', ')})`;
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    system: createQueries(pool),
    async runRequest(session, access, callback) {
      const client = await pool.connect().catch(translateError);
      let isBroken = false;
      try {
        await client.query(buildBeginStatement(session, access)).catch(translateError);
        const result = await callback(createQueries(client));
        await client.query('commit').catch(translateError);
        return result;
      } catch (error) {
        // A rollback would queue behind a query that timed out. Closing the connection rolls back too.
        isBroken = error instanceof DatabaseUnavailableError;
        if (!isBroken) await client.query('rollback').catch(() => (isBroken = true));
        throw error;
      } finally {
        client.release(isBroken);
      }
    },
  };
}
