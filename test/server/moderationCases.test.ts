import { randomUUID } from 'node:crypto';
import { reportTargetNouns, reportTargetTypes, unauthorizedCloseCode } from '@pov/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { addCartItem, fetchPhotoStatus } from '../support/circles';
import { createReportTarget, readCase, sendReport } from '../support/reportTargets';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const moderator = await world.createModerator('ada@example.com');
const colleague = await world.createModerator('bo@example.com');

const listNotifications = async (user) => (await user.api.listNotifications({})).items;
const readItem = (itemId) => moderator.api.getModerationItem({ itemId });
const decideCase = (caseId, action, actor = moderator) =>
  actor.api.decideCase({ caseId, action, reasonCode: 'spam' });

function changeSuspension(user, action, { actor = moderator, id = randomUUID() } = {}) {
  return actor.api.changeSuspension({
    id,
    userId: user.id,
    action,
    reasonCode: 'spam',
    note: 'Checked',
  });
}

async function openCase(targetType = 'user', fields = {}) {
  const target = await createReportTarget(world, targetType);
  return {
    ...target,
    ...(await moderator.api.findCase(await sendReport(target.viewer, target, fields))),
  };
}

async function purgeUser(user) {
  await user.api.deleteAccount();
  await world.runJob('purge_deleted_data');
}

describe.each(reportTargetTypes.filter((type) => type !== 'user'))(
  'upholding a case on a %s',
  (targetType) => {
    let target;

    // The report is automatic, so only the decision can hide the target from the viewer.
    beforeAll(async () => {
      target = await createReportTarget(world, targetType);
      await world.query('select file_automatic_report($1, $2)', [targetType, target.id]);
      const [{ id }] = await world.query('select id from moderation_cases where target_id = $1', [
        target.id,
      ]);
      await decideCase(id, 'uphold');
    });

    test('removes it', async () => {
      expect(await target.isShownToViewer()).toBe(false);
    });

    test('tells its author why, once', async () => {
      const removals = (await listNotifications(target.author)).filter(({ body }) =>
        body.includes('Spam and scams'),
      );
      expect(removals).toMatchObject([
        { title: `Your ${reportTargetNouns[targetType]} was removed` },
      ]);
    });
  },
);

test("a removed ask's photo cannot go live in a new ask", async () => {
  const { id, caseId, author } = await openCase('ask');
  await decideCase(caseId, 'uphold');
  const [{ photo_a_id: photoAId }] = await world.query(
    'select photo_a_id from asks where id = $1',
    [id],
  );
  expect(await world.createAsk(author, { photoAId })).toMatchObject({ state: 'removed' });
});

test.each([
  ['uphold', 'broke our rules'],
  ['dismiss', "doesn't break our rules"],
])('the reporter is told how "%s" ended the case', async (action, outcome) => {
  const { caseId, viewer } = await openCase();
  await decideCase(caseId, action);
  expect(await listNotifications(viewer)).toMatchObject([
    { title: 'We reviewed your report', body: expect.stringContaining(outcome) },
  ]);
});

test('the author never learns of a dismissed report', async () => {
  const { caseId, author } = await openCase();
  await decideCase(caseId, 'dismiss');
  expect(await listNotifications(author)).toEqual([]);
  expect(await world.queryAs(author, 'select id from reports')).toEqual([]);
});

test.each([
  ['uphold', true],
  ['dismiss', false],
])('after "%s", has_upheld_report is %s', async (action, expected) => {
  const { caseId, author } = await openCase();
  await decideCase(caseId, action);
  expect(
    await world.query(`select has_upheld_report($1, now() - interval '1 day')`, [author.id]),
  ).toEqual([{ has_upheld_report: expected }]);
});

