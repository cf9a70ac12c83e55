import { unescapeFormula } from '@/core/common/csv-text';
import { processInChunks } from '@/core/common/progress';
import { type AppError, createFailure, createSuccess, type Result } from '@/core/common/result';
import type { ImportTarget } from '@/db/tables/import';

import { type ImportColumn, listColumnAliases, listReadableColumns, REQUIRED_COLUMNS } from './columns';
import { createHeaderKey, createRowWidthCheck, readTable, type TableRow } from './table/read-table';

export interface FileRow {
  rowNumber: number;
  /** An empty cell is absent. */
  cells: Partial<Record<ImportColumn, string>>;
  /** Errors of the row as a whole, whose cells are then not interpreted. */
  errors: AppError[];
}

export interface ImportFile {
  name: string;
  target: ImportTarget;
  rows: FileRow[];
  /** The header names of the columns that the target does not have. */
  ignoredColumns: string[];
  /** The number of non-empty rows above the header. */
  preambleRowCount: number;
}

/** The column of each header cell, or undefined for an unknown name. */
type HeaderColumns = (ImportColumn | undefined)[];

const CHUNK_SIZE = 500;
const MAX_SCORED_COLUMN_COUNT = 4;
/** The hint in `Amount (Rs.)` or `Date (DD/MM/YYYY)`, as it appears in a header key. */
const HEADER_HINT_PATTERN = /((in)?(₹|rs|inr|rupees)|(dd|mm|yy){3,4})$/;
const BLANK_CELL_PATTERN = /^[-–—]*$/;
/** Excel's plain CSV format replaces `₹` and each Devanagari character with `?`, and the result is valid UTF-8. */
const LOST_WORDS_PATTERN = /\?{2,} \?{2,}/;
const LOST_VALUE_PATTERN = /^\?{2,}$|^\? ?\d/;
const FREE_TEXT_COLUMNS = ['note', 'description', 'reference'];
const TOTAL_LABEL_PATTERN = /^((grand|sub)[ -]?)?totals?:?$|^(कुल|योग|कुल योग)$/i;

function createHeaderMatcher(target: ImportTarget): (cells: string[]) => HeaderColumns {
  const columns = listReadableColumns(target);
  const columnsByName = new Map(columns.map((column) => [createHeaderKey(column), column]));
  const columnsByAlias = new Map(
    columns.flatMap((column) =>
      listColumnAliases(target, column).map((alias) => [createHeaderKey(alias), column]),
    ),
  );
  return (cells) => {
    const keys = cells.map((cell) => createHeaderKey(cell).replace(HEADER_HINT_PATTERN, ''));
    const namedColumns = keys.map((key) => columnsByName.get(key));
    return keys.map((key, index) => {
      const aliasedColumn = columnsByAlias.get(key);
      return namedColumns[index] ?? (namedColumns.includes(aliasedColumn) ? undefined : aliasedColumn);
    });
  };
}

/** The count is capped, so that a later, wider header cannot hide the rows below the first one. */
function scoreHeader(target: ImportTarget, headerColumns: HeaderColumns): number {
  const knownCount = Math.min(headerColumns.filter(Boolean).length, MAX_SCORED_COLUMN_COUNT);
  const hasRequiredColumns = REQUIRED_COLUMNS[target].every((column) => headerColumns.includes(column));
  return 2 * knownCount + Number(hasRequiredColumns);
}

function checkHeader(target: ImportTarget, headerColumns: HeaderColumns, rowNumber: number): AppError | null {
  const missingColumns = REQUIRED_COLUMNS[target].filter((column) => !headerColumns.includes(column));
  if (missingColumns.length > 0) {
    return { code: 'columnsMissing', params: { rowNumber, columns: missingColumns.join(', ') } };
  }
  const column = headerColumns.find(
    (candidate, index) => candidate && headerColumns.indexOf(candidate) < index,
  );
  return column ? { code: 'columnRepeated', params: { rowNumber, column } } : null;
}

function mapCells({ cells }: TableRow, headerColumns: HeaderColumns): FileRow['cells'] {
  const cellsByColumn: FileRow['cells'] = {};
  headerColumns.forEach((column, index) => {
    const text = cells[index];
    if (column && text && !BLANK_CELL_PATTERN.test(text)) cellsByColumn[column] = unescapeFormula(text);
  });
  return cellsByColumn;
}

/** The label of a totals row is in a required column, or is the first cell of a row that lacks one. */
function isTotalRow(target: ImportTarget, row: TableRow, cells: FileRow['cells']): boolean {
  const firstCell = row.cells.find((cell) => cell !== '') ?? '';
  return REQUIRED_COLUMNS[target].some((column) => TOTAL_LABEL_PATTERN.test(cells[column] ?? firstCell));
}

function checkLostText(cells: FileRow['cells']): AppError[] {
  const lostCell = Object.entries(cells).find(
    ([column, text]) =>
      LOST_WORDS_PATTERN.test(text) || (LOST_VALUE_PATTERN.test(text) && !FREE_TEXT_COLUMNS.includes(column)),
  );
  return lostCell ? [{ code: 'textLost', field: lostCell[0], params: { value: lostCell[1] } }] : [];
}

/** Reads `bytes` as a table of `target`. It does not touch the database. */
export async function readImportFile(
  target: ImportTarget,
  name: string,
  bytes: Uint8Array,
): Promise<Result<ImportFile>> {
  const matchHeader = createHeaderMatcher(target);
  const table = await readTable(bytes, (cells) => scoreHeader(target, matchHeader(cells)));
  if (!table.ok) return table;
  const { header, preamble } = table.value;
  const headerColumns = matchHeader(header.cells);
  const headerError = checkHeader(target, headerColumns, header.rowNumber);
  if (headerError) return createFailure(headerError);

  const checkRowWidth = createRowWidthCheck(table.value);
  const rows: FileRow[] = [];
  await processInChunks(table.value.rows, CHUNK_SIZE, (chunk) => {
    for (const row of chunk) {
      const cells = mapCells(row, headerColumns);
      const errors: AppError[] = isTotalRow(target, row, cells)
        ? [{ code: 'totalRow' }]
        : [...checkRowWidth(row), ...checkLostText(cells)];
      rows.push({ rowNumber: row.rowNumber, cells, errors });
    }
  });
  const ignoredColumns = header.cells.filter((cell, index) => cell !== '' && !headerColumns[index]);
  return createSuccess({ name, target, rows, ignoredColumns, preambleRowCount: preamble.length });
}
