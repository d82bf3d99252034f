import { foldText } from '@pov/contract';

const maxStemLength = 16;

/** Made from the display name alone, never from the phone number or email. */
export function suggestUsername(displayName: string, suffix: number): string {
  if (!displayName.trim()) return '';
  const stem = foldText(displayName)
    .replace(/[^a-z]/g, '')
    .slice(0, maxStemLength);
  return `${stem || 'shopper'}_${suffix}`;
}
