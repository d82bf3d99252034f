import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createPointRoutes } from './routes';

export const pointsFeature: Feature = {
  createRoutes: createPointRoutes,
  createJobs: ({ database: { system } }) => [
    {
      // A killed server leaves its running job locked, which would stall that settlement for hours.
      name: 'resume_settlements',
      schedule: '* * * * *',
      run: () => system.execute(sql`select queue_settlement(settlements) from settlements`),
    },
  ],
};
