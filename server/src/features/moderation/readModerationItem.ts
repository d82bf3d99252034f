import {
  type CaseReport,
  type Evidence,
  type ModerationAction,
  type ModerationItem,
  type UserHistory,
} from '@pov/contract';
import sql, { type Sql } from 'sql-template-tag';
import type { Queries, Session } from '../../db/createDatabase';
import { queryPage } from '../../db/queryPage';
import type { Signer } from '../../http/createSigner';
import { buildPhotoUrl } from '../photos/addresses';

type ItemRow = Omit<ModerationItem, 'evidence' | 'reports' | 'author' | 'decision'> & {
  authorId: string | null;
};
type EvidenceRow = Omit<Evidence, 'photoUrls'> & { photoIds: string[] };

async function listNewestActions(db: Queries, condition: Sql): Promise<ModerationAction[]> {
  const query = sql`select * from moderation_log where ${condition}`;
  return (await queryPage<ModerationAction>(db, query, undefined)).items;
}

/** The history of the user who matches `condition`, or null if there is none. */
export async function readUserHistory(db: Queries, condition: Sql): Promise<UserHistory | null> {
  const [user] = await db.queryRows<Omit<UserHistory, 'actions'>>(
    sql`select * from moderation_users where ${condition}`,
  );
  if (!user) return null;
  const actions = await listNewestActions(
    db,
    sql`username = ${user.username} and action <> 'approve'`,
  );
  return { ...user, actions };
}

export async function readModerationItem(
  signer: Signer,
  { db, session }: { db: Queries; session: Session },
  itemId: string,
): Promise<ModerationItem> {
  const { authorId, ...item } = await db.queryRow<ItemRow>(
    sql`select * from moderation_items where id = ${itemId}`,
  );
  const evidenceRows = await db.queryRows<EvidenceRow>(sql`
    select
      id, author_name, author_username, body, context, poll_options, photo_ids, messages, captured_at
    from moderation_evidence where item_id = ${itemId} order by captured_at`);
  const reports = await db.queryRows<CaseReport>(sql`
    select case_number, source, reporter_username, subject, reason_code, note, created_at
    from moderation_reports where case_id = ${itemId}
    order by is_urgent desc, created_at limit 100`);
  const [decision = null] = item.isOpen
    ? []
    : await listNewestActions(db, sql`item_id = ${itemId}`);

  return {
    ...item,
    evidence: evidenceRows.map(({ photoIds, ...fields }) => ({
      ...fields,
      photoUrls: photoIds.map((photoId) => buildPhotoUrl(signer, session, photoId)),
    })),
    reports,
    author: await readUserHistory(db, sql`id = ${authorId}`),
    decision,
  };
}
