import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { type Money, requireSafeTotal, sumAmounts, sumMoney } from '@/core/common/money';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { TOTAL_AMOUNT } from '@/core/ledger/transaction-sql';
import type { Category, Subcategory } from '@/db/tables/masters';

// Each query loops over a master table and scans one index range for each master.

export interface Totals {
  amount: Money;
  transactionCount: number;
}

export interface GroupTotals
  extends Totals, Pick<Category, 'name' | 'icon' | 'colour' | 'appliesTo' | 'isOperating'> {
  categoryId: string;
  /** The id of the category, cost centre or zone that the totals are grouped by. */
  groupId: string | null;
}

export interface CategoryPeriodTotals extends GroupTotals {
  /** One amount for each requested period. */
  periodAmounts: Money[];
}

export type SubcategoryTotals = Totals & Pick<Subcategory, 'id' | 'name' | 'categoryId'>;

const CATEGORY_COLUMNS = [
  'categories.id as categoryId',
  'name',
  'icon',
  'colour',
  'appliesTo',
  'isOperating',
] as const;
const TOTALS = [TOTAL_AMOUNT.as('amount'), sql<number>`count(*)`.as('transactionCount')] as const;

export function sumTotals(totalsList: Totals[]): Totals {
  return {
    amount: sumAmounts(totalsList),
    transactionCount: totalsList.reduce((count, { transactionCount }) => count + transactionCount, 0),
  };
}

/** Returns the totals of `filter` for each pair of a category and a value of `groupColumn`. */
export async function listGroupTotals(
  context: CoreContext,
  filter: TransactionFilter,
  groupColumn: 'costCentreId' | 'zoneId',
): Promise<GroupTotals[]> {
  const rows = await context.database
    .selectFrom('categories')
    .crossJoin('transactions')
    .select(CATEGORY_COLUMNS)
    .select([`transactions.${groupColumn} as groupId`, ...TOTALS])
    .whereRef('transactions.categoryId', '=', 'categories.id')
    .where(buildFilterCondition(filter))
    .groupBy(['categories.id', `transactions.${groupColumn}`])
    .execute();
  for (const { amount } of rows) requireSafeTotal(amount);
  return rows;
}

/**
 * Returns the totals of each category that has transactions in `periods`, which replace the dates of `filter`.
 * One scan gives both the report's rows and its chart.
 */
export async function listCategoryPeriodTotals(
  context: CoreContext,
  filter: TransactionFilter,
  periods: DateRange[],
): Promise<CategoryPeriodTotals[]> {
  const condition = buildFilterCondition({ ...filter, startDate: undefined, endDate: undefined });
  const periodRows = sql.join(periods.map(({ start, end }) => sql`(${start}, ${end})`));
  const rows = await context.database
    .selectFrom('categories')
    .select(CATEGORY_COLUMNS)
    .select(
      // The columns of a VALUES table are named column1 and column2. `group_concat` keeps its row order.
      sql<string>`(select group_concat((
        select printf('[%d,%d]', ${TOTAL_AMOUNT}, count(*)) from transactions
        where categoryId = categories.id and date between column1 and column2 and ${condition}
      )) from (values ${periodRows}))`.as('pairsText'),
    )
    .execute();
  return rows
    .map(({ pairsText, ...category }) => {
      const pairs = JSON.parse(`[${pairsText}]`) as [amount: Money, count: number][];
      const periodAmounts = pairs.map(([amount]) => amount);
      const transactionCount = pairs.reduce((total, [, count]) => total + count, 0);
      return {
        ...category,
        groupId: category.categoryId,
        amount: sumMoney(periodAmounts),
        transactionCount,
        periodAmounts,
      };
    })
    .filter(({ transactionCount }) => transactionCount > 0);
}

/** Returns the subcategories that have transactions in `filter`, largest total first. */
export function listSubcategoryTotals(
  context: CoreContext,
  filter: TransactionFilter,
): Promise<SubcategoryTotals[]> {
  return context.database
    .selectFrom('subcategories')
    .crossJoin('transactions')
    .select(['subcategories.id', 'subcategories.name', 'subcategories.categoryId', ...TOTALS])
    .whereRef('transactions.subcategoryId', '=', 'subcategories.id')
    .where(buildFilterCondition(filter))
    .groupBy('subcategories.id')
    .orderBy(TOTAL_AMOUNT, 'desc')
    .execute();
}
