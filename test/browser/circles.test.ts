import { expect, test } from 'vitest';
import { drawDress } from '../../dev/seed/pictures/clothes';
import { renderPicture } from '../../dev/seed/pictures/renderPicture';
import {
  choosePhoto,
  fillField,
  listAccessibilityViolations,
  pressButton,
  pressTab,
  waitForText,
} from './support/actions';
import { setUpBrowser } from './support/setUpBrowser';

const { world, openPhone } = await setUpBrowser();

async function becomeFriends(sam, maya) {
  await pressButton(sam, 'Find friends');
  await fillField(sam, 'Add by username', 'maya');
  await pressButton(sam, 'Add');
  await pressButton(maya, /^Find friends/);
  await pressTab(maya, 'Requests (1)');
  await pressButton(maya, 'Accept Sam');
  await pressButton(sam, 'Back');
  await pressButton(maya, 'Back');
}

async function startCircle(sam, maya) {
  await pressTab(sam.getByRole('navigation'), 'Circles');
  await pressButton(sam, 'New circle');
  await fillField(sam, 'Circle name', 'June wedding');
  await sam.getByRole('checkbox', { name: 'Maya' }).click();
  await pressButton(sam, 'Create circle');
  await pressTab(maya, 'Circles, 1 unread');
  await pressButton(maya, 'Join');
  await sam.getByRole('heading', { name: 'June wedding · 2 members' }).waitFor();
}

async function sendMessage(sender, recipient, body) {
  await fillField(sender, 'Message', body);
  await pressButton(sender, 'Send');
  await recipient.getByRole('button', { name: body }).waitFor();
}

async function runPoll(sam, maya) {
  await Promise.all([pressTab(sam, 'Polls'), pressTab(maya, 'Polls')]);
  await pressButton(maya, 'New poll');
  await fillField(maya, 'Question', 'Long or short?');
  await fillField(maya, 'Option 1', 'Long');
  await fillField(maya, 'Option 2', 'Short');
  await pressButton(maya, 'Start poll');
  await sam.getByRole('radio', { name: 'Long, 0 votes' }).click();
  await maya.getByRole('radio', { name: 'Long, 1 vote' }).waitFor();
}

async function addDress(phone, note, color) {
  const photo = await renderPicture(drawDress(color, '#D5DEDC', '#F3D9A4'));
  await pressButton(phone, 'Add to cart');
  await pressButton(phone, 'Add a photo');
  await choosePhoto(phone, photo, () => pressButton(phone, 'Choose from library'));
  await pressButton(phone, 'Use photo');
  await fillField(phone, 'Note (optional)', note);
  await pressButton(phone, 'Add to cart');
  await phone.getByRole('checkbox', { name: `Compare ${note}` }).waitFor();
}

test('two strangers become friends, share a circle and decide an ask made from its cart', async () => {
  const sam = await openPhone(await world.createUser({ displayName: 'Sam', username: 'sam' }));
  const maya = await openPhone(await world.createUser({ displayName: 'Maya', username: 'maya' }));
  await becomeFriends(sam, maya);
  await startCircle(sam, maya);

  await sendMessage(sam, maya, 'Shall we match?');
  await pressButton(maya, 'Shall we match?');
  await maya.getByRole('checkbox', { name: 'Love' }).click();
  await sam.getByRole('img', { name: 'Love: 1' }).waitFor();
  await sendMessage(maya, sam, 'Yes, something floral');
  expect(await listAccessibilityViolations(sam)).toEqual([]);

  await runPoll(sam, maya);

  await Promise.all([pressTab(sam, 'Cart'), pressTab(maya, 'Cart')]);
  await addDress(sam, 'Navy floral', '#22345C');
  await addDress(sam, 'Red floral', '#C2413F');
  await pressTab(sam, 'Asks');
  await maya.getByRole('checkbox', { name: 'Compare Navy floral' }).click();
  await maya.getByRole('checkbox', { name: 'Compare Red floral' }).click();
  expect(await listAccessibilityViolations(maya)).toEqual([]);
  await pressButton(maya, 'Ask: A or B?');
  await fillField(maya, 'Your question', 'Navy or red?');
  await pressButton(maya, 'Post ask');

  await pressButton(sam, 'Love A');
  await maya.getByRole('group', { name: 'A: 1 vote, 100%' }).waitFor();
  await pressButton(maya, 'Decide');
  await pressButton(maya, 'A');
  await pressButton(maya, 'Confirm decision');
  await waitForText(sam, 'You voted A · Matched');
});
