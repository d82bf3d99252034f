import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createProRoutes } from './routes';

export const prosFeature: Feature = {
  createRoutes: createProRoutes,
  createJobs: ({ database: { system } }) => [
    {
      name: 'expire_pro_requests',
      schedule: '* * * * *',
      run: () => system.execute(sql`select expire_pro_requests()`),
    },
    {
      name: 'recheck_pro_status',
      schedule: '0 3 * * *',
      run: () => system.execute(sql`select recheck_pro_status()`),
    },
  ],
};
