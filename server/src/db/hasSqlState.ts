import pg from 'pg';

export const sqlStates = { deadlock: '40P01', foreignKeyViolation: '23503' };

/** True where PostgreSQL raised `error`, or one of its causes, with one of `states`. */
export function hasSqlState(error: unknown, ...states: string[]): boolean {
  if (error instanceof pg.DatabaseError) return states.includes(error.code ?? '');
  return error instanceof Error && hasSqlState(error.cause, ...states);
}
