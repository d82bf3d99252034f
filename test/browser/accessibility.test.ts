import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { addCartItem, createPoll, sendMessage } from '../support/circles';
import { createPhoto } from '../support/photos';
import { createPro, grantPoints, requestVerdict } from '../support/points';
import {
  choosePhoto,
  fillField,
  listAccessibilityViolations,
  pressButton,
  pressTab,
} from './support/actions';
import { setUpBrowser } from './support/setUpBrowser';

const { world, openPhone } = await setUpBrowser();

/** Returns a Pro who has something in every list. */
async function createActiveUser() {
  const [sam, maya, requester, blockedUser] = await Promise.all([
    createPro(world, { displayName: 'Sam' }),
    createPro(world, { displayName: 'Maya', contact: '+12025550111' }),
    world.createUser({ displayName: 'Omar' }),
    world.createUser({ displayName: 'Jon' }),
  ]);
  await world.insertFriendship(sam, maya);
  await world.insertBlock(sam, blockedUser);
  await requester.api.addFriend({ username: sam.username });
  await grantPoints(world, maya, 20);

  const { id: circleId } = await world.insertCircle(sam, [maya], 'June wedding');
  await sendMessage(maya, circleId, 'Shall we match?');
  await createPoll(maya, circleId);
  const [ownAsk, otherAsk] = await Promise.all([
    world.createAsk(sam, { question: 'Worth it?' }),
    world.createAsk(maya, { question: 'Too loud?' }),
    addCartItem(world, maya, circleId, { note: 'Navy' }),
    addCartItem(world, maya, circleId, { note: 'Red' }),
  ]);
  await world.castVote(maya, ownAsk, 'yes', { reason: 'Great colour' });
  await requestVerdict(maya, otherAsk, sam);
  return sam;
}

/** Reads the keys of `RouteParams` from its source, since a type has no value at run time. */
async function listRouteNames() {
  const source = await readFile(
    new URL('../../app/src/navigation/routes.ts', import.meta.url),
    'utf8',
  );
  return Array.from(source.matchAll(/^ {2}(\w+):/gm), ([, name]) => name);
}

/** Runs in the page. A switch is not measured, since the label beside it is its target. */
function inspectActiveScreen() {
  const minTargetSize = 44;
  const listExposed = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => !element.closest('[aria-hidden="true"]'),
    );
  return {
    routeName: listExposed('[data-testid^="route:"]')[0]?.dataset.testid.replace('route:', ''),
    smallTargets: listExposed('button, textarea, input:not([role="switch"]), [tabindex="0"]')
      .filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minTargetSize,
      )
      .map((element) => element.ariaLabel ?? element.textContent),
  };
}

const checkedRouteNames = new Set();

/** Runs axe and measures the targets once the element with `role` and `name` is on the screen. */
async function checkScreen(page, role, name) {
  await page.getByRole(role, { name }).first().waitFor();
  const violations = await listAccessibilityViolations(page);
  const { routeName, smallTargets } = await page.evaluate(inspectActiveScreen);
  checkedRouteNames.add(routeName);
  expect
    .soft({ violations, smallTargets }, `The screen with the ${role} "${name}"`)
    .toEqual({ violations: [], smallTargets: [] });
}

async function pressButtons(page, names) {
  for (const name of names) await pressButton(page, name);
}

function openMainTab(page, name) {
  return page.getByRole('navigation').getByRole('tab', { name }).click();
}

async function checkFeedScreens(page) {
  await checkScreen(page, 'button', 'Love it');
  await page.getByRole('link', { name: 'Too loud?' }).click();
  await pressButton(page, 'Love it');
  await checkScreen(page, 'textbox', 'Add a reason');
  await pressButtons(page, ['More options', 'Report ask']);
  await checkScreen(page, 'button', 'Child safety');
  await pressButtons(page, ['Close', 'Open photo']);
  await checkScreen(page, 'button', 'Zoom in');
  await pressButtons(page, ['Close', 'Back']);
}

async function checkNewAskScreens(page) {
  await pressButton(page, 'New ask');
  await choosePhoto(page, await createPhoto(), () => pressButton(page, 'Library'));
  await checkScreen(page, 'button', 'Add photo B');
  await pressButton(page, /blur editor/);
  await checkScreen(page, 'button', 'Add a blur');
  await pressButton(page, 'Done');

  // The upload never gets a response, so the ask stays in the outbox.
  await page.route('**/api/photos', () => {});
  await fillField(page, 'Your question', 'Keep it?');
  await pressButton(page, 'Post ask');
  await checkScreen(page, 'article', 'Keep it?');
  await pressButtons(page, ['Done', '1 waiting']);
  await checkScreen(page, 'heading', 'Outbox');
  await pressButton(page, 'Discard');
  await checkScreen(page, 'dialog', 'Discard');
  await pressButtons(page, ['Discard ask', 'Back']);
}

async function checkFriendScreens(page) {
  await pressButton(page, /^Find friends/);
  await checkScreen(page, 'button', 'Maya');
  await pressButton(page, /^Find friends from contacts/);
  await checkScreen(page, 'switch', 'Let people find me');
  await pressButton(page, 'Continue');
  await checkScreen(page, 'button', 'Maya');
  await pressButton(page, /^Maya/);
  await checkScreen(page, 'button', 'Too loud?');
  await pressButtons(page, ['Back', 'Back', 'Back']);
}

