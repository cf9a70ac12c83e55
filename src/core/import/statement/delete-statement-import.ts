import type { WriteContext } from '@/core/common/context';

/** Deletes the ticks and lines of the batch, and the unfinished reconciliation that it started. */
export async function deleteStatementImport(context: WriteContext, importBatchId: string): Promise<void> {
  for (const table of ['clearances', 'statementLines', 'reconciliationDrafts'] as const) {
    await context.database.deleteFrom(table).where('importBatchId', '=', importBatchId).execute();
  }
}
