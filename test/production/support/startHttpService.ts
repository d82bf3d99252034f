import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export function respondJson(status, body, headers = {}) {
  return (_request, response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));
}

export function withholdResponse() {}

/**
 * A loopback HTTP server that records its requests. Each goes to the next of `queuedHandlers`, or
 * else to `defaultHandler`, as `(request, response)`.
 */
export async function startHttpService(defaultHandler) {
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const body = await buffer(incoming).catch(() => null);
    if (!body) return;
    const request = { method, url, path: url.split('?')[0], headers, body };
    service.requests.push(request);
    await (service.queuedHandlers.shift() ?? service.defaultHandler)(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const service = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    queuedHandlers: [],
    defaultHandler,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return service;
}
