import { isKindReason, unkindReasonWarning, type Reason, type Vote } from '@pov/contract';
import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineManualRoute, defineRoute, type Route } from '../../http/defineRoute';
import { presentAskPage, type AskRow } from '../asks/presentAsk';
import { createVoteQueue } from './createVoteQueue';

function checkReason(text: string | null | undefined): Pick<Vote, 'reason' | 'reasonState'> {
  if (!text) return { reason: null, reasonState: 'ok' };
  return { reason: text, reasonState: isKindReason(text) ? 'ok' : 'hidden' };
}

function getWarning(vote: Vote): string | null {
  return vote.reasonState === 'hidden' ? unkindReasonWarning : null;
}

export function createVoteRoutes(services: Services): Route[] {
  const enqueueVote = createVoteQueue(services);
  return [
    defineManualRoute('castVote', async ({ input, session }) => {
      const result = await enqueueVote({ ...input, ...checkReason(input.reason), ...session });
      return { ...result, warning: getWarning(result.vote) };
    }),

    defineRoute('setReason', async ({ db, input }) => {
      const { reason, reasonState } = checkReason(input.reason);
      const vote = await db.queryValue<Vote>(
        sql`select set_reason(${input.askId}, ${reason}, ${reasonState})`,
      );
      return { vote, warning: getWarning(vote) };
    }),

    defineRoute('listReasons', async ({ db, input }) => {
      await db.queryRow(
        sql`select id from asks where id = ${input.askId} and owner_id = current_user_id()`,
      );
      const query = sql`
        select id, position, choice, reason, get_profile(voter_id) as author
        from votes where ask_id = ${input.askId} and reason is not null`;
      return queryPage<Reason>(db, query, input.cursor);
    }),

    defineRoute('listVotedAsks', async ({ db, session, input }) => {
      const query = sql`
        select ask_details.*, votes.position
        from votes, get_ask_details(votes.ask_id) ask_details
        where voter_id = current_user_id()`;
      return presentAskPage(
        services.signer,
        session,
        await queryPage<AskRow>(db, query, input.cursor),
      );
    }),
  ];
}
