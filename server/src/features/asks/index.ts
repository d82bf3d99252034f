import sql from 'sql-template-tag';
import type { Feature } from '../../feature';
import { createAskJobs } from './jobs';
import { createAskRoutes } from './routes';

export const asksFeature: Feature = {
  createRoutes: createAskRoutes,
  createJobs: createAskJobs,
  topicRules: {
    ask: {
      isAllowed: sql`is_ask_visible(user_id, subject_id)`,
      snapshot: sql`get_tally_event(subject_id, false)`,
    },
    tally: {
      isAllowed: sql`get_ask_access(user_id, subject_id) = 'split'`,
      snapshot: sql`get_tally_event(subject_id, true)`,
    },
  },
};
