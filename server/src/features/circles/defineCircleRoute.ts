import type { EndpointName, Input } from '@pov/contract';
import sql from 'sql-template-tag';
import { defineRoute, type Route } from '../../http/defineRoute';

type CircleEndpointName = {
  [Name in EndpointName]: Input<Name> extends { circleId: string } ? Name : never;
}[EndpointName];

/** A route that answers 404 to a non-member, where row-level security alone gives an empty list. */
export function defineCircleRoute<Name extends CircleEndpointName>(
  name: Name,
  handleRequest: Parameters<typeof defineRoute<Name>>[1],
): Route {
  return defineRoute(name, async (context) => {
    const { circleId } = context.input;
    await context.db.execute(sql`select require_circle_member(${circleId})`);
    return handleRequest(context);
  });
}
