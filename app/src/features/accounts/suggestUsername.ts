import { foldText, newUsernameField } from '@pov/contract';

const maxStemLength = 16;

/** Made from the display name alone, never from the phone number or email. */
export function suggestUsername(displayName: string, suffix: number): string {
  if (!displayName.trim()) return '';
  const stem = foldText(displayName)
    .replace(/[^a-z]/g, '')
    .slice(0, maxStemLength);
  const username = `${stem}_${suffix}`;
  // The stem is empty for a name in another script, and joined words can spell a refused one.
  return newUsernameField.isValidSync(username) ? username : `shopper_${suffix}`;
}
