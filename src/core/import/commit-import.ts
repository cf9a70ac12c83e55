import type { CoreContext } from '@/core/common/context';
import type { ProgressListener } from '@/core/common/progress';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import type { ImportBatch } from '@/db/tables/import';

import { insertImportBatch } from './import-batches';
import { createLookupKey } from './name-index';
import { type ImportPreview, planImport } from './preview-import';
import type { PreviewRow } from './preview-row';

export interface CommitRequest {
  preview: ImportPreview;
  /** The duplicates for which the user chose "Import anyway". */
  includedDuplicateRowNumbers?: ReadonlySet<number>;
}

/** A duplicate master is never imported, because that would overwrite or repeat a record. */
export function canIncludeDuplicates({ file }: ImportPreview): boolean {
  return file.target === 'transactions';
}

export function listRowsToImport({ preview, includedDuplicateRowNumbers }: CommitRequest): PreviewRow[] {
  return preview.rows.filter(({ status, rowNumber }) => {
    const isIncludedDuplicate =
      status === 'duplicate' && canIncludeDuplicates(preview) && includedDuplicateRowNumbers?.has(rowNumber);
    return status === 'valid' || isIncludedDuplicate;
  });
}

/** The number of people that committing `rows` creates. */
export function countNewParties(rows: PreviewRow[]): number {
  const notices = rows.flatMap((row) => row.notices.filter(({ code }) => code === 'newParty'));
  const names = new Set(notices.map(({ params }) => String(params?.name)));
  return new Set([...names].map(createLookupKey)).size;
}

/**
 * Validates the previewed file again and writes its rows, in one database transaction. If the status of any row
 * has changed since the preview, it writes nothing. `onProgress` counts each row once for each of the two steps.
 */
export function commitImport(
  context: CoreContext,
  request: CommitRequest,
  onProgress?: ProgressListener,
): Promise<Result<ImportBatch>> {
  const { file, rows } = request.preview;
  const rowNumbers = new Set(listRowsToImport(request).map(({ rowNumber }) => rowNumber));
  function createStepListener(offset: number): ProgressListener {
    return ({ completedCount }) =>
      onProgress?.({ completedCount: offset + completedCount, totalCount: rows.length + rowNumbers.size });
  }
  return runWrite(context, async (writeContext) => {
    if (rowNumbers.size === 0) rejectInput({ code: 'nothingToImport' });
    const plan = await planImport(writeContext, request.preview, createStepListener(0));
    if (plan.rows.some(({ status }, index) => status !== rows[index]?.status))
      rejectInput({ code: 'previewOutdated' });

    const batch = await insertImportBatch(writeContext, {
      target: file.target,
      fileName: file.name,
      rowsTotal: rows.length,
      rowsImported: rowNumbers.size,
    });
    await plan.writeRows(writeContext, {
      batchId: batch.id,
      rowNumbers,
      onProgress: createStepListener(rows.length),
    });
    return batch;
  });
}
