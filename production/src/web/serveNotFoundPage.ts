import type { Server } from '@pov/server';
import type { RouteShorthandOptions } from 'fastify';

const apiUrlPattern = /^\/api(\/|\?|$)/;

/** Answers a GET that matches no route with `readHtml`'s page and status 404. `/api` keeps JSON. */
export function serveNotFoundPage(
  server: Server,
  readHtml: () => string | Promise<string>,
  routeOptions: RouteShorthandOptions = {},
): void {
  server.get('/*', routeOptions, async (request, reply) => {
    if (apiUrlPattern.test(request.url)) return reply.callNotFound();
    const html = await readHtml();
    return reply
      .code(404)
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(html);
  });
}
