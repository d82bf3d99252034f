import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createPushJobs } from './jobs';
import { createNotificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  createRoutes: createNotificationRoutes,
  createJobs: createPushJobs,
  topicRules: { user: { isAllowed: sql`user_id = subject_id` } },
};
