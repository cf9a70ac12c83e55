import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { type Money, requireSafeTotal, sumMoney } from '@/core/common/money';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { TOTAL_AMOUNT } from '@/core/ledger/transaction-sql';
import type { Category, Subcategory } from '@/db/tables/masters';

// Each query loops over a master table and scans one index range for each master, which needs no sort.

export interface Totals {
  amount: Money;
  transactionCount: number;
}

export interface GroupTotals
  extends Totals, Pick<Category, 'name' | 'icon' | 'colour' | 'appliesTo' | 'isOperating'> {
  categoryId: string;
  /** The value of `groupColumn`. */
  groupId: string | null;
}

export type SubcategoryTotals = Totals & Pick<Subcategory, 'id' | 'name' | 'categoryId'>;

const TOTALS = [TOTAL_AMOUNT.as('amount'), sql<number>`count(*)`.as('transactionCount')] as const;

export function sumTotals(totalsList: Totals[]): Totals {
  return {
    amount: sumMoney(totalsList.map(({ amount }) => amount)),
    transactionCount: totalsList.reduce((count, { transactionCount }) => count + transactionCount, 0),
  };
}

/** Returns the totals of `filter` for each pair of a category and a value of `groupColumn`. */
export async function listGroupTotals(
  context: CoreContext,
  filter: TransactionFilter,
  groupColumn: 'categoryId' | 'costCentreId' | 'zoneId',
): Promise<GroupTotals[]> {
  const rows = await context.database
    .selectFrom('categories')
    .crossJoin('transactions')
    .select(['categories.id as categoryId', 'name', 'icon', 'colour', 'appliesTo', 'isOperating'])
    .select([`transactions.${groupColumn} as groupId`, ...TOTALS])
    .whereRef('transactions.categoryId', '=', 'categories.id')
    .where(buildFilterCondition(filter))
    .groupBy('categories.id')
    .$if(groupColumn !== 'categoryId', (query) => query.groupBy(`transactions.${groupColumn}`))
    .execute();
  for (const { amount } of rows) requireSafeTotal(amount);
  return rows;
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
