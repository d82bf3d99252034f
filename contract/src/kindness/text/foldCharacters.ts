import { once } from 'es-toolkit';
import { resolveConfusablesTransformer, resolveLeetSpeakTransformer } from 'obscenity';

type Transformer = ReturnType<typeof resolveConfusablesTransformer>;

const getConfusablesTransformer = once(resolveConfusablesTransformer);
const getLeetTransformer = once(resolveLeetSpeakTransformer);

/** Accents, zero-width characters, blank fillers and emoji skin tones. */
const ignoredCharacter = /\p{M}|\p{Cf}|[\u115f\u1160\u2800]|[\u{1f3fb}-\u{1f3ff}]/gu;
const nonAsciiCharacter = /[\u0080-\u{10ffff}]/gu;

/** Characters that obscenity lacks, or maps to a letter that they resemble less. */
const extraConfusables: Record<string, string> = { ꜰ: 'f', '’': "'", '‘': "'", '£': '£', '€': '€' };
const extraLeet: Record<string, string> = { '8': 'b', '9': 'g', '+': 't' };

function transformCharacter(character: string, transformer: Transformer): string {
  const codePoint = transformer.transform(character.codePointAt(0) ?? 0);
  return codePoint === undefined ? '' : String.fromCodePoint(codePoint);
}

/** Lowercases `text`, drops invisible characters and maps look-alike letters to ASCII. */
export function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(ignoredCharacter, '')
    .replace(
      nonAsciiCharacter,
      (character) =>
        extraConfusables[character] ?? transformCharacter(character, getConfusablesTransformer()),
    )
    .toLowerCase();
}

export function decodeLeet(token: string): string {
  return token.replace(
    /[^a-z]/g,
    (character) => extraLeet[character] ?? transformCharacter(character, getLeetTransformer()),
  );
}
