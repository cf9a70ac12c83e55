import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type DateRange, getMonthRange } from '@/core/common/date-range';
import { type Money, requireSafeTotal } from '@/core/common/money';

import { IS_ACTIVE, TOTAL_AMOUNT } from './transaction-sql';

export interface MonthTotals extends DateRange {
  income: Money;
  expense: Money;
}

/** Returns the operating income and expense of `monthCount` months, ending with the month of `lastDate`. */
export async function listMonthlyTotals(
  context: CoreContext,
  lastDate: CalendarDate,
  monthCount: number,
): Promise<MonthTotals[]> {
  const months = Array.from({ length: monthCount }, (_, index) =>
    getMonthRange(lastDate, index + 1 - monthCount),
  );
  const [incomeTotal, expenseTotal] = ['income', 'expense'].map(
    (type) => sql`(select ${TOTAL_AMOUNT} from categories cross join transactions
      where categories.appliesTo = ${type} and categories.isOperating and ${IS_ACTIVE}
        and transactions.categoryId = categories.id and transactions.date between month.start and month.end)`,
  );
  const { rows } = await sql<MonthTotals>`
    select month.start, month.end, ${incomeTotal} as income, ${expenseTotal} as expense
    from (select value ->> 'start' as start, value ->> 'end' as end from json_each(${JSON.stringify(months)})) as month
  `.execute(context.database);
  return rows.map((row) => ({
    ...row,
    income: requireSafeTotal(row.income),
    expense: requireSafeTotal(row.expense),
  }));
}
