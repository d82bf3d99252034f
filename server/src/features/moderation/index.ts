import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createConsoleRoutes } from './consoleRoutes';
import { createReportRoutes } from './reportRoutes';

export const moderationFeature: Feature = {
  createRoutes: (services) => [...createReportRoutes(), ...createConsoleRoutes(services)],
  createJobs: ({ database }) => [
    {
      name: 'delete_expired_evidence',
      schedule: '20 3 * * *',
      run: () => database.system.execute(sql`select delete_expired_evidence()`),
    },
  ],
  topicRules: { moderation: { isAllowed: sql`is_active_moderator(user_id)` } },
};
