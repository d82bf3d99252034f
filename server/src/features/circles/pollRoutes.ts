import { durationMinutes, type Poll } from '@pov/contract';
import { omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Queries } from '../../db/createDatabase';
import { queryPage } from '../../db/queryPage';
import { defineRoute, type Route } from '../../http/defineRoute';
import { defineCircleRoute } from './defineCircleRoute';

async function readPoll(db: Queries, pollId: string): Promise<Poll> {
  const row = await db.queryRow<Poll & { position: number }>(
    sql`select * from poll_details where id = ${pollId}`,
  );
  return omit(row, ['position']);
}

export function createPollRoutes(): Route[] {
  return [
    defineRoute('createPoll', async ({ db, input }) => {
      const { circleId, id, question, options, duration } = input;
      await db.execute(
        sql`select create_poll(${circleId}, ${id}, ${question}, ${options}, ${durationMinutes[duration]})`,
      );
      return readPoll(db, id);
    }),

    defineCircleRoute('listPolls', ({ db, input }) =>
      queryPage<Poll>(
        db,
        sql`select * from poll_details where circle_id = ${input.circleId}`,
        input.cursor,
      ),
    ),

    defineRoute('setPollVote', async ({ db, input: { circleId, pollId, optionIndex } }) => {
      await db.execute(sql`select set_poll_vote(${circleId}, ${pollId}, ${optionIndex})`);
      return readPoll(db, pollId);
    }),

    defineRoute('closePoll', ({ db, input }) =>
      db.execute(sql`select close_poll(${input.circleId}, ${input.pollId})`),
    ),

    defineRoute('deletePoll', ({ db, input }) =>
      db.execute(sql`select delete_poll(${input.circleId}, ${input.pollId})`),
    ),
  ];
}
