import { sql } from 'kysely';

import { getLatestEntryDate } from '@/core/common/calendar-date';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { processInChunks, type ProgressListener } from '@/core/common/progress';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { checkReferences, type MastersById } from '@/core/ledger/transaction-references';
import { type TransactionInput, validateTransactionFields } from '@/core/ledger/transaction-schema';
import {
  buildTransaction,
  insertFlaggedTransactions,
  type NewTransaction,
} from '@/core/ledger/write-transactions';
import { listMasters, requireMaster } from '@/core/masters/master-records';
import { isAdvanceCategory } from '@/core/masters/system-categories';
import { selectNextNumber } from '@/core/reconciliation/account-entries';
import { findLastReconciliation, writeDraft } from '@/core/reconciliation/drafts';
import { insertRows } from '@/db/insert-rows';
import { selectValues } from '@/db/select-values';
import type { Account } from '@/db/tables/masters';

import { insertImportBatch } from '../import-batches';
import { createNarrationKey } from './narration-key';
import { planStatement } from './plan-statement';
import type { ReadyStatement, StatementFile, StatementRow } from './preview-statement';
import { rejectRow } from './read-movements';
import { createHeaderSignature } from './statement-columns';

export interface CommitStatementInput {
  fileName: string;
  file: StatementFile;
  /** The preview. The user may have changed a `classification`, or the `status` of a matched row to `new`. */
  statement: ReadyStatement;
}

export interface StatementOutcome {
  matchedCount: number;
  newCount: number;
  /** The closing balance has started a reconciliation. */
  hasDraft: boolean;
}

const CHUNK_SIZE = 100;

async function requireCurrentPreview(
  context: WriteContext,
  account: Account,
  rows: StatementRow[],
): Promise<void> {
  const plan = await planStatement(context, account, rows);
  const isCurrent = rows.every(({ status, matchedSequence }, index) => {
    const planned = plan[index];
    const isUndoneMatch = status === 'new' && planned?.status === 'matched';
    return planned?.matchedSequence === matchedSequence && (planned.status === status || isUndoneMatch);
  });
  if (!isCurrent) rejectInput({ code: 'previewOutdated' });
}

/** The advance categories are left out: their entries are made through the labour forms. */
async function loadMasters(context: WriteContext): Promise<MastersById> {
  const masters = [
    ...(await listMasters(context, 'accounts')),
    ...(await listMasters(context, 'people')),
    ...(await listMasters(context, 'categories')).filter((category) => !isAdvanceCategory(category)),
  ];
  return new Map(masters.map((master) => [master.id, master]));
}

function createTransactionInput(
  accountId: string,
  row: StatementRow,
  masters: MastersById,
): TransactionInput {
  const { date, netAmount, narration, reference } = row;
  const { categoryId, personId, transferAccountId } = row.classification;
  const bankFields = { date, amount: Math.abs(netAmount), reference, note: narration };
  if (transferAccountId) {
    const [fromAccountId, toAccountId] =
      netAmount < 0 ? [accountId, transferAccountId] : [transferAccountId, accountId];
    return { ...bankFields, type: 'transfer', accountId: fromAccountId, toAccountId };
  }
  const withdrawalType = masters.get(categoryId ?? '')?.appliesTo === 'investment' ? 'investment' : 'expense';
  return { ...bankFields, type: netAmount > 0 ? 'income' : withdrawalType, accountId, categoryId, personId };
}

