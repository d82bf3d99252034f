import { unauthorizedCloseCode } from '@pov/contract';
import { beforeEach, expect, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let owner, voter, ask;

beforeEach(async () => {
  [owner, voter] = await world.createUsers(2);
  ask = await world.createAsk(owner);
});

async function watchTopic(user, topic) {
  const socket = await world.connectSocket(user);
  expect(await socket.subscribe(topic)).toBe(true);
  return socket;
}

const waitForTally = (socket, predicate) =>
  socket.waitForEvent('tally.changed', ({ tally }) => predicate(tally));

test('the owner sees the counts of concurrent votes arrive', async () => {
  const socket = await watchTopic(owner, `tally_${ask.id}`);
  const voters = await world.createUsers(6);
  await Promise.all(
    voters.map((user, index) => world.castVote(user, ask, index < 4 ? 'yes' : 'no')),
  );
  const { tally } = await waitForTally(socket, ({ version }) => version === ask.version + 6);
  expect(tally).toMatchObject({ countYes: 4, countNo: 2 });
});

test('a new subscriber gets the current tally', async () => {
  await world.castVote(voter, ask);
  const socket = await watchTopic(voter, `tally_${ask.id}`);
  expect(socket.listEvents('tally.changed').at(-1).tally).toMatchObject({ countYes: 1 });
});

test('someone who has not voted cannot watch the counts', async () => {
  const socket = await world.connectSocket(voter);
  expect(await socket.subscribe(`tally_${ask.id}`)).toBe(false);
});

test('someone who has not voted sees a new end time without counts', async () => {
  const socket = await watchTopic(voter, `ask_${ask.id}`);
  await world.query(`update asks set ends_at = ends_at + interval '1 hour' where id = $1`, [
    ask.id,
  ]);
  const { tally } = await waitForTally(socket, ({ version }) => version > ask.version);
  expect(Date.parse(tally.endsAt) - Date.parse(ask.endsAt)).toBe(3_600_000);
  expect(tally.countYes).toBeNull();
});

test.each([
  ["another user's topic", () => `user_${owner.id}`],
  ['a malformed id', () => 'ask_1'],
  ['an unknown kind', () => 'constructor'],
  ['a topic without its id', () => 'tally'],
])('%s is denied', async (_, buildTopic) => {
  const socket = await world.connectSocket(voter);
  expect(await socket.subscribe(buildTopic())).toBe(false);
});

test('a block ends a subscription before any later event', async () => {
  await world.castVote(voter, ask);
  const socket = await watchTopic(voter, `tally_${ask.id}`);
  await world.insertBlock(owner, voter);
  await owner.api.decideAsk({ askId: ask.id, decision: 'yes' });
  await socket.flushEvents();
  expect(socket.listEvents('subscription.denied')).toHaveLength(1);
  expect(socket.listEvents('tally.changed').filter(({ tally }) => tally.decision)).toEqual([]);
});

test('signing out closes the socket', async () => {
  const socket = await world.connectSocket(voter);
  await voter.api.signOut();
  expect(await socket.waitForClose()).toBe(unauthorizedCloseCode);
});

test('an invalid token closes the socket', async () => {
  const socket = await world.connectSocket({ token: 'invalid' });
  expect(await socket.waitForClose()).toBe(unauthorizedCloseCode);
});

test.each(['{', 'null', '{"type":"unknown"}'])('the frame %j closes the socket', async (frame) => {
  const socket = await world.connectSocket(voter);
  socket.webSocket.send(frame);
  expect(await socket.waitForClose()).toBe(1008);
});
