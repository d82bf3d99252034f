import { act, fireEvent, screen, within } from '@testing-library/react-native';
import {
  fillAskDraft,
  fillField,
  fillSignUpForm,
  pressButton,
  pressButtons,
  pressControl,
  signInWithCode,
} from '../app/support/actions';
import { startCountingRenders } from '../app/support/renderCounts';
import { setUpApp } from '../app/support/setUpApp';
import { getBirthDate } from '../support/createWorld';
import { createPhoto } from '../support/photos';

const { world, launchApp } = setUpApp();

test('check 1: sign-up is refused for a 12-year-old', async () => {
  await launchApp();
  await signInWithCode(world, 'child@example.com');
  await fillSignUpForm(getBirthDate(12), 'Robin');
  await pressButton('Create account');

  expect(await screen.findByText("Sorry, you can't create an account.")).toBeTruthy();
  expect(await world.query(`select from accounts where contact = 'child@example.com'`)).toEqual([]);
});

test('check 3: a yes vote reveals the split, and adds one to countYes and to the points', async () => {
  const [owner, voter, earlierVoter] = await world.createUsers(3);
  const ask = await world.createAsk(owner);
  await world.castVote(earlierVoter, ask, 'no');
  await launchApp({ user: voter });
  await screen.findByText(ask.question);
  expect(screen.queryByText(/%/)).toBeNull();

  await pressButton('Love it');

  expect(await screen.findByLabelText('Love it: 1 vote, 50%, your choice')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '1 point' })).toBeOnTheScreen();
  expect(await owner.api.getAsk({ askId: ask.id })).toMatchObject({ countYes: 1, countNo: 1 });
});

test('check 4: a second vote on the same ask is refused', async () => {
  const [owner, voter] = await world.createUsers(2);
  const ask = await world.createAsk(owner);
  await launchApp({ user: voter });
  await screen.findByText(ask.question);
  // The first vote comes from the voter's other phone, so this one still shows the buttons.
  await world.castVote(voter, ask, 'yes');

  await pressButton('Not this one');

  expect(await screen.findAllByText("You've already voted on this ask.")).not.toHaveLength(0);
  expect(await owner.api.getAsk({ askId: ask.id })).toMatchObject({ countYes: 1, countNo: 0 });
});

test('check 5: deciding yes on a closed ask pays the 3 yes voters and notifies all 5', async () => {
  const [owner, ...voters] = await world.createUsers(6);
  const ask = await world.createAsk(owner);
  await Promise.all(
    voters.map((voter, index) => world.castVote(voter, ask, index < 3 ? 'yes' : 'no')),
  );
  await world.closeAsk(ask);
  await launchApp({ user: owner, linkPath: `/asks/${ask.id}` });

  await pressButton('Decide');
  await pressButton('Yes');
  await pressButton('Confirm decision');

  expect(await screen.findByText('You chose Yes')).toBeOnTheScreen();
  expect(await owner.api.getAsk({ askId: ask.id })).toMatchObject({
    state: 'decided',
    decision: 'yes',
  });
  const users = await Promise.all(voters.map(({ api }) => api.getMe()));
  expect(users.map(({ points }) => points)).toEqual([4, 4, 4, 1, 1]);
  for (const { api } of voters) {
    expect((await api.listNotifications({})).items).toMatchObject([
      { type: 'decision', askId: ask.id },
    ]);
  }
});

test('check 9: an ask whose photo fails moderation is removed, and others never see it', async () => {
  const [owner, stranger] = await world.createUsers(2);
  const { device, killApp } = await launchApp({ user: owner });
  device.photoPicker.pickPhoto.mockResolvedValue(
    (await createPhoto({ verdict: 'rejected' })).toString('base64'),
  );

  await pressButton('New ask');
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Add photo B' });
  await fillField('Your question', 'Is this allowed?');
  await pressButton('Post ask');

  expect(await screen.findByText('This ask was removed')).toBeOnTheScreen();
  const [ask] = (await owner.api.listOwnAsks({})).items;
  expect(ask).toMatchObject({ state: 'removed', liveAt: null });

  killApp();
  await launchApp({ user: stranger, linkPath: `/asks/${ask.id}` });
  expect(await screen.findByText("This isn't available anymore.")).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('No asks yet — be the first.')).toBeOnTheScreen();
});

