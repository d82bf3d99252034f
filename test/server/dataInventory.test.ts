import { expect, test } from 'vitest';
import {
  createActiveFriends,
  listTableNames,
  searchPhotoStore,
  searchTables,
} from '../support/privacy';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

/** A new table must be read by an `exported_*` view, or be listed here with the reason. */
const unexportedTables = {
  case_evidence: "Holds other people's messages, and would reveal an open case.",
  deleted_circles: 'A queue.',
  deleted_messages: 'Ids of messages, with no author.',
  migrations: 'No user data.',
  moderation_cases: 'Would reveal an open case.',
  moderation_claims: 'The queue item that a moderator has open.',
  photo_file_deletions: 'A queue.',
  push_deliveries: 'A queue of notifications, which are exported.',
  rate_limits: 'Counters by keyed hash.',
  refused_contacts: 'Keyed hashes of contacts that have no account.',
  settlements: 'A queue.',
  sign_in_codes: 'Credentials.',
};

/** Tables with a foreign key to a user that `createActiveFriends` has no need to fill. */
const moderatorTables = ['moderation_claims'];

const { user, friend } = await createActiveFriends(world);
const exported = await user.api.exportData();
const listNames = (rows) => rows.map(({ name }) => name);

async function listPhotoIds(owner) {
  const rows = await world.query('select id from photos where owner_id = $1 order by id', [
    owner.id,
  ]);
  return rows.map(({ id }) => id);
}

test('every table is exported, or is listed with the reason why not', async () => {
  const exportedTables = listNames(
    await world.query(
      `select table_name as name from information_schema.view_table_usage where view_name ~ '^exported_'`,
    ),
  );
  const otherTables = (await listTableNames(world)).filter(
    (name) => !name.startsWith('graphile_worker.') && !exportedTables.includes(name),
  );
  expect(otherTables.sort()).toEqual(Object.keys(unexportedTables));
});

test('the test user has a row in every table that refers to users', async () => {
  const referringTables = listNames(
    await world.query(`
      select distinct conrelid::regclass::text as name from pg_constraint
      where confrelid in ('users'::regclass, 'accounts'::regclass)`),
  );
  const filledTables = await searchTables(world, [user.id]);
  expect(referringTables.filter((name) => !filledTables.includes(name))).toEqual(moderatorTables);
});

test('the export has a filled section for each exported view', async () => {
  const views = await world.query(`select from pg_views where viewname ~ '^exported_'`);
  const { exportedAt, account, ...sections } = exported;

  expect(Date.parse(exportedAt)).not.toBeNaN();
  expect(account).toMatchObject({ id: user.id, contact: user.contact, birthDate: user.birthDate });
  expect(Object.keys(sections)).toHaveLength(views.length - 1);
  expect(Object.keys(sections).filter((name) => sections[name].length === 0)).toEqual([]);
});

test("the export holds each of the user's photos as it is stored", async () => {
  expect(exported.photos.map(({ id }) => id)).toEqual(await listPhotoIds(user));
  for (const { id, jpegBase64 } of exported.photos) {
    const storedBytes = await world.ports.photoStore.getPhoto(`${id}-full.jpg`);
    expect(jpegBase64).toBe(Buffer.from(storedBytes).toString('base64'));
  }
});

test("neither friend's export holds the other's name, contact, birth date or text", async () => {
  const exportsAndOthers = [
    [exported, friend],
    [await friend.api.exportData(), user],
  ];
  for (const [file, other] of exportsAndOthers) {
    expect(JSON.stringify(file)).not.toMatch(new RegExp(`${other.marker}|${other.birthDate}`));
  }
});

test("a new user's export holds their account and session alone", async () => {
  const newcomer = await world.createUser();
  const file = await newcomer.api.exportData();

  const rowCounts = Object.entries(file)
    .filter(([, rows]) => Array.isArray(rows) && rows.length > 0)
    .map(([name, rows]) => [name, rows.length]);
  expect(rowCounts).toEqual([['sessions', 1]]);
  expect(file.account.id).toBe(newcomer.id);
});

test('after deletion and the purge, no table and no stored file holds anything of the user', async () => {
  const { user: leaver, friend: stayer } = await createActiveFriends(world);
  const photoIds = await listPhotoIds(leaver);
  const keptPhotoIds = await listPhotoIds(stayer);
  const terms = [leaver.id, leaver.marker, ...photoIds];
  expect(await searchPhotoStore(world, photoIds)).toHaveLength(photoIds.length * 2);

  await leaver.api.deleteAccount();
  await world.waitForJobs();

  expect(await searchTables(world, terms)).toEqual([]);
  expect(await searchPhotoStore(world, photoIds)).toEqual([]);
  expect(await searchPhotoStore(world, keptPhotoIds)).toHaveLength(keptPhotoIds.length * 2);
  expect(await world.listInconsistencies()).toEqual([]);
});
