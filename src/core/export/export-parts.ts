import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';

import { type ExportRange, FIRST_KEY, readExportPage } from './export-page';
import { type ExportColumn, listExportColumns } from './transaction-columns';
import { formatHeader } from './transactions-csv';

const PAGE_ROW_COUNT = 5000;

/** The most that a cell adds to its text: a delimiter or line ending, with quotes and an apostrophe or `0.00`. */
const MAX_CELL_OVERHEAD_BYTE_COUNT = 6;

export interface ExportPart extends ExportRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface PartLimits {
  rowCount: number;
  byteCount: number;
}

/** An upper bound of the UTF-8 length of a row's line. Stored text counts twice, because quotes are doubled. */
function selectMaxLineByteCount(columns: ExportColumn[]): RawBuilder<number> {
  const fixedByteCount = columns.reduce(
    (sum, { maxLabelByteCount = 0 }) => sum + maxLabelByteCount + MAX_CELL_OVERHEAD_BYTE_COUNT,
    0,
  );
  const storedByteCounts = columns
    .filter(({ maxLabelByteCount }) => maxLabelByteCount === undefined)
    .map(({ source }) => sql`coalesce(octet_length(${sql.ref(source)}), 0)`);
  return sql`${sql.lit(fixedByteCount)} + 2 * (${sql.join(storedByteCounts, sql` + `)})`;
}

/** Splits the rows of `filter` into parts whose files are within `limits`. */
export async function listExportParts(
  context: CoreContext,
  filter: TransactionFilter,
  limits: PartLimits,
): Promise<ExportPart[]> {
  const columns = await listExportColumns(context);
  const headerByteCount = new TextEncoder().encode(formatHeader(columns)).length;
  const parts: ExportPart[] = [];
  let partByteCount = 0;

  function addRow([byteCount, date]: [number, CalendarDate]): void {
    let part = parts.at(-1);
    if (!part || part.rowCount >= limits.rowCount || partByteCount + byteCount > limits.byteCount) {
      part = { offset: part ? part.offset + part.rowCount : 0, rowCount: 0, startDate: date, endDate: date };
      parts.push(part);
      partByteCount = headerByteCount;
    }
    part.rowCount += 1;
    part.endDate = date;
    partByteCount += byteCount;
  }

  const expressions = [selectMaxLineByteCount(columns)];
  const request = { filter, expressions, offset: 0, rowCount: PAGE_ROW_COUNT };
  let previousKey = FIRST_KEY;
  for (;;) {
    const page = await readExportPage<[number, CalendarDate]>(context, { ...request, previousKey });
    page.rows.forEach(addRow);
    if (page.rows.length < PAGE_ROW_COUNT) return parts;
    previousKey = page.lastKey;
  }
}
