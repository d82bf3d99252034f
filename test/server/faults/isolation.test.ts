import { randomUUID } from 'node:crypto';
import { defaultSettings } from '@pov/server';
import { range } from 'es-toolkit';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { concurrencyByGroup } from '../../../server/src/jobs/Job';
import { startSecondServer } from '../../production/support/startSecondServer';
import { openSocket } from '../../support/openSocket';
import { createPhoto } from '../../support/photos';
import { createLiveAsk } from '../../support/points';
import { setUpWorld } from '../../support/setUpWorld';
import { waitUntil } from '../../support/waitUntil';

const world = await setUpWorld();
const [owner, ...voters] = await world.createUsers(7);
const photo = await createPhoto();
const mebibyte = 1024 * 1024;

async function startLimitedServer(capacity, settings = {}) {
  const server = await startSecondServer(world, {
    ...settings,
    capacity: { ...defaultSettings.capacity, ...capacity },
  });
  onTestFinished(() => server.close());
  return server;
}

/** Makes each call of the port's method wait until `release` is called, or else the test ends. */
function hangPort(port, methodName, result = undefined) {
  let release;
  const promise = new Promise((resolve) => (release = () => resolve(result)));
  onTestFinished(() => release());
  return { spy: vi.spyOn(port, methodName).mockReturnValue(promise), release };
}

