import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import { processInChunks, type ProgressListener } from '@/core/common/progress';
import { rejectInput } from '@/core/common/result';
import { insertRows } from '@/db/insert-rows';
import { selectValues } from '@/db/select-values';
import type { AuditAction } from '@/db/tables/audit';
import type { Transaction, TransactionFields, TransactionSource } from '@/db/tables/ledger';

import { hasComparedChange, isFlaggablePair } from './duplicate-rule';
import { findDuplicates } from './find-duplicates';
import { findFlagMatches, listSuspectedCopies } from './flag-matches';

// These functions are the only writers of `transactions`. They take validated fields, maintain the duplicate
// flags and the audit trail, and accept every source; the commands that call them enforce ownership.

export type NewTransaction = Omit<Transaction, 'sequence'>;

export interface TransactionOrigin {
  source: TransactionSource;
  sourceRef: string | null;
}

export const UPDATE_CHUNK_SIZE = 250;

const MANUAL_ORIGIN: TransactionOrigin = { source: 'manual', sourceRef: null };

function createSearchKeys({
  reference,
  note,
}: TransactionFields): Pick<Transaction, 'referenceKey' | 'noteKey'> {
  return {
    referenceKey: (reference && createNameKey(reference)) || null,
    noteKey: (note && createNameKey(note)) || null,
  };
}

/** Returns an unsaved, unflagged record with a new id. */
export function buildTransaction(
  context: CoreContext,
  fields: TransactionFields,
  { source, sourceRef } = MANUAL_ORIGIN,
): NewTransaction {
  const now = context.clock.now().toISOString();
  const { referenceKey, noteKey } = createSearchKeys(fields);
  return {
    ...fields,
    id: context.generateId(),
    referenceKey,
    noteKey,
    source,
    sourceRef,
    status: 'active',
    duplicateFlag: 'none',
    createdAt: now,
    updatedAt: now,
  };
}

export async function requireTransaction(context: CoreContext, id: string): Promise<Transaction> {
  const query = context.database.selectFrom('transactions').selectAll().where('id', '=', id);
  return (await query.executeTakeFirst()) ?? rejectInput({ code: 'notFound' });
}

/** Inserts `records` with the duplicate flags that they carry. `originalIds` maps the id of a copy to its original's. */
export async function insertFlaggedTransactions(
  context: WriteContext,
  records: NewTransaction[],
  action: AuditAction = 'create',
  originalIds?: Map<string, string>,
): Promise<void> {
  await insertRows(context.database, 'transactions', records);
  await writeAuditEntries(
    context,
    records.map((record) => {
      const originalId = originalIds?.get(record.id);
      const after = originalId ? { ...record, originalId } : record;
      return { entityType: 'transactions', entityId: record.id, action, after };
    }),
  );
}

/** Inserts `records` and flags those that duplicate a stored transaction. They are not compared with each other. */
export async function insertTransactions(context: WriteContext, records: NewTransaction[]): Promise<void> {
  const matches = await findDuplicates(context, records);
  await insertFlaggedTransactions(
    context,
    records.map((record, index) => ({
      ...record,
      duplicateFlag: matches[index]?.length ? 'suspected' : 'none',
    })),
  );
}

/** Applies the same `changes` to each of `records`, and audits them as `action`. */
export async function updateTransactions(
  context: WriteContext,
  records: Transaction[],
  changes: Partial<NewTransaction>,
  action: AuditAction = 'update',
): Promise<void> {
  if (records.length === 0) return;
  await context.database
    .updateTable('transactions')
    .set({ ...changes, updatedAt: context.clock.now().toISOString() })
    .where('sequence', 'in', selectValues(records.map(({ sequence }) => sequence)))
    .execute();
  await writeAuditEntries(
    context,
    records.map((before) => ({
      entityType: 'transactions',
      entityId: before.id,
      action,
      before,
      after: changes,
    })),
  );
}

/** Unflags each of `records` that is suspected and has no active match. */
async function unflagUnmatched(context: WriteContext, records: Transaction[]): Promise<void> {
  const suspects = records.filter(({ duplicateFlag }) => duplicateFlag === 'suspected');
  const matches = await findFlagMatches(context, suspects);
  const unmatched = suspects.filter((_, index) => matches[index]?.length === 0);
  await updateTransactions(context, unmatched, { duplicateFlag: 'none' });
}

/** Unflags the suspected records whose only matches were `formerRecords`, which have been edited or voided. */
async function unflagFormerMatches(context: WriteContext, formerRecords: Transaction[]): Promise<void> {
  const formerMatches = new Set((await findDuplicates(context, formerRecords, isFlaggablePair)).flat());
  await unflagUnmatched(context, [...formerMatches]);
}

/** Returns the duplicates of `before` with its new `fields`, or null if no compared column changes. */
export async function findDuplicatesOfEdit(
  context: CoreContext,
  before: Transaction,
  fields: TransactionFields,
): Promise<Transaction[] | null> {
  const after = { ...before, ...fields, ...createSearchKeys(fields) };
  return hasComparedChange(before, after) ? (await findDuplicates(context, [after])).flat() : null;
}

/** Replaces the fields of the active record `before`. */
export async function editTransaction(
  context: WriteContext,
  before: Transaction,
  fields: TransactionFields,
): Promise<void> {
  const changes = { ...fields, ...createSearchKeys(fields) };
  const matches = await findDuplicatesOfEdit(context, before, fields);
  if (matches === null) {
    await updateTransactions(context, [before], changes);
    // An exact copy also stops matching when a column changes that the duplicate rule does not compare.
    await unflagUnmatched(context, [{ ...before, ...changes }]);
  } else {
    const duplicateFlag = matches.length > 0 ? 'suspected' : 'none';
    await updateTransactions(context, [before], { ...changes, duplicateFlag });
  }
  await unflagFormerMatches(context, [before]);
}

/** Voids the active ones of `records`. A void record is never flagged. */
export async function markTransactionsVoid(
  context: WriteContext,
  records: Transaction[],
  onProgress?: ProgressListener,
): Promise<void> {
  const activeRecords = records.filter(({ status }) => status === 'active');
  const changes = { status: 'void', duplicateFlag: 'none' } as const;
  await processInChunks(
    activeRecords,
    UPDATE_CHUNK_SIZE,
    (chunk) => updateTransactions(context, chunk, changes, 'void'),
    onProgress,
  );
  // All are voided first, so that `records` are never compared with each other, which would be quadratic.
  await processInChunks(activeRecords, UPDATE_CHUNK_SIZE, (chunk) => unflagFormerMatches(context, chunk));
  const voidedIds = activeRecords.map(({ id }) => id);
  await unflagUnmatched(context, await listSuspectedCopies(context, voidedIds));
}

/** Restores `record` if it is void, and runs the duplicate check again. */
export async function markTransactionActive(context: WriteContext, record: Transaction): Promise<void> {
  if (record.status === 'active') return;
  const matches = (await findDuplicates(context, [record])).flat();
  const duplicateFlag = matches.length > 0 ? 'suspected' : 'none';
  await updateTransactions(context, [record], { status: 'active', duplicateFlag }, 'restore');
}
