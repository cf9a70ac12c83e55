import Papa from 'papaparse';

import { formatFixedDecimal } from './decimal';

/** A string is text and is escaped. A `number` is for counts; `createDecimalCell` is for amounts. */
export type CsvCell = string | number | null | { decimalText: string };

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';

/** Text that a spreadsheet would evaluate. Leading apostrophes also match, which makes escaping reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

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

function formatCell(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') return escapeFormula(cell);
  return cell === null || typeof cell === 'number' ? cell : cell.decimalText;
}

/** Returns `rows` as terminated lines, to append to the result of `formatCsvFile`. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[]): string {
  if (rows.length === 0) return '';
  const fields = rows.map((row) => row.map(formatCell));
  return Papa.unparse(fields, { newline: LINE_ENDING }) + LINE_ENDING;
}

/** Returns `rows` after a byte-order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvFile(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
