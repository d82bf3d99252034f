import { hash } from 'node:crypto';
import { createApiError, type Access, type ErrorCode, type ErrorDetails } from '@pov/contract';
import { camelCase, mapKeys, memoize, retry } from 'es-toolkit';
import pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { hasSqlState, sqlStates } from './hasSqlState';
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
  /** Runs as the owner, outside row-level security. For jobs and plumbing, never for a user's query. */
  system: Queries;
  /** Throws `unavailable` while too many queries wait for a connection. */
  assertCapacity(): void;
  /**
   * Runs `callback` in one transaction under the request role, after checking the session.
   * After a conflict it runs again, so it must have no effect outside the database.
   */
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
const conflictRetryCount = 5;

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

type SendQuery = (config: pg.QueryConfig) => Promise<pg.QueryResult<Record<string, unknown>>>;

function createQueries(sendQuery: SendQuery): Queries {
  async function queryRows<Row>({ text, values }: Sql): Promise<Row[]> {
    const name = toStatementName(text);
    const { rows } = await sendQuery({ name, text, values }).catch(translateError);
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

/**
 * Repeats a transaction that was rolled back because of a concurrent one. A foreign key fails where
 * a row was deleted between a check and a write, and the repeated check then sees that it is gone.
 */
function retryOnConflict<Result>(runTransaction: () => Promise<Result>): Promise<Result> {
  return retry(runTransaction, {
    retries: conflictRetryCount,
    shouldRetry: (error) => hasSqlState(error, sqlStates.deadlock, sqlStates.foreignKeyViolation),
  });
}

async function runInTransaction<Result>(
  pool: pg.Pool,
  beginStatement: string,
  callback: (db: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(translateError);
  let isBroken = false;
  try {
    await client.query(beginStatement).catch(translateError);
    const result = await callback(createQueries((config) => client.query(config)));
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
}

export function createDatabase(pool: pg.Pool, maxWaitingCount = Infinity): Database {
  function assertCapacity(): void {
    if (pool.waitingCount >= maxWaitingCount) throw createApiError('unavailable');
  }

  return {
    system: createQueries((config) => retryOnConflict(() => pool.query(config))),
    assertCapacity,
    async runRequest(session, access, callback) {
      assertCapacity();
      const beginStatement = buildBeginStatement(session, access);
      return retryOnConflict(() => runInTransaction(pool, beginStatement, callback));
    },
  };
}
