import type { FastifyInstance } from 'fastify';

const drainTimeoutMs = 15_000;

/** Lets `server.close()` finish the requests in flight, and bounds how long it waits for them. */
export function registerDrain(server: FastifyInstance): void {
  let isClosing = false;

  function destroyConnections(): void {
    server.server.closeAllConnections();
    // A phone that lost its signal never answers the WebSocket closing handshake.
    for (const socket of server.websocketServer.clients) socket.terminate();
  }

  server.addHook('preClose', (done) => {
    isClosing = true;
    setTimeout(destroyConnections, drainTimeoutMs).unref();
    done();
  });
  // Node closes only the connections that are idle when closing starts, and keeps the others alive.
  server.addHook('onSend', (_request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done(null, payload);
  });
}
