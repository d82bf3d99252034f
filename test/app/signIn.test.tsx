import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { suggestUsername } from '../../app/src/features/accounts/suggestUsername';
import { createFakeDevice } from '../fakes/createFakeDevice';
import {
  enterBirthDate,
  fillField,
  fillSignUpForm,
  pressButton,
  pressControl,
  signInWithCode,
} from './support/actions';
import { createFeedFixtures } from './support/createFeedFixtures';
import { setUpApp } from './support/setUpApp';

const { world, launchApp } = setUpApp();
const { openFeed, queueVote, queueAsk, listVotes } = createFeedFixtures(world, launchApp);

const findEmptyFeed = () => screen.findByText('No asks yet — be the first.');

test('a new user signs in by phone code, signs up and reaches the feed', async () => {
  await launchApp();
  await signInWithCode(world, '+12025550142');
  await fillSignUpForm('1995-07-04', 'Zoë');
  await pressButton('Create account');

  await findEmptyFeed();
  const users = await world.query(`select username, city from users where display_name = 'Zoë'`);
  expect(users).toEqual([{ username: expect.stringMatching(/^zoe_\d{3}$/), city: 'Lisbon' }]);
});

test("the email's link signs in after one tap", async () => {
  const { contact } = await world.createUser();
  await world.signedOutApi.requestSignInCode({ contact });
  const [link] = world
    .listMessages(contact)
    .at(-1)
    .text.match(/https:\S+/);
  const { device } = await launchApp();

  act(() => device.links.receiveUrl(link));
  await pressButton('Sign in');

  expect(await findEmptyFeed()).toBeOnTheScreen();
});

test('with the server down, sign-in says so and keeps the typed contact', async () => {
  const device = createFakeDevice();
  device.network.httpAdapter = () => Promise.reject(new Error('Network Error'));
  await launchApp({ device });
  await fillField('Phone number or email', 'maya@example.com');
  await pressButton('Send me a code');

  expect(await screen.findByText("Can't sign in right now")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('maya@example.com')).toBeOnTheScreen();
});

test('an impossible birth date is named as the problem', async () => {
  await launchApp({ user: await world.signIn() });
  await enterBirthDate('2001-02-30');
  expect(await screen.findByText(/That date doesn't exist/)).toBeOnTheScreen();
});

test('a future birth date is refused on its own step', async () => {
  await launchApp({ user: await world.signIn() });
  await enterBirthDate('2995-07-04');
  expect(await screen.findByText(/That can't be your birth date/)).toBeOnTheScreen();
});

test('the birth date fields offer autofill on iOS', async () => {
  await launchApp({ user: await world.signIn() });
  for (const label of ['Day', 'Month', 'Year'])
    expect(await screen.findByLabelText(label)).toHaveProp('textContentType', `birthdate${label}`);
});

test('a birth date can be typed on an Arabic keypad', async () => {
  await launchApp({ user: await world.signIn() });
  await enterBirthDate('١٩٩٥-٧-٤');
  expect(await screen.findByText('4 July 1995')).toBeOnTheScreen();
});

test("sign-up succeeds although the server does not know the phone's time zone", async () => {
  const device = { ...createFakeDevice(), getTimeZone: () => 'Europe/Atlantis' };
  await launchApp({ user: await world.signIn(), device });
  await fillSignUpForm('1995-07-04', 'Ines');
  await pressButton('Create account');
  expect(await findEmptyFeed()).toBeOnTheScreen();
});

test('a suggested username is never one that sign-up would refuse', () => {
  expect(suggestUsername('Por N', 123)).toBe('shopper_123');
});

test('a suggested username that is taken is replaced by another', async () => {
  await world.query(
    `update users set username = 'omar_' || 99 + array_position($1::uuid[], id) where id = any ($1)`,
    [await world.insertUsers(900)],
  );
  await launchApp({ user: await world.signIn() });
  await fillSignUpForm('1995-07-04', 'Omar');
  await pressButton('Create account');
  expect(await screen.findByDisplayValue(/^omar_\d{6}$/)).toBeOnTheScreen();
});

test('a taken username is refused, and the form keeps its values', async () => {
  await world.createUser({ username: 'priya' });
  await launchApp({ user: await world.signIn() });
  await fillSignUpForm('1995-07-04', 'Priya N');
  await fillField('Username', 'Priya');
  await pressButton('Create account');

  expect(await screen.findByText('That username is taken.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Priya N')).toBeOnTheScreen();
});

test('an owner deletes an ask after confirming', async () => {
  const user = await world.createUser();
  const ask = await world.createAsk(user);
  await launchApp({ user, linkPath: `/asks/${ask.id}` });
  await pressButton('More options');
  await pressButton('Delete ask');
  await pressButton('Delete');

  await findEmptyFeed();
  expect((await user.api.listOwnAsks({})).items).toEqual([]);
});

describe('ending a session', () => {
  async function openSignOutSheet() {
    await pressControl('tab', 'Profile');
    await pressButton('Settings');
    await pressButton('Sign out');
    await screen.findByText('Sign out?');
  }

  test('sign-out names what is unsent', async () => {
    await queueAsk();
    await pressButton('Done');
    await pressButton('Love it');

    await openSignOutSheet();

    expect(
      screen.getByText(/hasn't been sent: your ask “Too loud\?”, 1 vote\.$/),
    ).toBeOnTheScreen();
  });

  test('sign-out names a chat draft', async () => {
    const user = await world.createUser();
    await launchApp({ user, linkPath: `/circles/${(await world.insertCircle(user)).id}` });
    await fillField('Message', 'Shall we');
    await pressButton('Back');

    await openSignOutSheet();

    expect(screen.getByText(/hasn't been sent: 1 chat draft\.$/)).toBeOnTheScreen();
  });

  test('an expired session is announced to a screen reader', async () => {
    const user = await world.createUser();
    await user.api.signOut();

    await launchApp({ user });

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Please sign in again.',
      ),
    );
  });

  test("sign-out erases all of the account's data, with no connection", async () => {
    const { device } = await queueAsk();
    await pressButton('Done');

    await openSignOutSheet();
    await pressButton('Sign out');

    await screen.findByLabelText('Phone number or email');
    expect(await device.storage.getAllKeys()).toEqual([]);
    expect(await device.files.listFiles()).toEqual([]);
  });

  test('an offline sign-out revokes the session and the push token at a later launch', async () => {
    const { device, network, user, killApp } = await openFeed();
    network.setConnection('offline');
    await openSignOutSheet();
    await pressButton('Sign out');
    await screen.findByLabelText('Phone number or email');
    killApp();

    network.setConnection('online');
    await launchApp({ device });

    await waitFor(() => expect(device.push.deleteToken).toHaveBeenCalled());
    await expect(user.api.getMe()).rejects.toMatchObject({ code: 'signed_out' });
    expect(await device.secretStore.readSecret()).toBeNull();
  });

  test("an expired session keeps the queue for that account's next sign-in", async () => {
    const { network, user } = await queueVote();
    const otherUser = await world.createUser();
    await user.api.signOut();
    network.setConnection('online');
    await screen.findByText('Please sign in again.');
    await signInWithCode(world, otherUser.contact);
    await openSignOutSheet();
    await pressButton('Sign out');

    await signInWithCode(world, user.contact);

    await screen.findByRole('button', { name: '1 point' });
    expect(await listVotes(user)).toHaveLength(1);
    expect(await listVotes(otherUser)).toEqual([]);
  });
});
