import type { RawBuilder } from 'kysely';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { IS_ACTIVE } from '@/core/ledger/transaction-sql';
import { markTransactionsVoid } from '@/core/ledger/write-transactions';
import type { ImportBatch } from '@/db/tables/import';
import type { Transaction } from '@/db/tables/ledger';

import { deleteMatchedLines, deleteStatementImport } from './statement/delete-statement-import';

/** Records an import. Its transactions have the source `import` and the batch's id as `sourceRef`. */
export async function insertImportBatch(
  context: WriteContext,
  values: Pick<ImportBatch, 'target' | 'fileName' | 'rowsTotal' | 'rowsImported'>,
): Promise<ImportBatch> {
  const batch = {
    ...values,
    id: context.generateId(),
    at: context.clock.now().toISOString(),
    undoneAt: null,
  };
  await context.database.insertInto('importBatches').values(batch).execute();
  await writeAuditEntries(context, [
    { entityType: 'importBatches', entityId: batch.id, action: 'import', after: values },
  ]);
  return batch;
}

/** Returns every batch, newest first. */
export function listImportBatches(context: CoreContext): Promise<ImportBatch[]> {
  return context.database
    .selectFrom('importBatches')
    .selectAll()
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** Masters are deleted or archived one by one, because other records may use them by now. */
export function canUndoImport({ target, undoneAt }: ImportBatch): boolean {
  return undoneAt === null && (target === 'transactions' || target === 'statement');
}

export function listBatchTransactions(
  context: CoreContext,
  batchId: string,
  condition: RawBuilder<boolean>,
): Promise<Transaction[]> {
  return context.database
    .selectFrom('transactions')
    .selectAll()
    .where('sourceRef', '=', batchId)
    .where(condition)
    .execute();
}

/** Voids the active transactions of the batch `batchId` and returns their count. */
export function undoImport(
  context: CoreContext,
  batchId: string,
  onProgress?: ProgressListener,
): Promise<Result<number>> {
  return runWrite(context, async (writeContext) => {
    const { database, clock } = writeContext;
    const before = await database
      .selectFrom('importBatches')
      .selectAll()
      .where('id', '=', batchId)
      .executeTakeFirst();
    if (!before) rejectInput({ code: 'notFound' });
    if (!canUndoImport(before)) rejectInput({ code: 'importNotUndoable' });

    const after = { undoneAt: clock.now().toISOString() };
    await database.updateTable('importBatches').set(after).where('id', '=', batchId).execute();
    await writeAuditEntries(writeContext, [
      { entityType: 'importBatches', entityId: batchId, action: 'void', before, after },
    ]);
    if (before.target === 'statement') await deleteStatementImport(writeContext, batchId);
    await deleteMatchedLines(writeContext, batchId);
    const records = await listBatchTransactions(writeContext, batchId, IS_ACTIVE);
    await markTransactionsVoid(writeContext, records, onProgress);
    return records.length;
  });
}
