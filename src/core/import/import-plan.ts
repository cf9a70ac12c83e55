import type { CoreContext, WriteContext } from '@/core/common/context';
import { processInChunks, type ProgressListener } from '@/core/common/progress';

import type { PreviewRow } from './preview-row';
import type { FileRow } from './read-import-file';
import { RowReader } from './row-reader';
import type { CellParsers } from './table/cell-parsers';

/** Validating a row takes about 0.6 ms without a JIT. */
const READ_CHUNK_SIZE = 100;
export const WRITE_CHUNK_SIZE = 150;

export interface PlanRequest {
  rows: FileRow[];
  parsers: CellParsers;
  createsMissingParties: boolean;
  onProgress?: ProgressListener;
}

export interface WriteRequest {
  batchId: string;
  rowNumbers: ReadonlySet<number>;
  onProgress?: ProgressListener;
}

/** What an import would do to the database as it is now. The preview shows it and the commit writes it. */
export interface ImportPlan {
  rows: PreviewRow[];
  writeRows(context: WriteContext, request: WriteRequest): Promise<void>;
}

export type ImportPlanner = (context: CoreContext, request: PlanRequest) => Promise<ImportPlan>;

/** A row that passed validation, with the data to write for it. */
export interface PlannedRow<Data> {
  preview: PreviewRow;
  data: Data;
}

/** Returns the preview of every row, and the rows for which `readRow` returned data. */
export async function readRows<Data>(
  { rows, parsers, onProgress }: PlanRequest,
  readRow: (reader: RowReader) => Data | null,
): Promise<{ previews: PreviewRow[]; plannedRows: PlannedRow<Data>[] }> {
  const previews: PreviewRow[] = [];
  const plannedRows: PlannedRow<Data>[] = [];
  function readChunk(chunk: FileRow[]): void {
    for (const row of chunk) {
      const reader = new RowReader(row, parsers);
      const data = reader.isValid() ? readRow(reader) : null;
      previews.push(reader.preview);
      if (data !== null) plannedRows.push({ preview: reader.preview, data });
    }
  }
  await processInChunks(rows, READ_CHUNK_SIZE, readChunk, onProgress);
  return { previews, plannedRows };
}
