import type { Circle, CircleInvitation, CircleMember, Profile } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../../db/createDatabase';
import { queryPage } from '../../db/queryPage';
import type { Services } from '../../feature';
import { defineRoute, type Route } from '../../http/defineRoute';
import { presentAskPage, type AskRow } from '../asks/presentAsk';
import { defineCircleRoute } from './defineCircleRoute';

function readCircle(db: Queries, circleId: string): Promise<Circle> {
  return db.queryRow(sql`select * from own_circles where id = ${circleId}`);
}

export function createCircleRoutes({ signer }: Services): Route[] {
  return [
    defineRoute('createCircle', async ({ db, input }) => {
      await db.execute(sql`select create_circle(${input.id}, ${input.name})`);
      return readCircle(db, input.id);
    }),

    defineRoute('listCircles', async ({ db }) => ({
      items: await db.queryRows<Circle>(sql`select * from own_circles order by created_at desc`),
    })),

    defineRoute('getCircle', ({ db, input }) => readCircle(db, input.circleId)),

    defineRoute('renameCircle', async ({ db, input }) => {
      await db.execute(sql`select rename_circle(${input.circleId}, ${input.name})`);
      return readCircle(db, input.circleId);
    }),

    defineRoute('muteCircle', async ({ db, input }) => {
      await db.execute(sql`select mute_circle(${input.circleId}, ${input.isMuted})`);
      return readCircle(db, input.circleId);
    }),

    defineRoute('deleteCircle', ({ db, input }) =>
      db.execute(sql`select delete_circle(${input.circleId})`),
    ),

    defineRoute('inviteMember', ({ db, input }) =>
      db.execute(sql`select invite_member(${input.circleId}, ${input.userId})`),
    ),

    defineRoute('listCircleInvitations', async ({ db }) => ({
      items: await db.queryRows<CircleInvitation>(
        sql`select * from own_circle_invites order by created_at desc`,
      ),
    })),

    defineRoute('joinCircle', async ({ db, input }) => {
      await db.execute(sql`select join_circle(${input.circleId})`);
      return readCircle(db, input.circleId);
    }),

    defineRoute('declineCircleInvitation', ({ db, input }) =>
      db.execute(sql`select decline_circle_invite(${input.circleId})`),
    ),

    defineRoute('leaveCircle', ({ db, input }) =>
      db.execute(sql`select leave_circle(${input.circleId})`),
    ),

    defineRoute('listCircleMembers', async ({ db, input }) => {
      const { memberCount } = await readCircle(db, input.circleId);
      const items = await db.queryRows<CircleMember>(sql`
        select get_profile(user_id) as person, role, joined_at from circle_members
        where circle_id = ${input.circleId} order by role = 'owner' desc, joined_at`);
      const invitations = await db.queryRows<{ person: Profile }>(sql`
        select get_profile(user_id) as person from circle_invites
        where circle_id = ${input.circleId} order by created_at`);
      return {
        items,
        invitees: invitations.map(({ person }) => person),
        hiddenCount: Math.max(0, memberCount - items.length),
      };
    }),

    defineRoute('removeMember', ({ db, input }) =>
      db.execute(sql`select remove_member(${input.circleId}, ${input.userId})`),
    ),

    defineRoute('removeHiddenMembers', ({ db, input }) =>
      db.execute(sql`select remove_hidden_members(${input.circleId})`),
    ),

    defineCircleRoute('listCircleAsks', async ({ db, session, input }) => {
      const query = sql`
        select ask_details.*, asks.position
        from asks, get_ask_details(asks.id) ask_details
        where asks.circle_id = ${input.circleId} and asks.state <> 'removed'`;
      return presentAskPage(signer, session, await queryPage<AskRow>(db, query, input.cursor));
    }),
  ];
}
