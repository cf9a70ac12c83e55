import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { requireMaster } from '@/core/masters/master-records';
import { isAdvanceCategory } from '@/core/masters/system-categories';
import type { Transaction, TransactionFields, TransactionSource } from '@/db/tables/ledger';

import { findDuplicates } from './find-duplicates';
import type { TransactionInput } from './transaction-schema';
import { listTransactionViews, type TransactionView } from './transaction-views';
import { validateTransaction } from './validate-transaction';
import {
  buildTransaction,
  editTransaction,
  findDuplicatesOfEdit,
  insertFlaggedTransactions,
  markTransactionActive,
  markTransactionsVoid,
  requireTransaction,
} from './write-transactions';

export interface SaveTransactionInput extends TransactionInput {
  /** Saves a duplicate as suspected instead of returning its matches. */
  allowsDuplicate?: boolean;
}

/** With the status `duplicate`, nothing was written. */
export type SaveOutcome =
  { status: 'saved'; id: string } | { status: 'duplicate'; matches: TransactionView[] };

export function isOwnedByLabour({ source }: { source: TransactionSource }): boolean {
  return source === 'payroll' || source === 'advance' || source === 'repayment';
}

async function requireLedgerTransaction(context: WriteContext, id: string): Promise<Transaction> {
  const record = await requireTransaction(context, id);
  return isOwnedByLabour(record) ? rejectInput({ code: 'ownedByLabour' }) : record;
}

async function rejectAdvanceCategory(
  context: WriteContext,
  { categoryId }: TransactionFields,
): Promise<void> {
  if (categoryId && isAdvanceCategory(await requireMaster(context, 'categories', categoryId))) {
    rejectInput({ code: 'labourCategory', field: 'categoryId' });
  }
}

export async function createDuplicateOutcome(
  context: WriteContext,
  matches: Transaction[],
): Promise<SaveOutcome> {
  return {
    status: 'duplicate',
    matches: await listTransactionViews(
      context,
      matches.map(({ sequence }) => sequence),
    ),
  };
}

/** Replaces the fields of `before`, unless the edit creates a duplicate and `allowsDuplicate` is false. */
export async function writeCheckedEdit(
  context: WriteContext,
  before: Transaction,
  fields: TransactionFields,
  allowsDuplicate = false,
): Promise<SaveOutcome> {
  const matches = allowsDuplicate ? null : await findDuplicatesOfEdit(context, before, fields);
  if (matches?.length) return createDuplicateOutcome(context, matches);
  await editTransaction(context, before, fields);
  return { status: 'saved', id: before.id };
}

export function createTransaction(
  context: CoreContext,
  input: SaveTransactionInput,
): Promise<Result<SaveOutcome>> {
  return runWrite(context, async (writeContext) => {
    const fields = await validateTransaction(writeContext, input);
    await rejectAdvanceCategory(writeContext, fields);
    const record = buildTransaction(writeContext, fields);
    const matches = (await findDuplicates(writeContext, [record])).flat();
    if (matches.length > 0 && !input.allowsDuplicate) return createDuplicateOutcome(writeContext, matches);

    await insertFlaggedTransactions(writeContext, [
      { ...record, duplicateFlag: matches.length > 0 ? 'suspected' : 'none' },
    ]);
    return { status: 'saved', id: record.id };
  });
}

/** Changes only the fields that `input` names. */
export function updateTransaction(
  context: CoreContext,
  input: SaveTransactionInput & { id: string },
): Promise<Result<SaveOutcome>> {
  return runWrite(context, async (writeContext) => {
    const before = await requireLedgerTransaction(writeContext, input.id);
    if (before.status === 'void') rejectInput({ code: 'transactionVoid' });
    const fields = await validateTransaction(writeContext, { ...before, ...input }, before);
    if (fields.categoryId !== before.categoryId) await rejectAdvanceCategory(writeContext, fields);
    return writeCheckedEdit(writeContext, before, fields, input.allowsDuplicate);
  });
}

export function voidTransaction(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await markTransactionsVoid(writeContext, [await requireLedgerTransaction(writeContext, id)]);
  });
}

export function restoreTransaction(context: CoreContext, id: string): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await markTransactionActive(writeContext, await requireLedgerTransaction(writeContext, id));
  });
}
