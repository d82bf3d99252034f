import { randomUUID } from 'node:crypto';
import { createServer } from '@pov/server';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createCheckedClient } from '../support/createCheckedClient';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
// One server commits its votes in turn, so only a second one makes them race in the database.
const secondServer = await createServer(world);
const serverUrls = [world.serverUrl, await secondServer.listen({ host: '127.0.0.1', port: 0 })];
afterAll(() => secondServer.close());

const askCount = 3;
const users = await world.createUsers(12);
const owners = users.slice(0, askCount);
const photoIds = await Promise.all(owners.map((owner) => world.uploadPhoto(owner)));

const operationArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 20, arbitrary: fc.constant('vote') },
    { weight: 5, arbitrary: fc.constant('voteWithNewId') },
    { weight: 1, arbitrary: fc.constant('decide') },
  ),
  serverUrl: fc.constantFrom(...serverUrls),
  askIndex: fc.nat(askCount - 1),
  userIndex: fc.nat(users.length - 1),
  choice: fc.constantFrom('yes', 'no'),
});

async function runConcurrently(operations) {
  const asks = await Promise.all(
    owners.map((owner, index) => world.createAsk(owner, { photoAId: photoIds[index] })),
  );
  const voteIds = asks.map(() => users.map(() => randomUUID()));
  const requests = operations.map(({ kind, serverUrl, askIndex, userIndex, choice }) => {
    const askId = asks[askIndex].id;
    if (kind === 'decide') {
      return createCheckedClient(serverUrl, owners[askIndex].token).decideAsk({
        askId,
        decision: choice,
      });
    }
    const id = kind === 'vote' ? voteIds[askIndex][userIndex] : randomUUID();
    return createCheckedClient(serverUrl, users[userIndex].token).castVote({ id, askId, choice });
  });
  return Promise.allSettled(requests);
}

function listWronglySettledVotes() {
  return world.query(`
    select votes.id from votes join asks on asks.id = votes.ask_id
    where votes.correct is distinct from (votes.choice = asks.decision)
       or (select count(*) from point_transactions where ref_id = votes.id and reason = 'correct')
          <> (votes.correct is true)::integer
       or (select count(*) from notifications where user_id = voter_id and ask_id = asks.id and type = 'decision')
          <> (asks.decision is not null)::integer`);
}

test('racing votes, repeats and decisions keep counts, balances and settlements exact', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 50, maxLength: 70 }),
    async (operations) => {
      const results = await runConcurrently(operations);
      expect(results.filter(({ reason }) => reason && ![403, 409].includes(reason.status))).toEqual(
        [],
      );
      expect(await world.listInconsistencies()).toEqual([]);
      expect(await listWronglySettledVotes()).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20_270_108, numRuns: 10, endOnFailure: true });
  expect((await world.query('select from votes where correct')).length).toBeGreaterThan(0);
});
