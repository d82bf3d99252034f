import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import {
  createLiveAsk,
  createPro,
  getPoints,
  grantPoints,
  requestVerdict,
  setRequestAge,
  spendPoints,
} from '../support/points';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const userCount = 3;

const answerRequest = (pro, requestId) =>
  pro.api.answerProRequest({ requestId, verdict: 'yes', note: 'A classic cut.' });

/** `owner` owns `ask`. `requestId` is the id of the request about it to `user`, if one is made. */
const operations = {
  vote: ({ user, ask }) => world.castVote(user, ask),
  extend: ({ owner, ask }) => spendPoints(owner, ask, 'extend'),
  boost: ({ owner, ask }) => spendPoints(owner, ask, 'boost'),
  request: ({ owner, ask, user, requestId }) =>
    spendPoints(owner, ask, 'pro', { id: requestId, proId: user.id }),
  answer: ({ user, requestId }) => answerRequest(user, requestId),
  decline: ({ user, requestId }) => user.api.declineProRequest({ requestId }),
  async expire({ requestId }) {
    await setRequestAge(world, requestId, '25 hours');
    await world.query('select expire_pro_requests()');
  },
  decide: ({ owner, ask }) => owner.api.decideAsk({ askId: ask.id, decision: 'yes' }),
  deleteAsk: ({ owner, ask }) => owner.api.deleteAsk({ askId: ask.id }),
  deleteAccount: ({ user }) => user.api.deleteAccount(),
};

/** Operations that end an ask or an account are rare, so that the others have something to act on. */
const weights = {
  vote: 8,
  extend: 5,
  boost: 3,
  request: 12,
  answer: 4,
  decline: 4,
  expire: 4,
  decide: 3,
  deleteAsk: 1,
  deleteAccount: 1,
};

const stepArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  ownerIndex: fc.nat(userCount - 1),
  userIndex: fc.nat(userCount - 1),
});

async function createScene() {
  const users = await Promise.all(Array.from({ length: userCount }, () => createPro(world)));
  await Promise.all(users.map((user) => grantPoints(world, user, 42)));
  const asks = await Promise.all(users.map((user) => createLiveAsk(world, user)));
  return { users, asks, requestIds: users.map(() => users.map(() => randomUUID())) };
}

function runStep({ users, asks, requestIds }, { name, ownerIndex, userIndex }) {
  return operations[name]({
    owner: users[ownerIndex],
    ask: asks[ownerIndex],
    user: users[userIndex],
    requestId: requestIds[ownerIndex][userIndex],
  });
}

function listWronglyChargedRequests() {
  return world.query(`
    select id from pro_requests
    where (select sum(delta) from point_transactions where ref_id = pro_requests.id)
      is distinct from case when state in ('open', 'answered') then -20 else 0 end`);
}

test('random racing votes, spends, decisions, refunds and deletions keep each balance at its ledger', async () => {
  const captureError = vi.spyOn(world.ports.monitor, 'captureError');
  const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 6, maxLength: 10 }), {
    minLength: 4,
    maxLength: 5,
  });
  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const scene = await createScene();
    for (const steps of batches) {
      const results = await Promise.allSettled(steps.map((step) => runStep(scene, step)));
      expect(
        results.filter(({ reason }) => reason && ![401, 403, 404, 409].includes(reason.status)),
      ).toEqual([]);
      expect(await world.listInconsistencies()).toEqual([]);
      expect(await world.query('select user_id from balances where points < 0')).toEqual([]);
      expect(await listWronglyChargedRequests()).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 20_270_108, numRuns: 12, endOnFailure: true });

  // The client retries some failures, which would hide a deadlock from the results.
  expect(captureError.mock.calls).toEqual([]);
  expect(await world.query('select distinct reason from point_transactions')).toHaveLength(6);
});

async function createOpenRequest() {
  const {
    users: [asker, pro],
    asks: [ask],
  } = await createScene();
  return { asker, pro, requestId: await requestVerdict(asker, ask, pro) };
}

async function commitOnceBlocking(transaction) {
  await transaction.waitForBlockedQuery();
  await transaction.commit();
}

test('an answer that began in time wins against the expiry, with no refund', async () => {
  const { asker, pro, requestId } = await createOpenRequest();
  const answering = await beginTransaction(world);
  await answering.query(`select set_config('app.user_id', $1, true), lock_balances($2)`, [
    pro.id,
    [asker.id],
  ]);
  await setRequestAge(world, requestId, '24 hours');
  await answering.query(`select answer_pro_request($1, 'yes', 'A classic cut.')`, [requestId]);

  await Promise.all([world.query('select expire_pro_requests()'), commitOnceBlocking(answering)]);

  expect((await asker.api.listProRequests({ list: 'sent' })).items).toMatchObject([
    { state: 'answered' },
  ]);
  expect(await getPoints(asker)).toBe(22);
});

test('an answer that waited for the expiry is refused, with one refund', async () => {
  const { asker, pro, requestId } = await createOpenRequest();
  const expiring = await beginTransaction(world);
  await setRequestAge(expiring, requestId, '25 hours');
  await expiring.query('select expire_pro_requests()');

  const [answer] = await Promise.allSettled([
    answerRequest(pro, requestId),
    commitOnceBlocking(expiring),
  ]);

  expect(answer.reason).toMatchObject({ code: 'pro_request_closed' });
  expect(await getPoints(asker)).toBe(42);
});
