import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type CsvCell, formatCsvFile, formatCsvRows } from '@/core/common/csv-text';
import type { WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';

import { type ExportColumn, listExportColumns, type StoredValue } from './transaction-columns';

const CHUNK_ROW_COUNT = 1000;

/** The key of a row in export order. */
interface RowKey {
  date: CalendarDate;
  sequence: number;
}

/** Consecutive rows of a filter, oldest first. */
export interface ExportRange {
  offset: number;
  rowCount: number;
}

export interface ExportPart extends ExportRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Splits the rows of `filter` into parts of at most `partRowCount` rows. */
export async function listExportParts(
  context: CoreContext,
  filter: TransactionFilter,
  partRowCount: number,
): Promise<ExportPart[]> {
  const { rows } = await sql<ExportPart>`
    select min(rowIndex) as "offset", count(*) as rowCount, min(date) as startDate, max(date) as endDate
    from (select date, row_number() over (order by date, sequence) - 1 as rowIndex
      from transactions where ${buildFilterCondition(filter)})
    group by rowIndex / ${sql.lit(partRowCount)}
    order by "offset"`.execute(context.database);
  return rows;
}

interface PageRequest extends ExportRange {
  filter: TransactionFilter;
  columns: ExportColumn[];
  /** `offset` counts from the row after this one. */
  previousKey: RowKey;
}

/** The page is read as one JSON text, which crosses from SQLite to JavaScript faster than rows do. */
async function readPage(
  context: CoreContext,
  { filter, columns, previousKey, offset, rowCount }: PageRequest,
): Promise<{ rows: CsvCell[][]; lastKey: RowKey }> {
  const sources = sql.join(columns.map(({ source }) => sql.ref(source)));
  const result = await sql<{ json: string }>`
    select json_group_array(json_array(${sources}, date, sequence)) as json
    from (select * from transactions
      where ${buildFilterCondition(filter)} and (date, sequence) > (${previousKey.date}, ${previousKey.sequence})
      order by date, sequence limit ${sql.lit(rowCount)} offset ${sql.lit(offset)})`.execute(
    context.database,
  );
  const valueLists = JSON.parse(result.rows[0]?.json ?? '[]') as (StoredValue | null)[][];
  const rows = valueLists.map((values) =>
    columns.map(({ formatValue }, index) => {
      const value = values[index] ?? null;
      return value !== null && formatValue ? formatValue(value) : value;
    }),
  );
  const [date, sequence] = valueLists.at(-1)?.slice(columns.length) ?? [];
  return { rows, lastKey: { date, sequence } as RowKey };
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
    let previousKey: RowKey = { date: '', sequence: 0 };

    await file.appendText(formatCsvFile([columns.map(({ header }) => header)]));
    for (let rowIndex = 0; rowIndex < totalCount; rowIndex += CHUNK_ROW_COUNT) {
      const offset = rowIndex === 0 ? (range?.offset ?? 0) : 0;
      const rowCount = Math.min(CHUNK_ROW_COUNT, totalCount - rowIndex);
      const { rows, lastKey } = await readPage(snapshot, { filter, columns, previousKey, offset, rowCount });
      if (rows.length === 0) return;
      await file.appendText(formatCsvRows(rows));
      previousKey = lastKey;
      onProgress?.({ completedCount: rowIndex + rowCount, totalCount });
    }
  });
}
