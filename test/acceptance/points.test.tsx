import { screen, waitFor } from '@testing-library/react-native';
import { createNetworkError } from '../../dev/preview/device/createSimulatedNetwork';
import { fillField, pressButton, pressControl } from '../app/support/actions';
import { setUpApp } from '../app/support/setUpApp';
import {
  createPro,
  getPoints,
  grantPoints,
  requestVerdict,
  setRequestAge,
  setVotingRecord,
} from '../support/points';

const { world, launchApp } = setUpApp();

async function createAsker(points) {
  const asker = await world.createUser({ displayName: 'Sam' });
  await grantPoints(world, asker, points);
  return { asker, ask: await world.createAsk(asker) };
}

function openAsk(user, ask) {
  return launchApp({ user, linkPath: `/asks/${ask.id}` });
}

test('check 2: a teen has no Nearby tab, and the quiet-hours toggle is locked on', async () => {
  await launchApp({ user: await world.createUser({ age: 15 }) });
  await screen.findByRole('tab', { name: 'Everyone' });
  expect(screen.queryByRole('tab', { name: 'Nearby' })).toBeNull();

  await pressControl('tab', 'Profile');
  await pressButton('Quiet hours');

  const toggle = await screen.findByRole('switch', { name: 'Quiet hours' });
  expect(toggle).toBeChecked();
  expect(toggle).toHaveProp('disabled', true);
  expect(screen.getByText('22:00')).toBeOnTheScreen();
  expect(screen.getByText('07:00')).toBeOnTheScreen();
});

test('check 7: extending with 4 points is refused, and the balance stays at 4', async () => {
  const { asker, ask } = await createAsker(4);
  await openAsk(asker, ask);

  await pressButton('Extend, 5 points');

  expect(await screen.findByText(/^You need 1 more point\. You earn 1 point/)).toBeOnTheScreen();
  expect(await getPoints(asker)).toBe(4);
  expect(await asker.api.getAsk({ askId: ask.id })).toMatchObject({ endsAt: ask.endsAt });
});

test('check 8: the job expires a Pro request older than 24 hours and refunds 20 points', async () => {
  const { asker, ask } = await createAsker(25);
  await createPro(world, { displayName: 'Noor' });
  await openAsk(asker, ask);
  await pressButton('Ask a Pro, 20 points');
  await pressControl('radio', /Noor/);
  await pressButton('Ask Noor for 20 points');
  await screen.findByText(/left to answer/);
  expect(await getPoints(asker)).toBe(5);
  const [request] = (await asker.api.listProRequests({ list: 'sent' })).items;
  await setRequestAge(world, request.id, '24 hours 1 minute');

  await world.runJob('expire_pro_requests');

  expect(await screen.findByText('Expired · 20 points refunded')).toBeOnTheScreen();
  expect(await screen.findByText(/^You have 25 points\./)).toBeOnTheScreen();
});

test('extending shows the new time left', async () => {
  const { asker, ask } = await createAsker(5);
  await openAsk(asker, ask);
  await pressButton('Extend, 5 points');
  await pressButton('Extend for 5 points');
  expect(await screen.findByText('Live · 2 hours')).toBeOnTheScreen();
});

test('extending again after a lost response charges once', async () => {
  const { asker, ask } = await createAsker(10);
  const { network } = (await openAsk(asker, ask)).device;
  const { interceptRequest } = network;
  network.interceptRequest = async (config, sendRequest) => {
    const response = await sendRequest();
    if (config.url === '/points/spend') throw createNetworkError(config);
    return response;
  };
  await pressButton('Extend, 5 points');
  await pressButton('Extend for 5 points');
  await screen.findByText(/^Can't connect/);

  network.interceptRequest = interceptRequest;
  await pressButton('Extend, 5 points');
  await pressButton('Extend for 5 points');

  expect(await screen.findByText('One hour added. You have 5 points left.')).toBeOnTheScreen();
});

test('a boosted ask shows how long its boost lasts instead of the button', async () => {
  const { asker, ask } = await createAsker(10);
  await openAsk(asker, ask);
  await pressButton('Boost, 10 points');
  await pressButton('Boost for 10 points');
  expect(await screen.findByLabelText(/^Boosted, (1 hour|59 min) left/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Boost/ })).toBeNull();
});

describe('with an open Pro request', () => {
  let asker, ask, pro, requestId;

  beforeEach(async () => {
    ({ asker, ask } = await createAsker(20));
    pro = await createPro(world, { displayName: 'Lena' });
    requestId = await requestVerdict(asker, ask, pro);
  });

  test('the Pro rewrites an unkind note and sends a verdict', async () => {
    await launchApp({ user: pro, linkPath: '/pro-requests' });
    await pressButton('Answer');
    await pressControl('radio', 'Love it');
    await fillField('Your note', 'You look fat in it');
    await pressButton('Send verdict');
    await screen.findByText('Keep it about the look.');
    await fillField('Your note', 'A classic cut.');
    await pressButton('Send verdict');

    expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
    expect((await asker.api.listProRequests({ list: 'sent' })).items).toMatchObject([
      { verdict: 'yes', note: 'A classic cut.' },
    ]);
  });

  test("the note's field opens several lines tall, with no line limit", async () => {
    await launchApp({ user: pro, linkPath: '/pro-requests' });
    await pressButton('Answer');

    const field = await screen.findByLabelText('Your note');
    expect(field).toHaveStyle({ minHeight: 128 });
    expect(field).not.toHaveProp('numberOfLines');
  });

  test('the Pro declines from the ask, which refunds the asker', async () => {
    await openAsk(pro, ask);
    await pressButton('Answer');
    await pressButton('Decline');
    await pressButton('Decline request');
    await waitFor(async () => expect(await getPoints(asker)).toBe(20));
  });

  test("the Pro's profile says that it is waiting", async () => {
    await launchApp({ user: pro });
    await pressControl('tab', 'Profile');
    expect(await screen.findByText('1 request waiting for you')).toBeOnTheScreen();
  });

  test('a reported note vanishes for the asker', async () => {
    await pro.api.answerProRequest({ requestId, verdict: 'no', note: 'Try the navy one.' });
    await openAsk(asker, ask);
    await pressButton("Options for Lena's note");
    await pressButton('Report Pro note');
    await pressButton('Something else');
    await pressButton('Done');
    await screen.findByText('Verdict: Not this one');
    await waitFor(() => expect(screen.queryAllByText('Try the navy one.').length).toBe(0));
  });

  test('the verdict arrives live on the ask', async () => {
    await openAsk(asker, ask);
    await screen.findByText(/left to answer/);
    await pro.api.answerProRequest({ requestId, verdict: 'no', note: 'Try the navy one.' });
    expect(await screen.findByText('Verdict: Not this one')).toBeOnTheScreen();
    expect(screen.getByText('Try the navy one.')).toBeOnTheScreen();
  });
});

test.each([
  [{ votesCast: 199, correctCalls: 0, decidedCalls: 0 }, '–', '1 more vote to Pro'],
  [{ votesCast: 1000, correctCalls: 599, decidedCalls: 1000 }, '59%', 'Reach 60% accuracy for Pro'],
])(
  'the profile of a user with %j shows accuracy %s and "%s"',
  async (record, accuracy, progress) => {
    const user = await world.createUser();
    await setVotingRecord(world, user, record);
    await launchApp({ user });
    await pressControl('tab', 'Profile');
    expect(await screen.findByText(progress)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Accuracy: ${accuracy}`)).toBeOnTheScreen();
  },
);
