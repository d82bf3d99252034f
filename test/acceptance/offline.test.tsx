import { screen, waitFor } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/preview/device/createSimulatedNetwork';
import { fillAskDraft, pressButton, pressButtons, pressControl } from '../app/support/actions';
import { createFeedFixtures, ownVoteLabel, queuedText } from '../app/support/createFeedFixtures';
import { minuteMs, shiftPhoneClock, weekMs } from '../app/support/phoneClock';
import { setUpApp } from '../app/support/setUpApp';
import { addCartItem } from '../support/circles';
import { waitUntil } from '../support/waitUntil';

const { world, launchApp } = setUpApp();
const { openFeed, queueVote, queueAsk, listVotes } = createFeedFixtures(world, launchApp);

async function listOwnAsks(user) {
  return (await user.api.listOwnAsks({})).items;
}

function dropAskResponse(config, send) {
  return config.url === '/asks' ? send().then(() => new Promise(() => {})) : send();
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
    network.interceptRequest = dropAskResponse;
    await fillAskDraft();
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
    await fillAskDraft();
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

describe('a queued ask from a cart', () => {
  async function queueCartAsk() {
    const [user, member] = await world.createUsers(2);
    const { id: circleId } = await world.insertCircle(user, [member]);
    const itemA = await addCartItem(world, member, circleId, { note: 'Navy' });
    const itemB = await addCartItem(world, member, circleId, { note: 'Red' });
    const app = await launchApp({ user, linkPath: `/circles/${circleId}` });
    await pressControl('tab', 'Cart');
    await pressControl('checkbox', 'Compare Navy');
    await pressControl('checkbox', 'Compare Red');
    app.device.network.setConnection('offline');
    await pressButtons('Ask: A or B?', 'Post ask');
    await screen.findByText(queuedText);
    return { ...app, user, circleId, itemA, itemB };
  }

  test('survives a restart, and is posted with the two cart photos', async () => {
    const { device, killApp, circleId, itemA, itemB } = await queueCartAsk();
    killApp();
    device.network.setConnection('online');

    await launchApp({ device });

    await screen.findByText('Your ask “A or B?” was sent.');
    expect(
      await world.query('select photo_a_id, photo_b_id from asks where circle_id = $1', [circleId]),
    ).toEqual([{ photo_a_id: itemA.photoId, photo_b_id: itemB.photoId }]);
  });

  test('is posted once although the app is killed before the response', async () => {
    const { device, killApp, user } = await queueCartAsk();
    const { network } = device;
    const { interceptRequest } = network;
    network.interceptRequest = dropAskResponse;
    network.setConnection('online');
    await waitUntil(async () => (await listOwnAsks(user)).length === 1);
    killApp();
    network.interceptRequest = interceptRequest;

    await launchApp({ device });

    await screen.findByText('Your ask “A or B?” was sent.');
    expect(await listOwnAsks(user)).toHaveLength(1);
  });

  test('is refused, and cannot become a draft, once an item has left the cart', async () => {
    const { device, user, circleId, itemA } = await queueCartAsk();
    await user.api.removeCartItem({ circleId, itemId: itemA.id });

    device.network.setConnection('online');

    await screen.findByText('One of its photos has left the cart.');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

test('a draft and its photo survive a restart', async () => {
  const { restartApp } = await openFeed();
  await fillAskDraft();

  await restartApp();
  await pressButton('New ask');

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Too loud?');
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});
