import { randomUUID } from 'node:crypto';
import { endpoints, reportTargetTypes } from '@pov/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { beginTransaction } from '../support/beginTransaction';
import { createReportTarget, readCase, sendReport } from '../support/reportTargets';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();
const moderator = await world.createModerator();
// A teen sees nothing that an adult stranger posts.
const outsider = await world.createUser({ age: 15 });

const getStatus = async (url) => (await fetch(world.serverUrl + url)).status;
const sendWebReport = (subject, fields = {}) =>
  world.signedOutApi.createWebReport({ subject, description: 'Please look.', ...fields });

test('a report whose target is deleted while it is being filed gets 404', async () => {
  const target = await createReportTarget(world, 'ask');
  const transaction = await beginTransaction(world);
  // The visibility check reads this table, and so waits with a snapshot in which the ask exists.
  await transaction.query('lock table votes');
  const refusal = sendReport(target.viewer, target).catch((error) => error);
  await transaction.waitForBlockedQuery();
  await transaction.query('update asks set deleted_at = now() where id = $1', [target.id]);
  await transaction.commit();

  expect(await refusal).toMatchObject({ status: 404 });
});

describe.each(reportTargetTypes)('a reported %s', (targetType) => {
  let target, wasShown, receipt;

  beforeAll(async () => {
    target = await createReportTarget(world, targetType);
    wasShown = await target.isShownToViewer();
    receipt = await sendReport(target.viewer, target, { note: 'Third time today' });
  });

  test('disappears for its reporter', async () => {
    expect([wasShown, await target.isShownToViewer()]).toEqual([true, false]);
  });

  test('shows in the console with its text, its author and the note', async () => {
    expect(await readCase(moderator, receipt)).toMatchObject({
      targetType,
      evidence: [{ body: target.text }],
      author: { id: target.author.id },
      reports: [{ reporterUsername: target.viewer.username, note: 'Third time today' }],
    });
  });

  test('cannot be reported by its author', async () => {
    await expect(sendReport(target.author, target)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('cannot be reported by someone who cannot see it', async () => {
    if (targetType === 'user') await world.insertBlock(target.author, outsider);
    await expect(sendReport(outsider, target)).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a reported ask', () => {
  let owner, reporter, ask, photoUrl, socket;

  beforeAll(async () => {
    [owner, reporter] = await world.createUsers(2);
    ask = await world.createAsk(owner);
    await world.castVote(reporter, ask);
    photoUrl = (await reporter.api.getAsk({ askId: ask.id })).photoAUrl;
    socket = await world.connectSocket(reporter);
    expect(await socket.subscribe(`tally_${ask.id}`)).toBe(true);
    await sendReport(reporter, { targetType: 'ask', id: ask.id });
    await socket.flushEvents();
  });

  test("ends its reporter's subscription", () => {
    expect(socket.listEvents('subscription.denied')).toMatchObject([{ topic: `tally_${ask.id}` }]);
  });

  test("refuses its reporter's photo address", async () => {
    expect(await getStatus(photoUrl)).toBe(404);
  });

  test('stays visible to everyone else', async () => {
    const stranger = await world.createUser();
    expect(await stranger.api.getAsk({ askId: ask.id })).toMatchObject({ state: 'live' });
  });

  test('sends its reporter no decision', async () => {
    await owner.api.decideAsk({ askId: ask.id, decision: 'yes' });
    expect((await reporter.api.listNotifications({})).items).toEqual([]);
  });
});

test('the request role cannot insert a report on a target that it cannot see', async () => {
  const target = await createReportTarget(world, 'ask');
  const statement = `insert into reports (reporter_id, target_type, target_id, reason_code) values ($1, 'ask', $2, 'spam')`;
  await expect(world.queryAs(outsider, statement, [outsider.id, target.id])).rejects.toThrow(
    'row-level security',
  );
});

test('concurrent reports and repeats make one case, with one report for each reporter', async () => {
  const target = await createReportTarget(world, 'ask');
  const receipts = await Promise.all(
    (await world.createUsers(3)).flatMap((reporter) => {
      const id = randomUUID();
      return [{ id }, { id }, {}].map((fields) => sendReport(reporter, target, fields));
    }),
  );
  expect(new Set(receipts.map(({ caseNumber }) => caseNumber)).size).toBe(3);
  expect(await readCase(moderator, receipts[0])).toMatchObject({ reportCount: 3, evidence: [{}] });
});

test("another user's report id is refused, and opens no case", async () => {
  const [first, second] = [
    await createReportTarget(world, 'user'),
    await createReportTarget(world, 'user'),
  ];
  const id = randomUUID();
  await sendReport(first.viewer, first, { id });
  await expect(sendReport(second.viewer, second, { id })).rejects.toMatchObject({
    code: 'id_in_use',
  });
  expect(
    await world.query('select from moderation_cases where target_id = $1', [second.id]),
  ).toEqual([]);
});

test('only its reporter can add a note to a report', async () => {
  const target = await createReportTarget(world, 'user');
  const reportId = randomUUID();
  const receipt = await sendReport(target.viewer, target, { id: reportId });
  await target.viewer.api.setReportNote({ reportId, note: 'Mine' });
  await expect(target.author.api.setReportNote({ reportId, note: 'Theirs' })).rejects.toMatchObject(
    { status: 404 },
  );
  expect((await readCase(moderator, receipt)).reports).toMatchObject([{ note: 'Mine' }]);
});

describe('evidence', () => {
  test('keeps a reason that its author rewrites', async () => {
    const target = await createReportTarget(world, 'vote');
    const receipt = await sendReport(target.viewer, target);
    await target.author.api.setReason({ askId: target.askId, reason: 'Classic' });
    expect((await readCase(moderator, receipt)).evidence).toMatchObject([{ body: target.text }]);
  });

  test("keeps the question and the photo after the author's account is purged", async () => {
    const target = await createReportTarget(world, 'ask');
    const receipt = await sendReport(target.viewer, target);
    await target.author.api.deleteAccount();
    await world.runJob('purge_deleted_data');
    const item = await readCase(moderator, receipt);
    expect(await world.query('select from asks where id = $1', [target.id])).toEqual([]);
    expect(item).toMatchObject({ author: null, evidence: [{ body: target.text }] });
    expect(await getStatus(item.evidence[0].photoUrls[0])).toBe(200);
  });

  test("of a profile has its asks' photos, except those of circle asks", async () => {
    const target = await createReportTarget(world, 'user');
    const photoAId = await world.uploadPhoto(target.author);
    const { id: circleId } = await world.insertCircle(target.author);
    await world.createAsk(target.author, { photoAId });
    await world.createAsk(target.author, { audience: 'circle', circleId });
    const { evidence } = await readCase(moderator, await sendReport(target.viewer, target));
    expect(evidence[0].photoUrls).toEqual([expect.stringContaining(photoAId)]);
  });

  test('shows a cart photo to a moderator who is not in the circle', async () => {
    const target = await createReportTarget(world, 'cartItem');
    const { evidence } = await readCase(moderator, await sendReport(target.viewer, target));
    expect(await getStatus(evidence[0].photoUrls[0])).toBe(200);
  });

  test('holds five messages on either side of a deleted message, later ones included', async () => {
    const [author, reporter] = await world.createUsers(2);
    const { id: circleId } = await world.insertCircle(author, [reporter]);
    const messageIds = Array.from({ length: 15 }, () => randomUUID());
    let receipt;
    for (const [index, id] of messageIds.entries()) {
      await author.api.sendMessage({ id, circleId, body: String(index) });
      if (index === 9)
        receipt = await sendReport(reporter, { targetType: 'message', id: messageIds[7] });
    }
    await author.api.deleteMessage({ circleId, messageId: messageIds[7] });

    const [{ messages }] = (await readCase(moderator, receipt)).evidence;
    expect(
      messages.map(({ body, isReported }) => (isReported ? `[${body}]` : body)).join(' '),
    ).toBe('2 3 4 5 6 [7] 8 9 10 11 12');
  });
});

test('a chat message that the word check flags is in the queue', async () => {
  const target = await createReportTarget(world, 'message', 'you stupid bitch');
  const { items } = await moderator.api.getModerationQueue({});
  const entry = items.find(({ summary }) => summary === target.text);
  expect(await moderator.api.getModerationItem({ itemId: entry.id })).toMatchObject({
    targetType: 'message',
    reports: [{ source: 'wordCheck', reporterUsername: null }],
  });
});

describe('a web report', () => {
  test.each([
    ['an ask link', 'ask', ({ id }) => `https://shouldi.example/asks/${id}?from=share`],
    ['a profile link', 'user', ({ author }) => `shouldi://open/users/${author.username}`],
    ['a username in capitals', 'user', ({ author }) => ` @${author.username.toUpperCase()} `],
  ])("with %s joins its target's case", async (_, targetType, buildSubject) => {
    const target = await createReportTarget(world, targetType);
    await sendReport(target.viewer, target);
    const { reports } = await readCase(moderator, await sendWebReport(buildSubject(target)));
    expect(reports).toMatchObject([{ source: 'member' }, { source: 'web', note: 'Please look.' }]);
  });

  test('that matches nothing is still in the queue', async () => {
    await sendWebReport('the girl in the red coat');
    expect((await moderator.api.getModerationQueue({})).items).toContainEqual(
      expect.objectContaining({ targetType: 'unmatched', summary: 'the girl in the red coat' }),
    );
  });

  test('gets a fresh number of one form, whether or not the account exists', async () => {
    const subjects = [outsider.username, outsider.username, 'nobody_here', 'nobody_here'];
    const receipts = await Promise.all(subjects.map((subject) => sendWebReport(subject)));
    expect(receipts).toEqual(
      subjects.map(() => ({ caseNumber: expect.stringMatching(/^\w{4}-\w{4}-\w{4}$/) })),
    );
    expect(new Set(receipts.map(({ caseNumber }) => caseNumber)).size).toBe(4);
  });

  test('repeated with its id gets the first number', async () => {
    const id = randomUUID();
    const [first, repeat] = await Promise.all([
      sendWebReport('someone', { id }),
      sendWebReport('someone', { id }),
    ]);
    expect(repeat).toEqual(first);
  });

  test.each([
    [{ description: ' ' }, 'Tell us what happened.'],
    [{ description: 'x'.repeat(2001) }, 'The description can be up to 2000 characters.'],
    [{ subject: '' }, 'Enter a link or a username.'],
  ])('with bad input %# is refused', async (fields, message) => {
    await expect(sendWebReport('someone', fields)).rejects.toMatchObject({ status: 400, message });
  });

  test('is rate limited by client address', async () => {
    await world.query('delete from rate_limits');
    const { maxCount } = endpoints.createWebReport.rateLimit;
    await Promise.all(Array.from({ length: maxCount }, () => sendWebReport('someone')));
    await expect(sendWebReport('someone')).rejects.toMatchObject({ status: 429 });
  });
});