describe('the New ask form', () => {
  test('the chosen audience and duration reach the stored ask', async () => {
    const user = await world.createUser();
    await launchApp({ user });
    await fillAskDraft();

    await pressControl('radio', '3h');
    await pressControl('radio', 'Nearby');
    await pressButton('Post ask');

    await screen.findByRole('heading', { name: 'Your ask' });
    expect(
      await world.query('select audience, duration_minutes from asks where owner_id = $1', [
        user.id,
      ]),
    ).toEqual([{ audience: 'nearby', duration_minutes: 180 }]);
  });

  test('an empty form shows its errors, and names the fields beside the button', async () => {
    await launchApp({ user: await world.createUser() });

    await pressButtons('New ask', 'Post ask');

    expect(await screen.findByText('Write a question.')).toBeOnTheScreen();
    expect(screen.getByText('Please check: photo, question.')).toBeOnTheScreen();
  });

  test(`a teen's audience defaults to Friends, has no Nearby and explains "Everyone"`, async () => {
    await launchApp({ user: await world.createUser({ age: 15 }) });
    await pressButton('New ask');
    expect(await screen.findByRole('radio', { name: 'Friends' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Nearby' })).toBeNull();

    await pressControl('radio', 'Everyone');

    expect(
      screen.getByText('Everyone means other teens, your friends and people in your circles.'),
    ).toBeOnTheScreen();
  });

  test('discarding a draft inside "Ask this circle" keeps that audience', async () => {
    const user = await world.createUser();
    const circle = await world.insertCircle(user);
    await launchApp({ user, linkPath: `/circles/${circle.id}` });
    await pressControl('tab', 'Asks');
    await pressButton('Ask this circle');
    await fillField('Your question', 'Too loud?');

    await pressButtons('Discard draft', 'Discard');

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
    expect(await screen.findByRole('radio', { name: circle.name })).toBeChecked();
  });
});

describe('a feed of two cards', () => {
  const countdownIntervalMs = 10_000;
  const getCard = (question) => screen.getByLabelText(question);

  /** The user has voted on the first card, which therefore shows its split. */
  async function openFeed() {
    const [owner, user, otherVoter] = await world.createUsers(3);
    await world.createAsk(owner, { question: 'Second' });
    const firstAsk = await world.createAsk(owner, { question: 'First' });
    const { device } = await launchApp({ user });
    await screen.findByLabelText('Second');
    fireEvent.press(within(getCard('First')).getByRole('button', { name: 'Love it' }));
    await screen.findByRole('button', { name: '1 point' });
    return { firstAsk, otherVoter, network: device.network };
  }

  // Countdowns tick only when a test calls one of `countdownTicks`.
  const setRealInterval = setInterval;
  let countdownTicks;
  beforeEach(() => {
    countdownTicks = [];
    globalThis.setInterval = (callback, delayMs) => {
      if (delayMs !== countdownIntervalMs) return setRealInterval(callback, delayMs);
      countdownTicks.push(callback);
      return setRealInterval(() => undefined, delayMs);
    };
  });
  afterEach(() => {
    globalThis.setInterval = setRealInterval;
  });

  test('a vote re-renders its own card and no other', async () => {
    await openFeed();
    const countRenders = startCountingRenders();

    await pressButton('Love it');
    await screen.findByRole('button', { name: '2 points' });

    expect(countRenders(getCard('Second'))).toBeGreaterThan(0);
    expect(countRenders(getCard('First'))).toBe(0);
  });

  test('a tally re-renders its own card and no other', async () => {
    const { firstAsk, otherVoter } = await openFeed();
    const countRenders = startCountingRenders();

    await world.castVote(otherVoter, firstAsk, 'no');
    await screen.findByLabelText('Not this one: 1 vote, 50%');

    expect(countRenders(getCard('First'))).toBeGreaterThan(0);
    expect(countRenders(getCard('Second'))).toBe(0);
  });

  test("a countdown tick re-renders one card's time left and nothing else", async () => {
    await openFeed();
    const countRenders = startCountingRenders();

    act(countdownTicks.at(-1));

    expect(countRenders(getCard('Second'))).toBe(1);
    expect(countRenders(screen.root)).toBe(1);
  });

  test('a change of tab does not re-render a tab that stays hidden', async () => {
    await openFeed();
    await pressControl('tab', 'Profile');
    const profileRow = await screen.findByRole('button', { name: 'My asks' });
    await pressControl('tab', 'Alerts');
    const feedTab = screen.getByRole('tab', { name: 'Feed' });
    await screen.findByText('Nothing yet');
    const countRenders = startCountingRenders();

    fireEvent.press(feedTab);

    expect(countRenders(profileRow)).toBe(0);
  });

  test('a second tap on another tab does not restart the feed', async () => {
    const { network } = await openFeed();

    await pressControl('tab', 'Alerts');
    await pressControl('tab', 'Alerts');
    await screen.findByText('Nothing yet');

    expect(network.requests.filter(({ url }) => url === '/feed')).toHaveLength(1);
  });
});
