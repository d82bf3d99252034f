import { limits } from '@pov/contract';
import { omit } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { presentAskPage, type AskRow } from '../asks/presentAsk';

export function createFeedRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('listFeed', async ({ db, session, input }) => {
      const rows = await db.queryRows<AskRow & { nextCursor: string }>(sql`
        select ask_details.*, entry.next_cursor
        from list_feed(${input.tab}, ${input.cursor}, ${limits.pageSize + 1}) with ordinality entry,
          lateral (select * from ask_details where id = entry.ask_id offset 0) ask_details
        order by entry.ordinality`);
      const pageRows = rows.slice(0, limits.pageSize);
      return presentAskPage(signer, session, {
        items: pageRows.map((row) => omit(row, ['nextCursor'])),
        cursor: (rows.length > limits.pageSize && pageRows.at(-1)?.nextCursor) || null,
      });
    }),
  ];
}
