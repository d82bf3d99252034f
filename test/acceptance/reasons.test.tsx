import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, pressButton, pressControl } from '../app/support/actions';
import { setUpApp } from '../app/support/setUpApp';

const { world, launchApp } = setUpApp();

const reasonLabel = 'Add a reason (optional)';
const warning = 'Keep it about the look.';
const sentText = 'Sent. Only Test User sees it, with your name.';

/** Votes yes on a new ask in the app, which opens the reason box. */
async function openReasonBox() {
  const [owner, voter] = await world.createUsers(2);
  const ask = await world.createAsk(owner);
  await launchApp({ user: voter });
  await pressButton('Love it');
  await screen.findByLabelText(reasonLabel);
  return { owner, askId: ask.id };
}

function readSavedReasons(askId) {
  return world.query('select reason, reason_state as state from votes where ask_id = $1', [askId]);
}

test('check 10: a reason with a body-related term is saved as hidden, with the warning', async () => {
  const { owner, askId } = await openReasonBox();

  await fillField(reasonLabel, 'Your thighs are too big for it');
  await pressButton('Send reason');

  expect(await screen.findByText(/^Hidden: /)).toBeOnTheScreen();
  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(await readSavedReasons(askId)).toEqual([
    { reason: 'Your thighs are too big for it', state: 'hidden' },
  ]);
  expect((await owner.api.listReasons({ askId })).items).toEqual([]);
});

test('the warning follows the text while it is typed', async () => {
  await openReasonBox();

  await fillField(reasonLabel, 'Love the skinny arms on you');
  expect(screen.getByText(warning)).toBeOnTheScreen();

  await fillField(reasonLabel, 'Love the skinny jeans on you');
  expect(screen.queryByText(warning)).toBeNull();
});

test("a half-typed reason follows the voter to the ask's own screen", async () => {
  await openReasonBox();
  await fillField(reasonLabel, 'The buttons are');

  await pressControl('link', 'Should I get it?');

  await screen.findByRole('button', { name: 'Back' });
  expect(screen.getByLabelText(reasonLabel)).toHaveDisplayValue('The buttons are');
});

test('one tap sends a suggested reason to the asker', async () => {
  const { owner, askId } = await openReasonBox();

  await pressButton('Lovely cut');

  expect(await screen.findByText(sentText)).toBeOnTheScreen();
  expect((await owner.api.listReasons({ askId })).items).toMatchObject([{ reason: 'Lovely cut' }]);
});

test('a sent reason is announced to a screen reader, once', async () => {
  await openReasonBox();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await pressButton('Lovely cut');

  await waitFor(() => expect(announce).toHaveBeenCalledWith(sentText));
  expect(announce).toHaveBeenCalledTimes(1);
});

test('a reason of 81 characters shows the limit', async () => {
  await openReasonBox();

  await fillField(reasonLabel, 'x'.repeat(81));

  expect(screen.getByText('A reason can be up to 80 characters.')).toBeOnTheScreen();
});
