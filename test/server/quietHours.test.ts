import { describe, expect, test } from 'vitest';
import { cityIds } from '../support/createWorld';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

/** Times are UTC, as `YYYY-MM-DDTHH:MM`. Null means that a push at that time is sent. */
async function getQuietEnd(user, time, offsetMinutes = 0) {
  const [{ quiet_end }] = await world.query(
    'select get_quiet_end(users, $2::timestamptz + make_interval(mins => $3)) as quiet_end from users where id = $1',
    [user.id, `${time}Z`, offsetMinutes],
  );
  return quiet_end && quiet_end.toISOString().slice(0, 16);
}

async function expectQuietPeriod(user, start, end) {
  expect(await getQuietEnd(user, start, -1)).toBeNull();
  expect(await getQuietEnd(user, start)).toBe(end);
  expect(await getQuietEnd(user, end, -1)).toBe(end);
  expect(await getQuietEnd(user, end)).toBeNull();
}

test.each([
  ['UTC', '2027-01-10T22:00', '2027-01-11T07:00'],
  ['America/Los_Angeles', '2027-01-11T06:00', '2027-01-11T15:00'],
  ['Asia/Kathmandu', '2027-01-10T16:15', '2027-01-11T01:15'],
  ['Pacific/Kiritimati', '2027-01-10T08:00', '2027-01-10T17:00'],
  // Clock changes make these nights 8, 10 and 8.5 hours long.
  ['Europe/London', '2026-03-28T22:00', '2026-03-29T06:00'],
  ['America/New_York', '2025-11-02T02:00', '2025-11-02T12:00'],
  ['Australia/Lord_Howe', '2025-10-04T11:30', '2025-10-04T20:00'],
])("a teen's 22:00 to 07:00 in %s lasts from %s to %s UTC", async (timeZone, start, end) => {
  await expectQuietPeriod(await world.createUser({ age: 15, timeZone }), start, end);
});

test.each([
  ['within one day', '13:00', '15:30', '2027-01-10T13:00', '2027-01-10T15:30'],
  ['up to midnight', '20:00', '00:00', '2027-01-10T20:00', '2027-01-11T00:00'],
  ['from midnight', '00:00', '06:00', '2027-01-10T00:00', '2027-01-10T06:00'],
  [
    'from a time that a clock change skips',
    '01:30',
    '08:00',
    '2026-03-29T01:00',
    '2026-03-29T07:00',
  ],
  [
    'until a time that a clock change repeats',
    '23:00',
    '01:30',
    '2025-10-25T22:00',
    '2025-10-26T01:30',
  ],
])('an adult in London sets quiet hours %s', async (_, quietStart, quietEnd, start, end) => {
  const user = await world.createUser({ timeZone: 'Europe/London' });
  expect(await user.api.setQuietHours({ quietStart, quietEnd })).toMatchObject({
    quietStart,
    quietEnd,
  });
  await expectQuietPeriod(user, start, end);
});

test('an adult turns quiet hours off', async () => {
  const user = await world.createUser();
  await user.api.setQuietHours({ quietStart: '22:00', quietEnd: '07:00' });
  await user.api.setQuietHours({ quietStart: null, quietEnd: null });
  expect(await getQuietEnd(user, '2027-01-10T23:00')).toBeNull();
});

test.each([
  ['22:00', null, 'both a start and an end'],
  ['22:00', '22:00', 'at the same time'],
  ['24:00', '07:00', 'from 00:00 to 23:59'],
])('quiet hours from %s to %s are refused', async (quietStart, quietEnd, message) => {
  const user = await world.createUser();
  await expect(user.api.setQuietHours({ quietStart, quietEnd })).rejects.toThrow(message);
});

test('a teen cannot turn quiet hours off', async () => {
  const teen = await world.createUser({ age: 17 });
  await expect(teen.api.setQuietHours({ quietStart: null, quietEnd: null })).rejects.toMatchObject({
    code: 'quiet_hours_locked',
  });
});

describe("after the phone's time zone changes from UTC to Tokyo", () => {
  const nightInUtc = '2027-01-11T02:00';
  const nightInTokyo = '2027-01-11T14:00';

  async function createTraveller(age) {
    const user = await world.createUser({ age });
    await user.api.updateMe({ timeZone: 'Asia/Tokyo' });
    return user;
  }

  function setChangeAge(user, dayCount) {
    return world.query(
      'update home_time_zones set changed_at = now() - make_interval(days => $2) where user_id = $1',
      [user.id, dayCount],
    );
  }

  test("an adult's quiet hours move with it", async () => {
    const adult = await createTraveller(30);
    await adult.api.setQuietHours({ quietStart: '22:00', quietEnd: '07:00' });
    expect(await getQuietEnd(adult, nightInUtc)).toBeNull();
    expect(await getQuietEnd(adult, nightInTokyo)).toBe('2027-01-11T22:00');
  });

  test("a teen's nights are quiet in both zones", async () => {
    const teen = await createTraveller(15);
    await setChangeAge(teen, 100);
    expect(await getQuietEnd(teen, nightInUtc)).toBe('2027-01-11T07:00');
    expect(await getQuietEnd(teen, nightInTokyo)).toBe('2027-01-11T22:00');
  });

  test("a second change does not end a teen's quiet night at home", async () => {
    const teen = await createTraveller(15);
    await teen.api.updateMe({ timeZone: 'Asia/Seoul' });
    expect(await getQuietEnd(teen, nightInUtc)).toBe('2027-01-11T07:00');
  });

  test('a teen who also changes city leaves the home zone after a week', async () => {
    const teen = await createTraveller(15);
    await teen.api.updateMe({ cityId: cityIds.leeds });
    await setChangeAge(teen, 6);
    expect(await getQuietEnd(teen, nightInUtc)).toBe('2027-01-11T07:00');
    await setChangeAge(teen, 8);
    expect(await getQuietEnd(teen, nightInUtc)).toBeNull();
  });
});