async function checkCircleScreens(page) {
  await openMainTab(page, 'Circles');
  await checkScreen(page, 'button', 'Shall we match?');
  await pressButton(page, 'New circle');
  await checkScreen(page, 'checkbox', 'Maya');
  await pressButtons(page, ['Close', /^June wedding/]);
  await checkScreen(page, 'button', 'Shall we match?');
  await pressTab(page, /^Polls/);
  await checkScreen(page, 'radio', 'Sage');
  await pressButton(page, 'New poll');
  await checkScreen(page, 'textbox', 'Option 1');
  await pressButton(page, 'Close');
  await pressTab(page, 'Cart');
  await page.getByRole('checkbox', { name: 'Compare Navy' }).click();
  await page.getByRole('checkbox', { name: 'Compare Red' }).click();
  await checkScreen(page, 'button', 'Ask: A or B?');
  await pressButton(page, 'Ask: A or B?');
  await checkScreen(page, 'button', 'Post ask');
  await pressButtons(page, ['Close', 'Add to cart']);
  await checkScreen(page, 'textbox', 'Note');
  await pressButton(page, 'Close');
  await pressTab(page, 'Asks');
  await checkScreen(page, 'button', 'Ask this circle');
  await pressButton(page, 'Members and settings');
  await checkScreen(page, 'button', 'Options for Maya');
  await pressButton(page, 'Invite friends');
  await checkScreen(page, 'button', 'Maya');
  await pressButtons(page, ['Back', 'Back', 'Back']);
}

async function checkActivityScreens(page) {
  await openMainTab(page, 'Alerts');
  await checkScreen(page, 'button', 'Maya');
  await openMainTab(page, 'Profile');
  await checkScreen(page, 'button', 'waiting for you');
  await pressButton(page, 'My asks');
  await checkScreen(page, 'button', 'Worth it?');
  await pressButton(page, /^Worth it/);
  await checkScreen(page, 'button', 'Options for');
  await pressButton(page, /^Ask a Pro/);
  await checkScreen(page, 'radio', 'Maya');
  await pressButtons(page, ['Back', 'Back', 'Back', 'My votes']);
  await checkScreen(page, 'button', 'Too loud?');
  await pressButtons(page, ['Back', 'Points history']);
  await checkScreen(page, 'button', 'You voted');
  await pressButtons(page, ['Back', /^Pro requests/]);
  await checkScreen(page, 'button', 'Answer');
  await pressButton(page, 'Answer');
  await checkScreen(page, 'textbox', 'Your note');
  await pressButtons(page, ['Back', 'Back']);
}

async function checkSettingsScreens(page) {
  await pressButton(page, 'Settings');
  await checkScreen(page, 'button', 'Sign out');
  await pressButton(page, 'Name and city');
  await checkScreen(page, 'textbox', 'Name');
  await pressButtons(page, ['Back', /^Quiet hours/]);
  await checkScreen(page, 'switch', 'Quiet hours');
  await pressButtons(page, ['Back', 'Blocked users']);
  await checkScreen(page, 'button', 'Unblock Jon');
  await pressButtons(page, ['Back', /^Privacy and data/]);
  await checkScreen(page, 'switch', 'Share usage data');
  await pressButton(page, 'Delete account');
  await checkScreen(page, 'button', 'Delete my account');
}

async function checkSuspendedScreen(page, user) {
  const moderator = await world.createModerator();
  await moderator.api.changeSuspension({
    id: randomUUID(),
    userId: user.id,
    action: 'suspend',
    reasonCode: 'spam',
  });
  await checkScreen(page, 'button', 'Sign out');
}

async function checkSignUpScreens(page) {
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), /sign out/i);
  await checkScreen(page, 'textbox', 'Phone number or email');
  await fillField(page, 'Phone number or email', 'new@example.com');
  await pressButton(page, 'Send me a code');
  await checkScreen(page, 'textbox', 'Six-digit code');
  await fillField(page, 'Six-digit code', world.readSignInCode('new@example.com'));
  await checkScreen(page, 'textbox', 'Year');
  await fillField(page, 'Day', '1');
  await fillField(page, 'Month', '1');
  await fillField(page, 'Year', '1990');
  await pressButtons(page, ['Continue', "Yes, that's right"]);
  await checkScreen(page, 'checkbox', 'I accept the terms');
}

test('every screen of the app passes axe and has 44-point targets', async () => {
  const user = await createActiveUser();
  const page = await openPhone(user);

  await checkFeedScreens(page);
  await checkNewAskScreens(page);
  await checkFriendScreens(page);
  await checkCircleScreens(page);
  await checkActivityScreens(page);
  await checkSettingsScreens(page);
  await checkSuspendedScreen(page, user);
  await checkSignUpScreens(page);

  // These two routes open tabs of the `circle` route.
  const uncheckedRouteNames = (await listRouteNames()).filter(
    (name) => !checkedRouteNames.has(name),
  );
  expect(uncheckedRouteNames).toEqual(['circlePolls', 'circleCart']);
}, 180_000);
