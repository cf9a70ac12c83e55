import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';

import type { StoredValue } from './transaction-columns';

/** The key of a row in export order. */
export interface RowKey {
  date: CalendarDate;
  sequence: number;
}

/** Precedes the key of every row. */
export const FIRST_KEY: RowKey = { date: '', sequence: 0 };

/** Consecutive rows of a filter, oldest first. */
export interface ExportRange {
  offset: number;
  rowCount: number;
}

interface PageRequest extends ExportRange {
  filter: TransactionFilter;
  expressions: RawBuilder<unknown>[];
  /** `offset` counts from the row after this one. */
  previousKey: RowKey;
}

/**
 * Each row holds the values of `expressions`, then its date and sequence.
 * The page is read as one JSON text, which crosses from SQLite
 * to JavaScript faster than rows do.
 */
export async function readExportPage<Row extends unknown[] = (StoredValue | null)[]>(
  context: CoreContext,
  { filter, expressions, previousKey, offset, rowCount }: PageRequest,
): Promise<{ rows: Row[]; lastKey: RowKey }> {
  const result = await sql<{ json: string | null }>`
    select '[' || group_concat(rowJson) || ']' as json
    from (select json_array(${sql.join(expressions)}, date, sequence) as rowJson from transactions
      where ${buildFilterCondition(filter)} and (date, sequence) > (${previousKey.date}, ${previousKey.sequence})
      order by date, sequence limit ${sql.lit(rowCount)} offset ${sql.lit(offset)})`.execute(
    context.database,
  );
  const rows = JSON.parse(result.rows[0]?.json ?? '[]') as Row[];
  const [date, sequence] = rows.at(-1)?.slice(expressions.length) ?? [];
  return { rows, lastKey: { date, sequence } as RowKey };
}
