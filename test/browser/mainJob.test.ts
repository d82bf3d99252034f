import { expect, test, vi } from 'vitest';
import { drawCoat } from '../../dev/seed/pictures/clothes';
import { renderPicture } from '../../dev/seed/pictures/renderPicture';
import {
  choosePhoto,
  fillField,
  listAccessibilityViolations,
  pressButton,
  pressTab,
  waitForText,
} from './support/actions';
import { pressShortcutOf, signInToConsole, waitForCurrentItem } from './support/console';
import { setUpBrowser } from './support/setUpBrowser';

const { world, openPage, openPhone } = await setUpBrowser();

async function signUp(phone, contact) {
  await fillField(phone, 'Phone number or email', contact);
  await pressButton(phone, 'Send me a code');
  await waitForText(phone, 'Enter your code');
  await fillField(phone, 'Six-digit code', world.readSignInCode(contact));
  await fillField(phone, 'Day', '4');
  await fillField(phone, 'Month', '7');
  await fillField(phone, 'Year', '1995');
  await pressButton(phone, 'Continue');
  await pressButton(phone, "Yes, that's right");
  await fillField(phone, 'Name', 'Maya');
  await pressButton(phone, 'Choose your city');
  await fillField(phone, 'Search cities', 'lisb');
  await pressButton(phone, 'Lisbon, Portugal');
  await phone.getByRole('checkbox').click();
  await pressButton(phone, 'Create account');
}

/** The taps that `phone` receives during `performSteps`. The system's photo picker adds one. */
async function countTaps(phone, performSteps) {
  let tapCount = 0;
  const recordTap = () => void (tapCount += 1);
  phone.on('filechooser', recordTap);
  await phone.exposeFunction('recordTap', recordTap);
  await phone.evaluate(() => addEventListener('pointerdown', () => globalThis.recordTap(), true));
  await performSteps();
  return tapCount;
}

async function postBlurredAsk(phone, question) {
  const photo = await renderPicture(drawCoat('#F0A81C', '#B9D6DC'));
  await pressButton(phone, 'New ask');
  await choosePhoto(phone, photo, () => pressButton(phone, 'Library'));
  await phone.getByRole('img', { name: 'Your photo' }).click();
  await fillField(phone, 'Your question', question);
  await pressButton(phone, 'Post ask');
  await waitForText(phone, 'Your photo is being checked');
}

async function castVote(phone) {
  await pressButton(phone, 'Love it');
  await phone.getByLabel('Love it: 1 vote, 100%, your choice').waitFor();
}

test('one person asks in five taps, a moderator approves, another votes in one, and both follow it live to the decision', async () => {
  vi.spyOn(world.ports.photoScreen, 'screenPhoto').mockResolvedValue('unsure');
  const asker = await openPhone();
  await signUp(asker, 'maya@example.com');
  const askTapCount = await countTaps(asker, () =>
    postBlurredAsk(asker, 'Too loud for the office?'),
  );
  expect(askTapCount).toBe(5);

  const sam = await world.createUser({ displayName: 'Sam' });
  const moderator = await openPage('/console');
  await signInToConsole(moderator, world, (await world.createModerator()).contact);
  await waitForCurrentItem(moderator, 'Too loud for the office?');
  expect((await sam.api.listFeed({ tab: 'everyone' })).items).toEqual([]);
  await pressShortcutOf(moderator, 'Approve');
  await waitForText(moderator, 'Approved photo');
  await waitForText(asker, 'Waiting for the first vote');

  const voter = await openPhone(sam);
  expect(await countTaps(voter, () => castVote(voter))).toBe(1);
  await waitForText(asker, 'love it · 1 vote');
  await fillField(voter, 'Add a reason (optional)', 'The belt makes it');
  await pressButton(voter, 'Send reason');
  await waitForText(asker, 'The belt makes it');
  expect(await listAccessibilityViolations(voter)).toEqual([]);
  expect(await listAccessibilityViolations(asker)).toEqual([]);

  await pressButton(asker, 'Decide');
  await pressButton(asker, 'Yes');
  await pressButton(asker, 'Confirm decision');
  await pressTab(voter, 'Alerts, 1 unread');
  await voter.getByRole('button', { name: /Maya chose Yes.*Your vote matched/ }).waitFor();
  await pressTab(voter, 'Profile');
  await expect.poll(() => voter.getByLabel('Points: 4').isVisible()).toBe(true);
});
