import { array, boolean, number, object, setLocale, string, type Schema } from 'yup';
import { containsAbuse } from '../kindness';

// yup's defaults print the rejected value, which may be huge or deeply nested.
setLocale({
  mixed: {
    notType: '${path} has the wrong type.',
    required: '${path} is required.',
    oneOf: '${path} must be one of: ${values}.',
  },
});

export const uuidPattern = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idField = string()
  .lowercase()
  .matches(uuidPattern, '${path} must be a UUID.')
  .required();
export const stringField = string().defined();
export const integerField = number().integer().required();
export const booleanField = boolean().required();
export const timestampField = string().datetime({ allowOffset: true }).required();

export function createEnumField<const Value extends string>(values: readonly Value[]) {
  return string<Value>().oneOf(values).required();
}

/** Counts code points, as PostgreSQL does. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

const bidirectionalOverrides = /[\u202A-\u202E\u2066-\u2069]/g;
const unsupportedCharacter = /(?!\n)[\p{Cc}\p{Cs}]/u;
const visibleCharacter = /[^\p{Z}\p{C}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

function normalizeText(text: string, isMultiline: boolean): string {
  const normalized = text
    .normalize('NFC')
    .replace(bidirectionalOverrides, '')
    .replace(/\r\n?/g, '\n')
    .replace(isMultiline ? /[^\S\n]+/g : /\s+/g, ' ')
    .trim();
  const isBlank = !visibleCharacter.test(normalized) && !unsupportedCharacter.test(normalized);
  return isBlank ? '' : normalized;
}

interface TextFieldOptions {
  /** Starts each message, as in "Your question". */
  label: string;
  maxLength: number;
  isMultiline?: boolean;
  refusesAbuse?: boolean;
}

/** Text that a user typed. It is optional until the caller adds `.required(message)`. */
export function createTextField(options: TextFieldOptions) {
  const { label, maxLength, isMultiline = false, refusesAbuse = false } = options;
  const isWithinLimit = (text: string) => countCharacters(text) <= maxLength;
  return string()
    .meta({ jsonSchema: { maxLength } })
    .transform((value: unknown) =>
      typeof value === 'string' ? normalizeText(value, isMultiline) : value,
    )
    .test('text', (text, { createError }) => {
      if (!text) return true;
      if (unsupportedCharacter.test(text)) {
        return createError({ message: `${label} has a character that can't be saved.` });
      }
      if (!isWithinLimit(text)) {
        return createError({ message: `${label} can be up to ${maxLength} characters.` });
      }
      if (refusesAbuse && containsAbuse(text)) {
        return createError({ message: `${label} has words that aren't allowed here.` });
      }
      return true;
    });
}

/** The `position` of the last item of the previous page. Absent for the first page. */
export const cursorField = string().matches(/^\d{1,15}$/, 'cursor is not valid.');

export interface Page<Item> {
  items: Item[];
  cursor: string | null;
}

export function createListSchema<Item extends Schema>(item: Item) {
  return object({ items: array<object, Item['__outputType']>(item).required() });
}

export function createPageSchema<Item extends Schema>(item: Item) {
  return createListSchema(item).shape({ cursor: stringField.nullable() });
}
