import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { feedTabs } from '@pov/contract';
import { buildPhotoUrl } from '../../../server/src/features/photos/addresses';
import { earlierNotificationType } from './createScene';

// The table takes thousands of requests, and `node:http` needs much less CPU for each than axios.
const agent = new Agent({ keepAlive: true, maxSockets: 8 });

async function sendRequest(world, viewer, path, body = undefined) {
  const headers = {
    ...(viewer.token && { authorization: `Bearer ${viewer.token}` }),
    ...(body && { 'content-type': 'application/json' }),
  };
  const method = body ? 'POST' : 'GET';
  const clientRequest = request(world.serverUrl + path, { agent, method, headers });
  const [response] = await once(clientRequest.end(JSON.stringify(body)), 'response');
  const content = await text(response);
  if (response.statusCode >= 500) throw new Error(`${method} ${path} failed: ${content}`);
  const isJson = response.headers['content-type'].startsWith('application/json');
  return { status: response.statusCode, body: isJson ? JSON.parse(content) : null };
}

/** The items of every page. A refused request has none. */
async function listAllItems(world, viewer, path, parameters = {}) {
  const { body } = await sendRequest(world, viewer, `${path}?${new URLSearchParams(parameters)}`);
  const { items = [], cursor } = body;
  if (!cursor) return items;
  return [...items, ...(await listAllItems(world, viewer, path, { ...parameters, cursor }))];
}

/** The most that any of `records` (asks or tallies) reveals of `ask`. */
function classifyContent(records, ask) {
  const askRecords = records.filter(({ id }) => id === ask.id);
  if (askRecords.length === 0) return 'nothing';
  return askRecords.some(({ countYes }) => typeof countYes === 'number') ? 'split' : 'ask';
}

async function listFeedItems(world, viewer) {
  const feeds = feedTabs.map(async (tab) => {
    const items = await listAllItems(world, viewer, '/api/feed', { tab });
    return items.map((item) => ({ ...item, tab }));
  });
  return (await Promise.all(feeds)).flat();
}

async function listSocketTallies(world, viewer, asks) {
  const socket = await world.connectSocket(viewer);
  if (!socket.closeCode) {
    const topics = asks.flatMap(({ id }) => [`ask_${id}`, `tally_${id}`]);
    // The server handles a socket's messages in order, so the last response follows all others.
    for (const topic of topics.slice(0, -1)) socket.sendMessage({ type: 'subscribe', topic });
    await socket.subscribe(topics.at(-1));
  }
  socket.webSocket.terminate();
  return socket.listEvents('tally.changed').map(({ tally }) => tally);
}

/** A valid address for the viewer's session, such as they would have been given while they had access. */
function buildViewerPhotoUrl(world, viewer, photoId) {
  if (!viewer.token) return `/api/photos/${photoId}?grant=none`;
  const { signer } = world;
  const { userId, sessionId } = signer.sessionTokens.verifyToken(viewer.token);
  return buildPhotoUrl(signer, { userId, sessionId }, photoId);
}

/** What `viewer` gets of each of `asks`, by channel. A signed-out viewer has no `id` or `token`. */
export async function observeAsks(world, viewer, asks) {
  const [feedItems, tallies, notifications, askRows, photoRows] = await Promise.all([
    listFeedItems(world, viewer),
    listSocketTallies(world, viewer, asks),
    listAllItems(world, viewer, '/api/notifications'),
    world.queryAs(
      viewer,
      `select id, (select fields -> 'countYes' from get_ask_details(id)) as "countYes"
       from asks where id = any ($1)`,
      [asks.map(({ id }) => id)],
    ),
    world.queryAs(viewer, 'select id from photos where id = any ($1)', [
      asks.map(({ photoId }) => photoId),
    ]),
  ]);

  async function observeAsk(ask) {
    const detail = await sendRequest(world, viewer, `/api/asks/${ask.id}`);
    const photo = await sendRequest(world, viewer, buildViewerPhotoUrl(world, viewer, ask.photoId));
    // The vote comes last, since it changes what the other channels show.
    const vote = await sendRequest(world, viewer, `/api/asks/${ask.id}/votes`, {
      id: randomUUID(),
      choice: 'yes',
    });
    const askNotifications = notifications.filter(({ askId }) => askId === ask.id);

    return {
      feed: classifyContent(feedItems, ask),
      feedTabs: feedItems.filter(({ id }) => id === ask.id).map(({ tab }) => tab),
      detail: classifyContent([detail.body], ask),
      detailStatus: detail.status,
      photoStatus: photo.status,
      vote: vote.status === 200 ? 'accepted' : vote.body.code,
      socket: classifyContent(tallies, ask),
      notificationTypes: askNotifications
        .map(({ type }) => type)
        .filter((type) => type !== earlierNotificationType),
      notificationQuotesQuestion: askNotifications.some(({ body }) => body.includes(ask.question)),
      sql: classifyContent(askRows, ask),
      sqlHasPhoto: photoRows.some(({ id }) => id === ask.photoId),
    };
  }
  return Promise.all(asks.map(observeAsk));
}
