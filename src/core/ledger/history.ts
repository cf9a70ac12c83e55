import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, requireSafeTotal, sumMoney } from '@/core/common/money';
import { selectValues } from '@/db/select-values';

import { buildFilterCondition, buildFlowConditions, type TransactionFilter } from './transaction-filter';
import { TOTAL_AMOUNT } from './transaction-sql';
import { type TransactionView, VIEW_COLUMNS, VIEW_TABLES } from './transaction-views';

export const HISTORY_PAGE_SIZE = 50;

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

/** Returns one page of `filter`, newest first. */
export async function getHistoryPage(
  context: CoreContext,
  filter: TransactionFilter,
  cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
  const isSelected = buildFilterCondition(filter);
  const signedAmount = selectNetAmount(filter);
  const afterCursor = cursor ? sql`and (date, sequence) < (${cursor.date}, ${cursor.sequence})` : sql``;
  const { rows } = await sql<HistoryRow>`
    select ${VIEW_COLUMNS}, ${signedAmount} as netAmount from ${VIEW_TABLES}
    where ${isSelected} ${afterCursor} order by date desc, sequence desc limit ${sql.lit(HISTORY_PAGE_SIZE + 1)}
  `.execute(context.database);
  const [nextRow] = rows.splice(HISTORY_PAGE_SIZE);
  const lastRow = rows.at(-1);

  const dayTotals: Record<CalendarDate, Money> = {};
  for (const { date, netAmount } of rows) {
    if (date !== cursor?.date) dayTotals[date] = requireSafeTotal((dayTotals[date] ?? 0) + netAmount);
  }
  if (!nextRow || !lastRow) return { rows, dayTotals, nextCursor: null };

  if (nextRow.date in dayTotals) {
    // The last day continues on the next page.
    const { rows: wholeDays } = await sql<{ total: Money }>`
      select total(${signedAmount}) as total from transactions where ${isSelected} and date = ${nextRow.date}
    `.execute(context.database);
    dayTotals[nextRow.date] = sumMoney(wholeDays.map(({ total }) => total));
  }
  return { rows, dayTotals, nextCursor: { date: lastRow.date, sequence: lastRow.sequence } };
}

async function getOpeningBalance(context: CoreContext, accountIds: string[]): Promise<Money> {
  const query = context.database
    .selectFrom('accounts')
    .select('openingBalance')
    .where('id', 'in', selectValues(accountIds));
  return sumMoney((await query.execute()).map(({ openingBalance }) => openingBalance));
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
    ])
    .where(buildFilterCondition(filter))
    .executeTakeFirstOrThrow();
  const openingBalance = filter.isBalance ? await getOpeningBalance(context, filter.accountIds ?? []) : null;
  return {
    ...totals,
    openingBalance,
    total: sumMoney([openingBalance ?? 0, -totals.outflow, totals.inflow]),
  };
}
