import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createSignInRoutes } from './signInRoutes';
import { createUserRoutes } from './userRoutes';

export const accountsFeature: Feature = {
  createRoutes: (services) => [...createSignInRoutes(services), ...createUserRoutes()],
  createJobs: ({ database }) => [
    {
      name: 'delete_expired_credentials',
      schedule: '*/10 * * * *',
      run: () => database.system.execute(sql`select delete_expired_credentials()`),
    },
  ],
};
