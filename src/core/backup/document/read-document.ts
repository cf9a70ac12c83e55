import type { ReadableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { rejectInput } from '@/core/common/result';
import type { Database } from '@/db/tables';

import { parseReplacedData, type ReplacedData } from '../replaced-data';
import type { RowBatch } from './check-rows';
import {
  BACKUP_FORMAT,
  checkHeader,
  type DocumentFormat,
  type DocumentHeader,
  type DocumentVisitor,
  ORGANISATION_TABLE,
} from './format';
import { parseFileByLine, parseWholeFile } from './parse-file';
import { listTableSchemas, type TableSchema } from './table-schemas';

export type DocumentSource =
  | { kind: 'file' | 'reformattedFile'; file: ReadableFile }
  | { kind: 'replacedData'; replacedData: ReplacedData };

function parseSource(
  database: Database,
  source: DocumentSource,
  visitor: DocumentVisitor,
  onProgress?: ProgressListener,
): Promise<void> {
  switch (source.kind) {
    case 'file':
      return parseFileByLine(source.file, visitor, onProgress);
    case 'reformattedFile':
      return parseWholeFile(source.file, visitor, onProgress);
    case 'replacedData':
      return parseReplacedData(database, source.replacedData, visitor, onProgress);
  }
}

function checkRowCounts(header: DocumentHeader, tables: TableSchema[], rowCounts: Map<string, number>): void {
  for (const { name: table } of tables) {
    const rowCount = rowCounts.get(table);
    if (rowCount === undefined) rejectInput({ code: 'backupTableMissing', params: { table } });
    const expectedCount = table === ORGANISATION_TABLE ? 1 : header.rowCounts[table];
    // Rows may be added to or removed from a configuration by hand.
    const isFixed = header.format === BACKUP_FORMAT || table === ORGANISATION_TABLE;
    if (isFixed && rowCount !== expectedCount) {
      if (typeof expectedCount !== 'number') rejectInput({ code: 'backupMalformed' });
      rejectInput({ code: 'backupRowCountDiffers', params: { table, rowCount, expectedCount } });
    }
  }
}

/** Passes every row of `source`, unchecked, to `processBatch`, and rejects any structure that `format` does not have. */
export async function readDocument(
  database: Database,
  source: DocumentSource,
  format: DocumentFormat,
  processBatch: (batch: RowBatch<unknown>) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<DocumentHeader> {
  const tables = await listTableSchemas(database, format);
  const rowCounts = new Map<string, number>();
  let header: DocumentHeader | undefined;

  const visitor: DocumentVisitor = {
    visitHeader(uncheckedHeader) {
      header = checkHeader(uncheckedHeader, format);
    },
    async visitMember(name, value) {
      const table = tables.find((candidate) => candidate.name === name);
      if (!table) rejectInput({ code: 'backupContentUnknown', params: { name } });
      const rows = name === ORGANISATION_TABLE ? [value] : value;
      if (!Array.isArray(rows)) rejectInput({ code: 'backupTableMissing', params: { table: name } });
      const previousCount = rowCounts.get(name) ?? 0;
      await processBatch({ table, rows, firstRowNumber: previousCount + 1 });
      rowCounts.set(name, previousCount + rows.length);
    },
  };
  await parseSource(database, source, visitor, onProgress);

  if (!header) rejectInput({ code: 'backupMalformed' });
  checkRowCounts(header, tables, rowCounts);
  return { ...header, rowCounts: Object.fromEntries(rowCounts) };
}
