import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPoll, sendMessage } from '../support/circles';
import { pressButton, pressButtons, pressControl } from './support/actions';
import { setUpApp } from './support/setUpApp';

const { world, launchApp } = setUpApp();
let owner, member, circleId;

beforeEach(async () => {
  [owner, member] = await Promise.all([
    world.createUser(),
    world.createUser({ displayName: 'Maya' }),
  ]);
  circleId = (await world.insertCircle(owner, [member], 'June wedding')).id;
});

async function listCircles(user) {
  return (await user.api.listCircles()).items;
}

async function openInvitation(age) {
  const invitee = await world.createUser({ age });
  await world.insertFriendship(owner, invitee);
  await owner.api.inviteMember({ circleId, userId: invitee.id });
  await launchApp({ user: invitee, linkPath: '/circles' });
  return invitee;
}

async function openCircleSettings(user) {
  await launchApp({ user, linkPath: `/circles/${circleId}` });
  await pressButton('Members and settings');
}

test('a new circle needs a name', async () => {
  await launchApp({ user: owner, linkPath: '/circles' });

  await pressButtons('New circle', 'Create circle');

  expect(await screen.findByText('Give your circle a name.')).toBeOnTheScreen();
});

test("a teen's invitation warns of adults who are not their friends", async () => {
  await openInvitation(15);
  expect(
    await screen.findByText("This circle has adults who aren't your friends."),
  ).toBeOnTheScreen();
});

test('declining an invitation removes it without joining', async () => {
  const invitee = await openInvitation(30);

  await pressButton('Decline');

  await screen.findByText('No circles yet');
  expect((await invitee.api.listCircleInvitations()).items).toEqual([]);
  expect(await listCircles(invitee)).toEqual([]);
});

test('a member mutes the circle', async () => {
  await openCircleSettings(member);

  fireEvent(await screen.findByRole('switch', { name: 'Mute' }), 'valueChange', true);

  await waitFor(async () => expect(await listCircles(member)).toMatchObject([{ isMuted: true }]));
});

test('a member leaves the circle', async () => {
  await openCircleSettings(member);

  await pressButtons('Leave circle', 'Leave');

  await screen.findByText('No circles yet');
  expect(await listCircles(owner)).toMatchObject([{ memberCount: 1 }]);
});

test('the owner removes a member', async () => {
  await openCircleSettings(owner);

  await pressButtons('Options for Maya', 'Remove from circle', 'Remove');

  await waitFor(async () => expect(await listCircles(member)).toEqual([]));
});

test('the owner deletes the circle', async () => {
  await openCircleSettings(owner);

  await pressButtons('Delete circle', 'Delete');

  await screen.findByText('No circles yet');
  expect(await listCircles(member)).toEqual([]);
});

test("Fabric can flatten no view with a role in a circle's row, tabs or poll", async () => {
  await member.api.muteCircle({ circleId, isMuted: true });
  await sendMessage(owner, circleId);
  await createPoll(owner, circleId);
  const listFlattenedRoles = () =>
    screen.root
      .findAll(
        ({ type, props }) =>
          type === 'View' && props.role && !props.accessible && props.collapsable !== false,
      )
      .map(({ props }) => props.role);

  await launchApp({ user: member, linkPath: '/circles' });
  await screen.findByLabelText('Muted');
  await screen.findByLabelText('1 unread');
  expect(listFlattenedRoles()).toEqual([]);

  await pressButton('June wedding');
  await pressControl('tab', /^Polls/);
  await screen.findByLabelText('Options');
  expect(listFlattenedRoles()).toEqual([]);
});
