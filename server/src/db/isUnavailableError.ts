import pg from 'pg';

/**
 * SQLSTATEs after which the same request may succeed: a connection failure (08), a deadlock (40),
 * exhausted resources (53), a shutdown or cancellation (57) and a write to a standby (25006).
 */
const transientStatePattern = /^(08|40|53|57|25006)/;

/** True where `error`, which pg raised, means that the database was unreachable or overloaded. */
export function isUnavailableError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || transientStatePattern.test(error.code ?? '');
  }
  // pg raises socket errors and timeouts untyped, and a TypeError for a value that it cannot send.
  return !(error instanceof TypeError);
}
