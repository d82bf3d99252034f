import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import { listPageItems } from '../../app/src/api/pages';
import { insertMessage } from '../../app/src/features/chat/messagePages';
import { abusiveText, insertMessages, listNotifications, sendMessage } from '../support/circles';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let author, reader, circleId;

beforeEach(async () => {
  [author, reader] = await world.createUsers(2);
  circleId = (await world.insertCircle(author, [reader])).id;
});

const readSummary = async (user) => (await user.api.listChats()).items[0];
const listChatNotifications = () => listNotifications(reader, 'circle_message');

async function listAllBodies() {
  const bodies = [];
  let cursor;
  do {
    const page = await reader.api.listMessages({ circleId, cursor });
    bodies.push(...page.items.map(({ body }) => body));
    cursor = page.cursor;
  } while (cursor);
  return bodies.reverse();
}

async function subscribeToRoom() {
  const socket = await world.connectSocket(reader);
  await socket.subscribe(`circle_${circleId}`);
  return socket;
}

test('the longest possible message arrives whole as a message.received event', async () => {
  const socket = await subscribeToRoom();
  const message = await sendMessage(author, circleId, '👗'.repeat(1000));
  expect(await socket.waitForEvent('message.received')).toEqual({
    type: 'message.received',
    room: `circle_${circleId}`,
    message,
  });
});

test('concurrent repeats of a send store and deliver one message', async () => {
  const socket = await subscribeToRoom();
  const id = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => sendMessage(author, circleId, 'Once', { id })));
  await socket.flushEvents();

  expect(await listAllBodies()).toEqual(['Once']);
  expect(socket.listEvents('message.received')).toHaveLength(1);
});

test("another member's message id is refused", async () => {
  const { id } = await sendMessage(author, circleId);
  await expect(sendMessage(reader, circleId, 'Mine', { id })).rejects.toMatchObject({
    code: 'id_in_use',
  });
});

test('a message cannot commit before one with a lower position', async () => {
  const transaction = await beginTransaction(world, author);
  await transaction.query(`select send_message($1, $2, 'First', null, false)`, [
    circleId,
    randomUUID(),
  ]);

  const secondSend = sendMessage(reader, circleId, 'Second');
  await transaction.waitForBlockedQuery();
  expect(await listAllBodies()).toEqual([]);

  await transaction.commit();
  await secondSend;
  expect(await listAllBodies()).toEqual(['First', 'Second']);
});

test('concurrent messages arrive on the socket in the order of the list', async () => {
  const socket = await subscribeToRoom();
  await Promise.all(
    Array.from({ length: 24 }, (_, index) =>
      sendMessage(index % 2 ? author : reader, circleId, `Number ${index}`),
    ),
  );
  await socket.flushEvents();

  const receivedBodies = socket.listEvents('message.received').map(({ message }) => message.body);
  expect(receivedBodies).toHaveLength(24);
  expect(await listAllBodies()).toEqual(receivedBodies);
});

