import type { DateRange } from '@/core/common/date-range';
import { groupBy } from '@/core/common/group-by';
import { type Money, sumAmounts, sumMoney } from '@/core/common/money';
import { getCashFlowKey } from '@/core/ledger/category-totals';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { getSystemCategory } from '@/core/masters/system-categories';

import type { GroupTotals } from './group-totals';
import {
  countWorkersWithoutWage,
  listLabourCostItems,
  listUnallocatedLabourCosts,
} from './labour-cost-items';
import type { ReportTarget } from './report';
import { createHistoryTarget, createReportTarget, createTransactionFilter } from './report-parts';
import type { ReportFilters } from './report-request';
import { createStageContext, type ProgressContext } from './report-steps';
import { listGroupTotalsInSteps } from './stepped-group-totals';

/** The share of the progress of a profit report that reading the ledger takes. Labour takes the rest. */
const LEDGER_PERCENT = 25;

export const PROFIT_PARTS = ['income', 'expense', 'labourCost'] as const;
type ProfitPart = (typeof PROFIT_PARTS)[number];
export type ProfitAmounts = Record<ProfitPart | 'profit', Money>;

export interface FarmProfit {
  total: ProfitAmounts;
  hasRecords: boolean;
}

export interface ProfitTotals {
  /** Most profitable first. A null `id` holds the records with no zone or no cost centre. */
  groups: { id: string | null; amounts: ProfitAmounts }[];
  total: ProfitAmounts;
  workerWithoutWageCount: number;
  /** Returns the records behind each part, narrowed by `groupFilters`. */
  createTargets(groupFilters?: ReportFilters): Record<ProfitPart, ReportTarget>;
}

function calculateProfit(parts: Record<ProfitPart, { amount: Money }[]>): ProfitAmounts {
  const income = sumAmounts(parts.income);
  const expense = sumAmounts(parts.expense);
  const labourCost = sumAmounts(parts.labourCost);
  return { income, expense, labourCost, profit: sumMoney([income, -expense, -labourCost]) };
}

/** Labour cost already counts the work that the excluded transactions pay for. */
async function loadExclusions(context: ProgressContext): Promise<TransactionFilter> {
  const labourAdvance = await getSystemCategory(context, 'labourAdvance');
  return { excludedSources: ['payroll'], excludedCategoryIds: [labourAdvance.id] };
}

function selectOperatingTotals(totals: GroupTotals[]): Record<'income' | 'expense', GroupTotals[]> {
  return {
    income: totals.filter((total) => getCashFlowKey(total) === 'income'),
    expense: totals.filter((total) => getCashFlowKey(total) === 'expense'),
  };
}

/** The `total` of `getProfitTotals`, without the cost of splitting labour into groups. */
export async function getFarmProfit(context: ProgressContext, range: DateRange): Promise<FarmProfit> {
  const totals = await listGroupTotalsInSteps(context, range, await loadExclusions(context), 'zoneId');
  const labourCost = await listUnallocatedLabourCosts(context, range);
  const parts = { ...selectOperatingTotals(totals), labourCost };
  return { total: calculateProfit(parts), hasRecords: PROFIT_PARTS.some((part) => parts[part].length > 0) };
}

export async function getProfitTotals(
  context: ProgressContext,
  range: DateRange,
  groupColumn: 'zoneId' | 'costCentreId',
  filters: ReportFilters = {},
): Promise<ProfitTotals> {
  const exclusions = await loadExclusions(context);
  const totals = await listGroupTotalsInSteps(
    createStageContext(context, 0, LEDGER_PERCENT),
    range,
    { ...createTransactionFilter(range, filters), ...exclusions },
    groupColumn,
  );
  const { income, expense } = selectOperatingTotals(totals);
  const labourCost = await listLabourCostItems(
    createStageContext(context, LEDGER_PERCENT, 100),
    range,
    filters,
  );

  const incomeByGroup = groupBy(income, ({ groupId }) => groupId);
  const expenseByGroup = groupBy(expense, ({ groupId }) => groupId);
  const labourCostByGroup = groupBy(labourCost, (item) => item[groupColumn]);
  const groupIds = new Set([...incomeByGroup.keys(), ...expenseByGroup.keys(), ...labourCostByGroup.keys()]);
  const groups = [...groupIds].map((id) => ({
    id,
    amounts: calculateProfit({
      income: incomeByGroup.get(id) ?? [],
      expense: expenseByGroup.get(id) ?? [],
      labourCost: labourCostByGroup.get(id) ?? [],
    }),
  }));

  return {
    groups: groups.sort((first, second) => second.amounts.profit - first.amounts.profit),
    total: calculateProfit({ income, expense, labourCost }),
    workerWithoutWageCount: countWorkersWithoutWage(labourCost),
    createTargets(groupFilters) {
      const narrowedFilters = { ...filters, ...groupFilters };
      const filter = { ...createTransactionFilter(range, narrowedFilters), isOperating: true };
      return {
        income: createHistoryTarget({ ...filter, type: 'income' }),
        expense: createHistoryTarget({ ...filter, ...exclusions, type: 'expense' }),
        labourCost: createReportTarget({ kind: 'labourCost', range, filters: narrowedFilters }),
      };
    },
  };
}
