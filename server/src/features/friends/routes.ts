import { limits, type Person, type Profile } from '@pov/contract';
import sql from 'sql-template-tag';
import { buildPage, queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { computeContactKeyFromHash } from '../accounts/contactKeys';
import { presentAskPage, type AskRow } from '../asks/presentAsk';

export function createFriendRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('listFriends', async ({ db, input: { q = '', cursor = '' } }) => {
      const rows = await db.queryRows<{ profile: Profile; sortKey: string }>(
        sql`select * from list_friends(${q}, ${cursor}, ${limits.friendPageSize + 1})`,
      );
      const page = buildPage(rows, limits.friendPageSize, ({ sortKey }) => sortKey);
      return { ...page, items: page.items.map(({ profile }) => profile) };
    }),

    defineRoute('countFriends', ({ db }) =>
      db.queryRow(sql`
        select count_own_friends() as friend_count, count(*) as incoming_count
        from (select from own_friend_requests where direction = 'incoming' limit 100) requests`),
    ),

    defineRoute('listFriendRequests', async ({ db, input: { direction, cursor } }) => {
      const query = sql`
        select position, get_profile(person_id) as profile
        from own_friend_requests where direction = ${direction}`;
      const page = await queryPage<{ profile: Profile }>(db, query, cursor);
      const items = page.items.map(({ profile }) => ({ ...profile, relationship: direction }));
      return { ...page, items };
    }),

    defineRoute('addFriend', ({ db, input }) =>
      db.queryValue(sql`select add_friend(${input.username})`),
    ),

    defineRoute('removeFriend', ({ db, input }) =>
      db.execute(sql`select remove_friend(${input.userId})`),
    ),

    defineRoute('getPerson', ({ db, input }) =>
      db.queryValue(sql`select get_person(${input.username})`),
    ),

    defineRoute('listPersonAsks', async ({ db, session, input }) => {
      const query = sql`
        select ask_details.*, asks.live_position as position
        from asks, get_ask_details(asks.id) ask_details
        where asks.owner_id = ${input.userId} and asks.state = 'live'`;
      return presentAskPage(signer, session, await queryPage<AskRow>(db, query, input.cursor));
    }),

    defineRoute('matchContacts', async ({ db, input: { hashes } }) => {
      const contactKeys = hashes.map((hash) => computeContactKeyFromHash(signer, hash));
      const rows = await db.queryRows<{ keyIndex: number; person: Person }>(
        sql`select * from match_contacts(${contactKeys})`,
      );
      return {
        items: rows.map(({ keyIndex, person }) => ({ hash: hashes[keyIndex] as string, person })),
      };
    }),

    defineRoute('listMatchedPeople', ({ db, input }) =>
      db.queryRow(sql`select array(select list_matched_people(${input.userIds})) as items`),
    ),
  ];
}
