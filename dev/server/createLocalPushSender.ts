import type { PushSender } from '@pov/server';
import { Mutex } from 'es-toolkit';
import { runStatement } from './databases';

/** Records each payload on its notification's row, so that nothing shows twice. */
export function createLocalPushSender(databaseUrl: string): PushSender {
  // Each statement opens a connection, and a batch of pushes would open more than PostgreSQL allows.
  const mutex = new Mutex();
  return {
    async sendPush({ notificationId, payload }) {
      const statement = `update app.notifications set data = data || jsonb_build_object('push', $2::jsonb) where id = $1`;
      await mutex.acquire();
      try {
        await runStatement(databaseUrl, statement, [notificationId, payload]);
      } finally {
        mutex.release();
      }
      return { status: 'sent' };
    },
  };
}
