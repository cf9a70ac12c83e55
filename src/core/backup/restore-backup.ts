import type { CoreContext, WriteContext } from '@/core/common/context';
import { type ProgressListener, scaleProgress } from '@/core/common/progress';
import type { Result } from '@/core/common/result';
import { getOrganisation } from '@/core/settings/organisation';

import { detectCorruption } from './detect-corruption';
import { BACKUP_FORMAT } from './document/format';
import { loadDocument } from './document/load-document';
import { runLoad } from './document/run-load';
import type { InspectedDocument } from './inspect-backup';
import { appendReplacedData, deleteReplacedData, getLastChunkSequence } from './replaced-data';

/** The share of the progress that keeping the replaced data takes. */
const KEEP_PERCENT = 20;

async function replaceData(
  context: WriteContext,
  backup: InspectedDocument,
  onProgress?: ProgressListener,
): Promise<void> {
  const previousLastSequence = await getLastChunkSequence(context);
  if (await getOrganisation(context)) {
    await appendReplacedData(context, scaleProgress(0, KEEP_PERCENT, onProgress));
  }
  // The triggers of `transactions` fill it again during the load.
  await context.database.deleteFrom('categoryMonthTotals').execute();
  await loadDocument(context, backup, BACKUP_FORMAT, scaleProgress(KEEP_PERCENT, 100, onProgress));
  // Last, because an undo reads these chunks.
  await deleteReplacedData(context, previousLastSequence);
}

/**
 * Replaces all data with `backup` and keeps the replaced data for "Undo restore". Both happen in one database
 * transaction, so a failure or a kill leaves the data and the previously kept data as they were.
 */
export function restoreBackup(
  context: CoreContext,
  backup: InspectedDocument,
  onProgress?: ProgressListener,
): Promise<Result<void>> {
  return detectCorruption(context, () =>
    runLoad(context, (writeContext) => replaceData(writeContext, backup, onProgress)),
  );
}
