import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createPhoto } from '../support/photos';
import { createReportTarget, sendReport } from '../support/reportTargets';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const moderator = await world.createModerator('ada@example.com');
const colleague = await world.createModerator('bo@example.com');
const [owner, member] = await world.createUsers(2);

const readQueue = (input = {}, actor = moderator) => actor.api.getModerationQueue(input);
const listSummaries = async (input = {}) =>
  (await readQueue(input)).items.map(({ summary }) => summary);
const approvePhoto = (photoId, actor = moderator) =>
  actor.api.reviewPhoto({ photoId, action: 'approve' });

async function createPendingAsk(duration = '1h') {
  const photoId = await world.uploadPhoto(owner, 'unsure');
  const { id: askId } = await world.createAsk(owner, {
    photoAId: photoId,
    duration,
    question: duration,
  });
  return { photoId, askId };
}

function sendWebReport(reasonCode) {
  return world.signedOutApi.createWebReport({
    subject: reasonCode,
    reasonCode,
    description: 'Look.',
  });
}

beforeEach(() =>
  world.query(
    `delete from moderation_cases; update photos set state = 'approved' where state = 'pending'`,
  ),
);

test('the order is urgent cases, then the shortest asks, with other reports ranked as a day', async () => {
  await world.uploadPhoto(owner, 'unsure');
  await sendWebReport('spam');
  for (const duration of ['open', '1w', '3h', '15m']) await createPendingAsk(duration);
  await sendWebReport('noConsent');
  await sendWebReport('childSafety');
  expect(await listSummaries()).toEqual([
    'noConsent',
    'childSafety',
    '15m',
    '3h',
    'spam',
    '1w',
    'open',
    null,
  ]);
});

test('the counts and the oldest time cover the whole queue, whatever the filter and limit', async () => {
  const { photoId } = await createPendingAsk();
  await Promise.all([sendWebReport('spam'), sendWebReport('childSafety')]);
  const queue = await readQueue({ filter: 'reports', limit: 1 });
  expect(queue).toMatchObject({
    photoCount: 1,
    caseCount: 2,
    urgentCount: 1,
    items: [{ summary: 'childSafety' }],
  });
  expect(new Date(queue.oldestAt)).toEqual(
    new Date((await moderator.api.getModerationItem({ itemId: photoId })).createdAt),
  );
});

test('the photos filter leaves reports out', async () => {
  await createPendingAsk();
  await sendWebReport('childSafety');
  expect(await listSummaries({ filter: 'photos' })).toEqual(['1h']);
});

test('a later urgent report makes its case urgent', async () => {
  const target = await createReportTarget(world, 'ask');
  await sendReport(target.viewer, target);
  await sendReport(member, target, { reasonCode: 'noConsent' });
  expect((await readQueue()).items).toMatchObject([{ isUrgent: true, reportCount: 2 }]);
});

test('a photo joins the queue only once the screen has left it undecided', async () => {
  let finishScreening;
  vi.spyOn(world.ports.photoScreen, 'screenPhoto').mockReturnValue(
    new Promise((resolve) => (finishScreening = resolve)),
  );
  await owner.api.uploadPhoto(await createPhoto());
  const countWhileScreening = (await readQueue()).photoCount;
  finishScreening('unsure');
  await world.waitForJobs();
  expect([countWhileScreening, (await readQueue()).photoCount]).toEqual([0, 1]);
});

test('a photo that the screen never reaches joins the queue anyway', async () => {
  await world.query(
    `insert into photos (owner_id, state, width, height, created_at)
     values ($1, 'pending', 3, 4, now() - interval '1 minute')`,
    [owner.id],
  );
  expect(await readQueue()).toMatchObject({ photoCount: 1 });
});

test('the photo of a deleted ask leaves the queue', async () => {
  await owner.api.deleteAsk(await createPendingAsk());
  expect(await listSummaries()).toEqual([]);
});

