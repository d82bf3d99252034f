import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/createDatabase';
import type { Signer } from '../http/createSigner';
import { startPeriodicTask } from '../jobs/startPeriodicTask';
import { attachWebSocketServer } from './attachWebSocketServer';
import { Hub } from './Hub';
import { closeCodes, serveSocket } from './serveSocket';
import { SignalListener } from './signals';
import { TallyRepairer } from './TallyRepairer';
import { createTopicGuard, type TopicRules } from './topicRules';

interface LiveChannelOptions {
  databaseUrl: string;
  database: Database;
  signer: Signer;
  topicRules: TopicRules;
  maxSocketCount: number;
  reportError: (error: unknown) => void;
}

const tallyRepairIntervalMs = 3000;

export async function registerLiveChannel(
  server: FastifyInstance,
  options: LiveChannelOptions,
): Promise<void> {
  const { databaseUrl, database, signer, topicRules, maxSocketCount, reportError } = options;

  // A missed signal may have ended someone's access. Clients reconnect, are checked and catch up.
  function closeAllSockets(): void {
    for (const socket of server.websocketServer.clients) socket.close(closeCodes.reconnect);
  }

  const tallyRepairer = new TallyRepairer(database.system);
  const hub = new Hub(createTopicGuard(database.system, topicRules), tallyRepairer, (error) => {
    reportError(error);
    closeAllSockets();
  });
  const listener = new SignalListener({
    databaseUrl,
    onSignal: (signal) => hub.enqueueSignal(signal),
    onConnectionLost: closeAllSockets,
    reportError,
  });
  attachWebSocketServer(server, maxSocketCount, (socket) => {
    if (listener.isListening) serveSocket(socket, hub, signer, reportError);
    else socket.close(closeCodes.reconnect);
  });

  await listener.start();
  const stopRepairing = startPeriodicTask(
    () => tallyRepairer.republishStaleTallies((topic) => hub.hasSubscribers(topic)),
    tallyRepairIntervalMs,
    reportError,
  );
  server.addHook('preClose', async () => {
    server.websocketServer.close();
    closeAllSockets();
    await Promise.all([listener.stop(), stopRepairing()]);
  });
}
