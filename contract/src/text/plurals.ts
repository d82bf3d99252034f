// Hermes has no Intl.PluralRules. Forcing the polyfill makes every runtime run the same code.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

const pluralRules = new Intl.PluralRules('en');
const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function selectPlural(count: number, singular: string, plural = `${singular}s`): string {
  return pluralRules.select(count) === 'one' ? singular : plural;
}

/** "1 vote", "1,200 votes". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${selectPlural(count, singular, plural)}`;
}
