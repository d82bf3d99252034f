import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createLiveAsk,
  createPro,
  getPoints,
  grantPoints,
  requestVerdict,
  setRequestAge,
  setVotingRecord,
  spendPoints,
} from '../support/points';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
let asker, pro, ask, requestId;

const listRequests = async (user, list) => (await user.api.listProRequests({ list })).items;
const listNotifications = async (user) => (await user.api.listNotifications({})).items;
const listPros = async () => (await asker.api.listPros({ askId: ask.id })).items;
const setProStatus = (status) =>
  world.query('update users set status = $2 where id = $1', [pro.id, status]);
const answerRequest = (fields = {}) =>
  pro.api.answerProRequest({ requestId, verdict: 'yes', note: 'A classic cut.', ...fields });

async function createAsker(userFields = {}, askFields = {}) {
  asker = await world.createUser({ displayName: 'Sam', ...userFields });
  ask = await createLiveAsk(world, asker, { audience: 'friends', ...askFields });
  await grantPoints(world, asker, 50);
}

async function expectProUnavailable() {
  expect(await listPros()).toEqual([]);
  await expect(requestVerdict(asker, ask, pro)).rejects.toMatchObject({ status: 404 });
  expect(await getPoints(asker)).toBe(50);
}

async function expectProAvailable() {
  expect(await listPros()).toMatchObject([{ id: pro.id }]);
  await requestVerdict(asker, ask, pro);
  expect(await pro.api.getAsk({ askId: ask.id })).toMatchObject({ id: ask.id });
}

beforeEach(async () => {
  // Earlier tests' Pros leave the list.
  await world.query(
    'update balances set votes_cast = 0; update users set is_pro = false where is_pro',
  );
  [pro] = await Promise.all([createPro(world, { displayName: 'Lena' }), createAsker()]);
});

describe('choosing a Pro', () => {
  test('friends come first, then the most accurate', async () => {
    const friend = await createPro(world, { correctCalls: 61 });
    const mostAccurate = await createPro(world, { correctCalls: 95 });
    await world.insertFriendship(asker, friend);
    expect((await listPros()).map(({ id }) => id)).toEqual([friend.id, mostAccurate.id, pro.id]);
  });

  test('a Pro is listed with their public profile alone', async () => {
    const { id, displayName, username, city } = pro;
    expect(await listPros()).toEqual([
      { id, displayName, username, city, isPro: true, isFriend: false },
    ]);
  });

  test("only the ask's owner gets the list", async () => {
    await world.insertFriendship(asker, pro);
    await expect(pro.api.listPros({ askId: ask.id })).rejects.toMatchObject({ status: 404 });
  });

  test('a user without the status cannot be asked', async () => {
    await world.query('update users set is_pro = false where id = $1', [pro.id]);
    await expectProUnavailable();
  });

  test('a Pro who has blocked the asker cannot be asked', async () => {
    await world.insertBlock(pro, asker);
    await expectProUnavailable();
  });

  test('a teen cannot ask an adult with whom they only share a circle', async () => {
    await createAsker({ age: 15 }, { audience: 'everyone' });
    await world.insertCircle(pro, [asker]);
    await expectProUnavailable();
  });

  test('a teen can ask an adult friend', async () => {
    await createAsker({ age: 15 });
    await world.insertFriendship(asker, pro);
    await expectProAvailable();
  });

  test('an adult cannot ask a teen with whom they only share a circle', async () => {
    await world.query(`update users set birth_date = now() - interval '16 years' where id = $1`, [
      pro.id,
    ]);
    await world.insertCircle(pro, [asker]);
    await expectProUnavailable();
  });

  test("a circle's ask goes only to a Pro in that circle", async () => {
    await world.insertFriendship(asker, await createPro(world));
    const circle = await world.insertCircle(asker, [pro]);
    ask = await createLiveAsk(world, asker, { audience: 'circle', circleId: circle.id });
    await expectProAvailable();
  });

  test("a former member cannot ask the circle's Pros about their circle ask", async () => {
    const { id: circleId } = await world.insertCircle(pro, [asker]);
    ask = await createLiveAsk(world, asker, { audience: 'circle', circleId });
    await asker.api.leaveCircle({ circleId });
    await expectProUnavailable();
  });

  test('a Pro can be asked about a closed ask', async () => {
    await world.closeAsk(ask);
    await expectProAvailable();
  });

  test('no Pro can be asked about a decided ask', async () => {
    await asker.api.decideAsk({ askId: ask.id, decision: 'yes' });
    await expect(requestVerdict(asker, ask, pro)).rejects.toMatchObject({ code: 'ask_ended' });
  });
});

