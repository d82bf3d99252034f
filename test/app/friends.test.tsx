import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { fillField, pressButton, pressControl, signInWithCode } from './support/actions';
import { setUpApp } from './support/setUpApp';

const { world, launchApp } = setUpApp();

/** The app's user, and another user named Maya. */
function createUserAndMaya(mayaFields = {}) {
  return Promise.all([
    world.createUser(),
    world.createUser({ displayName: 'Maya', ...mayaFields }),
  ]);
}

async function getRelationship(user, other) {
  return (await user.api.getPerson({ username: other.username })).relationship;
}

describe('friends', () => {
  test('adding by username lists the request, which can be cancelled', async () => {
    const [user, maya] = await createUserAndMaya();
    await launchApp({ user, linkPath: '/friends' });
    await fillField('Add by username', `@${maya.username}`);
    await pressButton('Add');
    await screen.findByText('Request sent to Maya.');

    await pressControl('tab', 'Sent');
    await pressButton('Cancel request to Maya');

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
  });

  test('an unknown username shows an error and stays in the field', async () => {
    await launchApp({ user: await world.createUser(), linkPath: '/friends' });

    await fillField('Add by username', 'nobody');
    await pressButton('Add');

    expect(await screen.findByText(/couldn't find anyone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Add by username')).toHaveDisplayValue('nobody');
  });

  test('a request arrives while the screen is open, and can be accepted', async () => {
    const [user, maya] = await createUserAndMaya();
    await launchApp({ user, linkPath: '/friends' });
    await screen.findByText('Ask your friends first');
    await maya.api.addFriend({ username: user.username });

    await pressControl('tab', 'Requests (1)');
    await pressButton('Accept Maya');

    await screen.findByText('No requests to answer');
    expect(await getRelationship(maya, user)).toBe('friend');
  });

  test('a request can be declined', async () => {
    const [user, maya] = await createUserAndMaya();
    await maya.api.addFriend({ username: user.username });
    await launchApp({ user, linkPath: '/friends' });

    await pressControl('tab', 'Requests (1)');
    await pressButton('Decline Maya');

    await screen.findByText('No requests to answer');
    expect(await getRelationship(user, maya)).toBe('none');
  });

  test("a teen's request is sent only after the warning is confirmed", async () => {
    const [adult, teen] = await createUserAndMaya({ age: 15 });
    await launchApp({ user: teen, linkPath: `/users/${adult.username}` });

    await pressButton('Add friend');
    await screen.findByText(/They could be an adult/);
    expect(await getRelationship(teen, adult)).toBe('none');
    await pressButton('Yes, I know them');

    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  test('a friend is removed from their profile', async () => {
    const [user, maya] = await createUserAndMaya();
    await world.insertFriendship(user, maya);
    await launchApp({ user, linkPath: `/users/${maya.username}` });

    await pressButton('More options');
    await pressButton('Remove friend');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
  });

  test("opening a friends' ask to everyone keeps its votes", async () => {
    const [owner, friend, stranger] = await world.createUsers(3);
    await world.insertFriendship(owner, friend);
    const ask = await world.createAsk(owner, { audience: 'friends' });
    await world.castVote(friend, ask);
    await launchApp({ user: owner, linkPath: `/asks/${ask.id}` });

    await pressButton('Open to everyone');
    await pressButton('Open it');

    await waitFor(() => expect(screen.queryByText('Open to everyone')).not.toBeOnTheScreen());
    expect((await world.castVote(stranger, ask)).split).toMatchObject({ countYes: 2 });
  });
});

describe('contacts', () => {
  async function openContactMatching(user, entries = []) {
    // No account in these tests is from the device's country.
    const device = { ...createFakeDevice(), getCountry: () => 'GB' };
    device.contactBook.listEntries.mockResolvedValue(entries);
    await launchApp({ user, device, linkPath: '/friends' });
    await pressButton('Find friends from contacts');
    await screen.findByText('Names stay on your phone');
    return device;
  }

  test('the explanation comes before the permission request', async () => {
    const device = await openContactMatching(await world.createUser());
    expect(device.permissions.requestPermission).not.toHaveBeenCalledWith('contacts');

    await pressButton('Continue');

    await screen.findByText('No matches yet');
    expect(device.permissions.requestPermission).toHaveBeenCalledWith('contacts');
  });

  test("a national number is matched in the account's country, not the device's, and can be added", async () => {
    const user = await world.createUser({ contact: '+13125550150' });
    await world.createUser({ contact: '+13125550151', displayName: 'Maya' });
    await openContactMatching(user, [{ name: 'Sis', phoneNumbers: ['(312) 555-0151'] }]);
    await pressButton('Continue');
    await screen.findByText('Saved as Sis');

    await pressButton('Add Maya');

    expect(await screen.findByRole('button', { name: 'Cancel request to Maya' })).toBeOnTheScreen();
  });

  test('progress shows while the contacts are read', async () => {
    const device = await openContactMatching(await world.createUser());
    device.contactBook.listEntries.mockReturnValue(new Promise(() => {}));

    await pressButton('Continue');

    expect(await screen.findByRole('progressbar', { name: 'Numbers checked' })).toBeOnTheScreen();
  });

  test('without the permission, a friend can be added by username', async () => {
    const [user, maya] = await createUserAndMaya();
    const device = await openContactMatching(user);
    device.permissions.statuses.contacts = 'blocked';
    await pressButton('Continue');
    await screen.findByRole('button', { name: 'Open Settings' });

    await fillField('Add by username', maya.username);
    await pressButton('Add');

    expect(await screen.findByText('Request sent to Maya.')).toBeOnTheScreen();
    expect(device.contactBook.listEntries).not.toHaveBeenCalled();
  });

  test('the switch opts out of being found', async () => {
    const user = await world.createUser();
    await openContactMatching(user);

    fireEvent(screen.getByLabelText('Let people find me by my number'), 'valueChange', false);

    await waitFor(async () => expect((await user.api.getMe()).isDiscoverable).toBe(false));
  });
});

describe('links', () => {
  test("one's own profile shares its link", async () => {
    const user = await world.createUser();
    const { device } = await launchApp({ user, linkPath: `/users/${user.username}` });

    await pressButton('Share my profile');

    const expectedText = expect.stringContaining(`${world.serverUrl}/users/${user.username}`);
    await waitFor(() => expect(device.sharing.shareText).toHaveBeenCalledWith(expectedText));
  });

  test('a profile link opens after sign-in', async () => {
    const [user, maya] = await createUserAndMaya();
    await launchApp({ linkPath: `/users/${maya.username}` });

    await signInWithCode(world, user.contact);

    expect(await screen.findByText(`@${maya.username} · Lisbon`)).toBeOnTheScreen();
  });

  test('a link closes an open sheet', async () => {
    const [user, maya] = await createUserAndMaya();
    const { device } = await launchApp({ user, linkPath: `/users/${maya.username}` });
    await pressButton('More options');
    await screen.findByText('Block Maya');

    act(() => device.links.receiveUrl('shouldi://open/friends'));

    expect(screen.queryByText('Block Maya')).not.toBeOnTheScreen();
    expect(await screen.findByLabelText('Add by username')).toBeOnTheScreen();
  });

  test("a link to a friends' ask shows a stranger nothing", async () => {
    const [user, maya] = await createUserAndMaya();
    const ask = await world.createAsk(maya, { audience: 'friends' });
    const { device } = await launchApp({ user });
    await screen.findByRole('tab', { name: 'Everyone' });

    act(() => device.links.receiveUrl(`shouldi://open/asks/${ask.id}`));

    expect(await screen.findByText("This isn't available anymore.")).toBeOnTheScreen();
  });

  test("a link to a teen's profile shows an adult stranger nothing", async () => {
    const [adult, teen] = await createUserAndMaya({ age: 15 });

    await launchApp({ user: adult, linkPath: `/users/${teen.username}` });

    expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test("blocking from a feed card removes that person's asks from the feed", async () => {
    const [user, maya] = await createUserAndMaya();
    await world.createAsk(maya);
    await launchApp({ user });

    await pressButton('More options');
    await pressButton(/^Block/);
    await screen.findByText('Block Maya?');
    await pressButton('Block');

    expect(await screen.findByText('No asks yet — be the first.')).toBeOnTheScreen();
  });

  test('Settings lists a blocked user, who can be unblocked', async () => {
    const [user, maya] = await createUserAndMaya();
    await user.api.blockUser({ userId: maya.id });
    await launchApp({ user });
    await pressControl('tab', 'Profile');
    await pressButton('Settings');
    await pressButton(/^Blocked/);

    await pressButton('Unblock Maya');
    await pressButton('Unblock');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});
