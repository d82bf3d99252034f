import { limits, livePath } from '@pov/contract';
import { noop } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { WebSocketServer, type WebSocket } from 'ws';

declare module 'fastify' {
  interface FastifyInstance {
    websocketServer: WebSocketServer;
  }
}

/** For `listen`. Node's default of 511 overflows when all sockets reconnect after a restart. */
export const listenBacklog = 4096;

/** Upgrades bypass Fastify's router, which would retain a request and a reply for every socket. */
export function attachWebSocketServer(
  server: FastifyInstance,
  maxSocketCount: number,
  handleSocket: (socket: WebSocket) => void,
): void {
  const websocketServer: WebSocketServer = new WebSocketServer({
    noServer: true,
    path: livePath,
    maxPayload: limits.socketFrameBytes,
    verifyClient: (_info, respond) => respond(websocketServer.clients.size < maxSocketCount, 503),
  });
  server.decorate('websocketServer', websocketServer);
  server.server.on('upgrade', (request, stream, head) => {
    websocketServer.handleUpgrade(request, stream, head, (socket) => {
      // ws closes the socket after a protocol error. Without a listener the error ends the process.
      handleSocket(socket.on('error', noop));
    });
  });
}
