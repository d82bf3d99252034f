import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { maxSocketsPerUser } from '../../server/src/live/Hub';
import { TallyBroadcaster } from '../../server/src/live/TallyBroadcaster';
import { setUpWorld } from '../support/setUpWorld';
import { waitUntil } from '../support/waitUntil';

const world = await setUpWorld();
const [owner, ...voters] = await world.createUsers(8);
const photoAId = await world.uploadPhoto(owner);

test('a batch counts each valid vote once, wherever its refused votes stand', async () => {
  const sessions = await world.query(
    'select account_id as "userId", id as "sessionId" from sessions where account_id <> $1',
    [owner.id],
  );
  const choicesArbitrary = fc.array(fc.constantFrom('yes', 'a'), {
    minLength: 1,
    maxLength: voters.length,
  });

  const property = fc.asyncProperty(choicesArbitrary, async (choices) => {
    const { id: askId } = await world.createAsk(owner, { photoAId });
    const requests = choices.map((choice, index) => {
      return { ...sessions[index], id: randomUUID(), askId, choice, reasonState: 'ok' };
    });
    const outcomes = await world.query('select * from cast_vote_batch($1)', [
      JSON.stringify(requests),
    ]);

    expect(outcomes.map(({ result, refusal }) => refusal ?? result.vote.voterId)).toEqual(
      requests.map(({ choice, userId }) => (choice === 'yes' ? userId : 'wrong_choice_kind')),
    );
    const { countYes } = await owner.api.getAsk({ askId });
    expect(countYes).toBe(choices.filter((choice) => choice === 'yes').length);
    expect(await world.listInconsistencies()).toEqual([]);
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 12, endOnFailure: true });
});

test('sockets that subscribe together each get their own answer', async () => {
  const ask = await world.createAsk(owner, { photoAId });
  const hasVoted = voters.map((_, index) => index % 3 === 1);
  for (const voter of voters.filter((_, index) => hasVoted[index]))
    await world.castVote(voter, ask);

  const sockets = await Promise.all(voters.map(world.connectSocket));
  const answers = await Promise.all(sockets.map((socket) => socket.subscribe(`tally_${ask.id}`)));
  expect(answers).toEqual(hasVoted);
});

test("a socket beyond an account's limit closes its oldest one", async () => {
  const user = await world.createUser();
  const oldestSocket = await world.connectSocket(user);
  const newerSockets = await Promise.all(
    range(maxSocketsPerUser).map(() => world.connectSocket(user)),
  );
  await oldestSocket.waitForClose();
  const answers = await Promise.all(
    newerSockets.map((socket) => socket.subscribe(`user_${user.id}`)),
  );
  expect(answers).not.toContain(false);
});

describe('a tally for 250 subscribers', () => {
  let broadcaster, subscribers;

  function createSubscriber() {
    const versions = [];
    return {
      versions,
      sendTopicFrame: (_, frame) => versions.push(JSON.parse(frame).tally.version),
    };
  }

  function publishVersions(...versions) {
    for (const version of versions) {
      broadcaster.publishTally('tally_1', { type: 'tally.changed', tally: { version } });
    }
    return waitUntil(() =>
      subscribers.every(({ versions: received }) => received.includes(Math.max(...versions))),
    );
  }

  beforeEach(() => {
    broadcaster = new TallyBroadcaster(() => subscribers);
    subscribers = range(250).map(createSubscriber);
  });

  test('is replaced by a newer one for those who still wait', async () => {
    await publishVersions(1, 2);
    expect(subscribers[0].versions).toEqual([1, 2]);
    expect(subscribers.at(-1).versions).toEqual([2]);
  });

  test('is not replaced by an older one', async () => {
    await publishVersions(2, 1);
    expect(subscribers.flatMap(({ versions }) => versions)).not.toContain(1);
  });
});
