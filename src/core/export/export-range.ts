import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';

/** The key of a row in export order. */
export interface RowKey {
  date: CalendarDate;
  sequence: number;
}

/** No row's key precedes this one. */
export const FIRST_KEY: RowKey = { date: '', sequence: 0 };

/** Consecutive rows of a filter, oldest first. */
export interface ExportRange {
  startKey: RowKey;
  rowCount: number;
}

/** The WHERE, ORDER BY and LIMIT clauses that select `range` of `filter` from `transactions`. */
export function buildRangeClauses(
  { startDate = '', ...filter }: TransactionFilter,
  { startKey, rowCount }: ExportRange,
): RawBuilder<unknown> {
  // One lower bound. Given both, SQLite would scan from `startDate` for every range.
  const { date, sequence } = startKey.date < startDate ? { ...FIRST_KEY, date: startDate } : startKey;
  return sql`where ${buildFilterCondition(filter)} and (date, sequence) >= (${date}, ${sequence})
    order by date, sequence limit ${sql.lit(rowCount)}`;
}

/** Returns the key of the row of `filter` that follows `range`, or null if there is none. */
export async function findNextKey(
  context: CoreContext,
  filter: TransactionFilter,
  { startKey, rowCount }: ExportRange,
): Promise<RowKey | null> {
  const { rows } = await sql<RowKey>`
    select date, sequence from transactions ${buildRangeClauses(filter, { startKey, rowCount: 1 })}
    offset ${sql.lit(rowCount)}`.execute(context.database);
  return rows[0] ?? null;
}
