import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, requireSafeTotal, sumMoney } from '@/core/common/money';
import { selectValues } from '@/db/select-values';

import { buildFilterCondition, buildFlowConditions, type TransactionFilter } from './transaction-filter';
import { TOTAL_AMOUNT } from './transaction-sql';
import { selectTransactionViews, type TransactionView } from './transaction-views';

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

/** The net amount of the rows that follow `cursor` on its date. */
async function getDayRemainder(
  context: CoreContext,
  filter: TransactionFilter,
  cursor: HistoryCursor,
): Promise<Money> {
  const { total } = await context.database
    .selectFrom('transactions')
    .select(sql<number>`total(${selectNetAmount(filter)})`.as('total'))
    .where(buildFilterCondition(filter))
    .where('date', '=', cursor.date)
    .where('sequence', '<', cursor.sequence)
    .executeTakeFirstOrThrow();
  return total;
}

/** Returns one page of `filter`, newest first. */
export async function getHistoryPage(
  context: CoreContext,
  filter: TransactionFilter,
  cursor: HistoryCursor | null = null,
): Promise<HistoryPage> {
  let query = selectTransactionViews(context)
    .select(selectNetAmount(filter).as('netAmount'))
    .where(buildFilterCondition(filter))
    .orderBy('transactions.date', 'desc')
    .orderBy('transactions.sequence', 'desc')
    .limit(HISTORY_PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(
      sql<boolean>`(transactions.date, transactions.sequence) < (${cursor.date}, ${cursor.sequence})`,
    );
  }
  const rows = await query.execute();
  const [nextRow] = rows.splice(HISTORY_PAGE_SIZE);
  const lastRow = rows.at(-1);

  const dayTotals: Record<CalendarDate, Money> = {};
  for (const { date, netAmount } of rows) {
    if (date !== cursor?.date) dayTotals[date] = requireSafeTotal((dayTotals[date] ?? 0) + netAmount);
  }
  if (!nextRow || !lastRow) return { rows, dayTotals, nextCursor: null };

  const nextCursor = { date: lastRow.date, sequence: lastRow.sequence };
  const partialTotal = dayTotals[nextRow.date];
  if (partialTotal !== undefined) {
    dayTotals[nextRow.date] = sumMoney([partialTotal, await getDayRemainder(context, filter, nextCursor)]);
  }
  return { rows, dayTotals, nextCursor };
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
