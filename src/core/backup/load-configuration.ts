import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import { rejectInput, type Result } from '@/core/common/result';
import { getOrganisation } from '@/core/settings/organisation';

import { CONFIGURATION_FORMAT } from './document/format';
import { loadDocument } from './document/load-document';
import { runLoad } from './document/run-load';
import { CONFIGURATION_TABLES } from './document/table-schemas';
import type { InspectedDocument } from './inspect-backup';

/** Completes first run with the organisation and masters of `configuration`. */
export function loadConfiguration(
  context: CoreContext,
  configuration: InspectedDocument,
  onProgress?: ProgressListener,
): Promise<Result<void>> {
  return runLoad(context, async (writeContext) => {
    const { database, clock, generateId } = writeContext;
    if (await getOrganisation(writeContext)) rejectInput({ code: 'alreadySetUp' });
    await loadDocument(writeContext, configuration, CONFIGURATION_FORMAT, onProgress);
    // These are new books, and the backup reminder counts from their creation.
    await database
      .updateTable('organisation')
      .set({ id: generateId(), createdAt: clock.now().toISOString() })
      .execute();

    for (const entityType of CONFIGURATION_TABLES) {
      const records = await database.selectFrom(entityType).selectAll().execute();
      await writeAuditEntries(
        writeContext,
        records.map((after) => ({ entityType, entityId: after.id, action: 'import', after })),
      );
    }
  });
}
