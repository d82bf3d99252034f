import { hash } from 'node:crypto';
import { endpoints } from '@pov/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCheckedClient } from '../support/createCheckedClient';
import { buildValidInput } from '../support/endpointInputs';
import { createActiveFriends } from '../support/privacy';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

// These lists are the expected values, so none is derived from an endpoint's `access`.
const publicNames = [
  'createWebReport',
  'getHealth',
  'getLiveness',
  'getOpenApiDocument',
  'getOperator',
  'getPhoto',
  'reportAppError',
  'requestSignInCode',
  'searchCities',
  'verifySignInCode',
];
const anyAccountNames = ['deleteAccount', 'exportData', 'getMe', 'signOut', 'signUp'];

const allNames = Object.keys(endpoints);
const privateNames = allNames.filter((name) => !publicNames.includes(name));
const moderatorNames = allNames.filter((name) => endpoints[name].path.startsWith('/moderation'));
const memberNames = privateNames.filter(
  (name) => !anyAccountNames.includes(name) && !moderatorNames.includes(name),
);

/** Calls each endpoint with valid input, and expects the error `expectedCode` from all of them. */
async function expectRefusals(api, names, expectedCode) {
  const outcomes = await Promise.all(
    names.map(async (name) => {
      const input = await buildValidInput(name);
      const code = await api[name](input).then(
        () => 'accepted',
        (error) => error.code,
      );
      return { name, code };
    }),
  );
  expect(outcomes).not.toEqual([]);
  expect(outcomes.filter(({ code }) => code !== expectedCode)).toEqual([]);
}

test('every endpoint that is not public refuses a signed-out caller', () =>
  expectRefusals(world.signedOutApi, privateNames, 'signed_out'));

test('every endpoint that is not public refuses a token with a wrong signature', async () => {
  const [user, other] = await world.createUsers(2);
  const token = user.token.replace(/[^.]+$/, other.token.split('.')[2]);
  await expectRefusals(createCheckedClient(world.serverUrl, token), privateNames, 'signed_out');
});

test('every endpoint that is not public refuses a revoked session', async () => {
  const moderator = await world.createModerator((await world.createUser()).contact);
  await moderator.api.signOut();
  await expectRefusals(moderator.api, privateNames, 'signed_out');
});

test('every member and moderator endpoint refuses a suspended user, even a moderator', async () => {
  const moderator = await world.createModerator((await world.createUser()).contact);
  await world.query(`update users set status = 'suspended' where id = $1`, [moderator.id]);
  await expectRefusals(moderator.api, [...memberNames, ...moderatorNames], 'suspended');
});

test('every member endpoint refuses an account that has not signed up', async () => {
  await expectRefusals((await world.signIn()).api, memberNames, 'sign_up_required');
});

test('every moderation endpoint refuses a member', async () => {
  await expectRefusals((await world.createUser()).api, moderatorNames, 'moderator_required');
});

describe('a bad value in any field of any endpoint never gives a 5xx', () => {
  let caller;
  beforeAll(async () => {
    caller = await world.createModerator((await world.createUser()).contact);
  });

  async function listFailures(name, badValue) {
    const validInput = await buildValidInput(name);
    const failures = [];
    for (const fieldName of Object.keys(endpoints[name].input?.fields ?? {})) {
      await caller.api[name]({ ...validInput, [fieldName]: badValue }).catch((error) => {
        // A rate limit would have stopped the value before it was read.
        const isRefusal = error.status >= 400 && error.status < 500 && error.status !== 429;
        if (!isRefusal) failures.push(`${name}.${fieldName}: ${error.message}`);
      });
    }
    return failures;
  }

  test.each([
    ['a NUL', 'ab\0c'],
    ['an empty string', ''],
    ['null', null],
    ['an integer beyond 64 bits', 1e20],
    ['a boolean', false],
    ['an object', { length: 1 }],
    ['a list of mixed values', ['ab\0c', null, 7]],
  ])('%s', async (_, badValue) => {
    await world.query('delete from rate_limits');
    const failures = await Promise.all(allNames.map((name) => listFailures(name, badValue)));
    expect(failures.flat()).toEqual([]);
  });
});

test("no response holds another user's birth date, phone number or email", async () => {
  const { user, friend, circleId } = await createActiveFriends(world);
  const phoneUser = await world.createUser({ contact: '+12025550147', age: 52 });
  await phoneUser.api.addFriend({ username: friend.username });
  await world.createAsk(phoneUser);
  await world.insertBlock(friend, await world.createUser());
  await world.query('update accounts set is_moderator = true where id = $1', [friend.id]);
  const { caseNumber } = await world.signedOutApi.createWebReport({
    subject: user.username,
    description: 'Wrong age',
  });
  const { caseId } = await friend.api.findCase({ caseNumber });
  const friendsAsk = await world.createAsk(friend, { audience: 'friends' });

  const sharedValues = {
    askId: user.content.ask.id,
    caseNumber,
    circleId,
    itemId: caseId,
    messageId: user.content.message.id,
    newestId: (await friend.api.listNotifications({})).items[0].id,
    notificationId: (await friend.api.listNotifications({})).items[0].id,
    photoAId: await world.uploadPhoto(friend),
    photoId: await world.uploadPhoto(friend),
    pollId: user.content.poll.id,
    userId: user.id,
    userIds: [user.id, phoneUser.id],
    hashes: [hash('sha256', phoneUser.contact)],
    username: user.username,
  };
  const ownAsk = { askId: friend.content.ask.id };
  const valuesByEndpoint = {
    castVote: { askId: (await world.createAsk(user)).id },
    createReport: { targetId: (await world.createAsk(user)).id },
    decideAsk: { askId: friend.content.decidedAsk.id },
    listPros: { askId: friendsAsk.id },
    listReasons: ownAsk,
    openAskToEveryone: { askId: friendsAsk.id },
    renameCircle: { circleId: (await world.insertCircle(friend, [user])).id },
    signUp: { birthDate: friend.birthDate, username: friend.username },
    spendPoints: ownAsk,
  };

  const others = await world.query(
    'select contact, birth_date::text from accounts join users using (id) where id <> $1',
    [friend.id],
  );
  const secrets = others.flatMap((other) => [other.contact.replace('+', ''), other.birth_date]);
  const leaks = [];
  // Every call must succeed, so a new endpoint that needs an existing subject needs a value above.
  for (const name of privateNames.filter((name) => endpoints[name].output)) {
    const input = await buildValidInput(name, { ...sharedValues, ...valuesByEndpoint[name] });
    const output = await friend.api[name](input).catch((error) => {
      throw new Error(`${name} failed: ${error.message}`);
    });
    const text = JSON.stringify(output);
    if (secrets.some((secret) => text.includes(secret))) leaks.push(name);
  }
  expect(leaks).toEqual([]);
});
