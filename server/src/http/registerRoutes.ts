import { endpoints, limits, type Endpoint, type EndpointName, type RateLimit } from '@pov/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import sql from 'sql-template-tag';
import type { Database, Queries, Session } from '../db/createDatabase';
import { readBearerSession, type Signer } from './createSigner';
import type { ReserveUpload } from './createUploadBudget';
import type { Route } from './defineRoute';
import { normalizeClientAddress } from './normalizeClientAddress';
import { hasJsonBody, parseInput } from './parseInput';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyContextConfig {
    endpointName?: EndpointName;
  }
}

interface RouteDependencies {
  database: Database;
  signer: Signer;
  reserveUpload: ReserveUpload;
}

function registerRoute(
  scope: FastifyInstance,
  route: Route,
  { database, signer, reserveUpload }: RouteDependencies,
): void {
  const endpoint: Endpoint = endpoints[route.name];

  // Commits by itself, so that a refused request still counts.
  async function consumeRateLimit(request: FastifyRequest, limit: RateLimit): Promise<void> {
    database.assertCapacity();
    const key = signer.computeKey(
      route.name,
      request.session?.userId ?? normalizeClientAddress(request.ip),
    );
    await database.system.execute(
      sql`select consume_rate_limit(${key}, ${limit.maxCount}, ${limit.windowSeconds})`,
    );
  }

  scope.route({
    method: endpoint.method,
    url: `/api${endpoint.path}`,
    config: { endpointName: route.name },
    bodyLimit: endpoint.input === 'image' ? limits.photoBytes : limits.jsonBytes,
    // Runs before the body is read.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (endpoint.access !== 'public') {
        request.session = readBearerSession(signer, request.headers.authorization);
      }
      if (endpoint.input === 'image') reserveUpload(request, reply);
      if (endpoint.rateLimit) await consumeRateLimit(request, endpoint.rateLimit);
    },
    async handler(request, reply) {
      const { session } = request;
      const runTransaction = <Result>(callback: (db: Queries) => Promise<Result>) =>
        database.runRequest(session, endpoint.access, callback);
      const input = parseInput(endpoint, request);
      const context = { input, session, reply, runTransaction };
      const output = await route.handleRequest(context as never);
      return endpoint.output ? output : reply.code(204).send();
    },
  });
}

export async function registerRoutes(
  server: FastifyInstance,
  routes: Route[],
  dependencies: RouteDependencies,
): Promise<void> {
  server.decorateRequest('session', null);
  for (const route of routes) {
    await server.register((scope, _options, done) => {
      const endpoint: Endpoint = endpoints[route.name];
      // An image is judged by its bytes, and a body that holds no input is ignored.
      if (!hasJsonBody(endpoint)) {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
          onParsed(null, body),
        );
      }
      registerRoute(scope, route, dependencies);
      done();
    });
  }
}
