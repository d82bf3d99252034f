import { limits } from '@pov/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressButtons, pressControl } from '../app/support/actions';
import { setUpApp } from '../app/support/setUpApp';
import { createFakeDevice } from '../fakes/createFakeDevice';
import {
  addCartItem,
  createPoll,
  insertMembers,
  insertMessages,
  sendMessage,
} from '../support/circles';
import { waitUntil } from '../support/waitUntil';

const { world, launchApp } = setUpApp();
let owner, friend, circleId;

beforeEach(async () => {
  owner = await world.createUser({ displayName: 'Sam' });
  friend = await world.createUser({ displayName: 'Maya' });
  circleId = (await world.insertCircle(owner, [friend], 'June wedding')).id;
});

/** A phone whose socket and message requests fail during an outage, while other requests work. */
function createDeviceWithChatOutage() {
  const device = createFakeDevice();
  const { createSocket } = device.network;
  const sockets = [];
  let isChatDown = false;

  device.network.createSocket = (url) => {
    const socket = createSocket(url);
    sockets.push(socket);
    socket.addEventListener('open', () => isChatDown && socket.close());
    return socket;
  };
  device.network.interceptRequest = async (config, sendRequest) =>
    isChatDown && config.url.includes('/messages')
      ? { config, status: 500, headers: {}, data: { code: 'internal_error', message: 'Down.' } }
      : sendRequest();

  function setChatDown(isDown) {
    isChatDown = isDown;
    if (isDown) sockets.forEach((socket) => socket.close());
  }
  return { device, setChatDown };
}

function openCircle(options = {}) {
  return launchApp({ user: owner, linkPath: `/circles/${circleId}`, ...options });
}

async function listStoredBodies() {
  const { items } = await friend.api.listMessages({ circleId });
  return items.map(({ body }) => body).reverse();
}

test('check 6: inviting another person to a circle of 100 is refused with the full-circle message', async () => {
  await insertMembers(world, circleId, 98);
  const invitee = await world.createUser({ displayName: 'Omar' });
  await world.insertFriendship(owner, invitee);
  await openCircle();
  await screen.findByRole('heading', { name: 'June wedding · 100 members' });

  await pressButton('Members and settings');
  await pressButton('Invite friends');
  await pressButton('Invite Omar');

  expect(await screen.findByText('Circle is full (100).')).toBeOnTheScreen();
  expect((await invitee.api.listCircleInvitations()).items).toEqual([]);
});

test('after a dropped connection, chat shows each message once and in order', async () => {
  const { device, setChatDown } = createDeviceWithChatOutage();
  await sendMessage(friend, circleId, 'Message 0');
  await openCircle({ device });
  await screen.findByText('Message 0');

  setChatDown(true);
  await screen.findByText('Chat unavailable');
  await insertMessages(world, friend, circleId, 2);
  setChatDown(false);
  await sendMessage(friend, circleId, 'Message 3');
  await screen.findByText('Message 3');
  await sendMessage(friend, circleId, 'Message 4');
  await screen.findByText('Message 4');

  // The list is inverted, so the newest message comes first.
  await waitFor(() => {
    const bodies = screen.getAllByText(/^Message \d$/).map(({ props }) => props.children);
    expect(bodies).toEqual(['Message 4', 'Message 3', 'Message 2', 'Message 1', 'Message 0']);
  });
});

test('while chat is unavailable, polls, the cart and asks work', async () => {
  await createPoll(friend, circleId);
  await addCartItem(world, friend, circleId, { note: 'Navy floral' });
  const ask = await world.createAsk(friend, { audience: 'circle', circleId });
  const { device, setChatDown } = createDeviceWithChatOutage();
  setChatDown(true);
  await openCircle({ device });
  expect(await screen.findByText('Chat unavailable')).toBeOnTheScreen();

  await pressControl('tab', 'Polls (1)');
  await pressControl('radio', 'Sage, 0 votes');
  expect(await screen.findByRole('radio', { name: 'Sage, 1 vote' })).toBeChecked();
  await pressControl('tab', 'Cart');
  expect(await screen.findByText('Navy floral')).toBeOnTheScreen();
  await pressControl('tab', 'Asks');
  expect(await screen.findByText(ask.question)).toBeOnTheScreen();
});

test('unsent messages survive a restart, and are then sent once and in order', async () => {
  const { device, setChatDown } = createDeviceWithChatOutage();
  setChatDown(true);
  const { killApp } = await openCircle({ device });
  for (const body of ['First', 'Second']) {
    await fillField('Message', body);
    await pressButton('Send');
  }
  await waitFor(() => expect(screen.getAllByText('Not sent')).toHaveLength(2));

  killApp();
  setChatDown(false);
  await launchApp({ device });

  await waitFor(async () => expect(await listStoredBodies()).toEqual(['First', 'Second']));
});

