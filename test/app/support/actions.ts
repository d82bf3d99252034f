import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control to be shown and enabled, then presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signInWithCode(world, contact) {
  await fillField('Phone number or email', contact);
  await pressButton('Send me a code');
  await screen.findByText('Enter your code');
  await fillField('Six-digit code', world.readSignInCode(contact));
}

export async function enterBirthDate(birthDate) {
  const [year, month, day] = birthDate.split('-');
  await fillField('Day', day);
  await fillField('Month', month);
  await fillField('Year', year);
  await pressButton('Continue');
}

export async function fillSignUpForm(birthDate, displayName) {
  await enterBirthDate(birthDate);
  await pressButton("Yes, that's right");
  await fillField('Name', displayName);
  await pressButton('Choose your city');
  await fillField('Search cities', 'lisbon');
  await pressButton('Lisbon, Portugal');
  await pressControl('checkbox', 'I accept the terms');
}

/** Opens New ask, takes a photo and types the question "Too loud?". */
export async function fillAskDraft() {
  await pressButtons('New ask', 'Camera');
  await screen.findByRole('button', { name: 'Add photo B' });
  await fillField('Your question', 'Too loud?');
}
