import { hash } from 'node:crypto';
import { limits, parsePhoneContact } from '@pov/contract';
import { describe, expect, test, vi } from 'vitest';
import { matchAddressBook } from '../../app/src/features/friends/contacts/matchAddressBook';
import { searchTables } from '../support/privacy';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

let phoneUserCount = 0;

function createPhoneUser(fields = {}) {
  phoneUserCount += 1;
  return world.createUser({ contact: `+${13125550100 + phoneUserCount}`, ...fields });
}

async function listMatchedIds(user, others) {
  const hashes = others.map(({ contact }) => hash('sha256', contact));
  const { items } = await user.api.matchContacts({ hashes });
  return items.map(({ person }) => person.id);
}

test.each([
  ['312.555.0147', 'US', '+13125550147'],
  ['1 (312) 555-0147', 'CA', '+13125550147'],
  ['Home 312-555-0147 ext 4', 'US', '+13125550147'],
  ['3125550147,,88#', 'US', '+13125550147'],
  ['3125550147;88', 'US', '+13125550147'],
  ['\u202A+1 312\u00A0555\u20110147\u202C', 'DE', '+13125550147'],
  ['07700 900461', 'GB', '+447700900461'],
  ['+44 (0)7700 900461', 'US', '+447700900461'],
  ['00351 912 000 461', 'US', '+351912000461'],
  ['011 351 912 000 461', 'US', '+351912000461'],
  ['351912000461', 'PT', '+351912000461'],
  ['０８０（９８７６）５４３２', 'JP', '+818098765432'],
  ['٠٥٠٩٨٧٦٥٤٣', 'SA', '+966509876543'],
  ['+52 1 33 9876 5432', 'US', '+523398765432'],
  ['0351 15 487 6543', 'AR', '+5493514876543'],
  ['+54 351 487 6543', 'ES', '+5493514876543'],
  ['0 15 21 99123-4567', 'BR', '+5521991234567'],
  ['०९१२३४ ५६७८०', 'IN', '+919123456780'],
  ['๐๘๑ ๒๓๔ ๕๖๗๙', 'TH', '+66812345679'],
  ['*67 312 555 0147', 'US', '+13125550147'],
  ['Work: 00351 912 000 461', 'US', '+351912000461'],
  ['(+52) 1 33 9876 5432', 'GB', '+523398765432'],
  ['*86', 'US', undefined],
  ['911', 'US', undefined],
  ['', 'US', undefined],
])('"%s" saved in %s is read as %s', (savedNumber, country, expectedAddress) => {
  expect(parsePhoneContact(savedNumber, country)?.address).toBe(expectedAddress);
});

