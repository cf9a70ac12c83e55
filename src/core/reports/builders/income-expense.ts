import { groupBy } from '@/core/common/group-by';
import { sumMoney } from '@/core/common/money';
import { CASH_FLOW_FILTERS, type CashFlow, getCashFlowKey } from '@/core/ledger/category-totals';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';

import { type ChartPeriod, listChartPeriods } from '../chart-periods';
import {
  type CategoryPeriodTotals,
  type GroupTotals,
  listCategoryPeriodTotals,
  listSubcategoryTotals,
  type SubcategoryTotals,
  sumTotals,
} from '../group-totals';
import { createNameLookup } from '../master-names';
import type { ReportChart, ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext, ReportLocale } from '../report-locale';
import {
  calculateShare,
  createColumns,
  createFigure,
  createHistoryTarget,
  createReportTarget,
  createTotalRow,
  createTransactionFilter,
} from '../report-parts';
import { getGrouping, type Grouping, type ReportRequest } from '../report-request';
import { listGroupTotalsInSteps } from '../stepped-group-totals';

interface GroupingData {
  grouping: Grouping;
  getGroupName(id: string | null): string | undefined;
  subcategoriesByCategory: Map<string | null, SubcategoryTotals[]>;
}

async function loadGroupingData(
  context: ReportContext,
  grouping: Grouping,
  filter: TransactionFilter,
  totals: GroupTotals[],
): Promise<GroupingData> {
  if (grouping === 'category') {
    const subcategories = await listSubcategoryTotals(context, filter);
    return {
      grouping,
      getGroupName: (id) => totals.find(({ categoryId }) => categoryId === id)?.name,
      subcategoriesByCategory: groupBy(subcategories, ({ categoryId }) => categoryId),
    };
  }
  const getGroupName =
    grouping === 'zone'
      ? await createNameLookup(context, 'zones', 'noZone')
      : await createNameLookup(context, 'costCentres', 'noCostCentre');
  return { grouping, getGroupName, subcategoriesByCategory: new Map() };
}

/** Itemises a category, with a last row for the transactions that have no subcategory. */
function createSubcategoryRows(
  locale: ReportLocale,
  category: GroupTotals,
  subcategories: SubcategoryTotals[],
  filter: TransactionFilter,
): ReportRow[] {
  const itemised = sumTotals(subcategories);
  const remainder = {
    id: null,
    name: locale.translate('labels.noSubcategory'),
    amount: category.amount - itemised.amount,
    transactionCount: category.transactionCount - itemised.transactionCount,
  };
  return [...subcategories, remainder]
    .filter(({ transactionCount }) => transactionCount > 0)
    .map(({ id, name, amount, transactionCount }) => ({
      cells: { category: name, transactionCount, amount },
      parentTitle: category.name,
      target: createHistoryTarget({ ...filter, subcategoryId: id }),
    }));
}

function createSection(
  locale: ReportLocale,
  title: string,
  totals: GroupTotals[],
  filter: TransactionFilter,
  { grouping, getGroupName, subcategoriesByCategory }: GroupingData,
): ReportSection {
  const sectionAmount = sumTotals(totals).amount;
  const rows = [...groupBy(totals, ({ groupId }) => groupId)]
    .map(([id, members]) => ({
      id,
      category: grouping === 'category' ? members[0] : undefined,
      ...sumTotals(members),
    }))
    .sort((first, second) => second.amount - first.amount)
    .flatMap(({ id, category, amount, transactionCount }) => {
      const groupFilter = { ...filter, [`${grouping}Id`]: id };
      const subcategories = subcategoriesByCategory.get(id);
      const row: ReportRow = {
        cells: {
          [grouping]: getGroupName(id),
          share: calculateShare(amount, sectionAmount),
          transactionCount,
          amount,
        },
        icon: category?.icon,
        colour: category?.colour,
        target: createHistoryTarget(groupFilter),
      };
      if (!category || !subcategories) return [row];
      return [row, ...createSubcategoryRows(locale, category, subcategories, groupFilter)];
    });
  return {
    title,
    layout: 'ranking',
    columns: createColumns(locale, {
      [grouping]: 'title',
      share: 'caption',
      transactionCount: 'phrase',
      amount: 'value',
    }),
    rows,
    total: createTotalRow(
      locale,
      rows,
      grouping,
      ['transactionCount', 'amount'],
      createHistoryTarget(filter),
    ),
  };
}

function createChart(
  locale: ReportLocale,
  request: ReportRequest,
  periods: ChartPeriod[],
  categories: CategoryPeriodTotals[],
): ReportChart | undefined {
  const seriesList = (['income', 'expense'] as const).map((key) => ({
    label: locale.translate(`cashFlow.${key}`),
    members: categories.filter((category) => getCashFlowKey(category) === key),
  }));
  if (periods.length === 1 || seriesList.every(({ members }) => members.length === 0)) return undefined;
  return {
    series: seriesList.map(({ label, members }) => ({ label, total: sumTotals(members).amount })),
    groups: periods.map(({ label, ...range }, index) => ({
      label,
      amounts: seriesList.map(({ members }) =>
        sumMoney(members.map(({ periodAmounts }) => periodAmounts[index] ?? 0)),
      ),
      target: createReportTarget({ ...request, range }),
    })),
  };
}

export async function buildIncomeExpense(
  context: ReportContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const grouping = getGrouping(request) ?? 'category';
  const filter = createTransactionFilter(request.range, request.filters);
  const periods = listChartPeriods(locale, request.range);
  const categories = await listCategoryPeriodTotals(context, filter, periods);
  const totals: GroupTotals[] =
    grouping === 'category'
      ? categories
      : await listGroupTotalsInSteps(context, request.range, filter, `${grouping}Id`);
  const groupingData = await loadGroupingData(context, grouping, filter, totals);

  const totalsByKey = groupBy(totals, getCashFlowKey);
  const getTotals = (key: keyof CashFlow): GroupTotals[] => totalsByKey.get(key) ?? [];
  const income = sumTotals(getTotals('income')).amount;
  const expense = sumTotals(getTotals('expense')).amount;
  const netTarget = createHistoryTarget({ ...filter, isOperating: true, excludesInvestments: true });

  return {
    headline: {
      ...createFigure(locale, 'incomeMinusExpense', sumMoney([income, -expense]), netTarget),
      isSigned: true,
    },
    figures: [],
    chart: createChart(locale, request, periods, categories),
    sections: (Object.keys(CASH_FLOW_FILTERS) as (keyof CashFlow)[]).map((key) =>
      createSection(
        locale,
        locale.translate(`cashFlow.${key}`),
        getTotals(key),
        { ...filter, ...CASH_FLOW_FILTERS[key] },
        groupingData,
      ),
    ),
  };
}
