import type { WriteContext } from '@/core/common/context';
import { findDuplicates } from '@/core/ledger/find-duplicates';
import {
  createDuplicateOutcome,
  type SaveOutcome,
  writeCheckedEdit,
} from '@/core/ledger/transaction-commands';
import {
  buildTransaction,
  insertTransactions,
  markTransactionActive,
  markTransactionsVoid,
  requireTransaction,
  type TransactionOrigin,
} from '@/core/ledger/write-transactions';
import type { RecordStatus, Transaction, TransactionFields } from '@/db/tables/ledger';

interface OwnedTransactionWrite {
  /** Null for a new transaction. */
  before: Transaction | null;
  fields: TransactionFields;
  origin: TransactionOrigin;
  allowsDuplicate?: boolean;
}

/** Inserts or edits the transaction of a labour record. Call it before the record's own write. */
export async function writeOwnedTransaction(
  context: WriteContext,
  { before, fields, origin, allowsDuplicate }: OwnedTransactionWrite,
): Promise<SaveOutcome> {
  if (before) return writeCheckedEdit(context, before, fields, allowsDuplicate);
  const record = buildTransaction(context, fields, origin);
  const matches = allowsDuplicate ? [] : (await findDuplicates(context, [record])).flat();
  if (matches.length > 0) return createDuplicateOutcome(context, matches);
  await insertTransactions(context, [record]);
  return { status: 'saved', id: record.id };
}

/** Voids or restores the transaction of a labour record. `transactionId` is null for a record that has none. */
export async function setTransactionStatus(
  context: WriteContext,
  transactionId: string | null,
  status: RecordStatus,
): Promise<void> {
  if (transactionId === null) return;
  const transaction = await requireTransaction(context, transactionId);
  if (status === 'void') await markTransactionsVoid(context, [transaction]);
  else await markTransactionActive(context, transaction);
}
