import { createApiError, describeModerationReason, type ErrorCode, type User } from '@pov/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../../db/createDatabase';
import { defineManualRoute, defineRoute, type Route } from '../../http/defineRoute';
import { getCity, searchCities } from './cityDirectory';

export async function readOwnUser(db: Queries): Promise<User> {
  const [user] = await db.queryRows<User>(sql`select * from own_user`);
  if (!user) throw createApiError('not_signed_up');
  const { suspensionReason } = user;
  return {
    ...user,
    suspensionReason: suspensionReason && describeModerationReason(suspensionReason),
  };
}

export function createUserRoutes(): Route[] {
  return [
    defineManualRoute('searchCities', ({ input }) => ({
      items: searchCities(input.q ?? '').map(({ id, label }) => ({ id, label })),
    })),

    defineManualRoute('signUp', async ({ input, runTransaction }) => {
      const city = getCity(input.cityId);
      // A refusal for age is returned, not raised, so that erasing the account commits.
      const refusal = await runTransaction((db) =>
        db.queryValue<ErrorCode | null>(sql`
          select sign_up(
            ${input.birthDate}, ${input.timeZone}, ${input.displayName}, ${input.username},
            ${city.id}, ${city.name}, ${city.country})`),
      );
      if (refusal) throw createApiError(refusal);
      return runTransaction(readOwnUser);
    }),

    defineRoute('getMe', async ({ db, session }) => {
      // The app sends this request at each launch, so only an unused session expires.
      await db.execute(sql`select renew_session(${session.sessionId})`);
      return readOwnUser(db);
    }),

    defineRoute('updateMe', async ({ db, input }) => {
      const city = input.cityId === undefined ? undefined : getCity(input.cityId);
      await db.execute(sql`
        select update_own_user(
          ${input.displayName}, ${city?.id}, ${city?.name}, ${input.timeZone},
          ${input.isDiscoverable}, ${input.allowsAnalytics})`);
      return readOwnUser(db);
    }),
  ];
}
