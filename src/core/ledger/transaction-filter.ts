import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import { createNameKey } from '@/core/common/name-key';
import { selectValues } from '@/db/select-values';
import type { DuplicateFlag, RecordStatus, TransactionSource, TransactionType } from '@/db/tables/ledger';

import { IS_ACTIVE } from './transaction-sql';

/** An absent property does not filter. A null id selects the transactions that have none. */
export interface TransactionFilter {
  /** A substring of the note, the reference or the party's name. */
  search?: string;
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  type?: TransactionType;
  excludesInvestments?: boolean;
  /** Matches either side of a transfer. */
  accountIds?: string[];
  /** Selects exactly what makes up the balance of `accountIds`: no row before an account's opening date. */
  isBalance?: boolean;
  categoryId?: string;
  excludedCategoryIds?: string[];
  subcategoryId?: string | null;
  personId?: string | null;
  costCentreId?: string | null;
  zoneId?: string | null;
  assetId?: string | null;
  isOperating?: boolean;
  isFarmInput?: boolean;
  /** Selects the transactions that `buildFlowConditions` counts as money in or as money out. */
  flow?: 'in' | 'out';
  /** The units of a quantity, with `''` for a quantity that has none. Null selects those with no quantity. */
  units?: string[] | null;
  duplicateFlag?: DuplicateFlag;
  /** Defaults to `active`. */
  status?: RecordStatus | 'all';
  excludedSources?: TransactionSource[];
  sourceRef?: string;
}

// A unary plus hides a column from the query planner. It marks conditions that match much of the table, where an
// index would cost a random table read for each row and a sort. The index by category is partial, so a query that
// needs it states `IS_ACTIVE` without the plus.
type Condition = RawBuilder<boolean>;

const IS_INCOME: Condition = sql`transactions.type = 'income'`;
const IS_SPENDING: Condition = sql`transactions.type in ('expense', 'investment')`;
const IS_TRANSFER: Condition = sql`transactions.type = 'transfer'`;

const EQUALITY_COLUMNS = [
  'type',
  'categoryId',
  'subcategoryId',
  'personId',
  'costCentreId',
  'zoneId',
  'assetId',
  'sourceRef',
] as const;

/** True when the side `column` of a transaction is one of the filter's accounts. */
function matchAccount(
  column: 'accountId' | 'toAccountId',
  { accountIds = [], isBalance }: TransactionFilter,
): Condition {
  const side = sql.ref(`transactions.${column}`);
  const isSelected = sql<boolean>`+${side} in ${selectValues(accountIds)}`;
  if (!isBalance) return isSelected;
  // The first subquery runs once and accepts most rows. The second runs for each of the rest.
  return sql`(${isSelected} and (
    +transactions.date >= (select max(openingDate) from accounts where id in ${selectValues(accountIds)})
    or +transactions.date >= (select openingDate from accounts where id = ${side})))`;
}

function matchSearch(searchKey: string): Condition {
  // `instr` has no wildcards, so `%` and `_` need no escaping.
  return sql`(instr(transactions.noteKey, ${searchKey}) or instr(transactions.referenceKey, ${searchKey})
    or +transactions.personId in (select id from people where instr(nameKey, ${searchKey})))`;
}

function matchUnits(units: string[] | null): Condition {
  if (units === null) return sql`transactions.quantityThousandths is null`;
  return sql`transactions.quantityThousandths is not null
    and coalesce(transactions.unit, '') in ${selectValues(units)}`;
}

