import sql from 'sql-template-tag';
import { queryPage } from '../../db/queryPage';
import { defineRoute, type Route } from '../../http/defineRoute';

export function createBlockRoutes(): Route[] {
  return [
    defineRoute('listBlockedUsers', ({ db, input }) =>
      queryPage(db, sql`select * from list_blocked_users()`, input.cursor),
    ),

    defineRoute('blockUser', ({ db, input }) =>
      db.execute(sql`select block_user(${input.userId})`),
    ),

    defineRoute('unblockUser', ({ db, input }) =>
      db.execute(sql`select unblock_user(${input.userId})`),
    ),
  ];
}
