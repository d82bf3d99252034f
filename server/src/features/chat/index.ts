import type { Feature } from '../../feature';
import { createChatRoutes } from './routes';

export const chatFeature: Feature = { createRoutes: createChatRoutes };
