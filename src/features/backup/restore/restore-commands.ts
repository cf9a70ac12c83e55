import { setLastBackupTime } from '@/core/backup/backup-status';
import { detectCorruption } from '@/core/backup/detect-corruption';
import {
  type DeviceSummary,
  getDeviceSummary,
  inspectBackup,
  inspectConfiguration,
  type InspectedDocument,
  inspectReplacedData,
} from '@/core/backup/inspect-backup';
import { loadConfiguration } from '@/core/backup/load-configuration';
import { restoreBackup } from '@/core/backup/restore-backup';
import { FileError } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { createFailure, createSuccess, type Result } from '@/core/common/result';
import type { Services } from '@/services/services';

export type RestoreKind = 'backup' | 'undo' | 'configuration';

export type Comparison = { document: InspectedDocument; phone: DeviceSummary | null };

async function inspectSource(
  services: Services,
  kind: RestoreKind,
  onProgress: ProgressListener,
): Promise<Result<InspectedDocument> | null> {
  if (kind === 'undo') return inspectReplacedData(services, onProgress);
  const file = await services.documentPicker.pickFile('json');
  const inspectFile = kind === 'backup' ? inspectBackup : inspectConfiguration;
  return file && inspectFile(services, file, onProgress);
}

async function compareSource(
  services: Services,
  kind: RestoreKind,
  onProgress: ProgressListener,
): Promise<Result<Comparison | null>> {
  const inspection = await inspectSource(services, kind, onProgress);
  if (inspection === null) return createSuccess(null);
  if (!inspection.ok) return inspection;
  return createSuccess({ document: inspection.value, phone: await getDeviceSummary(services) });
}

/** Checks a picked file or, for an undo, the replaced data. The value is null if the picker is cancelled. */
export async function prepareComparison(
  services: Services,
  kind: RestoreKind,
  onProgress: ProgressListener,
): Promise<Result<Comparison | null>> {
  try {
    return await detectCorruption(services, () => compareSource(services, kind, onProgress));
  } catch (error) {
    if (error instanceof FileError) return createFailure({ code: error.code });
    throw error;
  }
}

export async function applyDocument(
  services: Services,
  kind: RestoreKind,
  document: InspectedDocument,
  onProgress: ProgressListener,
): Promise<Result<void>> {
  const apply = kind === 'configuration' ? loadConfiguration : restoreBackup;
  const result = await apply(services, document, onProgress);
  if (result.ok) {
    // Only a restored file is a saved copy of the new data. The restore stays committed even if this write fails.
    await setLastBackupTime(services, kind === 'backup' ? document.exportedAt : null).catch(console.error);
  }
  return result;
}
