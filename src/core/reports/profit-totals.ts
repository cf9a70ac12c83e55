import type { CoreContext } from '@/core/common/context';
import type { DateRange } from '@/core/common/date-range';
import { groupBy } from '@/core/common/group-by';
import { type Money, sumAmounts, sumMoney } from '@/core/common/money';
import { getCashFlowKey } from '@/core/ledger/category-totals';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { getSystemCategory } from '@/core/masters/system-categories';

import { listGroupTotals } from './group-totals';
import { countWorkersWithoutWage, listLabourCostItems } from './labour-cost-items';
import type { ReportTarget } from './report';
import { createHistoryTarget, createReportTarget, createTransactionFilter } from './report-parts';
import type { ReportFilters } from './report-request';

export const PROFIT_PARTS = ['income', 'expense', 'labourCost'] as const;
type ProfitPart = (typeof PROFIT_PARTS)[number];
export type ProfitAmounts = Record<ProfitPart | 'profit', Money>;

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

export async function getProfitTotals(
  context: CoreContext,
  range: DateRange,
  groupColumn: 'zoneId' | 'costCentreId',
  filters: ReportFilters = {},
): Promise<ProfitTotals> {
  const labourAdvance = await getSystemCategory(context, 'labourAdvance');
  // Labour cost already counts the work that these transactions pay for.
  const exclusions: TransactionFilter = {
    excludedSources: ['payroll'],
    excludedCategoryIds: [labourAdvance.id],
  };
  const totals = await listGroupTotals(
    context,
    { ...createTransactionFilter(range, filters), ...exclusions },
    groupColumn,
  );
  const income = totals.filter((total) => getCashFlowKey(total) === 'income');
  const expense = totals.filter((total) => getCashFlowKey(total) === 'expense');
  const labourCost = await listLabourCostItems(context, range, filters);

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
