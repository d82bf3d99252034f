import type { Feature } from '../../feature';
import { createPointRoutes } from './routes';

export const pointsFeature: Feature = { createRoutes: createPointRoutes };
