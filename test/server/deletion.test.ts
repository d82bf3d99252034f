import { randomUUID } from 'node:crypto';
import { limits, unauthorizedCloseCode } from '@pov/contract';
import { describe, expect, test } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import { addCartItem, fetchPhotoStatus } from '../support/circles';
import { createCheckedClient } from '../support/createCheckedClient';
import { createMarkedUser, reportTarget, searchPhotoStore, searchTables } from '../support/privacy';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const moderator = await world.createModerator();

async function deleteAndPurge(user) {
  await user.api.deleteAccount();
  await world.waitForJobs();
}

/** Runs `callback` while the purge job waits at its first statement, which reads `settlements`. */
async function runWithPurgeBlocked(callback) {
  const transaction = await beginTransaction(world);
  await transaction.query('lock settlements');
  await callback();
  await transaction.commit();
}

function suspendUser({ id: userId }) {
  return moderator.api.changeSuspension({
    id: randomUUID(),
    userId,
    action: 'suspend',
    reasonCode: 'spam',
  });
}

describe('before the purge', () => {
  test('every session and socket of the account has ended', async () => {
    const user = await world.createUser();
    const secondPhone = await world.signIn(user.contact);
    const socket = await world.connectSocket(secondPhone);

    await runWithPurgeBlocked(async () => {
      await user.api.deleteAccount();
      expect(await socket.waitForClose()).toBe(unauthorizedCloseCode);
      await expect(secondPhone.api.getMe()).rejects.toMatchObject({ code: 'signed_out' });
    });
  });

  test('the profile, asks and photos are gone for others, on open sockets too', async () => {
    const [user, viewer] = await world.createUsers(2);
    const askId = (await world.createAsk(user)).id;
    const { photoAUrl } = await viewer.api.getAsk({ askId });
    const socket = await world.connectSocket(viewer);
    expect(await socket.subscribe(`ask_${askId}`)).toBe(true);

    await runWithPurgeBlocked(async () => {
      await user.api.deleteAccount();
      await socket.waitForEvent('subscription.denied');
      await expect(viewer.api.getAsk({ askId })).rejects.toMatchObject({ status: 404 });
      await expect(viewer.api.getPerson({ username: user.username })).rejects.toMatchObject({
        status: 404,
      });
      expect(await fetchPhotoStatus(world, photoAUrl)).toBe(404);
    });
  });

  test("the user's reasons are gone, and the asker's socket is told", async () => {
    const [user, asker] = await world.createUsers(2);
    const ask = await world.createAsk(asker);
    await world.castVote(user, ask, 'yes', { reason: 'Great colour' });
    const socket = await world.connectSocket(asker);
    await socket.flushEvents();
    socket.events.length = 0;

    await runWithPurgeBlocked(async () => {
      await user.api.deleteAccount();
      await socket.waitForEvent('resource.changed', ({ resource }) => resource === 'reasons');
      expect((await asker.api.listReasons({ askId: ask.id })).items).toEqual([]);
    });
  });

  test('the contact signs up afresh with the same username, and the purge spares the new account', async () => {
    const user = await world.createUser();
    let successor;
    await runWithPurgeBlocked(async () => {
      await user.api.deleteAccount();
      successor = await world.createUser({ contact: user.contact, username: user.username });
    });
    await world.waitForJobs();

    expect(successor.id).not.toBe(user.id);
    expect(await successor.api.getMe()).toMatchObject({
      username: user.username,
      status: 'active',
    });
  });
});

test('a repeated deletion succeeds, at the same time and after the purge', async () => {
  const user = await world.createUser();
  await Promise.all([user.api.deleteAccount(), user.api.deleteAccount()]);
  await world.waitForJobs();

  await expect(user.api.deleteAccount()).resolves.toBeUndefined();
});

test('a deletion does not deadlock with a message that notifies the user', async () => {
  const [author, user] = await world.createUsers(2);
  const circle = await world.insertCircle(author, [user]);
  const transaction = await beginTransaction(world, author);
  await transaction.query(`select rename_circle($1, 'Locked')`, [circle.id]);

  const deletion = user.api.deleteAccount();
  await transaction.waitForBlockedQuery();
  await transaction.query(`select send_message($1, gen_random_uuid(), 'Hi', null, false)`, [
    circle.id,
  ]);
  await transaction.commit();

  await expect(deletion).resolves.toBeUndefined();
});

