import { durationMinutes } from '@pov/contract';
import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { presentAskPage, readAsk, type AskRow } from './presentAsk';

export function createAskRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('createAsk', async (context) => {
      const { id, question, photoAId, photoBId, duration, audience, circleId } = context.input;
      await context.db.execute(sql`
        select create_ask(
          ${id}, ${question}, ${photoAId}, ${photoBId}, ${durationMinutes[duration]},
          ${audience}, ${circleId})`);
      return readAsk(signer, context, id);
    }),

    defineRoute('getAsk', (context) => readAsk(signer, context, context.input.askId)),

    defineRoute('listOwnAsks', async ({ db, session, input }) => {
      const query = sql`
        select ask_details.*, asks.position
        from asks, get_ask_details(asks.id) ask_details
        where asks.owner_id = current_user_id()`;
      return presentAskPage(signer, session, await queryPage<AskRow>(db, query, input.cursor));
    }),

    defineRoute('decideAsk', async (context) => {
      const { askId, decision } = context.input;
      await context.db.execute(sql`select decide(${askId}, ${decision})`);
      return readAsk(signer, context, askId);
    }),

    defineRoute('openAskToEveryone', async (context) => {
      const { askId } = context.input;
      await context.db.execute(sql`select open_ask_to_everyone(${askId})`);
      return readAsk(signer, context, askId);
    }),

    defineRoute('deleteAsk', ({ db, input }) => db.execute(sql`select delete_ask(${input.askId})`)),
  ];
}
