import type { Feature } from '../../feature';
import { createFriendRoutes } from './routes';

export const friendsFeature: Feature = { createRoutes: createFriendRoutes };
