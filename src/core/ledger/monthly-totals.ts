import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type DateRange, getMonthRange } from '@/core/common/date-range';
import { type Money, requireSafeTotal } from '@/core/common/money';

import { buildFilterCondition, type TransactionFilter } from './transaction-filter';
import { TOTAL_AMOUNT } from './transaction-sql';

export interface MonthTotals extends DateRange {
  income: Money;
  expense: Money;
}

/** Returns the operating income and expense of each of `periods`. The periods replace the dates of `filter`. */
export async function listPeriodTotals(
  context: CoreContext,
  periods: DateRange[],
  filter: TransactionFilter = {},
): Promise<MonthTotals[]> {
  const condition = buildFilterCondition({ ...filter, startDate: undefined, endDate: undefined });
  const [incomeTotal, expenseTotal] = ['income', 'expense'].map(
    (type) => sql`(select ${TOTAL_AMOUNT} from categories cross join transactions
      where categories.appliesTo = ${type} and categories.isOperating and ${condition}
        and transactions.categoryId = categories.id and transactions.date between period.start and period.end)`,
  );
  const { rows } = await sql<MonthTotals>`
    select period.start, period.end, ${incomeTotal} as income, ${expenseTotal} as expense
    from (select value ->> 'start' as start, value ->> 'end' as end from json_each(${JSON.stringify(periods)})) as period
  `.execute(context.database);
  return rows.map((row) => ({
    ...row,
    income: requireSafeTotal(row.income),
    expense: requireSafeTotal(row.expense),
  }));
}

/** Returns the totals of `monthCount` months, ending with the month of `lastDate`. */
export function listMonthlyTotals(
  context: CoreContext,
  lastDate: CalendarDate,
  monthCount: number,
): Promise<MonthTotals[]> {
  const months = Array.from({ length: monthCount }, (_, index) =>
    getMonthRange(lastDate, index + 1 - monthCount),
  );
  return listPeriodTotals(context, months);
}
