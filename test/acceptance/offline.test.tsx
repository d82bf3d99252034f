import { screen, waitFor, within } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/preview/device/createSimulatedNetwork';
import { fillField, pressButton, pressControl, signInWithCode } from '../app/support/actions';
import { setAppState } from '../app/support/appState';
import { setUpApp } from '../app/support/setUpApp';
import { waitUntil } from '../support/waitUntil';

const { world, launchApp } = setUpApp();
const queuedText = "Queued. Sends when you're online.";
const ownVoteLabel = 'Love it: 1 vote, 100%, your choice';
const minuteMs = 60_000;
const weekMs = 7 * 24 * 60 * minuteMs;
const getRealTime = Date.now;

afterEach(() => {
  Date.now = getRealTime;
});

function shiftPhoneClock(offsetMs) {
  Date.now = () => getRealTime() + offsetMs;
}

function listVotes(voter) {
  return world.query('select choice from votes where voter_id = $1', [voter.id]);
}

async function listOwnAsks(user) {
  return (await user.api.listOwnAsks({})).items;
}

/** A user whose feed shows one ask. */
async function openFeed() {
  const [owner, user] = await world.createUsers(2);
  const ask = await world.createAsk(owner);
  const { device, killApp } = await launchApp({ user });
  await screen.findByText(ask.question);

  async function restartApp() {
    await setAppState('background');
    killApp();
    await launchApp({ device });
    await screen.findByRole('tab', { name: 'Feed' });
    await setAppState('active');
  }
  return { owner, user, ask, device, network: device.network, killApp, restartApp };
}

async function queueVote() {
  const scene = await openFeed();
  scene.network.setConnection('offline');
  await pressButton('Love it');
  await screen.findByText(queuedText);
  return scene;
}

async function fillDraft() {
  await pressButton('New ask');
  await pressButton('Camera');
  await screen.findByRole('button', { name: 'Add photo B' });
  await fillField('Your question', 'Too loud?');
}

async function queueAsk() {
  const scene = await openFeed();
  scene.network.setConnection('offline');
  await fillDraft();
  await pressButton('Post ask');
  await screen.findByText(queuedText);
  return scene;
}

async function openSignOutSheet() {
  await pressControl('tab', 'Profile');
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
}

describe('a queued vote', () => {
  test('check 11: shows no numbers, and is sent when the connection returns', async () => {
    const { network, user } = await queueVote();
    expect(screen.queryByText(/%/)).toBeNull();
    expect(screen.getByRole('button', { name: '0 points' })).toBeOnTheScreen();

    network.setConnection('online');

    await screen.findByLabelText(ownVoteLabel);
    await screen.findByRole('button', { name: '1 point' });
    expect(await listVotes(user)).toEqual([{ choice: 'yes' }]);
  });

  test('check 11: is rejected with "This ask ended." if the ask closed meanwhile', async () => {
    const { network, user, ask } = await queueVote();
    await world.closeAsk(ask);

    network.setConnection('online');

    await screen.findByRole('button', { name: '1 not sent' });
    await screen.findByText('This ask ended.');
    expect(await listVotes(user)).toEqual([]);
  });

  test('reports its rejection on whichever screen is open', async () => {
    const { network, ask } = await queueVote();
    await world.closeAsk(ask);
    await pressControl('tab', 'Profile');

    network.setConnection('online');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      `Your vote on “${ask.question}” wasn't sent. This ask ended.`,
    );
  });

  test('survives a week and a restart while still offline', async () => {
    const { network, user, restartApp } = await queueVote();
    shiftPhoneClock(weekMs);
    await restartApp();
    await screen.findByText(queuedText);

    network.setConnection('online');

    await screen.findByLabelText(ownVoteLabel);
    expect(await listVotes(user)).toHaveLength(1);
  });

  test('survives the app being killed while its request hangs', async () => {
    const { network, user, restartApp } = await openFeed();
    const { interceptRequest } = network;
    network.interceptRequest = jest.fn(() => new Promise(() => {}));
    await pressButton('Love it');
    await waitUntil(() =>
      network.interceptRequest.mock.calls.some(([{ url }]) => url.endsWith('/votes')),
    );
    network.interceptRequest = interceptRequest;

    await restartApp();

    await screen.findByRole('button', { name: '1 point' });
    expect(await listVotes(user)).toHaveLength(1);
  });

  test('is not sent if the phone cannot save it', async () => {
    const { device, user } = await openFeed();
    device.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await pressButton('Love it');

    await screen.findByText(/^Couldn't save this on your phone/);
    expect(await listVotes(user)).toEqual([]);
  });
});

