import type { PushSender } from '@pov/server';
import { runStatement } from './databases';

/** Records each payload on its notification's row, so that nothing shows twice. */
export function createLocalPushSender(databaseUrl: string): PushSender {
  return {
    async sendPush({ notificationId, payload }) {
      const statement = `update app.notifications set data = data || jsonb_build_object('push', $2::jsonb) where id = $1`;
      await runStatement(databaseUrl, statement, [notificationId, payload]);
      return { status: 'sent' };
    },
  };
}
