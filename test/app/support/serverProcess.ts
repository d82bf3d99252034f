// Hosts the servers of a Jest run, since the React Native environment cannot host one. A test file
// opens a socket and sends its options, and has a server and a database until the socket closes.
import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import { startTestServer } from '../../support/startTestServer';
import createTemplateDatabase from '../../support/templateDatabase';

async function serveTestFile(socket) {
  const closed = once(socket, 'close');
  const [message] = await once(socket, 'message');
  const { flags = {}, settings } = JSON.parse(message);
  const { serverUrl, databaseUrl, directory, ports, stopServer } = await startTestServer({
    settings: { databasePoolSize: 4, ...settings },
  });
  const { isFlagEnabled } = ports.monitor;
  ports.monitor.isFlagEnabled = async (flag, userId) => flags[flag] ?? isFlagEnabled(flag, userId);

  socket.send(JSON.stringify({ serverUrl, databaseUrl, directory }));
  await closed;
  await stopServer();
}

const disconnected = once(process, 'disconnect');
const dropTemplateDatabase = await createTemplateDatabase();
const serverRuns = [];
const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
socketServer.on('connection', (socket) => serverRuns.push(serveTestFile(socket)));
await once(socketServer, 'listening');
process.send(`ws://127.0.0.1:${socketServer.address().port}`);

await disconnected;
for (const socket of socketServer.clients) socket.terminate();
socketServer.close();
await Promise.all(serverRuns);
await dropTemplateDatabase?.();
