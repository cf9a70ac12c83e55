import type { CoreContext } from '@/core/common/context';
import { processInChunks, type ProgressListener } from '@/core/common/progress';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { IS_SUSPECTED } from '@/core/ledger/transaction-sql';
import { UPDATE_CHUNK_SIZE, updateTransactions } from '@/core/ledger/write-transactions';

import { listBatchTransactions } from './import-batches';

export interface FlaggedImport {
  fileName: string;
  suspectedCount: number;
}

/** Returns null when no transaction of the batch `batchId` is a suspected duplicate. */
export async function findFlaggedImport(
  context: CoreContext,
  batchId: string,
): Promise<FlaggedImport | null> {
  const flaggedImport = await context.database
    .selectFrom('importBatches')
    .innerJoin('transactions', 'transactions.sourceRef', 'importBatches.id')
    .where('importBatches.id', '=', batchId)
    .where(IS_SUSPECTED)
    .select(({ fn }) => ['fileName', fn.countAll<number>().as('suspectedCount')])
    .groupBy('importBatches.id')
    .executeTakeFirst();
  return flaggedImport ?? null;
}

/** Marks every suspected transaction of the batch `batchId` as not a duplicate, and returns their count. */
export function clearImportFlags(
  context: CoreContext,
  batchId: string,
  onProgress?: ProgressListener,
): Promise<Result<number>> {
  return runWrite(context, async (writeContext) => {
    const records = await listBatchTransactions(writeContext, batchId, IS_SUSPECTED);
    await processInChunks(
      records,
      UPDATE_CHUNK_SIZE,
      (chunk) => updateTransactions(writeContext, chunk, { duplicateFlag: 'cleared' }),
      onProgress,
    );
    return records.length;
  });
}
