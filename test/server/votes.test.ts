import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let owner, voter, ask, askId;

beforeEach(async () => {
  [owner, voter] = await world.createUsers(2);
  ask = await world.createAsk(owner);
  askId = ask.id;
});

test('the split is hidden until the viewer votes', async () => {
  expect(await voter.api.getAsk({ askId })).toMatchObject({
    countYes: null,
    countNo: null,
    myVote: null,
  });
  await world.castVote(voter, ask, 'no');
  expect(await voter.api.getAsk({ askId })).toMatchObject({
    countYes: 0,
    countNo: 1,
    myVote: { choice: 'no' },
  });
});

test('a repeat with the same id gets the first answer', async () => {
  const id = randomUUID();
  const firstResult = await world.castVote(voter, ask, 'yes', { id });
  expect(await world.castVote(voter, ask, 'no', { id })).toEqual(firstResult);
});

test('a repeat is still answered after the ask has closed', async () => {
  const { vote } = await world.castVote(voter, ask);
  await world.closeAsk(ask);
  expect(await world.castVote(voter, ask, 'yes', { id: vote.id })).toMatchObject({ vote });
});

test("another user's vote id is refused", async () => {
  const { vote } = await world.castVote(await world.createUser(), ask);
  await expect(world.castVote(voter, ask, 'yes', { id: vote.id })).rejects.toMatchObject({
    code: 'id_in_use',
  });
});

test('the owner cannot vote', async () => {
  await expect(world.castVote(owner, ask)).rejects.toMatchObject({ code: 'own_ask' });
});

test('a choice of the wrong kind is refused', async () => {
  await expect(world.castVote(voter, ask, 'a')).rejects.toMatchObject({
    code: 'wrong_choice_kind',
  });
});

test('a revoked session cannot vote', async () => {
  await voter.api.signOut();
  await expect(world.castVote(voter, ask)).rejects.toMatchObject({ status: 401 });
});

test('a late vote is refused before the closing job has run', async () => {
  await world.query('update asks set ends_at = now() where id = $1', [askId]);
  await expect(world.castVote(voter, ask)).rejects.toMatchObject({ message: 'This ask ended.' });
});

test('vote 100 of a day earns a point, and vote 101 counts without one', async () => {
  const photoAId = await world.uploadPhoto(owner);
  const asks = await Promise.all(
    Array.from({ length: 100 }, () => world.createAsk(owner, { photoAId })),
  );
  await Promise.all(asks.map((otherAsk) => world.castVote(voter, otherAsk)));
  expect(await world.castVote(voter, ask)).toMatchObject({ points: 100, split: { countYes: 1 } });
  expect(await voter.api.getMe()).toMatchObject({ points: 100, votesCast: 101 });
});

test('the daily cap restarts on the next UTC day', async () => {
  await world.query(
    `update balances set vote_day = (now() at time zone 'UTC')::date - 1, vote_day_count = 100 where user_id = $1`,
    [voter.id],
  );
  expect(await world.castVote(voter, ask)).toMatchObject({ points: 1 });
});

test("the asker reads the latest form of a reason, with its author's profile", async () => {
  await world.castVote(voter, ask, 'yes', { reason: 'Nice' });
  await voter.api.setReason({ askId, reason: ' Great   colour ' });
  const { items } = await owner.api.listReasons({ askId });
  expect(items).toMatchObject([
    { reason: 'Great colour', choice: 'yes', author: { username: voter.username } },
  ]);
});

test('a voter cannot list the reasons', async () => {
  await world.castVote(voter, ask);
  await expect(voter.api.listReasons({ askId })).rejects.toMatchObject({ status: 404 });
});

test('the asker cannot read a vote that has no reason, even in SQL', async () => {
  await world.castVote(voter, ask);
  expect(await world.queryAs(owner, 'select * from votes')).toEqual([]);
});

test('an unkind reason is saved as hidden, and the asker never gets it', async () => {
  await world.castVote(voter, ask);
  const result = await voter.api.setReason({ askId, reason: 'Makes you look fat' });
  expect(result).toMatchObject({
    vote: { reasonState: 'hidden' },
    warning: 'Keep it about the look.',
  });
  expect((await owner.api.listReasons({ askId })).items).toEqual([]);
});

test('after a block, the vote still counts but its reason is hidden', async () => {
  await world.castVote(voter, ask, 'yes', { reason: 'Great colour' });
  await world.insertBlock(voter, owner);
  expect((await owner.api.listReasons({ askId })).items).toEqual([]);
  expect(await owner.api.getAsk({ askId })).toMatchObject({ countYes: 1 });
});

test('a reason needs a vote first', async () => {
  await expect(voter.api.setReason({ askId, reason: 'Nice' })).rejects.toMatchObject({
    code: 'vote_required',
  });
});

test('a reason may have 80 emoji but not 81', async () => {
  await world.castVote(voter, ask, 'yes', { reason: '👗'.repeat(80) });
  await expect(voter.api.setReason({ askId, reason: '👗'.repeat(81) })).rejects.toMatchObject({
    message: 'A reason can be up to 80 characters.',
  });
});

test('a matching vote past the daily cap still earns its 3 points', async () => {
  const [asker, cappedVoter] = await world.createUsers(2);
  const { id: askId } = await world.createAsk(asker);
  await world.query(
    `update balances set vote_day = now() at time zone 'UTC', vote_day_count = 100 where user_id = $1`,
    [cappedVoter.id],
  );
  await world.castVote(cappedVoter, { id: askId }, 'yes');
  await asker.api.decideAsk({ askId, decision: 'yes' });
  expect(await cappedVoter.api.getMe()).toMatchObject({ points: 3 });
});
