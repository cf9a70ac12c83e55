import type { CoreContext } from '@/core/common/context';
import type { ReadableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import {
  createFailure,
  createSuccess,
  InvalidInputError,
  rejectInput,
  type Result,
} from '@/core/common/result';
import { getOrganisation } from '@/core/settings/organisation';
import type { Organisation } from '@/db/tables/settings';

import { checkRows, type RowBatch } from './document/check-rows';
import {
  BACKUP_FORMAT,
  CONFIGURATION_FORMAT,
  type DocumentFormat,
  ORGANISATION_TABLE,
} from './document/format';
import { rejectMalformedFile } from './document/parse-file';
import { type DocumentSource, readDocument } from './document/read-document';
import { countTableRows, listTableSchemas } from './document/table-schemas';
import { MAX_BACKUP_BYTE_COUNT } from './limits';
import { findReplacedData } from './replaced-data';

/** What the user compares before a restore. */
interface DataSummary {
  organisationId: string;
  organisationName: string;
  rowCounts: Record<string, number>;
}

/** A document whose structure and types are valid. Constraints and references are checked when it is loaded. */
export interface InspectedDocument extends DataSummary {
  source: DocumentSource;
  exportedAt: string;
}

export interface DeviceSummary extends DataSummary {
  /** The time of the latest audit entry. */
  changedAt: string | null;
}

async function inspectSource(
  context: CoreContext,
  source: DocumentSource,
  format: DocumentFormat,
  onProgress?: ProgressListener,
): Promise<InspectedDocument> {
  const identity = { organisationId: '', organisationName: '' };
  async function inspectBatch(batch: RowBatch<unknown>): Promise<void> {
    checkRows(batch);
    if (batch.table.name !== ORGANISATION_TABLE) return;
    const { id, name } = batch.rows[0] as unknown as Organisation;
    Object.assign(identity, { organisationId: id, organisationName: name });
  }
  const header = await readDocument(context.database, source, format, inspectBatch, onProgress);
  return { ...identity, source, exportedAt: header.exportedAt, rowCounts: header.rowCounts };
}

async function inspectFile(
  context: CoreContext,
  file: ReadableFile,
  format: DocumentFormat,
  onProgress?: ProgressListener,
): Promise<InspectedDocument> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    rejectInput({ code: 'backupTooLarge', params: { gigabytes: MAX_BACKUP_BYTE_COUNT / 1e9 } });
  }
  for (const kind of ['file', 'reformattedFile'] as const) {
    try {
      return await inspectSource(context, { kind, file }, format, onProgress);
    } catch (error) {
      if (!(error instanceof InvalidInputError && error.errors[0]?.code === 'backupMalformed')) throw error;
    }
  }
  return rejectMalformedFile(file, format);
}

function convertToResult(inspection: Promise<InspectedDocument>): Promise<Result<InspectedDocument>> {
  return inspection.then(createSuccess, (error: unknown) => {
    if (error instanceof InvalidInputError) return createFailure(...error.errors);
    throw error;
  });
}

export function inspectBackup(
  context: CoreContext,
  file: ReadableFile,
  onProgress?: ProgressListener,
): Promise<Result<InspectedDocument>> {
  return convertToResult(inspectFile(context, file, BACKUP_FORMAT, onProgress));
}

export function inspectConfiguration(
  context: CoreContext,
  file: ReadableFile,
  onProgress?: ProgressListener,
): Promise<Result<InspectedDocument>> {
  return convertToResult(inspectFile(context, file, CONFIGURATION_FORMAT, onProgress));
}

/** Inspects the data that the last restore replaced. Restoring the result undoes that restore. */
export async function inspectReplacedData(
  context: CoreContext,
  onProgress?: ProgressListener,
): Promise<Result<InspectedDocument>> {
  const replacedData = await findReplacedData(context);
  if (!replacedData) return createFailure({ code: 'notFound' });
  const source = { kind: 'replacedData', replacedData } as const;
  return convertToResult(inspectSource(context, source, BACKUP_FORMAT, onProgress));
}

/** Returns null before first run. */
export async function getDeviceSummary(context: CoreContext): Promise<DeviceSummary | null> {
  const { database } = context;
  const organisation = await getOrganisation(context);
  if (!organisation) return null;
  const lastAuditEntry = await database
    .selectFrom('auditEntries')
    .select('at')
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    organisationId: organisation.id,
    organisationName: organisation.name,
    rowCounts: await countTableRows(database, await listTableSchemas(database, BACKUP_FORMAT)),
    changedAt: lastAuditEntry?.at ?? null,
  };
}