/** Returns the WHERE condition of `filter` for a query on `transactions`. */
export function buildFilterCondition(filter: TransactionFilter): Condition {
  const { status = 'active', startDate, endDate, duplicateFlag, flow, units } = filter;
  const searchKey = createNameKey(filter.search ?? '');
  const conditions: Condition[] = [];

  if (status === 'active' && filter.categoryId) conditions.push(IS_ACTIVE);
  else if (status !== 'all') conditions.push(sql`+transactions.status = ${sql.lit(status)}`);
  if (duplicateFlag) conditions.push(sql`transactions.duplicateFlag = ${sql.lit(duplicateFlag)}`);
  if (startDate) conditions.push(sql`transactions.date >= ${startDate}`);
  if (endDate) conditions.push(sql`transactions.date <= ${endDate}`);
  for (const column of EQUALITY_COLUMNS) {
    const value = filter[column];
    if (value === undefined) continue;
    const reference = sql.ref(`transactions.${column}`);
    conditions.push(value === null ? sql`${reference} is null` : sql`${reference} = ${value}`);
  }
  if (filter.accountIds) {
    conditions.push(sql`(${matchAccount('accountId', filter)} or ${matchAccount('toAccountId', filter)})`);
  }
  for (const flag of ['isOperating', 'isFarmInput'] as const) {
    if (filter[flag] === undefined) continue;
    conditions.push(
      sql`+transactions.categoryId in (select id from categories where ${sql.ref(flag)} = ${filter[flag]})`,
    );
  }
  if (filter.excludesInvestments) conditions.push(sql`transactions.type != 'investment'`);
  if (flow) conditions.push(buildFlowConditions(filter)[flow === 'in' ? 'isInflow' : 'isOutflow']);
  if (units !== undefined) conditions.push(matchUnits(units));
  if (filter.excludedCategoryIds) {
    conditions.push(
      sql`coalesce(transactions.categoryId, '') not in ${selectValues(filter.excludedCategoryIds)}`,
    );
  }
  if (filter.excludedSources)
    conditions.push(sql`transactions.source not in ${selectValues(filter.excludedSources)}`);
  if (searchKey) conditions.push(matchSearch(searchKey));

  return conditions.length > 0 ? sql`(${sql.join(conditions, sql` and `)})` : sql`true`;
}

const COMMON_INDEXED_KEYS = ['startDate', 'endDate', 'type', 'excludesInvestments', 'flow'] as const;

/** The filter properties whose columns are in the index by account, and those in the index by category. */
const INDEXED_KEY_LISTS: (keyof TransactionFilter)[][] = [
  [...COMMON_INDEXED_KEYS, 'accountIds', 'isBalance'],
  [...COMMON_INDEXED_KEYS, 'categoryId', 'excludedCategoryIds', 'isOperating', 'isFarmInput'],
];

/** True when one index of the active transactions has every column that the totals of `filter` read. */
export function hasCoveringIndex({ status = 'active', ...filter }: TransactionFilter): boolean {
  const keys = (Object.keys(filter) as (keyof typeof filter)[]).filter((key) => filter[key] !== undefined);
  return (
    status === 'active' &&
    INDEXED_KEY_LISTS.some((indexedKeys) => keys.every((key) => indexedKeys.includes(key)))
  );
}

export interface FlowConditions {
  isInflow: Condition;
  isOutflow: Condition;
}

/**
 * Returns the conditions under which a filtered transaction counts as money in or out. A transfer counts only
 * under an account filter, and only when it crosses the boundary of those accounts. A void transaction counts
 * only when the filter selects void transactions alone.
 */
export function buildFlowConditions(filter: TransactionFilter): FlowConditions {
  let isInflow = IS_INCOME;
  let isOutflow = IS_SPENDING;
  if (filter.accountIds) {
    isInflow = sql`(${IS_INCOME} or (${IS_TRANSFER} and not ${matchAccount('accountId', filter)}))`;
    isOutflow = sql`(${IS_SPENDING} or (${IS_TRANSFER} and not ${matchAccount('toAccountId', filter)}))`;
  }
  if (filter.status !== 'all') return { isInflow, isOutflow };
  return { isInflow: sql`${IS_ACTIVE} and ${isInflow}`, isOutflow: sql`${IS_ACTIVE} and ${isOutflow}` };
}
