import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { fillField, pressButton, pressControl } from './support/actions';
import { setUpApp } from './support/setUpApp';

const { world, launchApp } = setUpApp({ flags: { boost_enabled: false } });
let user;

async function openSettings(device = createFakeDevice()) {
  await launchApp({ user, device });
  await pressControl('tab', 'Profile');
  await pressButton('Settings');
  return device;
}

function waitForTokens(expected) {
  return waitFor(async () => {
    const rows = await world.query('select token from push_devices where user_id = $1', [user.id]);
    expect(rows.map(({ token }) => token)).toEqual(expected);
  });
}

function waitForUser(expected) {
  return waitFor(async () => expect(await user.api.getMe()).toMatchObject(expected));
}

/** Gives `user` a notification. */
async function createDecidedAsk() {
  const owner = await world.createUser({ displayName: 'Priya' });
  const ask = await world.createAsk(owner);
  await world.castVote(user, ask, 'yes');
  await owner.api.decideAsk({ askId: ask.id, decision: 'yes' });
  return { owner, ask };
}

async function tapNewestPush() {
  const { device } = await launchApp({ user });
  await screen.findByRole('tab', { name: 'Alerts, 1 unread' });
  const [{ id, type, askId }] = (await user.api.listNotifications({})).items;
  act(() => device.push.openPush({ type, askId, notificationId: id }));
}

beforeEach(async () => {
  user = await world.createUser();
});

test('the badge counts a notification live', async () => {
  await launchApp({ user });
  await screen.findByText('No asks yet — be the first.');
  await createDecidedAsk();
  expect(await screen.findByRole('tab', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('the unread mark lasts for the visit that reads the notification', async () => {
  await createDecidedAsk();
  await launchApp({ user });
  await pressControl('tab', 'Alerts, 1 unread');
  await screen.findByLabelText('Alerts');
  await pressButton(/^New · /);
  await pressButton('Back');
  await screen.findByText(/^New · /);

  await pressControl('tab', 'Feed');
  await pressControl('tab', 'Alerts');
  await screen.findByText('Priya chose Yes');
  await waitFor(() => expect(screen.queryByText(/^New · /)).toBeNull());
});

test('a notification about a deleted ask says that it is gone', async () => {
  const { owner, ask } = await createDecidedAsk();
  await owner.api.deleteAsk({ askId: ask.id });
  await launchApp({ user, linkPath: '/notifications' });
  await pressButton(/Priya chose Yes/);
  expect(await screen.findByText("This isn't available anymore.")).toBeOnTheScreen();
});

test('a tapped push opens its ask', async () => {
  const { ask } = await createDecidedAsk();
  await tapNewestPush();
  expect(await screen.findByRole('heading', { name: ask.question })).toBeOnTheScreen();
});

test('a tapped push without an ask opens the subject of its notification', async () => {
  await world.query(`select notify_users(array[$1::uuid], 'pro_granted')`, [user.id]);
  await tapNewestPush();
  expect(await screen.findByRole('heading', { name: 'Pro requests' })).toBeOnTheScreen();
});

test('the permission is requested with the first ask, and not again', async () => {
  const { device } = await launchApp({ user });
  await screen.findByText('No asks yet — be the first.');
  expect(device.permissions.requestPermission).not.toHaveBeenCalled();

  for (const question of ['The first?', 'The second?']) {
    const ask = await world.createAsk(user, { question });
    act(() => device.links.receiveUrl(`${world.serverUrl}/asks/${ask.id}`));
    await screen.findByText(question);
  }
  await waitForTokens([await device.push.getToken()]);
  expect(device.permissions.requestPermission.mock.calls).toEqual([['notifications']]);
});

test('the permission is requested once the first vote is counted, and not again', async () => {
  const owner = await world.createUser();
  await world.createAsk(owner);
  await world.createAsk(owner, { kind: 'ab' });
  const { device } = await launchApp({ user });
  await screen.findByText('Love it');
  device.network.setConnection('offline');
  await pressButton('Love it');
  await screen.findByText(/^Queued/);
  expect(device.permissions.requestPermission).not.toHaveBeenCalled();

  device.network.setConnection('online');
  await waitForTokens([await device.push.getToken()]);
  await pressButton('Love A');

  await screen.findByLabelText('2 points');
  expect(device.permissions.requestPermission.mock.calls).toEqual([['notifications']]);
});

test('Settings turns pushes on', async () => {
  const device = await openSettings();
  await pressButton('Push notifications');
  await waitForTokens([await device.push.getToken()]);
});

test("Settings leads to the phone's settings once the permission is blocked", async () => {
  const device = createFakeDevice();
  device.permissions.statuses.notifications = 'blocked';
  await openSettings(device);
  await pressButton('Push notifications');
  await pressButton('Open settings');
  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(device.push.getToken).not.toHaveBeenCalled();
});

test('a refreshed token replaces the registered one', async () => {
  const device = createFakeDevice();
  device.permissions.statuses.notifications = 'granted';
  await launchApp({ user, device });
  await waitForTokens([await device.push.getToken()]);
  device.push.getToken.mockResolvedValue('refreshed');
  device.push.changeToken('refreshed');
  await waitForTokens(['refreshed']);
});

test("the user's time zone follows the phone", async () => {
  await launchApp({ user, device: { ...createFakeDevice(), getTimeZone: () => 'Asia/Tokyo' } });
  await waitForUser({ timeZone: 'Asia/Tokyo' });
});

test('an adult turns quiet hours on and moves their start', async () => {
  await openSettings();
  await pressButton('Quiet hours');
  fireEvent(await screen.findByRole('switch', { name: 'Quiet hours' }), 'valueChange', true);
  await pressButton('Quiet from 22:00');
  await pressControl('radio', '23');
  await pressControl('radio', '30');
  await pressButton('Set to 23:30');
  await waitForUser({ quietStart: '23:30', quietEnd: '07:00' });
});

test('a user changes their name and city', async () => {
  await openSettings();
  await pressButton('Name and city');
  await fillField('Name', 'Samira');
  await pressButton('Lisbon');
  await fillField('Search cities', 'leeds');
  await pressButton(/^Leeds, England/);
  await pressButton('Save');
  await waitForUser({ displayName: 'Samira', city: 'Leeds' });
});

test('an own ask has no Boost button while boost_enabled is off', async () => {
  await launchApp({ user, linkPath: `/asks/${(await world.createAsk(user)).id}` });
  await pressButton('Extend, 5 points');
  // The refusal arrives after the flags, which were requested first.
  await pressButton('Not now');
  expect(screen.getByRole('button', { name: /Ask a Pro/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Boost/ })).toBeNull();
});
