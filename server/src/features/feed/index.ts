import type { Feature } from '../../feature';
import { createFeedRoutes } from './routes';

export const feedFeature: Feature = { createRoutes: createFeedRoutes };
