import type { CoreContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import type { Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import { IS_SUSPECTED } from '@/core/ledger/transaction-sql';
import { updateTransactions } from '@/core/ledger/write-transactions';

import { processBatchTransactions } from './import-batches';

export interface FlaggedImport {
  id: string;
  fileName: string;
  suspectedCount: number;
}

/** Returns the imports that have suspected duplicates, newest first. */
export function listFlaggedImports(context: CoreContext): Promise<FlaggedImport[]> {
  return context.database
    .selectFrom('transactions')
    .crossJoin('importBatches')
    .whereRef('importBatches.id', '=', 'transactions.sourceRef')
    .where(IS_SUSPECTED)
    .select(({ fn }) => ['importBatches.id', 'fileName', fn.countAll<number>().as('suspectedCount')])
    .groupBy('importBatches.id')
    .orderBy('importBatches.at', 'desc')
    .execute();
}

/** Marks every suspected transaction of the batch `batchId` as not a duplicate, and returns their count. */
export function clearImportFlags(
  context: CoreContext,
  batchId: string,
  onProgress?: ProgressListener,
): Promise<Result<number>> {
  return runWrite(context, (writeContext) =>
    processBatchTransactions(
      writeContext,
      { batchId, condition: IS_SUSPECTED },
      (records) => updateTransactions(writeContext, records, { duplicateFlag: 'cleared' }),
      onProgress,
    ),
  );
}