/** Runs `text` in a transaction that stays open until the returned client is ended. */
async function beginTransaction(text, values) {
  const client = new pg.Client(world.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; set local search_path = app');
  await client.query(text, values);
  return client;
}

async function waitUntilBlocking(client) {
  const blockedQuery = 'select from pg_stat_activity where $1 = any (pg_blocking_pids(pid))';
  const { rows } = await client.query('select pg_backend_pid() as pid');
  await waitUntil(async () => (await world.query(blockedQuery, [rows[0].pid])).length > 0);
}

const lockAskStatement = 'select from asks where id = $1 for no key update';

/** The returned array gains each request's status as that request settles. */
function collectStatuses(requests) {
  const statuses = [];
  for (const request of requests) {
    request.then(
      () => statuses.push(200),
      (error) => statuses.push(error.status),
    );
  }
  return statuses;
}

describe('past its capacity, the server refuses', () => {
  test('votes, and still counts those that it queued', async () => {
    const server = await startLimitedServer({ queuedVoteCount: 1 });
    const ask = await createLiveAsk(world, owner);
    const transaction = await beginTransaction(lockAskStatement, [ask.id]);
    const statuses = collectStatuses(
      voters.map((voter) => world.castVote(server.connectUser(voter), ask)),
    );
    await expect.poll(() => statuses).toContain(503);

    await transaction.end();
    await expect.poll(() => statuses).toHaveLength(voters.length);
    const { countYes } = await owner.api.getAsk({ askId: ask.id });
    expect(countYes).toBeGreaterThan(0);
    expect(statuses.filter((status) => status !== 503)).toEqual(Array(countYes).fill(200));
  });

  test('requests that would wait for the pool', async () => {
    const server = await startLimitedServer({ waitingQueryCount: 3 }, { databasePoolSize: 1 });
    const ask = await createLiveAsk(world, owner);
    await world.waitForJobs();
    const transaction = await beginTransaction(lockAskStatement, [ask.id]);
    const { api } = server.connectUser(owner);
    const statuses = collectStatuses(range(6).map(() => api.deleteAsk({ askId: ask.id })));
    await expect.poll(() => statuses).toContain(503);

    // Had the refusal come from the pool's own timeout, no waiting request would be left to succeed.
    await transaction.end();
    await expect.poll(() => statuses.filter((status) => status === 200).length).toBeGreaterThan(1);
  });

  test.each([
    ['uploads with 503', { uploadBytes: mebibyte }, 503],
    ["one user's uploads with 429", { uploadBytesPerUser: mebibyte }, 429],
  ])('%s, until earlier ones end', async (_, capacity, status) => {
    const { api } = (await startLimitedServer(capacity)).connectUser(owner);
    const { release } = hangPort(world.ports.photoStore, 'putPhoto');
    const statuses = collectStatuses(range(3).map(() => api.uploadPhoto(photo)));
    await expect.poll(() => statuses).toEqual([status]);

    release();
    await expect.poll(() => statuses).toEqual([status, 200, 200]);
    await expect(api.uploadPhoto(photo)).resolves.toHaveProperty('id');
  });

  test('sockets', async () => {
    const { serverUrl } = await startLimitedServer({ socketCount: 1 });
    await openSocket(serverUrl, owner.token);
    await expect(openSocket(serverUrl, owner.token)).rejects.toThrow('503');
  });

  test.each([
    ['a port call beyond the concurrency limit', { callCountPerPort: 1 }],
    ['a port call that times out', { portTimeoutMs: 50 }],
  ])('%s', async (_, capacity) => {
    const { api } = (await startLimitedServer(capacity)).connectUser(owner);
    hangPort(world.ports.photoStore, 'putPhoto');
    await expect(api.uploadPhoto(photo, { timeoutMs: 2000 })).rejects.toMatchObject({
      status: 503,
    });
  });
});

describe('a hung port', () => {
  test('that screens photos delays neither the closing of an ask nor its push', async () => {
    const asker = await world.createUser();
    await asker.api.setQuietHours({ quietStart: null, quietEnd: null });
    await asker.api.registerPushDevice({ token: randomUUID() });
    const ask = await createLiveAsk(world, asker);
    const sendPush = vi.spyOn(world.ports.pushSender, 'sendPush');
    const { spy } = hangPort(world.ports.photoScreen, 'screenPhoto', 'approved');
    await Promise.all(range(10).map(() => asker.api.uploadPhoto(photo)));
    await expect.poll(() => spy).toHaveBeenCalledTimes(concurrencyByGroup.photos);

    await world.query('update asks set ends_at = now() where id = $1', [ask.id]);
    await expect.poll(() => sendPush.mock.lastCall?.[0].payload.type).toBe('ask_closed');
  });

  test('that sends pushes delays no screening', async () => {
    const user = await world.createUser();
    await user.api.setQuietHours({ quietStart: null, quietEnd: null });
    await user.api.registerPushDevice({ token: randomUUID() });
    const { spy } = hangPort(world.ports.pushSender, 'sendPush', { status: 'sent' });
    for (const pushIndex of range(concurrencyByGroup.pushes)) {
      await world.query(`select notify_users(array[$1::uuid], 'pro_granted')`, [user.id]);
      await expect.poll(() => spy).toHaveBeenCalledTimes(pushIndex + 1);
    }

    const { id } = await user.api.uploadPhoto(photo);
    const readStates = () => world.query('select state from photos where id = $1', [id]);
    await expect.poll(readStates).toEqual([{ state: 'approved' }]);
  });

  test('that reads flags leaves them at their defaults', async () => {
    hangPort(world.ports.monitor, 'isFlagEnabled', false);
    expect(await owner.api.getFlags()).toEqual({ boost_enabled: true });
  });
});

test('a vote that is refused or raises an error fails no other vote of its commit', async () => {
  const ask = await createLiveAsk(world, owner);
  const sessions = await world.query(
    'select account_id as "userId", id as "sessionId" from sessions where account_id = any ($1)',
    [voters.map(({ id }) => id)],
  );
  const faults = [{}, { askId: randomUUID() }, { reasonState: null }, {}];
  const requests = faults.map((fault, index) => {
    const vote = { id: randomUUID(), askId: ask.id, choice: 'yes', reasonState: 'ok' };
    return { ...vote, ...sessions[index], ...fault };
  });

  const outcomes = await world.query('select * from cast_vote_batch($1)', [
    JSON.stringify(requests),
  ]);
  expect(outcomes).toMatchObject([
    { result: { split: { countYes: 1 } } },
    { refusal: 'not_found' },
    { failure: expect.stringContaining('reason_state') },
    { result: { split: { countYes: 2 } } },
  ]);
  expect(await world.listInconsistencies()).toEqual([]);
});

test.each([
  ['a vote', voters[0], (ask) => world.castVote(voters[0], ask)],
  ['a decision', owner, (ask) => owner.api.decideAsk({ askId: ask.id, decision: 'yes' })],
])('%s that is the victim of a deadlock is retried', async (_, user, sendRequest) => {
  const ask = await createLiveAsk(world, owner);
  const rival = await beginTransaction('select lock_balances(array[$1::uuid])', [user.id]);
  const request = sendRequest(ask);
  await waitUntilBlocking(rival);

  // The victim is whoever waited first, unless this process stalled for the whole deadlock timeout.
  await Promise.allSettled([rival.query(lockAskStatement, [ask.id])]);
  await rival.end();
  await expect(request).resolves.toBeDefined();
});

test('an ask whose circle is deleted during the request is refused with 404', async () => {
  const circle = await world.insertCircle(owner);
  const rival = await beginTransaction('delete from circles where id = $1', [circle.id]);
  const request = createLiveAsk(world, owner, { audience: 'circle', circleId: circle.id });
  const statuses = collectStatuses([request]);
  await waitUntilBlocking(rival);

  await rival.query('commit');
  await expect.poll(() => statuses).toEqual([404]);
});

test('a socket that stops reading is dropped', async () => {
  const socket = await world.connectSocket(owner);
  const topic = `user_${owner.id}`;
  await socket.subscribe(topic);
  socket.webSocket.pause();

  // The kernel's buffers fill first. A paused client notices the drop only when it writes.
  await waitUntil(async () => {
    await world.query(
      `select publish_event($1, json_build_object('type', 'pong', 'padding', repeat('x', 7000) || event_index))
       from generate_series(1, 100) event_index`,
      [topic],
    );
    socket.webSocket.pong();
    return socket.closeCode;
  });
  expect(socket.closeCode).toBe(1006);
});