describe('the server', () => {
  test('stores no uploaded hash, matched or not', async () => {
    const [user, friend] = await Promise.all([world.createUser(), createPhoneUser()]);
    const hashes = ['+13125550199', friend.contact].map((address) => hash('sha256', address));
    await user.api.matchContacts({ hashes });
    expect(await searchTables(world, hashes)).toEqual([]);
  });

  test('gives each match with its hash and relationship', async () => {
    const [user, friend] = await Promise.all([world.createUser(), createPhoneUser()]);
    await world.insertFriendship(user, friend);
    const hashes = ['+13125550199', friend.contact].map((address) => hash('sha256', address));

    expect((await user.api.matchContacts({ hashes })).items).toMatchObject([
      { hash: hashes[1], person: { id: friend.id, relationship: 'friend' } },
    ]);
  });

  test.each([
    ['opted out', (other) => other.api.updateMe({ isDiscoverable: false })],
    ['blocked the user', (other, user) => other.api.blockUser({ userId: user.id })],
    [
      'is suspended',
      ({ id }) => world.query(`update users set status = 'suspended' where id = $1`, [id]),
    ],
  ])('stops matching someone who %s', async (_, hideUser) => {
    const [user, other] = await Promise.all([world.createUser(), createPhoneUser()]);
    expect(await listMatchedIds(user, [other])).toEqual([other.id]);

    await hideUser(other, user);

    expect(await listMatchedIds(user, [other])).toEqual([]);
  });

  test("matches neither the user's own number nor an email address", async () => {
    const [user, emailUser] = await Promise.all([createPhoneUser(), world.createUser()]);
    expect(await listMatchedIds(user, [user, emailUser])).toEqual([]);
  });

  test('hides a teen from an adult who is not their friend, even in a shared circle', async () => {
    const [adult, teen] = await Promise.all([world.createUser(), createPhoneUser({ age: 15 })]);
    await world.insertCircle(adult, [teen]);

    expect(await listMatchedIds(adult, [teen])).toEqual([]);
    expect(await adult.api.listMatchedPeople({ userIds: [teen.id] })).toEqual({ items: [] });
  });

  test('shows a teen to another teen', async () => {
    const [user, teen] = await Promise.all([
      world.createUser({ age: 16 }),
      createPhoneUser({ age: 15 }),
    ]);
    expect(await listMatchedIds(user, [teen])).toEqual([teen.id]);
  });

  test('refuses the look-up after the daily limit', async () => {
    const user = await world.createUser();
    const hashes = Array(limits.contactHashesPerRequest).fill(hash('sha256', '+13125550199'));
    for (let count = 0; count < limits.contactLookupsPerDay; count += hashes.length) {
      await user.api.matchContacts({ hashes });
    }

    await expect(user.api.matchContacts({ hashes: [hashes[0]] })).rejects.toMatchObject({
      status: 429,
      code: 'contact_lookup_limit',
    });
  });

  test.each([
    ['a plain number', ['+13125550199'], 'SHA-256'],
    ['1,001 hashes', Array(1001).fill('0'.repeat(64)), 'up to 1000'],
  ])('refuses %s', async (_, hashes, message) => {
    const user = await world.createUser();
    await expect(user.api.matchContacts({ hashes })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(message),
    });
  });
});

describe('the phone', () => {
  const buildEntries = (count) =>
    Array.from({ length: count }, (_, index) => ({
      name: `Contact ${index}`,
      phoneNumbers: [`(773) 555-${String(index).padStart(4, '0')}`],
    }));

  async function runMatching(entries, options = {}) {
    const { api } = await world.createUser();
    const matchContacts = vi.fn(api.matchContacts);
    const matches = [];
    await matchAddressBook({
      api: { matchContacts },
      entries,
      country: 'US',
      isCancelled: () => false,
      onProgress: () => {},
      onMatches: (newMatches) => matches.push(...newMatches),
      ...options,
    });
    return { matches, requestBodies: matchContacts.mock.calls.map(([body]) => body) };
  }

  test('sends one hash per distinct number, and nothing else', async () => {
    const { requestBodies } = await runMatching([
      { name: 'Mum', phoneNumbers: ['(312) 555-0199', '+1 312 555 0199', '*86'] },
      { name: 'No number', phoneNumbers: [] },
    ]);
    expect(requestBodies).toEqual([{ hashes: [hash('sha256', '+13125550199')] }]);
  });

  test('finds the last of 5,000 contacts', async () => {
    const friend = await createPhoneUser();
    const entries = [...buildEntries(4999), { name: 'Mum', phoneNumbers: [friend.contact] }];

    const { matches } = await runMatching(entries);

    expect(matches).toMatchObject([{ contactName: 'Mum', person: { id: friend.id } }]);
  });

  test('yields to timers after each progress report', async () => {
    const events = [];
    function recordProgress({ checkedCount, totalCount }) {
      events.push(`${checkedCount} of ${totalCount}`);
      setTimeout(() => events.push('timer'));
    }

    await runMatching(buildEntries(250), { onProgress: recordProgress });

    expect(events).toEqual(['100 of 250', 'timer', '200 of 250', 'timer', '250 of 250', 'timer']);
  });

  test('sends nothing more once cancelled', async () => {
    let isCancelled = false;
    const { requestBodies } = await runMatching(buildEntries(1500), {
      isCancelled: () => isCancelled,
      onMatches: () => (isCancelled = true),
    });
    expect(requestBodies).toHaveLength(1);
  });
});
