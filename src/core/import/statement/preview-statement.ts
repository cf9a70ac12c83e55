import { getLatestEntryDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import type { Money } from '@/core/common/money';
import { yieldToEventLoop } from '@/core/common/progress';
import {
  type AppError,
  createSuccess,
  InvalidInputError,
  rejectInput,
  type Result,
} from '@/core/common/result';
import { listTransactionViews, type TransactionView } from '@/core/ledger/transaction-views';
import { requireMaster } from '@/core/masters/master-records';
import { getBaseCurrency } from '@/core/settings/organisation';
import type { Account } from '@/db/tables/masters';

import { decideFileFormat, type FileFormat, type FormatQuestion } from '../table/file-format';
import { createRowWidthCheck, readTable, type Table } from '../table/read-table';
import { AMOUNT_FIELDS, listMovementRows, type MovementRow } from './movement-rows';
import { getMovementRange, type PlannedMovement, planStatement } from './plan-statement';
import {
  lacksDirections,
  listFormatSamples,
  type Movement,
  readMovements,
  rejectRow,
} from './read-movements';
import { checkRunningBalance } from './running-balance';
import {
  createHeaderSignature,
  hasRequiredColumns,
  recogniseColumns,
  scoreStatementHeader,
  type StatementColumns,
} from './statement-columns';
import { type Classification, loadClassificationSuggester } from './suggest-classifications';

export interface StatementFile {
  accountId: string;
  table: Table;
  columns: StatementColumns;
}

export interface StatementRow extends PlannedMovement {
  match: TransactionView | null;
  /** Applies if the row becomes a new transaction. */
  classification: Classification;
}

export interface ReadyStatement {
  /** Oldest first. */
  rows: StatementRow[];
  range: DateRange;
  closingBalance: Money | null;
}

export type StatementPreview =
  | ({ status: 'ready' } & ReadyStatement)
  | { status: 'columnsMissing' }
  | { status: 'question'; question: FormatQuestion }
  /** `error.params.rowNumber` is set when one row is the cause. */
  | { status: 'unreadable'; error: AppError };

/** Reads the table in `bytes`, with the columns remembered for the account or else recognised from the header. */
export async function readStatementFile(
  context: CoreContext,
  accountId: string,
  bytes: Uint8Array,
): Promise<Result<StatementFile>> {
  const mapping = await context.database
    .selectFrom('statementMappings')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  const result = await readTable(bytes, (cells) => scoreStatementHeader(cells, mapping?.headerSignature));
  if (!result.ok) return result;
  const table = result.value;
  const columns =
    mapping?.headerSignature === createHeaderSignature(table.header.cells)
      ? (JSON.parse(mapping.columnIndexes) as StatementColumns)
      : recogniseColumns(table);
  return createSuccess({ accountId, table, columns });
}

async function createStatementRows(
  context: CoreContext,
  account: Account,
  movements: Movement[],
): Promise<StatementRow[]> {
  const plan = await planStatement(context, account, movements);
  const suggestClassification = await loadClassificationSuggester(context, account.id, plan);
  const matches = await listTransactionViews(
    context,
    plan.flatMap(({ matchedSequence }) => matchedSequence ?? []),
  );
  const matchesBySequence = new Map<number | null, TransactionView>(
    matches.map((view) => [view.sequence, view]),
  );
  return plan.map((movement) => ({
    ...movement,
    match: matchesBySequence.get(movement.matchedSequence) ?? null,
    classification: suggestClassification(movement),
  }));
}

/** The running balance verifies a row without an amount, except for the oldest, which no balance precedes. */
function requireOldestAmount(rows: MovementRow[], [oldest]: Movement[]): void {
  const row = rows.find(({ rowNumber }) => rowNumber === oldest?.rowNumber);
  if (row && AMOUNT_FIELDS.every((field) => row[field] === ''))
    rejectRow(row.rowNumber, { code: 'statementRowHasNoAmount' });
}

async function createPreview(
  context: CoreContext,
  { accountId, table, columns }: StatementFile,
  answers: Partial<FileFormat>,
): Promise<StatementPreview> {
  const account = await requireMaster(context, 'accounts', accountId);
  const currency = await getBaseCurrency(context);
  const movementRows = await listMovementRows(table, columns, currency);
  if (movementRows.length === 0) rejectInput({ code: 'statementHasNoMovements' });
  await yieldToEventLoop();
  const samples = listFormatSamples(movementRows);
  await yieldToEventLoop();
  const decision = decideFileFormat(samples, currency, answers);
  if (decision.status === 'question') return decision;

  await yieldToEventLoop();
  const fileMovements = await readMovements(movementRows, {
    ...decision.format,
    currency,
    latestDate: getLatestEntryDate(context.clock),
    checkRowWidth: createRowWidthCheck({ ...table, rows: movementRows }),
  });
  await yieldToEventLoop();
  if (lacksDirections(movementRows, account.kind)) rejectInput({ code: 'directionUnknown' });
  const statement = checkRunningBalance(fileMovements, account.kind);
  requireOldestAmount(movementRows, statement.movements);
  const movements = statement.movements.filter(({ netAmount }) => netAmount !== 0);
  if (movements.length === 0) rejectInput({ code: 'statementHasNoMovements' });
  return {
    status: 'ready',
    rows: await createStatementRows(context, account, movements),
    range: getMovementRange(statement.movements),
    closingBalance: statement.closingBalance,
  };
}

/** Writes nothing. `answers` holds the user's answers to earlier questions about the file's format. */
export async function previewStatement(
  context: CoreContext,
  file: StatementFile,
  answers: Partial<FileFormat> = {},
): Promise<StatementPreview> {
  if (!hasRequiredColumns(file.columns)) return { status: 'columnsMissing' };
  try {
    return await createPreview(context, file, answers);
  } catch (error) {
    if (error instanceof InvalidInputError && error.errors[0])
      return { status: 'unreadable', error: error.errors[0] };
    throw error;
  }
}
