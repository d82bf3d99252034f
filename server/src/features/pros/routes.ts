import {
  createApiError,
  isKindReason,
  type ProOption,
  type ProRequest,
  type ProRequestListName,
} from '@pov/contract';
import sql, { empty, type Sql } from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { buildPhotoUrl } from '../photos/addresses';

/** A row of the `pro_request_details` view. */
type ProRequestRow = Omit<ProRequest, 'photoUrl'> & { photoId: string | null };

const listConditions: Record<ProRequestListName, Sql> = {
  sent: sql`asker_id = current_user_id()`,
  inbox: sql`pro_id = current_user_id() and state = 'open' and expires_at > now()`,
  answered: sql`pro_id = current_user_id() and state = 'answered'`,
};

export function createProRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('listPros', async ({ db, input }) => ({
      items: await db.queryValue<ProOption[]>(
        sql`select array(select list_pro_options(${input.askId}))`,
      ),
    })),

    defineRoute('getProStanding', ({ db }) =>
      db.queryRow(sql`select * from get_own_pro_standing()`),
    ),

    defineRoute('listProRequests', async ({ db, session, input }) => {
      const askCondition = input.askId ? sql`and ask_id = ${input.askId}` : empty;
      const { items, cursor } = await queryPage<ProRequestRow>(
        db,
        sql`select * from pro_request_details where ${listConditions[input.list]} ${askCondition}`,
        input.cursor,
      );
      return {
        items: items.map(({ photoId, ...request }) => ({
          ...request,
          photoUrl: photoId && buildPhotoUrl(signer, session, photoId),
        })),
        cursor,
      };
    }),

    defineRoute('answerProRequest', async ({ db, input: { requestId, verdict, note } }) => {
      if (!isKindReason(note)) throw createApiError('unkind_note');
      await db.execute(sql`select answer_pro_request(${requestId}, ${verdict}, ${note})`);
    }),

    defineRoute('declineProRequest', ({ db, input }) =>
      db.execute(sql`select decline_pro_request(${input.requestId})`),
    ),
  ];
}
