import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { createDecimalCell, type CsvCell, formatCsvFile, formatCsvRows } from '@/core/common/csv-text';
import { getCurrency } from '@/core/common/currency';
import { formatDecimal } from '@/core/common/decimal';
import type { WritableFile } from '@/core/common/devices/files';
import type { ProgressListener } from '@/core/common/progress';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { QUANTITY_DECIMALS } from '@/core/ledger/transaction-schema';
import { selectPersonLabel } from '@/core/masters/person-label-sql';
import { requireOrganisation } from '@/core/settings/organisation';
import type { Database } from '@/db/tables';

const CHUNK_ROW_COUNT = 1000;

/** The SQL expression of each CSV column. */
const COLUMNS = {
  date: sql`date`,
  type: sql`type`,
  amount: sql`amount`,
  account: sql`(select name from accounts where id = accountId)`,
  to_account: sql`(select name from accounts where id = toAccountId)`,
  category: sql`(select name from categories where id = page.categoryId)`,
  subcategory: sql`(select name from subcategories where id = subcategoryId)`,
  party: sql`(select ${selectPersonLabel()} from people where id = personId)`,
  // A name that two cost centres share is written as `Name (code)`, which the importer reads.
  cost_centre: sql`(select iif(nameKey in (select nameKey from costCentres group by nameKey having count(*) > 1),
    name || ' (' || code || ')', name) from costCentres where id = costCentreId)`,
  zone: sql`(select name from zones where id = page.zoneId)`,
  reference: sql`reference`,
  note: sql`note`,
  asset_tag: sql`(select tag from assets where id = assetId)`,
  quantity: sql`quantityThousandths`,
  unit: sql`unit`,
  id: sql`id`,
  status: sql`status`,
};
const HEADER = Object.keys(COLUMNS);
const AMOUNT_INDEX = HEADER.indexOf('amount');
const DATE_INDEX = HEADER.indexOf('date');
const QUANTITY_INDEX = HEADER.indexOf('quantity');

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

/** Returns the values of `COLUMNS` as JSON, which crosses from SQLite to JavaScript faster than rows do. */
async function readPage(
  database: Database,
  filter: TransactionFilter,
  previousKey: RowKey,
  { offset, rowCount }: ExportRange,
): Promise<{ rows: CsvCell[][]; lastKey: RowKey }> {
  const result = await sql<{ json: string }>`
    select json_group_array(json_array(${sql.join(Object.values(COLUMNS))}, sequence)) as json
    from (select * from transactions
      where ${buildFilterCondition(filter)} and (date, sequence) > (${previousKey.date}, ${previousKey.sequence})
      order by date, sequence limit ${sql.lit(rowCount)} offset ${sql.lit(offset)}) as page`.execute(
    database,
  );
  const rows = JSON.parse(result.rows[0]?.json ?? '[]') as CsvCell[][];
  const sequences = rows.map((row) => row.pop());
  return { rows, lastKey: { date: rows.at(-1)?.[DATE_INDEX], sequence: sequences.at(-1) } as RowKey };
}

function formatNumbers(row: CsvCell[], currencyDecimals: number): void {
  const quantity = row[QUANTITY_INDEX] as number | null;
  row[AMOUNT_INDEX] = createDecimalCell(row[AMOUNT_INDEX] as number, currencyDecimals);
  if (quantity !== null) row[QUANTITY_INDEX] = { decimalText: formatDecimal(quantity, QUANTITY_DECIMALS) };
}

export async function countTransactions(context: CoreContext, filter: TransactionFilter): Promise<number> {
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
    const { decimals } = getCurrency((await requireOrganisation(snapshot)).currencyCode);
    const totalCount = range?.rowCount ?? (await countTransactions(snapshot, filter));
    let previousKey: RowKey = { date: '', sequence: 0 };

    await file.appendText(formatCsvFile([HEADER]));
    for (let rowIndex = 0; rowIndex < totalCount; rowIndex += CHUNK_ROW_COUNT) {
      const offset = rowIndex === 0 ? (range?.offset ?? 0) : 0;
      const rowCount = Math.min(CHUNK_ROW_COUNT, totalCount - rowIndex);
      const { rows, lastKey } = await readPage(database, filter, previousKey, { offset, rowCount });
      if (rows.length === 0) return;
      for (const row of rows) formatNumbers(row, decimals);
      await file.appendText(formatCsvRows(rows));
      previousKey = lastKey;
      onProgress?.({ completedCount: rowIndex + rowCount, totalCount });
    }
  });
}
