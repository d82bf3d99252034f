import { fillField, pressButton, waitForText } from './actions';

export async function signInToConsole(page, world, contact) {
  await fillField(page, 'Phone number or email', contact);
  await pressButton(page, 'Send me a code');
  await waitForText(page, 'We sent a code');
  await fillField(page, 'Six-digit code', world.readSignInCode(contact));
  await pressButton(page, 'Sign in');
}

/** Waits until the button is enabled, then presses the key that it shows. */
export async function pressShortcutOf(page, name) {
  const button = page.getByRole('button', { name, exact: true, disabled: false });
  await page.keyboard.press(await button.getAttribute('aria-keyshortcuts'));
}

export function waitForCurrentItem(page, text) {
  return waitForText(page.getByRole('article', { name: 'Current item' }), text);
}