describe('a request', () => {
  beforeEach(async () => {
    requestId = await requestVerdict(asker, ask, pro);
  });

  test('costs 20 points, once however often it is repeated', async () => {
    expect(await spendPoints(asker, ask, 'pro', { id: requestId, proId: pro.id })).toMatchObject({
      points: 30,
    });
  });

  test('goes to each Pro once per ask', async () => {
    await expect(requestVerdict(asker, ask, pro)).rejects.toMatchObject({
      code: 'pro_already_asked',
    });
  });

  test("reaches the Pro's inbox and notifications", async () => {
    expect(await listRequests(pro, 'inbox')).toMatchObject([
      { id: requestId, question: ask.question },
    ]);
    expect(await listNotifications(pro)).toMatchObject([{ title: 'Sam asked for your verdict' }]);
  });

  test("opens none of the asker's other asks to the Pro", async () => {
    const otherAsk = await createLiveAsk(world, asker, { audience: 'friends' });
    await expect(pro.api.getAsk({ askId: otherAsk.id })).rejects.toMatchObject({ status: 404 });
  });

  test('gets one verdict and one notification from a repeated answer', async () => {
    await Promise.all([answerRequest(), answerRequest()]);
    expect(await listRequests(asker, 'sent')).toMatchObject([
      { state: 'answered', verdict: 'yes', note: 'A classic cut.' },
    ]);
    expect(await listNotifications(asker)).toMatchObject([{ title: "Lena's verdict: Love it" }]);
  });

  test('changes no count when it is answered', async () => {
    await answerRequest();
    expect(await asker.api.getAsk({ askId: ask.id })).toMatchObject({ countYes: 0, countNo: 0 });
  });

  test('keeps its first verdict', async () => {
    await answerRequest();
    await expect(answerRequest({ verdict: 'no' })).rejects.toMatchObject({
      code: 'pro_request_closed',
    });
  });

  test.each([
    ['an unkind note', { note: 'You look fat in it' }, 'Keep it about the look.'],
    ['a note of 301 characters', { note: 'a'.repeat(301) }, 'up to 300 characters'],
    ['a verdict of the wrong kind', { verdict: 'a' }, "doesn't fit this ask"],
  ])('stays open after %s', async (_, fields, message) => {
    await expect(answerRequest(fields)).rejects.toThrow(message);
    expect(await listRequests(pro, 'inbox')).toHaveLength(1);
  });

  test('is answered by its Pro alone', async () => {
    pro = await createPro(world);
    await expect(answerRequest()).rejects.toMatchObject({ status: 404 });
  });

  test('hides its note from the asker who reports it', async () => {
    await answerRequest();
    await asker.api.createReport({
      id: randomUUID(),
      targetType: 'proNote',
      targetId: requestId,
      reasonCode: 'other',
    });
    expect(await listRequests(asker, 'sent')).toMatchObject([{ verdict: 'yes', note: null }]);
  });

  test("hides the Pro's name and note after a block", async () => {
    await answerRequest();
    await world.insertBlock(asker, pro);
    expect(await listRequests(asker, 'sent')).toMatchObject([{ pro: null, note: null }]);
    expect(await listRequests(pro, 'answered')).toEqual([]);
  });

  test.each([
    ['the Pro declines', () => pro.api.declineProRequest({ requestId })],
    ['the ask is decided', () => asker.api.decideAsk({ askId: ask.id, decision: 'no' })],
    ['the ask is deleted', () => asker.api.deleteAsk({ askId: ask.id })],
    ['the ask is removed', () => world.query(`select remove_ask($1, 'other')`, [ask.id])],
    ['the asker blocks the Pro', () => world.insertBlock(asker, pro)],
    ['the Pro blocks the asker', () => world.insertBlock(pro, asker)],
    [
      'the Pro reports the ask',
      () =>
        pro.api.createReport({
          id: randomUUID(),
          targetType: 'ask',
          targetId: ask.id,
          reasonCode: 'other',
        }),
    ],
    ['the Pro is suspended', () => setProStatus('suspended')],
    ['the Pro is deleted', () => setProStatus('deleted')],
    [
      'the Pro loses the status',
      async () => {
        await setVotingRecord(world, pro, { correctCalls: 10 });
        await world.runJob('recheck_pro_status');
      },
    ],
  ])('is refunded at once when %s', async (_, endRequest) => {
    await endRequest();
    expect(await getPoints(asker)).toBe(50);
  });

  test('is refunded once when it is declined twice', async () => {
    await Promise.all([1, 2].map(() => pro.api.declineProRequest({ requestId })));
    expect(await getPoints(asker)).toBe(50);
    expect(await listRequests(asker, 'sent')).toMatchObject([{ state: 'refunded' }]);
  });

  test('closes the ask to the Pro who declined it', async () => {
    await pro.api.declineProRequest({ requestId });
    await expect(pro.api.getAsk({ askId: ask.id })).rejects.toMatchObject({ status: 404 });
  });

  test('is not refunded once it is answered', async () => {
    await answerRequest();
    await setRequestAge(world, requestId, '25 hours');
    await world.runJob('expire_pro_requests');
    await asker.api.decideAsk({ askId: ask.id, decision: 'yes' });
    expect(await getPoints(asker)).toBe(30);
  });

  test('is still open just before 24 hours', async () => {
    await setRequestAge(world, requestId, '23 hours 58 minutes');
    await world.runJob('expire_pro_requests');
    expect(await listRequests(asker, 'sent')).toMatchObject([{ state: 'open' }]);
  });

  test('cannot be answered after 24 hours, even before the job runs', async () => {
    await setRequestAge(world, requestId, '24 hours');
    await expect(answerRequest()).rejects.toMatchObject({ code: 'pro_request_closed' });
  });

  test('expires with one refund when the job runs twice at once', async () => {
    await setRequestAge(world, requestId, '24 hours');
    await Promise.all([1, 2].map(() => world.query('select expire_pro_requests()')));
    expect(await listRequests(asker, 'sent')).toMatchObject([{ state: 'expired' }]);
    expect(await listNotifications(asker)).toMatchObject([{ title: '20 points refunded' }]);
    expect(await getPoints(asker)).toBe(50);
  });
});
