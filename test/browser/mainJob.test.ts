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

test('one person asks, a moderator approves, another votes, and both follow it live to the decision', async () => {
  vi.spyOn(world.ports.photoScreen, 'screenPhoto').mockResolvedValue('unsure');
  const asker = await openPhone();
  await signUp(asker, 'maya@example.com');
  await pressButton(asker, 'New ask');
  await pressButton(asker, 'Add a photo');
  const photo = await renderPicture(drawCoat('#F0A81C', '#B9D6DC'));
  await choosePhoto(asker, photo, () => pressButton(asker, 'Choose from library'));
  await waitForText(asker, 'Add photo B');
  await fillField(asker, 'Your question', 'Too loud for the office?');
  await pressButton(asker, 'Post ask');

  const sam = await world.createUser({ displayName: 'Sam' });
  const moderator = await openPage('/console');
  await signInToConsole(moderator, world, (await world.createModerator()).contact);
  await waitForCurrentItem(moderator, 'Too loud for the office?');
  expect((await sam.api.listFeed({ tab: 'everyone' })).items).toEqual([]);
  await pressShortcutOf(moderator, 'Approve');
  await waitForText(moderator, 'Approved photo');
  await waitForText(asker, 'Waiting for the first vote');

  const voter = await openPhone(sam);
  await pressButton(voter, 'Love it');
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
