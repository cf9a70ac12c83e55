import type { Currency } from '@/core/common/currency';
import { createNameKey } from '@/core/common/name-key';
import { processInChunks } from '@/core/common/progress';

import { parseDateCell } from '../table/date-cell';
import { DECIMAL_MARKS, normaliseNumber, removeCurrency } from '../table/number-cell';
import type { Table, TableRow } from '../table/read-table';
import { splitDirectionMarker } from './direction';
import {
  findBalanceDirectionIndex,
  STATEMENT_FIELDS,
  type StatementColumns,
  type StatementField,
} from './statement-columns';

/** A row of the table with the text of each field. A field that the file lacks is empty. */
export interface MovementRow extends TableRow, Record<StatementField | 'balanceDirection', string> {}

export const AMOUNT_FIELDS = ['debit', 'credit', 'amount'] as const;

const CHUNK_SIZE = 500;

/** What banks print in a cell that has no value. */
const PLACEHOLDER_PATTERN = /^([-–—*=_.]+|n\/?a|nil|null)$/i;
const BALANCE_LABEL = String.raw`(opening|closing) bal(ance)?|(bal(ance)? )?([bc]/f|(brought|carried) (forward|fwd))|(प्रारंभिक|अंतिम) शेष`;
/** The label may be followed by a date or a figure, but not by other words. */
const BALANCE_LABEL_PATTERN = new RegExp(
  String.raw`^(${BALANCE_LABEL}|balance(?= (as )?on))( (as )?(on|of|at) .*|[^a-z]*)$`,
);
const TOTAL_LABEL_PATTERN = /^((grand|page|sub|transactions?) ?)?(totals?|sum|कुल( योग)?|योग)[ :]*$/;

function mapRow(row: TableRow, columns: StatementColumns, balanceDirectionIndex = -1): MovementRow {
  const movementRow = { ...row, balanceDirection: row.cells[balanceDirectionIndex] ?? '' } as MovementRow;
  for (const field of STATEMENT_FIELDS) {
    const text = row.cells[columns[field] ?? -1] ?? '';
    movementRow[field] = PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }
  return movementRow;
}

/** True also for a date that does not exist or has the other order, so that its row is reported, not skipped. */
function hasDate({ date }: MovementRow): boolean {
  const result = parseDateCell(date, 'dayFirst');
  return (
    result.ok || result.errors.some(({ code }) => code === 'dateOrderDiffers' || code === 'dateDoesNotExist')
  );
}

function hasAmount(row: MovementRow, currency: Currency): boolean {
  return AMOUNT_FIELDS.some((field) => {
    const numberText = removeCurrency(splitDirectionMarker(row[field]).numberText, currency);
    return DECIMAL_MARKS.some((mark) => normaliseNumber(numberText, mark) !== null);
  });
}

/** True for an opening balance, a closing balance or a total. A dated payment to a shop named Total is not one. */
function isSummaryRow(row: MovementRow, isDated: boolean): boolean {
  if (isDated && row.narration !== '') return BALANCE_LABEL_PATTERN.test(createNameKey(row.narration));
  const labels = row.cells.map(createNameKey);
  return labels.some(
    (label) => BALANCE_LABEL_PATTERN.test(label) || (!isDated && TOTAL_LABEL_PATTERN.test(label)),
  );
}

/** True when `row` holds only the rest of the narration of the row above it. */
function isContinuationRow(row: MovementRow): boolean {
  return row.narration !== '' && row.cells.filter((cell) => cell !== '').length === 1;
}

/**
 * Returns the rows that must each be a movement, in file order: all but the footer, summaries and page
 * headings. A row with a date or an amount is kept even if it is unreadable, so that none is dropped silently.
 */
export async function listMovementRows(
  table: Table,
  columns: StatementColumns,
  currency: Currency,
): Promise<MovementRow[]> {
  const balanceDirectionIndex = findBalanceDirectionIndex(table, columns);
  const rows: { row: MovementRow; isDated: boolean; hasNumber: boolean; isSummary: boolean }[] = [];
  await processInChunks(table.rows, CHUNK_SIZE, (chunk) => {
    for (const tableRow of chunk) {
      const row = mapRow(tableRow, columns, balanceDirectionIndex);
      const isDated = hasDate(row);
      rows.push({ row, isDated, hasNumber: hasAmount(row, currency), isSummary: isSummaryRow(row, isDated) });
    }
  });
  const lastCompleteIndex = rows.map(({ isDated, hasNumber }) => isDated && hasNumber).lastIndexOf(true);

  const movementRows: MovementRow[] = [];
  for (const [index, { row, isDated, hasNumber, isSummary }] of rows.entries()) {
    const previousRow = movementRows.at(-1);
    const isAfterLastComplete = index > lastCompleteIndex;
    // An unlabelled total below the table has amounts but neither a date nor a narration.
    const isUndatedMovement = hasNumber && (!isAfterLastComplete || row.date !== '' || row.narration !== '');
    if (!isSummary && (isDated || isUndatedMovement)) {
      movementRows.push(row);
    } else if (!isSummary && previousRow && isContinuationRow(row)) {
      previousRow.narration += ` ${row.narration}`;
    } else if (isAfterLastComplete && previousRow) {
      break;
    }
  }
  return movementRows;
}
