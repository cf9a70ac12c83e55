import type { CalendarDate } from '@/core/common/calendar-date';
import type { Currency } from '@/core/common/currency';
import { MAX_AMOUNT, type Money } from '@/core/common/money';
import { processInChunks } from '@/core/common/progress';
import { type AppError, InvalidInputError, rejectInput, unwrapResult } from '@/core/common/result';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/core/common/validation';
import type { AccountKind } from '@/db/tables/masters';

import { parseDateCell } from '../table/date-cell';
import type { CellSample, FileFormat, FormatSamples } from '../table/file-format';
import { parseAmountCell } from '../table/number-cell';
import type { TableRow } from '../table/read-table';
import { type Direction, parseDirection, splitDirectionMarker } from './direction';
import { AMOUNT_FIELDS, type MovementRow } from './movement-rows';

/** One withdrawal or deposit of a statement. */
export interface Movement {
  rowNumber: number;
  date: CalendarDate;
  /** Negative for a withdrawal. */
  netAmount: Money;
  narration: string;
  reference: string | null;
  balance: Money | null;
}

export interface ReadOptions extends FileFormat {
  currency: Currency;
  latestDate: CalendarDate;
  checkRowWidth: (row: TableRow) => AppError[];
}

/** The signs that hold for every row of one file. */
interface SignConventions {
  /** Some banks print every withdrawal as negative. In other files, a negative withdrawal is a reversal. */
  areDebitsNegative: boolean;
  /** The direction of an amount without a Dr/Cr marker; null when both markers occur, so that each row needs one. */
  unmarkedDirection: Direction | null;
}

