import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { type Money, requireSafeTotal, sumMoney } from '@/core/common/money';
import type { Category } from '@/db/tables/masters';

import type { TransactionFilter } from './transaction-filter';
import { IS_ACTIVE, TOTAL_AMOUNT } from './transaction-sql';

export interface CategoryTotal extends Pick<
  Category,
  'id' | 'name' | 'icon' | 'colour' | 'appliesTo' | 'isOperating'
> {
  total: Money;
}

/** Money in and out of one period. Transfers are in none of these. */
export interface CashFlow {
  /** Operating categories only, like `expense`. */
  income: Money;
  expense: Money;
  investment: Money;
  otherIncome: Money;
  otherExpense: Money;
}

/** The filter that selects the transactions of each figure, in the order that reports show them. */
export const CASH_FLOW_FILTERS: Record<keyof CashFlow, TransactionFilter> = {
  expense: { type: 'expense', isOperating: true },
  income: { type: 'income', isOperating: true },
  investment: { type: 'investment' },
  otherIncome: { type: 'income', isOperating: false },
  otherExpense: { type: 'expense', isOperating: false },
};

/** Returns the categories that have active transactions in `range`, largest total first. */
export async function listCategoryTotals(context: CoreContext, range: DateRange): Promise<CategoryTotal[]> {
  const rows = await context.database
    .selectFrom('categories')
    .select(['id', 'name', 'icon', 'colour', 'appliesTo', 'isOperating'])
    .select(
      sql<number>`(select ${TOTAL_AMOUNT} from transactions
        where ${IS_ACTIVE} and categoryId = categories.id and date between ${range.start} and ${range.end})`.as(
        'total',
      ),
    )
    .orderBy('total', 'desc')
    .orderBy('nameKey')
    .execute();
  return rows.filter(({ total }) => requireSafeTotal(total) > 0);
}

export function getCashFlowKey({
  appliesTo,
  isOperating,
}: Pick<Category, 'appliesTo' | 'isOperating'>): keyof CashFlow {
  if (appliesTo === 'investment' || isOperating) return appliesTo;
  return appliesTo === 'income' ? 'otherIncome' : 'otherExpense';
}

export function calculateCashFlow(totals: CategoryTotal[]): CashFlow {
  const cashFlow: CashFlow = { income: 0, expense: 0, investment: 0, otherIncome: 0, otherExpense: 0 };
  for (const category of totals) {
    const key = getCashFlowKey(category);
    cashFlow[key] = sumMoney([cashFlow[key], category.total]);
  }
  return cashFlow;
}
