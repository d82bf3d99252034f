import { once } from 'node:events';
import { livePath } from '@pov/contract';
import WebSocket from 'ws';
import { waitUntil } from './waitUntil';

/** A raw authenticated socket that records its events and never reconnects. */
export async function openSocket(serverUrl, token) {
  const webSocket = new WebSocket(serverUrl.replace('http', 'ws') + livePath);
  const socket = {
    webSocket,
    events: [],
    closeCode: undefined,
    sendMessage: (message) => webSocket.send(JSON.stringify(message)),
    listEvents: (type) => socket.events.filter((event) => event.type === type),
    waitForEvent: (type, predicate = () => true) =>
      waitUntil(() => socket.listEvents(type).find(predicate)),
    waitForClose: () => waitUntil(() => socket.closeCode),

    /** Resolves with whether the server accepted the subscription. */
    async subscribe(topic) {
      const startIndex = socket.events.length;
      socket.sendMessage({ type: 'subscribe', topic });
      const response = await waitUntil(() =>
        socket.events.slice(startIndex).find((event) => event.topic === topic),
      );
      return response.type === 'subscribed';
    },
  };
  webSocket.on('message', (data) => socket.events.push(JSON.parse(data.toString())));
  webSocket.on('close', (code) => (socket.closeCode = code));

  await once(webSocket, 'open');
  socket.sendMessage({ type: 'authenticate', token });
  await waitUntil(() => socket.events.length > 0 || socket.closeCode);
  return socket;
}