test("the phone's pages hold each message once and in order, however they arrive", () => {
  const emptyRoom = { pages: [{ items: [], cursor: null }], pageParams: [undefined] };
  const arrivals = fc.array(fc.integer({ min: 1, max: 60 }), { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(arrivals, (positions) => {
      const messages = positions.map((position) => ({ id: `id-${position}`, position }));
      const room = messages.reduce(insertMessage, emptyRoom);
      const expected = [...new Set(positions)].sort((first, second) => second - first);
      expect(listPageItems(room).map(({ position }) => position)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('a deleted message goes for everyone', async () => {
  const socket = await subscribeToRoom();
  const { id } = await sendMessage(author, circleId);
  await author.api.deleteMessage({ circleId, messageId: id });

  expect(await socket.waitForEvent('message.deleted')).toMatchObject({ messageId: id });
  expect(await readSummary(reader)).toMatchObject({ unreadCount: 0, lastMessage: null });
});

test('a late repeat of a send does not restore a deleted message', async () => {
  const { id } = await sendMessage(author, circleId);
  await author.api.deleteMessage({ circleId, messageId: id });
  await expect(sendMessage(author, circleId, 'Hello', { id })).rejects.toMatchObject({
    code: 'not_found',
  });
  expect(await listAllBodies()).toEqual([]);
});

test("a member cannot delete another member's message", async () => {
  const { id } = await sendMessage(author, circleId);
  const deletion = reader.api.deleteMessage({ circleId, messageId: id });
  await expect(deletion).rejects.toMatchObject({ code: 'not_message_author' });
});

test('an abusive message files one report, and a kind one files none', async () => {
  const kindMessage = await sendMessage(author, circleId, 'Lovely');
  const { id } = await sendMessage(author, circleId, abusiveText);
  await sendMessage(author, circleId, abusiveText, { id });

  const query = 'select target_type, target_id from reports where target_id = any ($1)';
  expect(await world.query(query, [[id, kindMessage.id]])).toEqual([
    { target_type: 'message', target_id: id },
  ]);
});

test('a reply can only quote a message of the same room', async () => {
  const quoted = await sendMessage(reader, circleId);
  const foreign = await sendMessage(author, (await world.insertCircle(author)).id);

  const sendReply = ({ id }) => sendMessage(author, circleId, 'Yes', { replyToId: id });
  expect(await sendReply(quoted)).toMatchObject({ replyToId: quoted.id });
  expect(await sendReply(foreign)).toMatchObject({ replyToId: null });
});

test('a member has one reaction per message, which they can change or clear', async () => {
  const { id } = await sendMessage(author, circleId);
  const setReaction = async (user, kind) =>
    (await user.api.setReaction({ circleId, messageId: id, kind })).reactions;
  await setReaction(author, 'love');
  await setReaction(reader, 'unsure');

  expect(await setReaction(reader, 'love')).toEqual([{ kind: 'love', count: 2, isMine: true }]);
  expect(await setReaction(reader, null)).toEqual([{ kind: 'love', count: 1, isMine: false }]);
});

test("the unread count is that of others' messages after the newest one read", async () => {
  const first = await sendMessage(author, circleId);
  const second = await sendMessage(author, circleId);
  await sendMessage(author, circleId);
  await sendMessage(reader, circleId);
  expect(await readSummary(reader)).toMatchObject({ unreadCount: 3 });

  await reader.api.markChatRead({ circleId, messageId: second.id });
  await reader.api.markChatRead({ circleId, messageId: first.id });
  expect(await readSummary(reader)).toMatchObject({ unreadCount: 1 });
});

test('a new member has no unread messages', async () => {
  await sendMessage(author, circleId, 'Before you came');
  const newMember = await world.createUser();
  await world.query('insert into circle_members (circle_id, user_id) values ($1, $2)', [
    circleId,
    newMember.id,
  ]);

  expect(await readSummary(newMember)).toMatchObject({
    unreadCount: 0,
    lastMessage: { preview: 'Before you came' },
  });
});

test('a burst of messages makes one notification', async () => {
  await sendMessage(author, circleId);
  const notifications = await listChatNotifications();
  await Promise.all([sendMessage(author, circleId), sendMessage(author, circleId)]);

  expect(notifications).toMatchObject([{ title: 'Test circle', link: `/circles/${circleId}` }]);
  expect(await listChatNotifications()).toEqual(notifications);
});

test('a message after a pause replaces the earlier notification', async () => {
  await sendMessage(author, circleId);
  const [earlier] = await listChatNotifications();
  await world.query(
    `update notifications set created_at = now() - interval '6 minutes' where id = $1`,
    [earlier.id],
  );
  await sendMessage(author, circleId);

  expect(await listChatNotifications()).toMatchObject([
    { id: expect.not.stringContaining(earlier.id) },
  ]);
});

test('reading the chat removes its notification', async () => {
  const { id } = await sendMessage(author, circleId);
  await reader.api.markChatRead({ circleId, messageId: id });
  expect(await listChatNotifications()).toEqual([]);
});

test('opening a large room and counting its unread messages read a bounded number of rows', async () => {
  await insertMessages(world, author, circleId, 5000);
  await world.query('analyze messages');
  const transaction = await beginTransaction(world, reader);

  const summaries = await transaction.query('select unread_count from list_chat_summaries()');
  await transaction.query(
    'select build_message(messages) from messages where circle_id = $1 order by position desc limit 21',
    [circleId],
  );
  const rows = await transaction.query(
    `select (seq_tup_read + idx_tup_fetch)::integer as row_count
     from pg_stat_xact_user_tables where relname = 'messages'`,
  );

  expect(summaries).toEqual([{ unread_count: 100 }]);
  expect(rows[0].row_count).toBeLessThan(250);
});
