import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { string } from 'yup';
import { normalizeDigits } from './normalizeDigits';

interface PhoneContact {
  kind: 'phone';
  /** E.164. */
  address: string;
  country: string | null;
}

export type Contact = PhoneContact | { kind: 'email'; address: string };

const emailSchema = string().max(254).email().matches(/@.+\./).required();

/** Address books and keyboards add full-width digits and invisible direction marks. */
function stripFormatting(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

/** Applied in order, to a number that is not valid as it was saved. */
const numberCorrections: [RegExp, string][] = [
  // Codes that withhold or show the caller's number.
  [/^(\*67|\*82|[#*]31#)/, ''],
  // `00` is the international prefix to most people, wherever their phone is.
  [/^[^\d+]*00/, '+'],
  // Mexico dropped the mobile prefix 1 in 2019, but saved numbers still have it.
  [/\+\W*52\W*1/, '+52'],
];

/** Reads a number as people save it. A national number is read in `defaultCountry`. */
export function parsePhoneContact(text: string, defaultCountry?: string): PhoneContact | null {
  const country = defaultCountry && isSupportedCountry(defaultCountry) ? defaultCountry : undefined;
  const savedText = normalizeDigits(stripFormatting(text));
  const correctedText = numberCorrections.reduce(
    (value, [pattern, replacement]) => value.replace(pattern, replacement),
    savedText,
  );
  const numbers = [...new Set([savedText, correctedText])].map((value) =>
    parsePhoneNumberFromString(value, country),
  );
  const number =
    numbers.find((value) => value?.isValid()) ?? numbers.find((value) => value?.isPossible());
  if (!number) return null;
  return {
    kind: 'phone',
    // An Argentine mobile needs a 9 after the country code, which people often leave out.
    address: number.number.replace(/^\+54(?!9)/, '+549'),
    country: number.country ?? number.getPossibleCountries()[0] ?? null,
  };
}

/** The canonical form of a phone number or email address, or null if `text` is neither. */
export function parseContact(text: string, defaultCountry?: string): Contact | null {
  const address = stripFormatting(text).toLowerCase();
  if (!address.includes('@')) return parsePhoneContact(text, defaultCountry);
  return emailSchema.isValidSync(address) ? { kind: 'email', address } : null;
}
