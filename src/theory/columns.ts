/** A spreadsheet takes a cell that starts with one of these for a formula. */
const FORMULA_SIGN = /^[=+\-@]/;

function cellText(cell: string | number): string {
  if (typeof cell === 'number') return String(cell);
  const text = cell.replace(/\s+/g, ' ').trim();
  if (FORMULA_SIGN.test(text)) return `'${text}`;
  // An opening quote would be dropped, or would run on into the next cells.
  return text.startsWith('"') ? `"${text.replace(/"/g, '""')}"` : text;
}

/** Rows that paste into a spreadsheet as columns. Give a negative figure as a number. */
export function columnsText(rows: (string | number)[][]): string {
  return rows.map((row) => row.map(cellText).join('\t')).join('\n');
}
