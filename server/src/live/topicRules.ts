import { uuidPattern, type LiveEvent, type Topic } from '@pov/contract';
import { uniq } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import { createBatchQueue } from '../db/createBatchQueue';
import type { Queries, Session } from '../db/createDatabase';

/** SQL expressions over `subscription.user_id` and `subscription.subject_id`, run as the owner. */
interface TopicRule {
  isAllowed: Sql;
  /** The event that brings a new subscriber up to date. It is the same for every user. */
  snapshot?: Sql;
}

/** By the part of the topic before its id. */
export type TopicRules = Record<string, TopicRule>;

/** Concurrent calls share a query, so that a wave of reconnects leaves the pool to requests. */
export interface TopicGuard {
  /** True for a member's or a moderator's session. */
  isSessionValid(session: Session): Promise<boolean>;
  isTopicAllowed(topic: Topic, userId: string): Promise<boolean>;
  readSnapshot(topic: Topic): Promise<LiveEvent | null>;
  filterViewersOfPerson(personId: string, userIds: string[]): Promise<Set<string>>;
}

type SubjectId = string | null;

interface Subscription {
  userId: string;
  subjectId: SubjectId;
}

const batchOptions = { maxBatchSize: 200 };

async function checkSessions(db: Queries, sessions: Session[]): Promise<boolean[]> {
  const userIds = sessions.map(({ userId }) => userId);
  const sessionIds = sessions.map(({ sessionId }) => sessionId);
  return db.queryValue(sql`
    select array_agg(
      get_session_refusal(user_id, session_id, 'member') is null
        or get_session_refusal(user_id, session_id, 'moderator') is null
      order by ordinality)
    from unnest(${userIds}::uuid[], ${sessionIds}::uuid[]) with ordinality session (user_id, session_id)`);
}

function createRuleQueues(db: Queries, { isAllowed, snapshot }: TopicRule) {
  function checkSubscriptions(subscriptions: Subscription[]): Promise<boolean[]> {
    const userIds = subscriptions.map(({ userId }) => userId);
    const subjectIds = subscriptions.map(({ subjectId }) => subjectId);
    return db.queryValue(sql`
      select array_agg((${isAllowed}) is true order by ordinality)
      from unnest(${userIds}::uuid[], ${subjectIds}::uuid[])
        with ordinality subscription (user_id, subject_id)`);
  }

  async function readSnapshots(subjectIds: SubjectId[]): Promise<(LiveEvent | null)[]> {
    const rows = await db.queryRows<{ subjectId: SubjectId; event: LiveEvent | null }>(sql`
      select subject_id, ${snapshot} as event
      from unnest(${uniq(subjectIds)}::uuid[]) subscription (subject_id)`);
    const events = new Map(rows.map(({ subjectId, event }) => [subjectId, event]));
    return subjectIds.map((subjectId) => events.get(subjectId) ?? null);
  }

  return {
    checkSubscription: createBatchQueue(checkSubscriptions, batchOptions),
    readSnapshot: snapshot && createBatchQueue(readSnapshots, batchOptions),
  };
}

export function createTopicGuard(db: Queries, topicRules: TopicRules): TopicGuard {
  const queuesByKind = new Map(
    Object.entries(topicRules).map(([kind, rule]) => [kind, createRuleQueues(db, rule)]),
  );

  function parseTopic(topic: Topic) {
    const [kind = '', subjectId = null, excess] = topic.split('_');
    const isWellFormed =
      excess === undefined && (subjectId === null || uuidPattern.test(subjectId));
    return { queues: isWellFormed ? queuesByKind.get(kind) : undefined, subjectId };
  }

  return {
    isSessionValid: createBatchQueue(
      (sessions: Session[]) => checkSessions(db, sessions),
      batchOptions,
    ),
    async isTopicAllowed(topic, userId) {
      const { queues, subjectId } = parseTopic(topic);
      return queues ? queues.checkSubscription({ userId, subjectId }) : false;
    },
    async readSnapshot(topic) {
      const { queues, subjectId } = parseTopic(topic);
      return queues?.readSnapshot ? queues.readSnapshot(subjectId) : null;
    },
    async filterViewersOfPerson(personId, userIds) {
      const rows = await db.queryRows<{ userId: string }>(sql`
        select user_id from unnest(${userIds}::uuid[]) user_id
        where is_person_visible(user_id, ${personId})`);
      return new Set(rows.map(({ userId }) => userId));
    },
  };
}