describe('a queued ask', () => {
  test('is posted when the connection returns, and leads to its detail screen', async () => {
    const { network, user } = await queueAsk();

    network.setConnection('online');

    await screen.findByRole('heading', { name: 'Your ask' });
    expect(await listOwnAsks(user)).toMatchObject([{ question: 'Too loud?' }]);
  });

  test('asks before posting if it waited longer than its duration', async () => {
    const { network, user } = await queueAsk();
    shiftPhoneClock(61 * minuteMs);
    network.setConnection('online');
    await screen.findByRole('button', { name: 'Post now' });
    expect(await listOwnAsks(user)).toEqual([]);

    await pressButton('Post now');

    await screen.findByRole('heading', { name: 'Your ask' });
    expect(await listOwnAsks(user)).toHaveLength(1);
  });

  test('can become the draft again if it was not posted', async () => {
    const { network } = await queueAsk();
    shiftPhoneClock(weekMs);
    network.setConnection('online');

    await pressButton('Edit');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Too loud?');
    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('is deleted from the server if it is discarded while its response hangs', async () => {
    const { network, user } = await openFeed();
    network.interceptRequest = (config, send) =>
      config.url === '/asks' ? send().then(() => new Promise(() => {})) : send();
    await fillDraft();
    await pressButton('Post ask');
    await waitUntil(async () => (await listOwnAsks(user)).length === 1);

    await pressButton('Discard');
    await pressButton('Discard ask');

    await waitFor(async () => expect(await listOwnAsks(user)).toEqual([]));
  });

  /** Posts an A-or-B ask whose requests fail once `uploadCount` photos have been uploaded. */
  async function interruptPosting(uploadCount) {
    const scene = await openFeed();
    const { network } = scene;
    const { interceptRequest } = network;
    const countUploads = () => network.requests.filter(({ url }) => url === '/photos').length;
    network.interceptRequest = (config, send) =>
      countUploads() < uploadCount ? send() : Promise.reject(createNetworkError(config));
    await fillDraft();
    await pressButton('Add photo B');
    await pressButton('Take a photo');
    await screen.findByLabelText('Your photo B');
    await pressButton('Post ask');
    await screen.findByText(queuedText);
    return {
      ...scene,
      countUploads,
      restoreNetwork: () => Object.assign(network, { interceptRequest }),
    };
  }

  test('shows its progress, and uploads only the missing photo after a failure', async () => {
    const { user, countUploads, restoreNetwork, restartApp } = await interruptPosting(1);
    expect(screen.getByRole('progressbar', { name: 'Photo upload' })).toHaveAccessibilityValue({
      now: 50,
    });

    await restartApp();
    restoreNetwork();

    await screen.findByText('Your ask “Too loud?” was sent.');
    expect(countUploads()).toBe(2);
    expect(await listOwnAsks(user)).toMatchObject([{ kind: 'ab' }]);
  });

  test('uploads its photos again if the server has purged them', async () => {
    const { user, restoreNetwork } = await interruptPosting(2);
    await world.query('delete from photos where owner_id = $1', [user.id]);

    restoreNetwork();

    await screen.findByRole('heading', { name: 'Your ask' });
    expect(await listOwnAsks(user)).toMatchObject([{ kind: 'ab' }]);
  });
});

test('a draft and its photo survive a restart', async () => {
  const { restartApp } = await openFeed();
  await fillDraft();

  await restartApp();
  await pressButton('New ask');

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Too loud?');
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

describe('the feed', () => {
  test('opens offline from its cache, with photos, and marks its cards', async () => {
    const { device, network, ask, restartApp } = await openFeed();
    const fileName = await waitUntil(async () => (await device.files.listFiles())[0]);
    const uri = await device.files.getFileUri(fileName);
    network.setConnection('offline');

    await restartApp();

    const card = within(await screen.findByLabelText(ask.question));
    await card.findByText('offline');
    expect(card.UNSAFE_getAllByProps({ resizeMode: 'contain' })[0].props.source).toEqual({ uri });
  });

  test('does not bring back, offline, an ask that the server said is gone', async () => {
    const { device, network, owner, ask, restartApp } = await openFeed();
    await waitUntil(() => device.files.entries.size > 0);
    await owner.api.deleteAsk({ askId: ask.id });
    await screen.findByText('This ask is no longer open.');
    network.setConnection('offline');

    await restartApp();

    await screen.findByText('No asks yet — be the first.');
    expect(await device.files.listFiles()).toEqual([]);
  });

  test('catches up on the votes that it missed while offline', async () => {
    const { network, ask } = await openFeed();
    await pressButton('Love it');
    await screen.findByLabelText(ownVoteLabel);
    network.setConnection('offline');
    await screen.findByText('offline');
    await world.castVote(await world.createUser(), ask, 'no');

    network.setConnection('online');

    await screen.findByLabelText('Love it: 1 vote, 50%, your choice');
    expect(screen.queryByText('offline')).toBeNull();
  });

  test('catches up in the foreground after its socket died silently', async () => {
    const { network, ask } = await openFeed();
    await pressButton('Love it');
    await screen.findByLabelText(ownVoteLabel);
    await setAppState('background');
    network.sockets.at(-1).removeAllListeners('message');
    await world.castVote(await world.createUser(), ask, 'no');

    await setAppState('active');

    await screen.findByLabelText('Love it: 1 vote, 50%, your choice');
    expect(network.sockets).toHaveLength(2);
  });

  async function voteAndLeaveFeed(absenceMs) {
    const { owner, network } = await openFeed();
    await pressButton('Love it');
    await screen.findByLabelText(ownVoteLabel);
    await pressControl('tab', 'Profile');
    await world.createAsk(owner, { question: 'A newer ask' });
    shiftPhoneClock(absenceMs);
    await pressControl('tab', 'Feed');
    return network;
  }

  test('keeps a card just voted on after a short visit to another tab', async () => {
    const network = await voteAndLeaveFeed(0);
    await screen.findByLabelText(ownVoteLabel);
    expect(network.requests.filter(({ url }) => url === '/feed')).toHaveLength(1);
  });

  test('refreshes after a long visit to another tab', async () => {
    await voteAndLeaveFeed(5 * minuteMs);
    await screen.findByText('A newer ask');
    expect(screen.queryByLabelText(ownVoteLabel)).toBeNull();
  });

  test('shows the time left by the server when the phone clock is wrong, also offline', async () => {
    shiftPhoneClock(weekMs);
    const { network, restartApp } = await openFeed();
    expect(screen.getByText(/^(1 hour|59 min) left$/)).toBeOnTheScreen();
    network.setConnection('offline');

    await restartApp();

    expect(await screen.findByText(/^(1 hour|59 min) left$/)).toBeOnTheScreen();
  });
});

describe('ending a session', () => {
  test('sign-out names what is unsent', async () => {
    await queueAsk();
    await pressButton('Done');
    await pressButton('Love it');

    await openSignOutSheet();

    expect(
      screen.getByText(/hasn't been sent: your ask “Too loud\?”, 1 vote\.$/),
    ).toBeOnTheScreen();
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
