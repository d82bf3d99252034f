import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import { defineRoute, type Route } from '../../http/defineRoute';
import { readOwnUser } from '../accounts/userRoutes';
import { presentNotification } from './presentNotification';
import type { NotificationRow } from './template';

export function createNotificationRoutes(): Route[] {
  return [
    defineRoute('listNotifications', async ({ db, input }) => {
      const page = await queryPage<NotificationRow>(
        db,
        sql`select * from own_notifications`,
        input.cursor,
      );
      return { ...page, items: page.items.map(presentNotification) };
    }),

    defineRoute('countUnreadNotifications', ({ db }) =>
      db.queryRow(
        sql`select count(*) from (select from notifications where not is_read limit 100) unread`,
      ),
    ),

    defineRoute('markNotificationsRead', ({ db, input }) =>
      db.queryRow(sql`select mark_notifications_read(${input.newestId}) as marked_ids`),
    ),

    defineRoute('openNotification', async ({ db, input: { notificationId } }) => {
      await db.execute(sql`select mark_notification_read(${notificationId})`);
      return presentNotification(
        await db.queryRow(sql`select * from own_notifications where id = ${notificationId}`),
      );
    }),

    defineRoute('registerPushDevice', ({ db, session, input }) =>
      db.execute(sql`select register_push_device(${session.sessionId}, ${input.token})`),
    ),

    defineRoute('setQuietHours', async ({ db, input }) => {
      await db.execute(sql`select set_quiet_hours(${input.quietStart}, ${input.quietEnd})`);
      return readOwnUser(db);
    }),
  ];
}
