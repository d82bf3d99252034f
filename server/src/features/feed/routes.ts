import { limits } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { presentAskPage, type AskRow } from '../asks/presentAsk';

export function createFeedRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('listFeed', async ({ db, session, input }) => {
      const rows = await db.queryRows<AskRow & { nextCursor: string }>(sql`
        select * from list_feed(${input.tab}, ${input.cursor}, ${limits.pageSize + 1})`);
      const pageRows = rows.slice(0, limits.pageSize);
      return presentAskPage(signer, session, {
        items: pageRows,
        cursor: (rows.length > limits.pageSize && pageRows.at(-1)?.nextCursor) || null,
      });
    }),
  ];
}
