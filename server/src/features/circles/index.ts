import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createCartRoutes } from './cartRoutes';
import { createPollRoutes } from './pollRoutes';
import { createCircleRoutes } from './routes';

export const circlesFeature: Feature = {
  createRoutes: (services) => [
    ...createCircleRoutes(services),
    ...createPollRoutes(),
    ...createCartRoutes(services),
  ],
  topicRules: { circle: { isAllowed: sql`is_circle_member(user_id, subject_id)` } },
};
