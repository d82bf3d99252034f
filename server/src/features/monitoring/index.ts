import type { Feature } from '../../feature';
import { registerProductEvents } from './registerProductEvents';
import { createMonitoringRoutes } from './routes';

export const monitoringFeature: Feature = {
  createRoutes: createMonitoringRoutes,
  extendServer: registerProductEvents,
};
