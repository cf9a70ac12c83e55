import Papa from 'papaparse';

import { createNameKey } from '@/core/common/name-key';
import { yieldToEventLoop } from '@/core/common/progress';
import { type AppError, createFailure, createSuccess, type Result } from '@/core/common/result';

import { MAX_IMPORT_ROW_COUNT } from '../limits';
import { decodeFile } from './decode-file';

export interface TableRow {
  /** The number that a spreadsheet shows: 1-based, counting empty rows, and one for a multi-line cell. */
  rowNumber: number;
  /** Trimmed. A row may have fewer or more cells than the header. */
  cells: string[];
}

export interface Table {
  /** The non-empty rows above the header. */
  preamble: TableRow[];
  header: TableRow;
  /** The rows below the header, without empty rows and repetitions of the header. */
  rows: TableRow[];
}

/** Rates `cells` as the header. The first row with the highest score above 0 is chosen. */
export type HeaderScorer = (cells: string[]) => number;

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 100;
const HEADER_SEARCH_LENGTH = 50_000;
const CHUNK_ROW_COUNT = 500;
const CONTENT_PATTERN = /[^\s,;"]/;
/** An empty cell, a typed rule such as `-----`, or a code fence. */
const RULED_CELL_PATTERN = /^([-=_*]*|```\w*)$/;

/** The form in which column names are compared: `To Account`, `to_account` and `toAccount` are equal. */
export function createHeaderKey(text: string): string {
  return createNameKey(text).replace(/[\s_\-.:*/()]/g, '');
}

/** Papa Parse reads `a, "b, c"` as three cells unless the space before the opening quote is removed. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} `)) return text;
  const quotedCellPattern = new RegExp(
    `(^|${delimiter}) *("[^"]*(?:""[^"]*)*")(?= *(?:${delimiter}|$))`,
    'gm',
  );
  return text.replace(quotedCellPattern, '$1$2');
}

function parseRows(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  // Papa Parse's own detection is quadratic on Hermes, and its fast mode splits all of `text` on every call.
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount, fastMode: false });
}

function trimCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim());
}

/** Tries each delimiter, because title rows and a bank's preamble do not show which one the table uses. */
function findHeader(text: string, scoreHeader: HeaderScorer): { delimiter: string; header: TableRow } | null {
  const prefix = text.slice(0, HEADER_SEARCH_LENGTH);
  let bestScore = 0;
  let bestMatch = null;
  for (const delimiter of DELIMITERS) {
    const { data } = parseRows(
      removeSpacesBeforeQuotes(prefix, delimiter),
      delimiter,
      HEADER_SEARCH_ROW_COUNT,
    );
    for (const [index, cells] of data.map(trimCells).entries()) {
      const score = scoreHeader(cells);
      if (score <= bestScore) continue;
      bestScore = score;
      bestMatch = { delimiter, header: { rowNumber: index + 1, cells } };
    }
  }
  return bestMatch;
}

function addRow(table: Table, row: TableRow): void {
  if (row.cells.every((cell) => RULED_CELL_PATTERN.test(cell))) return;
  if (row.rowNumber < table.header.rowNumber) table.preamble.push(row);
  else if (table.header.cells.some((name, index) => name !== (row.cells[index] ?? ''))) table.rows.push(row);
}

/** Reads a delimited text file. It fails as a whole, with one error, when any row could be misread. */
export async function readTable(bytes: Uint8Array, scoreHeader: HeaderScorer): Promise<Result<Table>> {
  const decoded = decodeFile(bytes);
  if (!decoded.ok) return decoded;
  if (!CONTENT_PATTERN.test(decoded.value)) return createFailure({ code: 'fileEmpty' });
  const match = findHeader(decoded.value, scoreHeader);
  if (!match) return createFailure({ code: 'headerNotFound' });

  const table: Table = { preamble: [], header: match.header, rows: [] };
  let remainingText = removeSpacesBeforeQuotes(decoded.value, match.delimiter);
  let firstRowNumber = 1;
  while (CONTENT_PATTERN.test(remainingText)) {
    await yieldToEventLoop();
    const { data, errors, meta } = parseRows(remainingText, match.delimiter, CHUNK_ROW_COUNT);
    if (errors[0]) {
      const rowNumber = firstRowNumber + (errors[0].row ?? 0);
      return createFailure({ code: 'unclosedQuote', params: { rowNumber } });
    }
    for (const [index, cells] of data.entries()) {
      addRow(table, { rowNumber: firstRowNumber + index, cells: trimCells(cells) });
    }
    if (table.rows.length > MAX_IMPORT_ROW_COUNT) {
      return createFailure({ code: 'tooManyRows', params: { maxRowCount: MAX_IMPORT_ROW_COUNT } });
    }
    remainingText = remainingText.slice(meta.cursor);
    firstRowNumber += data.length;
  }
  return table.rows.length > 0 ? createSuccess(table) : createFailure({ code: 'fileHasNoRows' });
}

/**
 * Returns a check for rows whose cells have shifted because of an unquoted delimiter, as in `1,200`. Empty
 * cells beyond the header are accepted only when every row has them.
 */
export function createRowWidthCheck({ header, rows }: Table): (row: TableRow) => AppError[] {
  const headerWidth = header.cells.length;
  const narrowestWidth = rows.reduce((width, { cells }) => Math.min(width, cells.length), Infinity);
  return ({ cells }) => {
    const hasExtraValue = cells.slice(headerWidth).some((cell) => cell !== '');
    const isTooWide = hasExtraValue || cells.length > Math.max(headerWidth, narrowestWidth);
    return isTooWide ? [{ code: 'tooManyCells' }] : [];
  };
}
