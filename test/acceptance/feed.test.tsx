import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { PhotoFrame } from '../../app/src/features/photos/PhotoFrame';
import { Card } from '../../app/src/ui/layout';
import { pressButton, pressControl } from '../app/support/actions';
import { setAppState } from '../app/support/appState';
import { createFeedFixtures, ownVoteLabel } from '../app/support/createFeedFixtures';
import { minuteMs, shiftPhoneClock, weekMs } from '../app/support/phoneClock';
import { setUpApp } from '../app/support/setUpApp';
import { cityIds } from '../support/createWorld';
import { grantPoints, spendPoints } from '../support/points';
import { waitUntil } from '../support/waitUntil';

const { world, launchApp } = setUpApp();
const { openFeed } = createFeedFixtures(world, launchApp);

test("an adult's Nearby, Circles and Friends tabs each list their own asks", async () => {
  const [user, neighbour, member, friend] = await world.createUsers(4);
  const { id: circleId } = await world.insertCircle(member, [user]);
  await world.insertFriendship(user, friend);
  await world.createAsk(neighbour, { question: 'For Nearby?', audience: 'nearby' });
  await world.createAsk(member, { question: 'For Circles?', audience: 'circle', circleId });
  await world.createAsk(friend, { question: 'For Friends?', audience: 'friends' });
  await launchApp({ user });

  for (const name of ['Nearby', 'Circles', 'Friends']) {
    // The tab bar, which comes later in the tree, also has a Circles tab.
    fireEvent.press((await screen.findAllByRole('tab', { name }))[0]);
    expect(await screen.findByText(/^For /)).toHaveTextContent(`For ${name}?`);
  }
});

test("a card shows its asker's city, and that it is boosted", async () => {
  const owner = await world.createUser({ cityId: cityIds.leeds });
  const ask = await world.createAsk(owner);
  await grantPoints(world, owner, 10);
  await spendPoints(owner, ask, 'boost');

  await launchApp({ user: await world.createUser() });

  const card = within(await screen.findByLabelText(ask.question));
  expect(card.getByText('Leeds')).toBeOnTheScreen();
  expect(card.getByText('Boosted')).toBeOnTheScreen();
});

test('the native scroll view anchors the visible cards, except at the top', async () => {
  await openFeed();
  expect(screen.UNSAFE_getByType(ScrollView).props.maintainVisibleContentPosition).toEqual({
    minIndexForVisible: 0,
    autoscrollToTopThreshold: 0,
  });
});

describe('a recycled card', () => {
  const goneText = 'This ask is no longer open.';
  const getPhotoFrame = () => screen.getByLabelText('Open photo').findByType(PhotoFrame);
  const getCard = () => screen.UNSAFE_getByType(Card).findByType('View');

  /** Deletes the feed's only ask and refreshes, so that its cell is reused for another. */
  async function recycleCard({ owner, ask }) {
    await owner.api.deleteAsk({ askId: ask.id });
    await screen.findByText(goneText);
    const nextAsk = await world.createAsk(owner, { question: 'The next one?' });
    await pressControl('tab', 'Feed');
    await screen.findByText(nextAsk.question);
    return nextAsk;
  }

  function setCardHeight({ question }, height) {
    fireEvent(screen.getByLabelText(question), 'layout', { nativeEvent: { layout: { height } } });
  }

  test('mounts a new photo frame', async () => {
    const { owner, user, ask } = await openFeed();
    const previousFrame = getPhotoFrame();
    await world.castVote(user, ask);
    await world.createAsk(owner, { question: 'The next one?' });

    await pressControl('tab', 'Feed');

    await screen.findByText('The next one?');
    expect(getPhotoFrame() === previousFrame).toBe(false);
  });

  test('keeps its height when its ask is deleted, with no further layout event', async () => {
    const scene = await openFeed();
    setCardHeight(scene.ask, 500);
    const nextAsk = await recycleCard(scene);

    await scene.owner.api.deleteAsk({ askId: nextAsk.id });

    await screen.findByText(goneText);
    expect(getCard()).toHaveStyle({ minHeight: 500 });
  });

  test("does not give the previous card's height to an ask that is already gone", async () => {
    const scene = await openFeed();
    const stalePage = await scene.user.api.listFeed({ tab: 'everyone' });
    setCardHeight(await recycleCard(scene), 500);
    scene.network.interceptRequest = async ({ url }, send) =>
      url === '/feed' ? { ...(await send()), data: stalePage } : send();

    await pressControl('tab', 'Feed');

    await screen.findByText(goneText);
    expect(getCard()).not.toHaveStyle({ minHeight: 500 });
  });
});

describe('the cached feed', () => {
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

  async function voteAndLeaveFeed(hiddenDurationMs) {
    const { owner, network } = await openFeed();
    await pressButton('Love it');
    await screen.findByLabelText(ownVoteLabel);
    await pressControl('tab', 'Profile');
    await world.createAsk(owner, { question: 'A newer ask' });
    shiftPhoneClock(hiddenDurationMs);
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
