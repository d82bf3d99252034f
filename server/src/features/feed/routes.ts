import { limits } from '@pov/contract';
import sql from 'sql-template-tag';
import { buildPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { presentAskPage, type AskRow } from '../asks/presentAsk';

export function createFeedRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('listFeed', async ({ db, session, input }) => {
      const rows = await db.queryRows<AskRow & { nextCursor: string }>(sql`
        select * from list_feed(${input.tab}, ${input.cursor}, ${limits.pageSize + 1})`);
      const page = buildPage(rows, limits.pageSize, ({ nextCursor }) => nextCursor);
      return presentAskPage(signer, session, page);
    }),
  ];
}