test('a claim shows to other moderators until it expires', async () => {
  const { photoId } = await createPendingAsk();
  const readClaimant = async (actor) => (await readQueue({}, actor)).items[0].claimedBy;
  await colleague.api.claimModerationItem({ itemId: photoId });
  expect([await readClaimant(moderator), await readClaimant(colleague)]).toEqual(['bo', null]);
  await world.query('update moderation_claims set expires_at = now()');
  expect(await readClaimant(moderator)).toBeNull();
});

describe('a member', () => {
  test('cannot subscribe to the queue', async () => {
    expect(await (await world.connectSocket(member)).subscribe('moderation')).toBe(false);
  });

  test("reads no row of the console's views", async () => {
    await approvePhoto((await createPendingAsk()).photoId);
    await createPendingAsk();
    await sendWebReport('spam');
    for (const view of ['log', 'users', 'items', 'evidence', 'reports']) {
      expect(await world.queryAs(moderator, `select from moderation_${view}`)).not.toEqual([]);
      expect(await world.queryAs(member, `select from moderation_${view}`)).toEqual([]);
    }
  });

  test.each([
    `get_moderation_queue('all', 1)`,
    `claim_moderation_item(null, 1)`,
    `review_photo(null, 'approve', null, null)`,
    `withdraw_photo_approval(null, 'spam', null)`,
    `decide_case(null, 'dismiss', null, null)`,
    `change_suspension(null, null, 'suspend', 'spam', null)`,
  ])('cannot call %s', async (call) => {
    await expect(world.queryAs(member, `select ${call}`)).rejects.toThrow('moderator_required');
  });
});

describe('a pending photo', () => {
  test('can be approved before it is in any ask', async () => {
    const photoAId = await world.uploadPhoto(owner, 'unsure');
    await approvePhoto(photoAId);
    expect(await world.createAsk(owner, { photoAId })).toMatchObject({ state: 'live' });
  });

  test('takes its ask along when removed, and its owner is told why', async () => {
    const { photoId, askId } = await createPendingAsk();
    await moderator.api.reviewPhoto({ photoId, action: 'remove', reasonCode: 'other' });
    expect(await owner.api.getAsk({ askId })).toMatchObject({
      state: 'removed',
      removalReason: 'It goes against our community rules.',
    });
  });

  test('is shown to a moderator only until it is decided', async () => {
    const { photoId } = await createPendingAsk();
    const { evidence } = await moderator.api.getModerationItem({ itemId: photoId });
    const getStatus = async () => (await fetch(world.serverUrl + evidence[0].photoUrls[0])).status;
    expect(await getStatus()).toBe(200);
    await approvePhoto(photoId);
    expect(await getStatus()).toBe(404);
  });

  test("takes its moderator's repeat, and logs it once", async () => {
    const { photoId } = await createPendingAsk();
    await Promise.all([approvePhoto(photoId), approvePhoto(photoId)]);
    const { items } = await moderator.api.listModerationActions({});
    expect(items.filter(({ itemId }) => itemId === photoId)).toMatchObject([
      { action: 'approve', canWithdraw: true },
    ]);
  });

  test('keeps the first decision against a second moderator', async () => {
    const { photoId, askId } = await createPendingAsk();
    await moderator.api.reviewPhoto({ photoId, action: 'remove', reasonCode: 'spam' });
    await expect(approvePhoto(photoId, colleague)).rejects.toMatchObject({
      code: 'already_reviewed',
    });
    expect(await owner.api.getAsk({ askId })).toMatchObject({ state: 'removed' });
  });

  test('has its approval withdrawn only by the moderator who gave it', async () => {
    const { photoId, askId } = await createPendingAsk();
    const withdrawal = { photoId, reasonCode: 'sexual' };
    await approvePhoto(photoId);
    await expect(colleague.api.withdrawPhotoApproval(withdrawal)).rejects.toMatchObject({
      status: 404,
    });
    await moderator.api.withdrawPhotoApproval(withdrawal);
    expect(await owner.api.getAsk({ askId })).toMatchObject({ state: 'removed' });
  });
});

test('reviewing an unknown photo answers 404', async () => {
  await expect(approvePhoto(randomUUID())).rejects.toMatchObject({ status: 404 });
});
