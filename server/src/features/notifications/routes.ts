import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import { defineRoute, type Route } from '../../http/defineRoute';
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
      db.execute(sql`select mark_notifications_read(${input.newestId})`),
    ),
  ];
}
