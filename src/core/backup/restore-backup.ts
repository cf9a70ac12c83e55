import type { CoreContext, WriteContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import type { Result } from '@/core/common/result';
import { getOrganisation } from '@/core/settings/organisation';

import { detectCorruption } from './detect-corruption';
import { deferIndexes } from './document/defer-indexes';
import { BACKUP_FORMAT } from './document/format';
import { loadDocument } from './document/load-document';
import { runLoad } from './document/run-load';
import type { InspectedDocument } from './inspect-backup';
import { deleteReplacedData, findReplacedData, keepCurrentData } from './replaced-data';

async function replaceData(
  context: WriteContext,
  backup: InspectedDocument,
  onProgress?: ProgressListener,
): Promise<void> {
  const previousGeneration = (await findReplacedData(context))?.generation ?? 0;
  await deferIndexes(context.database, backup.rowCounts, async () => {
    // Before first run the tables are empty, and there is nothing to keep.
    if (await getOrganisation(context)) await keepCurrentData(context, previousGeneration + 1);
    await loadDocument(context, backup, BACKUP_FORMAT, onProgress);
  });
  // Last, because an undo reads this generation.
  await deleteReplacedData(context, previousGeneration);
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
