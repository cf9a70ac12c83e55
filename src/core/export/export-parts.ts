import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { REFERENCE_FIELDS, REFERENCE_TABLES } from '@/core/ledger/transaction-references';

import { buildRangeClauses, type ExportRange, findNextKey, FIRST_KEY, type RowKey } from './export-range';
import { loadMasterLabels, type MasterLabels } from './master-labels';
import { EXPORT_COLUMNS, HEADER_TEXT } from './transaction-columns';

/** The most that a line holds besides stored text and labels: numbers, verbatim cells, quotes and delimiters. */
const MAX_LINE_OVERHEAD_BYTE_COUNT = 128;

export interface ExportPart extends ExportRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface PartLimits {
  rowCount: number;
  byteCount: number;
}

interface RangeSummary extends Omit<ExportPart, 'startKey'> {
  maxByteCount: number;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** An upper bound of the UTF-8 length of a row's line. Stored text counts twice, because quotes are doubled. */
function selectMaxLineByteCount(labels: MasterLabels): RawBuilder<number> {
  let fixedByteCount = MAX_LINE_OVERHEAD_BYTE_COUNT;
  for (const field of REFERENCE_FIELDS) {
    const rows = labels[REFERENCE_TABLES[field]];
    fixedByteCount += rows.reduce((maximum, [, cellText]) => Math.max(maximum, countBytes(cellText)), 0);
  }
  const textByteCounts = EXPORT_COLUMNS.filter(({ kind }) => kind === 'text').map(
    ({ source }) => `coalesce(octet_length(${source}), 0)`,
  );
  return sql.raw(`${fixedByteCount} + 2 * (${textByteCounts.join(' + ')})`);
}

/** Splits the rows of `filter` into parts whose files are within `limits`. */
export async function listExportParts(
  context: CoreContext,
  filter: TransactionFilter,
  limits: PartLimits,
): Promise<ExportPart[]> {
  const maxLineByteCount = selectMaxLineByteCount(await loadMasterLabels(context));
  const availableByteCount = limits.byteCount - countBytes(HEADER_TEXT);

  /** Returns `range`, shortened until it fits `availableByteCount`. Its `rowCount` is 0 if it has no row. */
  async function fitPart(range: ExportRange): Promise<ExportPart> {
    const { rows } = await sql<RangeSummary>`
      select count(*) as rowCount, min(date) as startDate, max(date) as endDate, total(byteCount) as maxByteCount
      from (select date, ${maxLineByteCount} as byteCount from transactions ${buildRangeClauses(filter, range)})
    `.execute(context.database);
    const { maxByteCount, ...summary } = rows[0] as RangeSummary;
    if (maxByteCount <= availableByteCount || summary.rowCount <= 1) return { ...range, ...summary };
    const rowCount = Math.floor((summary.rowCount * availableByteCount) / maxByteCount);
    return fitPart({ ...range, rowCount: Math.max(rowCount, 1) });
  }

  const parts: ExportPart[] = [];
  let startKey: RowKey | null = FIRST_KEY;
  while (startKey) {
    const part = await fitPart({ startKey, rowCount: limits.rowCount });
    if (part.rowCount > 0) parts.push(part);
    startKey = await findNextKey(context, filter, part);
  }
  return parts;
}