test("a Pro request that commits after its Pro's deletion is refunded", async () => {
  const [asker, pro] = await world.createUsers(2);
  const ask = await world.createAsk(asker);
  await world.query('update users set is_pro = true where id = $1', [pro.id]);
  await world.query(`select add_points($1, 20, 'correct', gen_random_uuid())`, [asker.id]);
  const spend = `select spend_points('pro', $1, p_pro_id => $2)`;
  const transaction = await beginTransaction(world, asker);
  await transaction.query(spend, [ask.id, pro.id]);

  await pro.api.deleteAccount();
  await transaction.commit();
  await world.waitForJobs();

  expect((await asker.api.getMe()).points).toBe(20);
});

test('an account that never signed up is erased', async () => {
  const account = await world.signIn();
  await account.api.deleteAccount();

  expect(await searchTables(world, [account.id, account.contact])).toEqual([]);
});

test("counts drop with the user's votes, live, and the decision stands", async () => {
  const [user, asker, voter] = await world.createUsers(3);
  const ask = await world.createAsk(asker);
  await world.castVote(user, ask, 'yes');
  await world.castVote(voter, ask, 'no');
  await asker.api.decideAsk({ askId: ask.id, decision: 'yes' });
  const socket = await world.connectSocket(asker);
  await socket.subscribe(`tally_${ask.id}`);

  await user.api.deleteAccount();

  const { tally } = await socket.waitForEvent(
    'tally.changed',
    (event) => event.tally.countYes === 0,
  );
  expect(tally).toMatchObject({ countNo: 1, decision: 'yes' });
});

test('every voter is paid although the asker deletes their account during the settlement', async () => {
  const asker = await world.createUser();
  const ask = await world.createAsk(asker);
  const voterIds = await world.insertUsers(300);
  await world.query(
    `insert into votes (id, ask_id, voter_id, choice) select gen_random_uuid(), $1, unnest($2::uuid[]), 'yes'`,
    [ask.id, voterIds],
  );
  // One transaction decides and postpones the job for the second slice.
  const settlementJobIds = `array(select id from graphile_worker.jobs where task_identifier = 'settle_votes')`;
  await world.query(`
    select set_config('app.user_id', '${asker.id}', true);
    select decide('${ask.id}', 'yes');
    select graphile_worker.reschedule_jobs(${settlementJobIds}, now() + interval '1 day')`);
  const listPaidVoters = () =>
    world.query('select from balances where user_id = any ($1) and points = 3', [voterIds]);

  await deleteAndPurge(asker);
  await world.query(`select graphile_worker.reschedule_jobs(${settlementJobIds}, now())`);
  await world.waitForJobs();
  await world.runJob('purge_deleted_data');

  expect(await listPaidVoters()).toHaveLength(300);
  expect(await searchTables(world, [asker.id])).toEqual([]);
});

/** An ask by `member` whose photo B is a cart photo of `user`. */
async function createCartAsk() {
  const [user, member] = await world.createUsers(2);
  const { id: circleId } = await world.insertCircle(member, [user]);
  const photoAId = (await addCartItem(world, member, circleId)).photoId;
  const photoBId = (await addCartItem(world, user, circleId)).photoId;
  const ask = await world.createAsk(member, { photoAId, photoBId, audience: 'circle', circleId });
  return { user, member, circleId, photoAId, photoBId, ask };
}

test("a member is told when their ask goes with the user's cart photo", async () => {
  const { user, member } = await createCartAsk();
  await deleteAndPurge(user);
  expect((await member.api.listNotifications({})).items).toMatchObject([
    { title: 'Your ask was removed', body: expect.stringContaining('came from the cart') },
  ]);
});

test("another member's ask that shows the user's cart photo goes too", async () => {
  const { user, member, circleId, photoAId, photoBId, ask } = await createCartAsk();

  await deleteAndPurge(user);

  expect(await searchTables(world, [ask.id, photoBId])).toEqual([]);
  expect((await member.api.listCartItems({ circleId })).items).toMatchObject([
    { photoId: photoAId },
  ]);
});

