import { type CompiledQuery, type RawBuilder, sql } from 'kysely';
import memoizeOne from 'memoize-one';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, requireSafeTotal, sumMoney } from '@/core/common/money';
import { selectValues } from '@/db/select-values';
import type { Database } from '@/db/tables';

import {
  buildFilterCondition,
  buildFlowConditions,
  hasCoveringIndex,
  type TransactionFilter,
} from './transaction-filter';
import { IS_ACTIVE, TOTAL_AMOUNT } from './transaction-sql';
import { createView, type TransactionView, VIEW_TABLES, VIEW_VALUES } from './transaction-views';

export const HISTORY_PAGE_SIZE = 50;
const ROW_LIMIT = sql.lit(HISTORY_PAGE_SIZE + 1);

/** The key of the last row of the previous page. */
export interface HistoryCursor {
  date: CalendarDate;
  sequence: number;
}

export interface HistoryRow extends TransactionView {
  /** The row's contribution to the totals of its filter: the amount, its negation or 0. */
  netAmount: Money;
}

export interface HistoryPage {
  rows: HistoryRow[];
  /** The net amount of the whole day, for each date whose first row is on this page. */
  dayTotals: Record<CalendarDate, Money>;
  nextCursor: HistoryCursor | null;
}

export interface HistorySummary {
  transactionCount: number;
  inflow: Money;
  outflow: Money;
  /** Set for a balance filter, whose `total` includes it. */
  openingBalance: Money | null;
  total: Money;
}

function selectNetAmount(filter: TransactionFilter): RawBuilder<Money> {
  const { isInflow, isOutflow } = buildFlowConditions(filter);
  return sql`case when ${isInflow} then transactions.amount when ${isOutflow} then -transactions.amount else 0 end`;
}

interface PageResult {
  rowsText: string | null;
  lastDayTotal: number;
}

/**
 * Selects one row more than a page, and the total of the whole day of the last row. The caller appends the
 * cursor's two parameters, so every page and refetch of a list reuses one compiled query.
 */
const compilePageQuery = memoizeOne((database: Database, filterJson: string): CompiledQuery<PageResult> => {
  const filter = JSON.parse(filterJson) as TransactionFilter;
  const isSelected = buildFilterCondition(filter);
  const netAmount = selectNetAmount(filter);
  return sql<PageResult>`
    select rowsText,
      (select total(${netAmount}) from transactions where ${isSelected} and date = lastDate) as lastDayTotal
    from (select group_concat(rowText) as rowsText, min(date) as lastDate from (
      select date, json_array(${VIEW_VALUES}, ${netAmount}) as rowText from ${VIEW_TABLES}
      where ${isSelected} and (date, sequence) < (?, ?) order by date desc, sequence desc limit ${ROW_LIMIT}
    ))
  `.compile(database);
});

async function readRows(
  { database }: CoreContext,
  { endDate = '9999-12-31', ...filter }: TransactionFilter,
  cursor: HistoryCursor | null,
): Promise<{ rows: HistoryRow[]; lastDayTotal: number }> {
  const query = compilePageQuery(database, JSON.stringify(filter));
  // The cursor stands for `endDate`. Given both bounds, SQLite would scan from `endDate` for every page.
  const { date, sequence } = cursor ?? { date: endDate, sequence: Number.MAX_SAFE_INTEGER };
  const result = await database.executeQuery<PageResult>({
    ...query,
    parameters: [...query.parameters, date, sequence],
  });
  const { rowsText = null, lastDayTotal = 0 } = result.rows[0] ?? {};
  const rows = (JSON.parse(`[${rowsText ?? ''}]`) as unknown[][]).map((values) => {
    const row = createView(values) as HistoryRow;
    row.netAmount = values[values.length - 1] as Money;
    return row;
  });
  return { rows, lastDayTotal };
}

/** Returns one page of `filter`, newest first. */
export async function getHistoryPage(
  context: CoreContext,
  filter: TransactionFilter,
  cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
  const { rows, lastDayTotal } = await readRows(context, filter, cursor);
  const [nextRow] = rows.splice(HISTORY_PAGE_SIZE);
  const lastRow = rows.at(-1);

  const dayTotals: Record<CalendarDate, Money> = {};
  for (const { date, netAmount } of rows) {
    if (date !== cursor?.date) dayTotals[date] = requireSafeTotal((dayTotals[date] ?? 0) + netAmount);
  }
  if (!nextRow || !lastRow) return { rows, dayTotals, nextCursor: null };

  // The last day may continue on the next page.
  if (nextRow.date in dayTotals) dayTotals[nextRow.date] = requireSafeTotal(lastDayTotal);
  return { rows, dayTotals, nextCursor: { date: lastRow.date, sequence: lastRow.sequence } };
}

function selectOpeningBalance({ isBalance, accountIds = [] }: TransactionFilter): RawBuilder<Money | null> {
  return isBalance
    ? sql`(select total(openingBalance) from accounts where id in ${selectValues(accountIds)})`
    : sql`null`;
}

/** Returns the totals of every row of `filter`. */
export async function getHistorySummary(
  context: CoreContext,
  filter: TransactionFilter,
): Promise<HistorySummary> {
  const { isInflow, isOutflow } = buildFlowConditions(filter);
  const totals = await context.database
    .selectFrom('transactions')
    .select([
      sql<number>`count(*)`.as('transactionCount'),
      sql<number>`${TOTAL_AMOUNT} filter (where ${isInflow})`.as('inflow'),
      sql<number>`${TOTAL_AMOUNT} filter (where ${isOutflow})`.as('outflow'),
      // A second statement would have to wait until History has drawn its rows.
      selectOpeningBalance(filter).as('openingBalance'),
    ])
    .where(buildFilterCondition(filter))
    // `IS_ACTIVE` admits the partial indexes, which are faster than the table only if they cover the query.
    .$if(hasCoveringIndex(filter), (query) => query.where(IS_ACTIVE))
    .executeTakeFirstOrThrow();
  return { ...totals, total: sumMoney([totals.openingBalance ?? 0, -totals.outflow, totals.inflow]) };
}
