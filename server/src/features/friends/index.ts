import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createFriendRoutes } from './routes';

export const friendsFeature: Feature = {
  createRoutes: createFriendRoutes,
  createJobs: ({ database: { system } }) => [
    {
      name: 'notify_friends',
      run: ({ askId, friendIds }: { askId: string; friendIds: string[] }) =>
        system.execute(sql`select notify_friends(${askId}, ${friendIds})`),
    },
  ],
};
