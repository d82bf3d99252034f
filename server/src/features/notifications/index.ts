import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createNotificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  createRoutes: createNotificationRoutes,
  topicRules: { user: { isAllowed: sql`user_id = subject_id` } },
};
