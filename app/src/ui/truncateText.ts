/** Limits `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxLength) return text;
  const prefix = codePoints.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
