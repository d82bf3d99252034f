import type { EndpointName, endpoints, Input, Output } from '@pov/contract';
import type { FastifyReply } from 'fastify';
import type { Queries, Session } from '../db/createDatabase';

export interface RequestContext<Name extends EndpointName> {
  input: Input<Name>;
  session: (typeof endpoints)[Name]['access'] extends 'public' ? null : Session;
  reply: FastifyReply;
  /** One transaction as the caller. Each one first checks the endpoint's `access`. */
  runTransaction: <Result>(callback: (db: Queries) => Promise<Result>) => Promise<Result>;
}

export interface Route {
  name: EndpointName;
  handleRequest: (context: never) => unknown;
}

/** The usual route: the whole handler is one transaction as the caller. */
export function defineRoute<Name extends EndpointName>(
  name: Name,
  handleRequest: (
    context: Omit<RequestContext<Name>, 'runTransaction'> & { db: Queries },
  ) => Promise<Output<Name>>,
): Route {
  return defineManualRoute(name, (context) =>
    context.runTransaction((db) => handleRequest({ ...context, db })),
  );
}

/**
 * A route that opens its own transactions, so that it holds no connection while it waits for a
 * port. Until it opens one, only the token's signature has been checked.
 */
export function defineManualRoute<Name extends EndpointName>(
  name: Name,
  handleRequest: (context: RequestContext<Name>) => Output<Name> | Promise<Output<Name>>,
): Route {
  return { name, handleRequest };
}
