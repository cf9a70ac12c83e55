import { createNameKey } from '@/core/common/name-key';

import { createHeaderKey, type Table } from '../table/read-table';
import { parseDirection } from './direction';

export const STATEMENT_FIELDS = [
  'date',
  'narration',
  'reference',
  'debit',
  'credit',
  'amount',
  'direction',
  'balance',
] as const;
export type StatementField = (typeof STATEMENT_FIELDS)[number];

/** The column index of each field that the file has. */
export type StatementColumns = Partial<Record<StatementField, number>>;

const DEBIT = String.raw`(\bdebit|\bwithdr|\bdr(amt|amount)?\b|\b(paid|money|cash|amount) out\b|\boutflow|^payments?\b(?! (type|mode|method|id|detail|ref))|निकासी|नामे|आहरण|डेबिट)`;
const CREDIT = String.raw`(\bcredit|\bdeposit(?!or)|\bcr(amt|amount)?\b|\b(paid|money|cash|amount) in\b(?! (inr|rs|rupees))|\binflow|^receipts?\b(?! (no|number))|जमा|क्रेडिट)`;
const DATE = String.raw`(date\b|\bdate|\bdat?\b|\bdt\b|तारीख|दिनांक|तिथि)`;

/**
 * The first rule that a header's words match names its field. Among the columns of one field, the lowest
 * `rank` wins, and then the first column.
 */
const HEADER_RULES: { field: StatementField; pattern: RegExp; rank?: number }[] = [
  {
    field: 'date',
    pattern: new RegExp(String.raw`(\bval|\bcheque|\bchq|\binstrument|\bdue|मूल्य).*${DATE}`),
    rank: 1,
  },
  { field: 'date', pattern: new RegExp(DATE) },
  { field: 'balance', pattern: /\b(opening|previous) bal/, rank: 1 },
  { field: 'balance', pattern: /balance|\bbal\b|\brunning total|शेष|बैलेंस/ },
  {
    field: 'direction',
    pattern:
      /^((debit|dr|d) ?(or )?(credit|cr|c)|(credit|cr|c) ?(or )?(debit|dr|d))( (indicator|ind|flag|type))?$/,
  },
  { field: 'amount', pattern: new RegExp(`${DEBIT}.*${CREDIT}|${CREDIT}.*${DEBIT}`) },
  { field: 'narration', pattern: /narrat|descri|particular|विवरण|ब्यौरा/ },
  { field: 'narration', pattern: /detail|remark|\bmemo\b|\bnotes?\b|\bpayee|\bmerchant|टिप्पणी/, rank: 1 },
  { field: 'reference', pattern: /\bchq|\bcheque|\bcheck\b|\binstrument|चेक/ },
  { field: 'reference', pattern: /\bref|\butr\b|\b(txn|tran|transaction) (id|no|number)\b|संदर्भ/, rank: 1 },
  { field: 'debit', pattern: new RegExp(DEBIT) },
  { field: 'credit', pattern: new RegExp(CREDIT) },
  { field: 'amount', pattern: /\b(foreign|original|intl|fee|tax)\b.*(amount|\bamt\b)/, rank: 1 },
  { field: 'amount', pattern: /amount|\bamt\b|राशि|रकम/ },
  { field: 'direction', pattern: /\b(type|direction|indicator|sign)\b|प्रकार/, rank: 1 },
];

const MIN_UNKNOWN_HEADER_WIDTH = 3;
const COMPLETE_HEADER_SCORE = 100;
const SAVED_HEADER_SCORE = 1000;

/** `Chq/RefNo.` becomes `chq ref no`. */
function splitHeaderWords(header: string): string {
  return createNameKey(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z\d\u0900-\u097F]+/g, ' ')
    .trim();
}

/** Returns the indexes of the columns whose header names `field`, the best first. */
function listFieldIndexes(headers: string[]): Map<StatementField, number[]> {
  const matches = headers.flatMap((header, index) => {
    const headerWords = splitHeaderWords(header);
    const rule = headerWords && HEADER_RULES.find(({ pattern }) => pattern.test(headerWords));
    return rule ? { field: rule.field, rank: rule.rank ?? 0, index } : [];
  });
  matches.sort((first, second) => first.rank - second.rank || first.index - second.index);
  return new Map(
    STATEMENT_FIELDS.map((field) => [
      field,
      matches.filter((match) => match.field === field).map(({ index }) => index),
    ]),
  );
}

export function hasRequiredColumns({ date, debit, credit, amount }: StatementColumns): boolean {
  return date !== undefined && (amount !== undefined || (debit !== undefined && credit !== undefined));
}

export function createHeaderSignature(headers: string[]): string {
  return JSON.stringify(headers.map(createHeaderKey));
}

/** Prefers the remembered header, then one with a date and an amount, then the widest row without digits. */
export function scoreStatementHeader(cells: string[], savedSignature?: string): number {
  const filledCells = cells.filter((cell) => cell !== '');
  if (filledCells.length < 2) return 0;
  if (savedSignature && createHeaderSignature(cells) === savedSignature) return SAVED_HEADER_SCORE;
  const fields = [...listFieldIndexes(cells)].filter(([, indexes]) => indexes.length > 0);
  const columns = Object.fromEntries(fields.map(([field, indexes]) => [field, indexes[0]]));
  if (hasRequiredColumns(columns)) return COMPLETE_HEADER_SCORE + fields.length;
  const isPlausible =
    filledCells.length >= MIN_UNKNOWN_HEADER_WIDTH && !filledCells.some((cell) => /\d/.test(cell));
  return isPlausible ? Math.min(filledCells.length + fields.length, COMPLETE_HEADER_SCORE) : 0;
}

/** True when the column holds Dr/Cr markers. Under a header such as `Type`, another bank writes `NEFT`. */
function isDirectionColumn({ rows }: Table, index: number): boolean {
  return rows.some(({ cells }) => parseDirection(cells[index] ?? '') !== null);
}

/** Returns the columns that the header names. Separate debit and credit columns win over one amount column. */
export function recogniseColumns(table: Table): StatementColumns {
  const indexes = listFieldIndexes(table.header.cells);
  const findIndex = (field: StatementField): number | undefined => indexes.get(field)?.[0];
  const debit = findIndex('debit');
  const credit = findIndex('credit');
  const amount = findIndex('amount');
  const balance = findIndex('balance');
  const sharedColumns = {
    date: findIndex('date'),
    narration: findIndex('narration'),
    reference: findIndex('reference'),
    balance,
  };
  const hasSeparateColumns = debit !== undefined && credit !== undefined;
  if (hasSeparateColumns || amount === undefined) return { ...sharedColumns, debit, credit };

  // With two marker columns, the one that follows the balance is the balance's own.
  const markerIndexes = (indexes.get('direction') ?? []).filter((index) => isDirectionColumn(table, index));
  const direction = markerIndexes.find((index) => index - 1 !== balance) ?? markerIndexes[0];
  return { ...sharedColumns, amount, direction };
}

/** Returns the index of a Dr/Cr column that follows the balance and is not the amount's own. */
export function findBalanceDirectionIndex(table: Table, columns: StatementColumns): number | undefined {
  if (columns.balance === undefined || columns.balance + 1 === columns.direction) return undefined;
  const index = columns.balance + 1;
  const [directionIndex] = listFieldIndexes([table.header.cells[index] ?? '']).get('direction') ?? [];
  const isMarkerHeader = directionIndex !== undefined || !table.header.cells[index];
  return isMarkerHeader && isDirectionColumn(table, index) ? index : undefined;
}
