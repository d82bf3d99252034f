import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DownloadError } from '../../app/src/device/sharing';
import { getBirthDate } from '../support/createWorld';
import { enterBirthDate, fillField, pressButton, pressControl } from './support/actions';
import { setUpApp } from './support/setUpApp';

const { world, launchApp } = setUpApp();

async function openSettingsRow(user, label) {
  const app = await launchApp({ user });
  await pressControl('tab', 'Profile');
  await pressButton('Settings');
  await pressButton(label);
  return app;
}

/** Presses the button, and resolves with the file that the share sheet would be given. */
async function downloadData(device) {
  device.sharing.shareDownload.mockImplementation(async ({ url, headers }) =>
    (await fetch(url, { headers })).json(),
  );
  await pressButton('Download my data');
  await waitFor(() => expect(device.sharing.shareDownload).toHaveBeenCalled());
  return device.sharing.shareDownload.mock.results[0].value;
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

test('a user downloads their data from Settings', async () => {
  const user = await world.createUser();
  const { device } = await openSettingsRow(user, 'Privacy and data');

  expect((await downloadData(device)).account.contact).toBe(user.contact);
});

test('a refused download says why', async () => {
  const { device } = await openSettingsRow(await world.createUser(), 'Privacy and data');
  device.sharing.shareDownload.mockRejectedValue(new DownloadError(429));

  await pressButton('Download my data');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
});

test('usage data is off until an adult turns it on', async () => {
  const user = await world.createUser();
  await openSettingsRow(user, 'Privacy and data');
  const consentSwitch = await screen.findByLabelText('Share usage data');
  expect(consentSwitch).toHaveProp('value', false);

  fireEvent(consentSwitch, 'valueChange', true);

  await waitFor(async () => expect((await user.api.getMe()).allowsAnalytics).toBe(true));
});

test('a teen is not offered usage data', async () => {
  await openSettingsRow(await world.createUser({ age: 15 }), 'Privacy and data');

  expect(await screen.findByText(/no usage data while you're under 18/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share usage data')).toBeNull();
});

test('deleting the account ends its session and clears the phone', async () => {
  const user = await world.createUser();
  const { device } = await openSettingsRow(user, 'Delete account');
  const readStorage = () => JSON.stringify([...device.storage.entries]);
  await waitFor(() => expect(readStorage()).toContain(user.username));

  await confirmDeletion();

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(readStorage()).not.toContain(user.id);
  expect(device.sharing.deleteDownloads).toHaveBeenCalled();
  await expect(user.api.getMe()).rejects.toMatchObject({ code: 'signed_out' });
});

test('a deletion that does not reach the server says so', async () => {
  const user = await world.createUser();
  const { device } = await openSettingsRow(user, 'Delete account');
  device.network.isReachable = false;

  await confirmDeletion();

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
  expect((await user.api.getMe()).status).toBe('active');
});

test('a suspended user is told why, and can still export and delete', async () => {
  const user = await world.createUser();
  const { device } = await launchApp({ user });
  await screen.findByRole('tab', { name: 'Profile' });

  await world.query(
    `update users set status = 'suspended', suspension_reason = 'spam' where id = $1`,
    [user.id],
  );

  expect(await screen.findByText("Spam and scams aren't allowed.")).toBeOnTheScreen();
  expect((await downloadData(device)).account.status).toBe('suspended');
  await pressButton('Delete account');
  await confirmDeletion();
  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
});

describe('city from location', () => {
  async function openProfileStep(age) {
    const account = await world.signIn();
    const { device } = await launchApp({ user: account });
    await enterBirthDate(getBirthDate(age));
    await pressButton("Yes, that's right");
    await fillField('Name', 'Robin');
    return { account, device };
  }

  test('an adult signs up with the city, and no request holds the coordinates', async () => {
    const { account, device } = await openProfileStep(18);
    device.locator.getCoarseLocation.mockResolvedValue({ latitude: 40.758, longitude: -73.985 });

    await pressButton('Use my location');
    await screen.findByText('New York City, New York, United States');
    await pressControl('checkbox', 'I accept the terms');
    await pressButton('Create account');

    await screen.findByRole('tab', { name: 'Feed' });
    expect((await account.api.getMe()).city).toBe('New York City');
    const payloads = device.network.requests.map(({ url, params, data }) => [url, params, data]);
    expect(JSON.stringify(payloads)).not.toMatch(/40\.7|73\.9/);
  });

  test('a teen is not offered it', async () => {
    await openProfileStep(17);
    expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
  });

  test('a teen who edits their city is not offered it', async () => {
    await openSettingsRow(await world.createUser({ age: 15 }), 'Name and city');
    await screen.findByRole('button', { name: 'Lisbon' });
    expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
  });

  test('a refused permission points to the list', async () => {
    const { device } = await openProfileStep(30);
    device.permissions.statuses.location = 'blocked';
    await pressButton('Use my location');
    expect(await screen.findByText(/Choose your city from the list/)).toBeOnTheScreen();
  });
});
