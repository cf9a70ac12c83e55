import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { formatCsvFile, formatCsvLine } from '@/core/common/csv-text';
import type { WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';

import { type ExportRange, FIRST_KEY, readExportPage } from './export-page';
import { type ExportColumn, listExportColumns, type StoredValue } from './transaction-columns';

const CHUNK_ROW_COUNT = 1000;

export function formatHeader(columns: ExportColumn[]): string {
  return formatCsvFile([columns.map(({ header }) => header)]);
}

function formatRow(columns: ExportColumn[], values: (StoredValue | null)[]): string {
  const cellTexts = columns.map(({ formatValue }, index) => {
    const value = values[index] ?? null;
    return value === null ? '' : formatValue(value);
  });
  return formatCsvLine(cellTexts);
}

async function countTransactions(context: CoreContext, filter: TransactionFilter): Promise<number> {
  const { rowCount } = await context.database
    .selectFrom('transactions')
    .select(({ fn }) => fn.countAll<number>().as('rowCount'))
    .where(buildFilterCondition(filter))
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Writes the rows of `filter`, or only those of `range`, oldest first and from one snapshot. */
export function writeTransactionsCsv(
  context: CoreContext,
  { filter, range }: { filter: TransactionFilter; range?: ExportRange },
  file: WritableFile,
  onProgress?: ProgressListener,
): Promise<void> {
  return context.database.transaction().execute(async (database) => {
    const snapshot = { ...context, database };
    const columns = await listExportColumns(snapshot);
    const totalCount = range?.rowCount ?? (await countTransactions(snapshot, filter));
    const expressions = columns.map(({ source }) => sql.ref(source));
    let previousKey = FIRST_KEY;

    await file.appendText(formatHeader(columns));
    for (let rowIndex = 0; rowIndex < totalCount; rowIndex += CHUNK_ROW_COUNT) {
      const offset = rowIndex === 0 ? (range?.offset ?? 0) : 0;
      const rowCount = Math.min(CHUNK_ROW_COUNT, totalCount - rowIndex);
      const { rows, lastKey } = await readExportPage(snapshot, {
        filter,
        expressions,
        previousKey,
        offset,
        rowCount,
      });
      if (rows.length === 0) return;
      await file.appendText(rows.map((values) => formatRow(columns, values)).join(''));
      previousKey = lastKey;
      onProgress?.({ completedCount: rowIndex + rowCount, totalCount });
    }
  });
}
