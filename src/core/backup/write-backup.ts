import type { CoreContext } from '@/core/common/context';
import type { WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';

import { BACKUP_FORMAT, CONFIGURATION_FORMAT, type DocumentFormat } from './document/format';
import { listTableSchemas } from './document/table-schemas';
import { createHeader, writeDocument } from './document/write-document';

async function writeSnapshot(
  context: CoreContext,
  format: DocumentFormat,
  file: WritableFile,
  onProgress?: ProgressListener,
): Promise<void> {
  await context.database.transaction().execute(async (database) => {
    const tables = await listTableSchemas(database, format);
    const header = await createHeader({ ...context, database }, format, tables);
    await writeDocument(database, { header, tables }, (text) => file.appendText(text), onProgress);
  });
}

export function writeBackup(
  context: CoreContext,
  file: WritableFile,
  onProgress?: ProgressListener,
): Promise<void> {
  return writeSnapshot(context, BACKUP_FORMAT, file, onProgress);
}

/** Writes the organisation, the masters and the wage rates. */
export function writeConfiguration(context: CoreContext, file: WritableFile): Promise<void> {
  return writeSnapshot(context, CONFIGURATION_FORMAT, file);
}
