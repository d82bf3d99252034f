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
      snapshot: sql`(select build_tally_event(asks, false) from asks where id = subject_id)`,
    },
    tally: {
      isAllowed: sql`get_ask_access_by_id(user_id, subject_id) = 'split'`,
      snapshot: sql`(select build_tally_event(asks, true) from asks where id = subject_id)`,
    },
  },
};
