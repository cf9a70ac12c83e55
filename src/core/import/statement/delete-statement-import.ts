import type { WriteContext } from '@/core/common/context';

/** Deletes the ticks and lines of the batch, and the unfinished reconciliation that it started. */
export async function deleteStatementImport(context: WriteContext, importBatchId: string): Promise<void> {
  for (const table of ['clearances', 'statementLines', 'reconciliationDrafts'] as const) {
    await context.database.deleteFrom(table).where('importBatchId', '=', importBatchId).execute();
  }
}

/** Deletes the lines that other statements matched to the batch's transactions, so that those rows import again. */
export async function deleteMatchedLines(context: WriteContext, importBatchId: string): Promise<void> {
  const { database } = context;
  const sequences = database
    .selectFrom('transactions')
    .select('sequence')
    .where('sourceRef', '=', importBatchId);
  await database.deleteFrom('statementLines').where('transactionSequence', 'in', sequences).execute();
}
