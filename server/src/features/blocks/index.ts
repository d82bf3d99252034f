import type { Feature } from '../../feature';
import { createBlockRoutes } from './routes';

export const blocksFeature: Feature = { createRoutes: createBlockRoutes };