test('of racing decisions one is logged and applied, and only its repeats succeed', async () => {
  const moderators = { ada: moderator, bo: colleague };
  const attempt = fc.record({
    name: fc.constantFrom('ada', 'bo'),
    action: fc.constantFrom('dismiss', 'uphold', 'suspend'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(attempt, { minLength: 2, maxLength: 6 }), async (attempts) => {
      const { caseId } = await openCase();
      const outcomes = await Promise.all(
        attempts.map(({ name, action }) =>
          decideCase(caseId, action, moderators[name]).then(
            () => 'saved',
            ({ code }) => code,
          ),
        ),
      );
      const { decision, author } = await readItem(caseId);
      expect(author.actions).toEqual([decision]);
      expect(author.status).toBe(decision.action === 'suspend' ? 'suspended' : 'active');
      expect(outcomes).toEqual(
        attempts.map(({ name, action }) =>
          name === decision.moderatorName && action === decision.action
            ? 'saved'
            : 'already_reviewed',
        ),
      );
    }),
    { seed: 1, numRuns: 8 },
  );
});

test('a report after the decision opens a new case', async () => {
  const target = await openCase();
  await decideCase(target.caseId, 'dismiss');
  const newCase = await readCase(moderator, await sendReport(await world.createUser(), target));
  expect(newCase).toMatchObject({
    isOpen: true,
    reportCount: 1,
    author: { dismissedCaseCount: 1, openCaseCount: 1 },
  });
});

test('the log says who acted, on whom and why', async () => {
  const { caseId, author } = await openCase();
  await colleague.api.decideCase({
    caseId,
    action: 'uphold',
    reasonCode: 'wrongAge',
    note: 'Says 11',
  });
  expect((await moderator.api.listModerationActions({})).items[0]).toMatchObject({
    moderatorName: 'bo',
    action: 'uphold',
    username: author.username,
    reasonCode: 'wrongAge',
    note: 'Says 11',
  });
});

test('upholding needs a reason', async () => {
  await expect(
    moderator.api.decideCase({ caseId: randomUUID(), action: 'uphold' }),
  ).rejects.toMatchObject({ message: 'reasonCode is required.' });
});

test('a case about a moderator does not exist for that moderator', async () => {
  const { caseId, author } = await openCase();
  await world.query('update accounts set is_moderator = true where id = $1', [author.id]);
  expect((await author.api.getModerationQueue({})).items.map(({ id }) => id)).not.toContain(caseId);
  await expect(author.api.getModerationItem({ itemId: caseId })).rejects.toMatchObject({
    status: 404,
  });
  await expect(decideCase(caseId, 'dismiss', author)).rejects.toMatchObject({ status: 404 });
});

describe('retention', () => {
  test.each([
    ['spam', 'uphold', 404],
    ['childSafety', 'dismiss', 404],
    ['childSafety', 'uphold', 200],
  ])('the photo of a %s case answers, after "%s", %i', async (reasonCode, action, status) => {
    const { caseId } = await openCase('ask', { reasonCode });
    const [photoUrl] = (await readItem(caseId)).evidence[0].photoUrls;
    await decideCase(caseId, action);
    expect((await fetch(world.serverUrl + photoUrl)).status).toBe(status);
  });

  test("a child-safety case outlasts its author's purge until its evidence expires", async () => {
    const { caseId, author, text } = await openCase('user', { reasonCode: 'childSafety' });
    await decideCase(caseId, 'uphold');
    await purgeUser(author);
    await world.runJob('delete_expired_evidence');
    expect((await readItem(caseId)).evidence).toMatchObject([{ body: text }]);

    await world.query('update moderation_cases set evidence_expires_at = now() where id = $1', [
      caseId,
    ]);
    await world.runJob('delete_expired_evidence');
    await expect(readItem(caseId)).rejects.toMatchObject({ status: 404 });
  });

  test.each([
    ['childSafety', true],
    ['spam', false],
  ])('the log entry of an upheld %s case has hasEvidence %s', async (reasonCode, hasEvidence) => {
    await decideCase((await openCase('user', { reasonCode })).caseId, 'uphold');
    expect((await moderator.api.listModerationActions({})).items[0]).toMatchObject({ hasEvidence });
  });

  test('a purge leaves an anonymous log entry and no case', async () => {
    const { caseId, author } = await openCase();
    await moderator.api.decideCase({
      caseId,
      action: 'uphold',
      reasonCode: 'spam',
      note: author.username,
    });
    await purgeUser(author);
    expect((await moderator.api.listModerationActions({})).items[0]).toMatchObject({
      itemId: caseId,
      username: null,
      note: null,
    });
    await expect(readItem(caseId)).rejects.toMatchObject({ status: 404 });
  });
});

describe('suspension', () => {
  test("closes the user's socket, refuses their requests and tells them why", async () => {
    const user = await world.createUser();
    const socket = await world.connectSocket(user);
    await changeSuspension(user, 'suspend');
    expect(await socket.waitForClose()).toBe(unauthorizedCloseCode);
    await expect(user.api.listFeed({ tab: 'everyone' })).rejects.toMatchObject({
      code: 'suspended',
    });
    expect(await user.api.getMe()).toMatchObject({
      suspensionReason: "Spam and scams aren't allowed.",
    });
  });

  test("takes the user's ask from a stranger who is watching it", async () => {
    const target = await createReportTarget(world, 'ask');
    const socket = await world.connectSocket(target.viewer);
    expect(await socket.subscribe(`ask_${target.id}`)).toBe(true);
    await changeSuspension(target.author, 'suspend');
    await socket.waitForEvent('subscription.denied');
    expect(await target.isShownToViewer()).toBe(false);
  });

  test('ends with the content restored and the user told', async () => {
    const target = await createReportTarget(world, 'ask');
    await changeSuspension(target.author, 'suspend');
    await changeSuspension(target.author, 'unsuspend');
    expect(await target.isShownToViewer()).toBe(true);
    expect((await listNotifications(target.author))[0]).toMatchObject({
      title: 'Your account is back',
    });
  });

  test("repeated late does not undo a colleague's unsuspension", async () => {
    const [user, id] = [await world.createUser(), randomUUID()];
    await changeSuspension(user, 'suspend', { id });
    await changeSuspension(user, 'unsuspend', { actor: colleague });
    await changeSuspension(user, 'suspend', { id });
    expect(await user.api.getMe()).toMatchObject({ status: 'active', suspensionReason: null });
  });
});

describe("a reported ask's photo", () => {
  async function reportAsk(reasonCode) {
    const [author, viewer] = await world.createUsers(2);
    const photoAId = await world.uploadPhoto(author);
    const ask = await world.createAsk(author, { photoAId });
    return { author, ask, photoAId, caseId: await openAskCase(viewer, ask, reasonCode) };
  }

  async function openAskCase(reporter, ask, reasonCode) {
    const receipt = await sendReport(reporter, { targetType: 'ask', id: ask.id }, { reasonCode });
    return (await moderator.api.findCase(receipt)).caseId;
  }

  async function purgeAsk(author, ask) {
    await author.api.deleteAsk({ askId: ask.id });
    await world.query(`update asks set deleted_at = now() - interval '2 hours' where id = $1`, [
      ask.id,
    ]);
    await world.runJob('purge_deleted_data');
  }

  test('cannot be posted again although its ask was purged before the decision', async () => {
    const { author, ask, photoAId, caseId } = await reportAsk('sexual');
    await purgeAsk(author, ask);
    await decideCase(caseId, 'uphold');
    expect((await world.createAsk(author, { photoAId })).state).toBe('removed');
  });

  test('is not exported once it remains as evidence alone', async () => {
    const { author, ask } = await reportAsk('sexual');
    await purgeAsk(author, ask);
    expect((await author.api.exportData()).photos).toEqual([]);
  });

  test('is withheld from its uploader after a child-safety report is upheld', async () => {
    const { author, ask, caseId } = await reportAsk('childSafety');
    await decideCase(caseId, 'uphold');
    expect(await fetchPhotoStatus(world, ask.photoAUrl)).toBe(404);
    expect((await author.api.exportData()).photos).toMatchObject([{ jpegBase64: null }]);
  });

  test.each([
    ['childSafety', 'rejected'],
    ['spam', 'approved'],
  ])('in a cart, upheld for %s, is then %s', async (reasonCode, photoState) => {
    const [author, viewer] = await world.createUsers(2);
    const { id: circleId } = await world.insertCircle(author, [viewer]);
    const { photoId } = await addCartItem(world, author, circleId);
    const ask = await world.createAsk(author, { photoAId: photoId, audience: 'circle', circleId });
    await decideCase(await openAskCase(viewer, ask, reasonCode), 'uphold');
    expect((await author.api.listCartItems({ circleId })).items).toMatchObject([{ photoState }]);
  });
});

test("a report's outcome leads to the list of notifications, not to a missing subject", async () => {
  const { caseId, viewer } = await openCase();
  await decideCase(caseId, 'dismiss');
  expect((await listNotifications(viewer))[0]).toMatchObject({
    type: 'report_decided',
    link: '/notifications',
  });
});
