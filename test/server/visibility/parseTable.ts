/** One object per row of a `|`-separated table, keyed by the header row. */
export function parseTable(text) {
  const [columnNames, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));
  return rows.map((cells) =>
    Object.fromEntries(columnNames.map((columnName, index) => [columnName, cells[index]])),
  );
}
