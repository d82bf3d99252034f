import { expect, test } from 'vitest';
import { abusiveText } from '../support/circles';
import { cityIds } from '../support/createWorld';
import { setUpWorld } from '../support/setUpWorld';

const world = await setUpWorld();

async function refuseChild() {
  const account = await world.signIn();
  await expect(account.api.signUp(world.buildSignUp({ age: 12 }))).rejects.toMatchObject({
    code: 'under_age',
  });
  return account;
}

test.each([
  [13, true],
  [17, true],
  [18, false],
])('at %i, isTeen is %s', async (age, isTeen) => {
  expect(await world.createUser({ age })).toMatchObject({ isTeen });
});

test.each([
  ['2008-02-29', 'UTC', '2026-02-28T23:59Z', 17],
  ['2008-02-29', 'UTC', '2026-03-01T00:00Z', 18],
  ['2010-06-15', 'Pacific/Auckland', '2023-06-14T11:59Z', 12],
  ['2010-06-15', 'Pacific/Auckland', '2023-06-14T12:00Z', 13],
])('someone born on %s in %s is, at %s, %i', async (birthDate, timeZone, time, age) => {
  expect(
    await world.query('select get_age($1, $2, $3) as age', [birthDate, timeZone, time]),
  ).toEqual([{ age }]);
});

test('a refusal for age keeps no account', async () => {
  const { contact } = await refuseChild();
  expect(await world.query('select from accounts where contact = $1', [contact])).toEqual([]);
});

test('a refusal for age holds against a retry with another date', async () => {
  const { contact } = await refuseChild();
  await expect(world.createUser({ contact, age: 20 })).rejects.toMatchObject({ code: 'under_age' });
});

test('a refusal for age ends after a day', async () => {
  const { contact } = await refuseChild();
  await world.query(`update refused_contacts set expires_at = expires_at - interval '1 day'`);
  await expect(world.createUser({ contact, age: 20 })).resolves.toMatchObject({ status: 'active' });
});

test.each([
  [{ birthDate: '2001-02-30' }, "That date doesn't exist"],
  [{ birthDate: '01/02/2001' }, "That date doesn't exist"],
  [{ birthDate: '2999-01-01' }, "That can't be your birth date"],
  [{ birthDate: '1800-01-01' }, "That can't be your birth date"],
  [{ displayName: ' \u200b ' }, 'Enter your name'],
  [{ displayName: abusiveText }, "aren't allowed here"],
  [{ username: abusiveText.replace(' ', '_') }, "aren't allowed here"],
  [{ username: 'a b' }, 'A username has'],
  [{ username: undefined }, 'Enter a username'],
  [{ cityId: 1 }, 'Choose a city'],
  [{ timeZone: 'Mars/Olympus' }, 'time zone'],
  [{ timeZone: 'ABC-99' }, 'time zone'],
  [{ acceptsTerms: false }, 'Accept the terms'],
])('sign-up with %j says "%s"', async (fields, message) => {
  await expect(world.createUser(fields)).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(message),
  });
});

test('a username may hold a dash, as a double name does', async () => {
  expect((await world.createUser({ username: 'Anne-Marie' })).username).toBe('anne-marie');
});

test('a username is unique whatever its case', async () => {
  await world.createUser({ username: 'maya' });
  await expect(world.createUser({ username: 'MAYA' })).rejects.toMatchObject({
    code: 'username_taken',
  });
});

test('signing up again cannot change the birth date', async () => {
  const teen = await world.createUser({ age: 15 });
  const adultSignUp = world.buildSignUp({ age: 30, username: teen.username });
  await expect(teen.api.signUp(adultSignUp)).rejects.toMatchObject({ code: 'already_signed_up' });
});

test('an update changes the name and city, and ignores a birth date', async () => {
  const user = await world.createUser();
  const updated = await user.api.updateMe({
    displayName: 'Sam',
    cityId: cityIds.leeds,
    birthDate: '1950-01-01',
  });
  expect(updated).toMatchObject({ displayName: 'Sam', city: 'Leeds', birthDate: user.birthDate });
});

test('an account without a user cannot read a feed', async () => {
  const account = await world.signIn();
  await expect(account.api.listFeed({ tab: 'everyone' })).rejects.toMatchObject({
    code: 'sign_up_required',
  });
});

test.each([
  ['paris', 'Paris, Île-de-France, France'],
  ['Paris, texas', 'Paris, Texas, United States'],
  ['  SAO paulo', 'São Paulo, Brazil'],
  ['lodz', expect.stringMatching(/^Łódź/)],
  ['saint louis', 'St. Louis, Missouri, United States'],
])('searching cities for %j finds it first', async (q, label) => {
  const { items } = await world.signedOutApi.searchCities({ q });
  expect(items[0].label).toEqual(label);
});