/** Adds the transactions of the new ones of `rows`, and stores a line for each of `rows`. */
async function insertLines(
  context: WriteContext,
  { accountId, importBatchId, masters }: { accountId: string; importBatchId: string; masters: MastersById },
  rows: StatementRow[],
): Promise<void> {
  const validationContext = { latestDate: getLatestEntryDate(context.clock) };
  const records = new Map<StatementRow, NewTransaction>();
  for (const row of rows.filter(({ status }) => status === 'new')) {
    const result = validateTransactionFields(
      createTransactionInput(accountId, row, masters),
      validationContext,
    );
    const [error] = result.ok ? checkReferences(result.value, masters) : result.errors;
    if (error) rejectRow(row.rowNumber, error);
    if (result.ok)
      records.set(
        row,
        buildTransaction(context, result.value, { source: 'import', sourceRef: importBatchId }),
      );
  }
  // No duplicate check: matching has compared each row with the ledger, and equal bank rows are distinct payments.
  await insertFlaggedTransactions(context, [...records.values()], 'import');

  const keys = await context.database
    .selectFrom('transactions')
    .select(['id', 'sequence'])
    .where('id', 'in', selectValues([...records.values()].map(({ id }) => id)))
    .execute();
  const sequencesById = new Map<string | undefined, number>(keys.map(({ id, sequence }) => [id, sequence]));
  const lines = rows.map((row) => ({
    accountId,
    importBatchId,
    transactionSequence: (sequencesById.get(records.get(row)?.id) ?? row.matchedSequence) as number,
    date: row.date,
    netAmount: row.netAmount,
    balance: row.balance,
    narrationKey: createNarrationKey(row.narration),
  }));
  await insertRows(context.database, 'statementLines', lines);
}

/** Ticks the transactions of the batch's lines. A tick that already applies stays the user's own. */
async function insertLineClearances(
  context: WriteContext,
  accountId: string,
  importBatchId: string,
): Promise<void> {
  await sql`
    insert into clearances (transactionSequence, accountId, netAmount, clearedDate, importBatchId, reconciliationNumber)
    select transactionSequence, accountId, netAmount, date, importBatchId, ${selectNextNumber(accountId)}
    from statementLines where importBatchId = ${importBatchId}
    on conflict do update set netAmount = excluded.netAmount, clearedDate = excluded.clearedDate,
      importBatchId = excluded.importBatchId, reconciliationNumber = excluded.reconciliationNumber
    where netAmount != excluded.netAmount
  `.execute(context.database);
}

async function writeColumnMapping(
  context: WriteContext,
  { accountId, table, columns }: StatementFile,
): Promise<void> {
  const headerSignature = createHeaderSignature(table.header.cells);
  const mapping = { accountId, headerSignature, columnIndexes: JSON.stringify(columns) };
  await context.database.replaceInto('statementMappings').values(mapping).execute();
}

/** Starts a reconciliation from the closing balance, unless the account is already reconciled beyond it. */
async function startClosingReconciliation(
  context: WriteContext,
  account: Account,
  { range, closingBalance }: ReadyStatement,
  importBatchId: string | null,
): Promise<boolean> {
  const lastDate = (await findLastReconciliation(context, account.id))?.date ?? '';
  const isUnreconciled = importBatchId === null ? range.end > lastDate : range.end >= lastDate;
  if (closingBalance === null || range.end < account.openingDate || !isUnreconciled) return false;
  await writeDraft(context, {
    accountId: account.id,
    date: range.end,
    balance: closingBalance,
    importBatchId,
  });
  return true;
}

/** Ticks the matched transactions, adds and ticks the new ones, and remembers the columns for the account. */
export function commitStatement(
  context: CoreContext,
  { fileName, file, statement }: CommitStatementInput,
  onProgress?: ProgressListener,
): Promise<Result<StatementOutcome>> {
  return runWrite(context, async (writeContext) => {
    const account = await requireMaster(writeContext, 'accounts', file.accountId);
    await requireCurrentPreview(writeContext, account, statement.rows);
    const rows = statement.rows.filter(({ status }) => status === 'matched' || status === 'new');

    let importBatchId: string | null = null;
    if (rows.length > 0) {
      const counts = { rowsTotal: statement.rows.length, rowsImported: rows.length };
      importBatchId = (await insertImportBatch(writeContext, { target: 'statement', fileName, ...counts }))
        .id;
      const batch = { accountId: account.id, importBatchId, masters: await loadMasters(writeContext) };
      await processInChunks(rows, CHUNK_SIZE, (chunk) => insertLines(writeContext, batch, chunk), onProgress);
      await insertLineClearances(writeContext, account.id, importBatchId);
    }
    await writeColumnMapping(writeContext, file);

    const newCount = rows.filter(({ status }) => status === 'new').length;
    const hasDraft = await startClosingReconciliation(writeContext, account, statement, importBatchId);
    return { matchedCount: rows.length - newCount, newCount, hasDraft };
  });
}
