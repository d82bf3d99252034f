import type { Feature } from '../../feature';
import { purgeDeletedData } from './purgeDeletedData';
import { createPrivacyRoutes } from './routes';

export const privacyFeature: Feature = {
  createRoutes: createPrivacyRoutes,
  createJobs: (services) => [
    {
      name: 'purge_deleted_data',
      group: 'photos',
      schedule: '*/10 * * * *',
      run: () => purgeDeletedData(services),
    },
  ],
};
