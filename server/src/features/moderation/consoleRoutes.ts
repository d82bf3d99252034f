import { createApiError, queueLimits, type ModerationAction } from '@pov/contract';
import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { readModerationItem, readUserHistory } from './readModerationItem';

export function createConsoleRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('getModerationQueue', ({ db, input }) => {
      const { filter = 'all', limit = queueLimits.pageSize } = input;
      return db.queryValue(sql`select get_moderation_queue(${filter}, ${limit})`);
    }),

    defineRoute('getModerationItem', (context) =>
      readModerationItem(signer, context, context.input.itemId),
    ),

    defineRoute('findCase', ({ db, input }) =>
      db.queryRow(
        sql`select case_id from moderation_reports where case_number = ${input.caseNumber}`,
      ),
    ),

    defineRoute('claimModerationItem', ({ db, input }) =>
      db.execute(sql`select claim_moderation_item(${input.itemId}, ${queueLimits.claimSeconds})`),
    ),

    defineRoute('reviewPhoto', ({ db, input: { photoId, action, reasonCode, note } }) =>
      db.execute(sql`select review_photo(${photoId}, ${action}, ${reasonCode}, ${note})`),
    ),

    defineRoute('withdrawPhotoApproval', ({ db, input: { photoId, reasonCode, note } }) =>
      db.execute(sql`select withdraw_photo_approval(${photoId}, ${reasonCode}, ${note})`),
    ),

    defineRoute('decideCase', ({ db, input: { caseId, action, reasonCode, note } }) =>
      db.execute(sql`select decide_case(${caseId}, ${action}, ${reasonCode}, ${note})`),
    ),

    defineRoute('getUserHistory', async ({ db, input }) => {
      const history = await readUserHistory(db, sql`username = ${input.username}`);
      if (!history) throw createApiError('not_found');
      return history;
    }),

    defineRoute('changeSuspension', ({ db, input: { id, userId, action, reasonCode, note } }) =>
      db.execute(
        sql`select change_suspension(${id}, ${userId}, ${action}, ${reasonCode}, ${note})`,
      ),
    ),

    defineRoute('listModerationActions', ({ db, input }) =>
      queryPage<ModerationAction>(db, sql`select * from moderation_log`, input.cursor),
    ),
  ];
}
