import type { Feature } from '../../feature';
import { defineRoute } from '../../http/defineRoute';

export const monitoringFeature: Feature = {
  createRoutes: ({ ports }) => [
    defineRoute('getFlags', async ({ session }) => ({
      boost_enabled: await ports.monitor.isFlagEnabled('boost_enabled', session.userId),
    })),
  ],
};
