import type { PointTransaction } from '@pov/contract';
import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineManualRoute, defineRoute, type Route } from '../../http/defineRoute';
import { readAsk } from '../asks/presentAsk';

export function createPointRoutes({ ports, signer }: Services): Route[] {
  return [
    defineManualRoute('spendPoints', async ({ input, session, runTransaction }) => {
      const { id, kind, askId, proId } = input;
      const isBoostEnabled = await ports.monitor.isFlagEnabled('boost_enabled', session.userId);
      return runTransaction(async (db) => {
        await db.execute(
          sql`select spend_points(${kind}, ${askId}, ${id}, ${proId}, ${isBoostEnabled})`,
        );
        return {
          ask: await readAsk(signer, { db, session }, askId),
          points: await db.queryValue<number>(sql`select points from own_user`),
        };
      });
    }),

    defineRoute('listPointTransactions', ({ db, input }) =>
      queryPage<PointTransaction>(db, sql`select * from own_point_transactions`, input.cursor),
    ),
  ];
}
