import { containsAbuse, type ChatMessage, type ChatSummary } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../../db/createDatabase';
import { queryPage } from '../../db/queryPage';
import { defineRoute, type Route } from '../../http/defineRoute';
import { defineCircleRoute } from '../circles/defineCircleRoute';

function readMessage(db: Queries, circleId: string, messageId: string): Promise<ChatMessage> {
  return db.queryValue(
    sql`select build_message(messages) from messages where id = ${messageId} and circle_id = ${circleId}`,
  );
}

export function createChatRoutes(): Route[] {
  return [
    defineRoute('listChats', async ({ db }) => ({
      items: await db.queryRows<ChatSummary>(sql`select * from list_chat_summaries()`),
    })),

    defineCircleRoute('listMessages', async ({ db, input }) => {
      const query = sql`
        select position, build_message(messages) as message
        from messages where circle_id = ${input.circleId}`;
      const page = await queryPage<{ message: ChatMessage }>(db, query, input.cursor);
      return { ...page, items: page.items.map(({ message }) => message) };
    }),

    defineRoute('getMessage', ({ db, input }) => readMessage(db, input.circleId, input.messageId)),

    defineRoute('sendMessage', async ({ db, input: { circleId, id, body, replyToId } }) => {
      await db.execute(
        sql`select send_message(${circleId}, ${id}, ${body}, ${replyToId}, ${containsAbuse(body)})`,
      );
      return readMessage(db, circleId, id);
    }),

    defineRoute('deleteMessage', ({ db, input }) =>
      db.execute(sql`select delete_message(${input.circleId}, ${input.messageId})`),
    ),

    defineRoute('setReaction', async ({ db, input: { circleId, messageId, kind } }) => {
      await db.execute(sql`select set_reaction(${circleId}, ${messageId}, ${kind})`);
      return readMessage(db, circleId, messageId);
    }),

    defineRoute('markChatRead', ({ db, input }) =>
      db.execute(sql`select mark_chat_read(${input.circleId}, ${input.messageId})`),
    ),
  ];
}