const CHUNK_SIZE = 250;
const NEGATIVE_PATTERN = /[-−–(].*\d/;

/** Rejects the whole statement. A statement that lacks one movement cannot be reconciled. */
export function rejectRow(rowNumber: number, error: AppError): never {
  rejectInput({ ...error, params: { ...error.params, rowNumber } });
}

/** Numbers that differ only in their non-zero digits say the same about the decimal mark, so one is sampled. */
export function listFormatSamples(rows: MovementRow[]): FormatSamples {
  const amountsByShape = new Map<string, CellSample>();
  for (const row of rows) {
    for (const field of [...AMOUNT_FIELDS, 'balance' as const]) {
      const shape = row[field].replace(/[1-9]/g, '1');
      if (shape === '' || amountsByShape.has(shape)) continue;
      amountsByShape.set(shape, {
        rowNumber: row.rowNumber,
        text: splitDirectionMarker(row[field]).numberText,
      });
    }
  }
  return {
    dates: rows.map(({ rowNumber, date }) => ({ rowNumber, text: date })),
    amounts: [...amountsByShape.values()],
  };
}

function getMarker({ amount, direction }: MovementRow): string {
  return direction || splitDirectionMarker(amount).marker;
}

function isNegative(text: string): boolean {
  return NEGATIVE_PATTERN.test(splitDirectionMarker(text).numberText);
}

/**
 * True when a single amount column has no Dr/Cr marker and its signs cannot be trusted: there are none, so that
 * every row would read as a deposit, or most rows of a card would, because its issuer prints spending as positive.
 */
export function lacksDirections(rows: MovementRow[], accountKind: AccountKind): boolean {
  if (rows.some((row) => row.debit + row.credit + getMarker(row) !== '')) return false;
  const negativeCount = rows.filter(({ amount }) => isNegative(amount)).length;
  if (accountKind === 'card') return negativeCount < rows.length / 2;
  return negativeCount === 0 && !rows.some(({ amount }) => amount.startsWith('+'));
}

function findSignConventions(rows: MovementRow[]): SignConventions {
  const directions = new Set(rows.map((row) => parseDirection(getMarker(row))));
  const debits = rows.map(({ debit }) => debit).filter((text) => /[1-9]/.test(text));
  const areDebitsNegative = debits.every(isNegative);
  const hasSigns = rows.some(({ amount }) => isNegative(amount));
  if (hasSigns || !directions.has(1)) return { areDebitsNegative, unmarkedDirection: 1 };
  // A card statement marks its credits only.
  return { areDebitsNegative, unmarkedDirection: directions.has(-1) ? null : -1 };
}

/** Returns the number in `text`, without its marker. An empty cell is 0. */
function readNumber(text: string, { decimalMark, currency }: ReadOptions): Money {
  if (text === '') return 0;
  const amount = unwrapResult(parseAmountCell(splitDirectionMarker(text).numberText, decimalMark, currency));
  if (Math.abs(amount) > MAX_AMOUNT) rejectInput({ code: 'amountTooLarge', params: { amount: MAX_AMOUNT } });
  return amount;
}

function readSingleAmount(row: MovementRow, conventions: SignConventions, options: ReadOptions): Money {
  const amount = readNumber(row.amount, options);
  const marker = getMarker(row);
  const direction = marker === '' ? conventions.unmarkedDirection : parseDirection(marker);
  if (amount === 0 || (amount < 0 && (marker === '' || direction === -1))) return amount;
  if (direction === null || amount < 0) {
    rejectInput({ code: 'directionUnreadable', params: { value: `${row.amount} ${row.direction}`.trim() } });
  }
  return direction * amount;
}

function readNetAmount(row: MovementRow, conventions: SignConventions, options: ReadOptions): Money {
  if (row.amount !== '') return readSingleAmount(row, conventions, options);
  if (row.debit + row.credit + row.balance === '') rejectInput({ code: 'statementRowHasNoAmount' });
  const debit = readNumber(row.debit, options);
  const credit = readNumber(row.credit, options);
  if (debit !== 0 && credit !== 0) rejectInput({ code: 'statementRowHasTwoAmounts' });
  return conventions.areDebitsNegative ? credit + debit : credit - debit;
}

function readBalance({ balance, balanceDirection }: MovementRow, options: ReadOptions): Money | null {
  if (balance === '') return null;
  const amount = readNumber(balance, options);
  const isOverdrawn = parseDirection(splitDirectionMarker(balance).marker || balanceDirection) === -1;
  return isOverdrawn && amount > 0 ? -amount : amount;
}

/** Banks pad a reference with zeros, and print only zeros where there is none. */
function readReference(text: string): string | null {
  return text.replace(/^['_]/, '').replace(/^0+$/, '').slice(0, MAX_NAME_LENGTH) || null;
}

function readMovement(row: MovementRow, conventions: SignConventions, options: ReadOptions): Movement {
  const [widthError] = options.checkRowWidth(row);
  if (widthError) rejectInput(widthError);
  if (row.date === '') rejectInput({ code: 'statementRowHasNoDate' });
  const date = unwrapResult(parseDateCell(row.date, options.dateOrder));
  if (date > options.latestDate) rejectInput({ code: 'dateInFuture' });
  return {
    rowNumber: row.rowNumber,
    date,
    netAmount: readNetAmount(row, conventions, options),
    narration: row.narration
      .replace(/\s+/g, ' ')
      .replace(/[- ]+$/, '')
      .slice(0, MAX_NOTE_LENGTH),
    reference: readReference(row.reference),
    balance: readBalance(row, options),
  };
}

/** Returns a movement for each of `rows`, or rejects the input with the number of the first unreadable row. */
export async function readMovements(rows: MovementRow[], options: ReadOptions): Promise<Movement[]> {
  const conventions = findSignConventions(rows);
  const movements: Movement[] = [];
  await processInChunks(rows, CHUNK_SIZE, (chunk) => {
    for (const row of chunk) {
      try {
        movements.push(readMovement(row, conventions, options));
      } catch (error) {
        if (error instanceof InvalidInputError && error.errors[0]) rejectRow(row.rowNumber, error.errors[0]);
        throw error;
      }
    }
  });
  return movements;
}
