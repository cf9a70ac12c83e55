import { type RawBuilder, sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { countWholeMonths, type DateRange } from '@/core/common/date-range';
import { type Money, requireSafeTotal, sumAmounts, sumMoney } from '@/core/common/money';
import { buildFilterCondition, type TransactionFilter } from '@/core/ledger/transaction-filter';
import { IS_ACTIVE, TOTAL_AMOUNT } from '@/core/ledger/transaction-sql';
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

// SQL text, because the query builder takes longer to assemble these statements than a year takes to total.
const CATEGORY_COLUMNS = sql.raw('categories.id as categoryId, name, icon, colour, appliesTo, isOperating');
const TOTALS = sql`${TOTAL_AMOUNT} as amount, count(*) as transactionCount`;

type CategoryColumns = Omit<GroupTotals, keyof Totals | 'groupId'>;

/** Selects the active transactions of `filter` in the current row of `categories`, through the partial index. */
function matchCategory(filter: TransactionFilter): RawBuilder<boolean> {
  return sql`transactions.categoryId = categories.id and ${IS_ACTIVE}
    and ${buildFilterCondition({ ...filter, status: 'all' })}`;
}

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
  const groupId = sql.ref(`transactions.${groupColumn}`);
  const { rows } = await sql<GroupTotals>`
    select ${CATEGORY_COLUMNS}, ${groupId} as groupId, ${TOTALS} from categories cross join transactions
    where ${matchCategory(filter)}
    group by categories.id, ${groupId}`.execute(context.database);
  for (const { amount } of rows) requireSafeTotal(amount);
  return rows;
}

/** A subquery for the text `amount,count` of the current row of `categories` from `startDate` to `endDate`. */
function selectPeriodTotals(filter: TransactionFilter, periods: DateRange[]): RawBuilder<string> {
  const undatedFilter = { ...filter, startDate: undefined, endDate: undefined };
  const isUnfiltered = Object.values(undatedFilter).every((value) => value === undefined);
  if (isUnfiltered && periods.every((period) => countWholeMonths(period) !== null)) {
    return sql`select printf('%d,%d', total(amount), total(transactionCount)) from categoryMonthTotals
      where categoryId = categories.id and monthStart between startDate and endDate`;
  }
  return sql`select printf('%d,%d', ${TOTAL_AMOUNT}, count(*)) from transactions
    where ${matchCategory(undatedFilter)} and date between startDate and endDate`;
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
  const periodsJson = JSON.stringify(periods.map(({ start, end }) => [start, end]));
  // `group_concat` keeps the order of `periods`. It alternates the amount and the count of each period.
  const { rows } = await sql<CategoryColumns & { totalsText: string }>`
    select ${CATEGORY_COLUMNS}, (
      with periods (startDate, endDate) as materialized (
        select value ->> 0, value ->> 1 from json_each(${periodsJson})
      )
      select group_concat((${selectPeriodTotals(filter, periods)})) from periods
    ) as totalsText from categories`.execute(context.database);

  const totalsList: CategoryPeriodTotals[] = [];
  for (const { categoryId, name, icon, colour, appliesTo, isOperating, totalsText } of rows) {
    const periodAmounts: Money[] = [];
    let transactionCount = 0;
    const totals = JSON.parse(`[${totalsText}]`) as number[];
    for (let index = 0; index < totals.length; index += 2) {
      periodAmounts.push(totals[index] ?? 0);
      transactionCount += totals[index + 1] ?? 0;
    }
    if (transactionCount === 0) continue;
    const amount = sumMoney(periodAmounts);
    totalsList.push({
      categoryId,
      groupId: categoryId,
      name,
      icon,
      colour,
      appliesTo,
      isOperating,
      amount,
      transactionCount,
      periodAmounts,
    });
  }
  return totalsList;
}

/** Returns the subcategories that have transactions in `filter`, largest total first. */
export async function listSubcategoryTotals(
  context: CoreContext,
  filter: TransactionFilter,
): Promise<SubcategoryTotals[]> {
  const { rows } = await sql<SubcategoryTotals>`
    select subcategories.id, name, subcategories.categoryId, ${TOTALS} from subcategories cross join transactions
    where transactions.subcategoryId = subcategories.id and ${buildFilterCondition(filter)}
    group by subcategories.id order by amount desc`.execute(context.database);
  return rows;
}
