import { heartbeatIntervalMs, unauthorizedCloseCode, type ClientMessage } from '@pov/contract';
import type { RawData, WebSocket } from 'ws';
import { object, string } from 'yup';
import type { Signer } from '../http/createSigner';
import { Connection, dropIfStalled } from './Connection';
import type { Hub } from './Hub';

export const closeCodes = { policyViolation: 1008, internalError: 1011, reconnect: 1012 };

const idleTimeoutMs = heartbeatIntervalMs * 2;
const maxMessagesPerIdleTimeout = 2000;
/** An expiring session and an 18th birthday send no signal, so each socket is renewed. */
const maxLifetimeMs = 60 * 60 * 1000;

const messageSchema = object({
  type: string().oneOf(['authenticate', 'subscribe', 'unsubscribe', 'ping']).required(),
  token: string(),
  topic: string().max(64).default(''),
}).required();

function parseMessage(data: RawData): ClientMessage | null {
  try {
    return messageSchema.validateSync(JSON.parse((data as Buffer).toString())) as ClientMessage;
  } catch {
    return null;
  }
}

/** Speaks the client's side of the live protocol for one socket. */
export function serveSocket(
  socket: WebSocket,
  hub: Hub,
  signer: Signer,
  reportError: (error: unknown) => void,
): void {
  const expiresAtMs = Date.now() + maxLifetimeMs;
  let connection: Connection | undefined;
  let messageQueue = Promise.resolve();
  let messageCount = 0;

  async function handleMessage(message: ClientMessage): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    if (!connection) {
      const session =
        message.type === 'authenticate' && signer.sessionTokens.verifyToken(message.token);
      if (!session) return socket.close(unauthorizedCloseCode);
      connection = new Connection(socket, session);
      return hub.addConnection(connection);
    }
    if (message.type === 'subscribe') return hub.subscribe(connection, message.topic);
    if (message.type === 'unsubscribe') return hub.unsubscribe(connection, message.topic);
    connection.sendEvent({ type: 'pong' });
  }

  const idleTimer = setInterval(() => {
    if (messageCount === 0) socket.terminate();
    else if (Date.now() > expiresAtMs) socket.close(closeCodes.reconnect);
    // A client that keeps receiving events sends no heartbeat, but its WebSocket answers this.
    else if (connection) socket.ping();
    messageCount = 0;
  }, idleTimeoutMs);

  // ws answers each ping by itself, whether or not the client reads the answers.
  socket.on('ping', () => dropIfStalled(socket));
  socket.on('pong', () => {
    if (connection) messageCount += 1;
  });

  socket.on('message', (data) => {
    messageCount += 1;
    const message = messageCount <= maxMessagesPerIdleTimeout && parseMessage(data);
    if (!message) return socket.close(closeCodes.policyViolation);
    messageQueue = messageQueue
      .then(() => handleMessage(message))
      .catch((error: unknown) => {
        reportError(error);
        socket.close(closeCodes.internalError);
      });
  });

  socket.on('close', () => {
    clearInterval(idleTimer);
    if (connection) hub.removeConnection(connection);
  });
}
