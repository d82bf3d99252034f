/** Converts the full-width, Arabic, Persian, Indic and Southeast Asian digits of a keypad to ASCII. */
export function normalizeDigits(text: string): string {
  return text.normalize('NFKC').replace(/(?=\p{Nd})[\u0660-\u17E9]/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    // Zero's code point ends in hexadecimal 6 from Devanagari to Sinhala, and in 0 elsewhere.
    const zeroOffset = codePoint >= 0x0966 && codePoint < 0x0e00 ? 6 : 0;
    return String((codePoint % 16) - zeroOffset);
  });
}
