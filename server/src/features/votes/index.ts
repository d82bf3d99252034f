import type { Feature } from '../../feature';
import { createVoteRoutes } from './routes';

export const votesFeature: Feature = { createRoutes: createVoteRoutes };