test("users who vote on each other's asks while all delete their accounts leave true counts", async () => {
  const [stayer, ...leavers] = await world.createUsers(6);
  const asks = await Promise.all([stayer, ...leavers].map((user) => world.createAsk(user)));

  await Promise.all(
    leavers.map(async (user) => {
      await Promise.allSettled(asks.map((ask) => world.castVote(user, ask)));
      await user.api.deleteAccount();
    }),
  );
  await world.runJob('purge_deleted_data');

  expect(
    await searchTables(
      world,
      leavers.map(({ id }) => id),
    ),
  ).toEqual([]);
  expect(await stayer.api.getAsk({ askId: asks[0].id })).toMatchObject({ countYes: 0 });
  expect(await world.listInconsistencies()).toEqual([]);
});

describe('a suspended user who deletes their account', () => {
  test('cannot sign up again, however the number is written', async () => {
    const user = await world.createUser({ contact: '+12025550131' });
    await suspendUser(user);
    await deleteAndPurge(user);

    const contact = '(202) 555-0131';
    await world.signedOutApi.requestSignInCode({ contact, country: 'US' });
    const code = world.readSignInCode(user.contact);
    const { token } = await world.signedOutApi.verifySignInCode({ contact, country: 'US', code });

    await expect(
      createCheckedClient(world.serverUrl, token).signUp(world.buildSignUp()),
    ).rejects.toMatchObject({ code: 'suspended' });
    expect(await searchTables(world, [user.id, '2025550131'])).toEqual([]);
  });

  test('cannot clear the refusal by deleting a second time', async () => {
    const user = await world.createUser();
    await suspendUser(user);
    await deleteAndPurge(user);
    await deleteAndPurge(await world.signIn(user.contact));

    await expect(world.createUser({ contact: user.contact })).rejects.toMatchObject({
      code: 'suspended',
    });
  });

  test('can sign up once the stated time has passed', async () => {
    const user = await world.createUser();
    await suspendUser(user);
    await deleteAndPurge(user);
    await world.query('update refused_contacts set expires_at = expires_at - $1::interval', [
      `${limits.suspendedContactRetentionDays} days`,
    ]);

    expect(await world.createUser({ contact: user.contact })).toMatchObject({ status: 'active' });
  });
});

describe('evidence', () => {
  /** A user's ask is reported, and then their account is deleted and purged. */
  async function purgeReportedUser(reasonCode) {
    const user = await createMarkedUser(world);
    const photoAId = await world.uploadPhoto(user);
    const ask = await world.createAsk(user, { photoAId, question: user.marker });
    const { caseNumber } = await reportTarget(await world.createUser(), 'ask', ask.id, {
      reasonCode,
    });
    await deleteAndPurge(user);
    const { caseId } = await moderator.api.findCase({ caseNumber });

    async function listRemains() {
      await world.runJob('purge_deleted_data');
      return {
        tables: await searchTables(world, [user.id, user.marker, photoAId]),
        fileCount: (await searchPhotoStore(world, [photoAId])).length,
      };
    }
    return { caseId, listRemains };
  }
  const evidenceAlone = { tables: ['case_evidence', 'photos'], fileCount: 2 };
  const nothing = { tables: [], fileCount: 0 };

  test('of an open case outlasts the account until the case is decided', async () => {
    const { caseId, listRemains } = await purgeReportedUser('spam');
    expect(await listRemains()).toEqual(evidenceAlone);

    await moderator.api.decideCase({ caseId, action: 'uphold', reasonCode: 'spam' });
    expect(await listRemains()).toEqual(nothing);
  });

  test('of an upheld child-safety case stays for the stated time', async () => {
    const { caseId, listRemains } = await purgeReportedUser('childSafety');
    await moderator.api.decideCase({ caseId, action: 'uphold', reasonCode: 'childSafety' });
    expect(await listRemains()).toEqual(evidenceAlone);

    await world.query(
      'update moderation_cases set evidence_expires_at = evidence_expires_at - $1::interval',
      [`${limits.evidenceRetentionDays} days`],
    );
    await world.query(
      `update photos set created_at = created_at - interval '365 days' where state = 'rejected'`,
    );
    await world.runJob('delete_expired_evidence');
    expect(await listRemains()).toEqual(nothing);
  });
});
