import { uuidPattern, type LiveEvent, type Topic } from '@pov/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries } from '../db/createDatabase';

/** SQL expressions over `subscription.user_id` and `subscription.subject_id`, run as the owner. */
interface TopicRule {
  isAllowed: Sql;
  /** The event that brings a new subscriber up to date. */
  snapshot?: Sql;
}

/** By the part of the topic before its id. */
export type TopicRules = Record<string, TopicRule>;

export interface TopicGuard {
  filterAllowedUsers(topic: Topic, userIds: string[]): Promise<Set<string>>;
  filterViewersOfPerson(personId: string, userIds: string[]): Promise<Set<string>>;
  readSnapshot(topic: Topic): Promise<LiveEvent | null>;
}

export function createTopicGuard(db: Queries, topicRules: TopicRules): TopicGuard {
  const rules = new Map(Object.entries(topicRules));

  function parseTopic(topic: Topic) {
    const [kind = '', subjectId = null, excess] = topic.split('_');
    const isWellFormed =
      excess === undefined && (subjectId === null || uuidPattern.test(subjectId));
    return { rule: isWellFormed ? rules.get(kind) : undefined, subjectId };
  }

  async function filterUsers(userIds: string[], subjectId: string | null, condition: Sql) {
    const rows = await db.queryRows<{ userId: string }>(sql`
      select user_id
      from (select unnest(${userIds}::uuid[]) as user_id, ${subjectId}::uuid as subject_id) subscription
      where ${condition}`);
    return new Set(rows.map(({ userId }) => userId));
  }

  return {
    async filterAllowedUsers(topic, userIds) {
      const { rule, subjectId } = parseTopic(topic);
      return rule ? filterUsers(userIds, subjectId, rule.isAllowed) : new Set();
    },
    filterViewersOfPerson: (personId, userIds) =>
      filterUsers(userIds, personId, sql`is_person_visible(user_id, subject_id)`),
    async readSnapshot(topic) {
      const { rule, subjectId } = parseTopic(topic);
      if (!rule?.snapshot) return null;
      return db.queryValue(
        sql`select ${rule.snapshot} from (select ${subjectId}::uuid as subject_id) subscription`,
      );
    },
  };
}
