import { randomUUID } from 'node:crypto';
import { unauthorizedCloseCode } from '@pov/contract';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import { createCheckedClient } from '../support/createCheckedClient';
import { openSocket } from '../support/openSocket';
import { createPhoto } from '../support/photos';
import { setUpWorld } from '../support/setUpWorld';
import { waitUntil } from '../support/waitUntil';
import { startSecondServer } from './support/startSecondServer';

const world = await setUpWorld();
const secondServer = await startSecondServer(world);
afterAll(secondServer.close);

test('a vote on one server reaches a socket on the other', async () => {
  const [owner, voter] = await world.createUsers(2);
  const ask = await world.createAsk(owner);
  const socket = await world.connectSocket(owner);
  await socket.subscribe(`tally_${ask.id}`);
  await world.castVote(secondServer.connectUser(voter), ask);
  await expect.poll(() => socket.listEvents('tally.changed').at(-1).tally.countYes).toBe(1);
});

test('a chat message on one server reaches a socket on the other', async () => {
  const [reader, author] = await world.createUsers(2);
  const circle = await world.insertCircle(reader, [author]);
  const socket = await world.connectSocket(reader);
  await socket.subscribe(`circle_${circle.id}`);
  await secondServer
    .connectUser(author)
    .api.sendMessage({ id: randomUUID(), circleId: circle.id, body: 'The blue one' });
  const { message } = await socket.waitForEvent('message.received');
  expect(message.body).toBe('The blue one');
});

test("a sign-out on one server closes the session's socket on the other", async () => {
  const user = await world.createUser();
  const socket = await world.connectSocket(user);
  await secondServer.connectUser(user).api.signOut();
  expect(await socket.waitForClose()).toBe(unauthorizedCloseCode);
});

test('each job runs once while both servers take jobs', async () => {
  const user = await world.createUser();
  // One server runs four jobs at a time, so five can only be running if both servers take part.
  const screenPhoto = vi
    .spyOn(world.ports.photoScreen, 'screenPhoto')
    .mockImplementation(async () => {
      await waitUntil(() => screenPhoto.mock.calls.length >= 5);
      return 'approved';
    });
  for (let index = 0; index < 12; index += 1) {
    await user.api.uploadPhoto(await createPhoto({ width: 60 + index }));
  }
  await world.waitForJobs();
  expect(screenPhoto).toHaveResolvedTimes(12);
  expect(screenPhoto).toHaveBeenCalledTimes(12);
});

test('a rate limit counts the requests to both servers', async () => {
  const contact = 'limited@example.com';
  for (let count = 0; count < world.settings.signInLimits.perContactPerHour; count += 1) {
    await world.signedOutApi.requestSignInCode({ contact });
  }
  const request = createCheckedClient(secondServer.serverUrl).requestSignInCode({ contact });
  await expect(request).rejects.toMatchObject({ status: 429 });
});

describe('a server that shuts down', () => {
  test('finishes a request in flight, then closes its connection', async () => {
    const user = await world.createUser();
    const server = await startSecondServer(world);
    const transaction = await beginTransaction(world);
    await transaction.query('select from users where id = $1 for no key update', [user.id]);
    const request = fetch(`${server.serverUrl}/api/me`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ displayName: 'Renamed' }),
    });
    await transaction.waitForBlockedQuery();

    const closing = server.close();
    await waitUntil(() => !server.isListening());
    await transaction.commit();

    const response = await request;
    expect(await response.json()).toMatchObject({ displayName: 'Renamed' });
    expect(response.headers.get('connection')).toBe('close');
    await closing;
  });

  test('closes its sockets without signing their users out', async () => {
    const user = await world.createUser();
    const server = await startSecondServer(world);
    const socket = await openSocket(server.serverUrl, user.token);
    await server.close();
    expect(await socket.waitForClose()).not.toBe(unauthorizedCloseCode);
  });
});
