import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import type { Job } from '../../jobs/Job';
import type { PushResult } from '../../ports';
import { presentNotification } from './presentNotification';
import type { NotificationRow } from './template';

interface ClaimedPush extends NotificationRow {
  deliveryId: number;
  deviceToken: string;
}

export function createPushJobs({ database: { system }, ports, reportError }: Services): Job[] {
  async function sendPush(push: ClaimedPush): Promise<PushResult> {
    try {
      const { id, type, askId, title, body } = presentNotification(push);
      return await ports.pushSender.sendPush({
        notificationId: id,
        deviceToken: push.deviceToken,
        payload: { type, askId, title, body },
      });
    } catch (error) {
      reportError(error);
      return { status: 'retry', delaySeconds: 0 };
    }
  }

  async function deliverPush(push: ClaimedPush): Promise<void> {
    const result = await sendPush(push);
    if (result.status === 'retry') {
      await system.execute(sql`select retry_push(${push.deliveryId}, ${result.delaySeconds})`);
    } else if (result.status === 'unregistered') {
      await system.execute(sql`delete from push_devices where token = ${push.deviceToken}`);
    } else {
      await system.execute(sql`delete from push_deliveries where id = ${push.deliveryId}`);
    }
  }

  async function sendDuePushes(): Promise<void> {
    const pushes = await system.queryRows<ClaimedPush>(sql`
      select delivery_id, device_token, notification_row.*
      from claim_due_pushes(),
        json_populate_record(null::own_notifications, notification) notification_row`);
    await Promise.all(pushes.map(deliverPush));
  }

  // Each new push queues this job too. The schedule sends retries, and what quiet hours held.
  return [{ name: 'send_pushes', group: 'pushes', schedule: '* * * * *', run: sendDuePushes }];
}
