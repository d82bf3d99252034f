import { createApiError, limits, serverTimeHeader } from '@pov/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';
import { redactError } from './redactError';
import { registerDrain } from './registerDrain';
import { sendError } from './registerErrorHandlers';

/** Long enough to upload a photo on a weak signal. */
const requestTimeoutMs = 120_000;

/** Built once. `@fastify/helmet` builds it again for each request. */
const setSecurityHeaders = helmet({
  // TLS ends at the operator's proxy, so the pages also work where the origin is plain HTTP.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

export function createHttpServer(settings: Settings): FastifyInstance {
  const server = Fastify({
    bodyLimit: limits.jsonBytes,
    requestTimeout: requestTimeoutMs,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    // No hook runs for a URL that the router cannot decode.
    frameworkErrors: (_error, _request, reply) =>
      void sendError(
        reply,
        createApiError('invalid_input', { message: "That address isn't valid." }),
      ),
    logger: {
      level: settings.logLevel,
      serializers: {
        // The route's pattern, since a URL can hold a username or a photo grant.
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err(error) {
          const { name, message, stack = '', code } = redactError(error);
          return { type: name, message, stack, code };
        },
      },
    },
  });
  registerDrain(server);
  server.removeContentTypeParser('text/plain');
  server.addHook('onSend', (_request, reply, payload, done) => {
    reply.header(serverTimeHeader, Date.now());
    done(null, payload);
  });
  server.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  return server;
}