test('a message that the server failed to store is kept, and Retry sends it', async () => {
  await world.query(
    `alter table messages add constraint injected_failure check (body <> 'Pockets?')`,
  );
  await openCircle();
  await screen.findByText('No messages yet');
  await sendMessage(friend, circleId, 'The socket is live');
  await screen.findByText('The socket is live');
  await fillField('Message', 'Pockets?');
  await pressButton('Send');
  await screen.findByText('Not sent');

  await world.query('alter table messages drop constraint injected_failure');
  await pressButton('Retry');

  await waitUntil(async () => (await listStoredBodies()).includes('Pockets?'));
  expect(screen.queryByText('Not sent')).toBeNull();
});

test('the tab bar counts unread messages until the chat is opened', async () => {
  await launchApp({ user: owner });
  await sendMessage(friend, circleId, 'One');
  await sendMessage(friend, circleId, 'Two');

  await pressControl('tab', 'Circles, 2 unread');
  await screen.findByText('Maya: Two');
  await pressButton('2 unread');
  await screen.findByText('New messages');
  await waitUntil(async () => (await owner.api.listChats()).items[0].unreadCount === 0);
  await pressButton('Back');

  expect(await screen.findByLabelText('Circles')).toBeOnTheScreen();
});

test('a member who is removed loses the open circle at once', async () => {
  await sendMessage(owner, circleId, 'Members only');
  await openCircle({ user: friend });
  await screen.findByText('Members only');

  await owner.api.removeMember({ circleId, userId: friend.id });

  expect(await screen.findByText("This isn't available anymore.")).toBeOnTheScreen();
  expect(screen.queryByText('Members only')).toBeNull();
});

test('a reported message vanishes from the open chat', async () => {
  await sendMessage(friend, circleId, 'Something unkind');
  await openCircle();

  await pressButton('Something unkind');
  await pressButton('Report message');
  await pressButton('Something else');
  await pressButton('Done');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('an own message is deleted for everyone', async () => {
  await sendMessage(owner, circleId, 'Wrong chat');
  await openCircle();

  await pressButtons('Wrong chat', 'Delete message', 'Delete');

  await screen.findByText('No messages yet');
  expect(await listStoredBodies()).toEqual([]);
});

test('an unsent message is discarded only after a confirmation', async () => {
  const { device, setChatDown } = createDeviceWithChatOutage();
  const queryMessage = () => screen.queryByText('Pockets?', { includeHiddenElements: true });
  setChatDown(true);
  await openCircle({ device });
  await fillField('Message', 'Pockets?');
  await pressButton('Send');
  await screen.findByText('Not sent');

  await pressButtons('Pockets?', 'Discard');
  await screen.findByText('Discard this message?');
  expect(queryMessage()).toBeOnTheScreen();
  await pressButton('Discard');

  expect(queryMessage()).not.toBeOnTheScreen();
});

test('reaching the oldest loaded message loads the next page', async () => {
  await insertMessages(world, friend, circleId, limits.pageSize + 1);
  await openCircle();
  await screen.findByText(`Message ${limits.pageSize + 1}`);
  // Without a layout, the list renders only its first rows.
  const list = screen.UNSAFE_getByProps({ inverted: true });
  const getOldestBody = () => list.props.data.at(-1).message.body;
  expect(getOldestBody()).toBe('Message 2');
  // The refetch that follows the subscription would cancel the request for the next page.
  await sendMessage(friend, circleId, 'The socket is live');
  await screen.findByText('The socket is live');

  fireEvent(list, 'endReached');

  await waitFor(() => expect(getOldestBody()).toBe('Message 1'));
});

describe('a cart item', () => {
  beforeEach(async () => {
    await addCartItem(world, friend, circleId, { note: 'Navy floral' });
    await openCircle();
    await pressControl('tab', 'Cart');
  });

  test('names who added it', async () => {
    expect(await screen.findByText('Added by Maya')).toBeOnTheScreen();
  });

  test("is removed by the circle's owner", async () => {
    await pressButtons('Options for Navy floral', 'Remove from cart', 'Remove');

    await screen.findByText('The cart is empty');
    expect((await friend.api.listCartItems({ circleId })).items).toEqual([]);
  });
});

test("a new poll's durations have spoken labels", async () => {
  await openCircle({ linkPath: `/circle-polls/${circleId}` });
  await pressButton('New poll');
  expect(await screen.findByHintText('1 month')).toHaveTextContent('1mo');
});

test.each([
  ['Polls', 'New poll', 'Question'],
  ['Cart', 'Add to cart', 'Note (optional)'],
])('a draft from the %s tab stays in its own circle', async (tabName, buttonName, fieldLabel) => {
  await world.insertCircle(owner, [], 'Book club');
  await launchApp({ user: owner, linkPath: '/circles' });
  async function openForm(circleName) {
    await pressButton(circleName);
    await pressControl('tab', tabName);
    await pressButton(buttonName);
    return screen.findByLabelText(fieldLabel);
  }
  fireEvent.changeText(await openForm('June wedding'), 'A surprise');
  await pressButtons('Close', 'Back');

  expect(await openForm('Book club')).toHaveDisplayValue('');
  await pressButtons('Close', 'Back');
  expect(await openForm('June wedding')).toHaveDisplayValue('A surprise');
});
