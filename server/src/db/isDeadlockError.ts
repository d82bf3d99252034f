import pg from 'pg';

const deadlockState = '40P01';

/** True where `error`, or an error in its chain of causes, is a deadlock that PostgreSQL detected. */
export function isDeadlockError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return error.code === deadlockState;
  return error instanceof Error && isDeadlockError(error.cause);
}
