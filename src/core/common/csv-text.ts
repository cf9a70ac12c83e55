import { formatFixedDecimal } from './decimal';

/** A string is text and is escaped. A `number` is for counts; `createDecimalCell` is for amounts. */
export type CsvCell = string | number | null | { decimalText: string };

const BYTE_ORDER_MARK = '\uFEFF';
export const LINE_ENDING = '\r\n';

/** A character class, for a regular expression or a GLOB, of what starts a formula in a spreadsheet. */
export const FORMULA_CHARACTERS = '=+@\t\r-';

/** Leading apostrophes also match, which makes escaping reversible. */
const FORMULA_PATTERN = new RegExp(`^'*[${FORMULA_CHARACTERS}]`);

/** Text that needs quotes under RFC 4180, or of which a reader would drop a character. */
const QUOTED_TEXT_PATTERN = /[",\r\n\uFEFF]|^ | $/;

/** A cell that a spreadsheet reads as a number, even when `value` is negative. */
export function createDecimalCell(value: number, decimals: number): CsvCell {
  return { decimalText: formatFixedDecimal(value, decimals) };
}

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Papa Parse's `unparse` gives the same text, but takes longer than building a report. */
export function formatCsvCell(cell: CsvCell): string {
  if (cell === null) return '';
  if (typeof cell !== 'string') return typeof cell === 'number' ? String(cell) : cell.decimalText;
  const text = escapeFormula(cell);
  return QUOTED_TEXT_PATTERN.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Returns `rows` as terminated lines, to append to the result of `formatCsvFile`. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  return rows.map((row) => row.map(formatCsvCell).join(',') + LINE_ENDING).join('');
}

/** Returns `rows` after a byte-order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvFile(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
