import { type DateRange, getMonthRange } from '@/core/common/date-range';
import { sumMoney } from '@/core/common/money';
import { listAccountBalances } from '@/core/ledger/balances';
import {
  CASH_FLOW_FILTERS,
  type CategoryTotal,
  getCashFlowKey,
  listCategoryTotals,
} from '@/core/ledger/category-totals';

import { listAdvanceBalances } from '../advance-movements';
import { createNameLookup } from '../master-names';
import {
  type FarmProfit,
  getFarmProfit,
  getProfitTotals,
  PROFIT_PARTS,
  type ProfitAmounts,
  type ProfitTotals,
} from '../profit-totals';
import type { ReportContent, ReportRow, ReportSection, ReportTarget } from '../report';
import type { ReportField } from '../report-fields';
import type { ReportContext, ReportLabel, ReportLocale } from '../report-locale';
import {
  createColumns,
  createFigure,
  createHistoryTarget,
  createMissingWageWarning,
  createReportTarget,
  createTotalRow,
  createTransactionFilter,
  sumColumn,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import { createStageContext } from '../report-steps';

/** Keeps the summary on one page. */
const MAX_NAMED_ROW_COUNT = 5;

interface SummaryList {
  title: ReportLabel;
  titleField: ReportField;
  layout: ReportSection['layout'];
  rows: ReportRow[];
  totalTarget?: ReportTarget;
}

/** A section of names and amounts, in which one last row totals all rows past the limit. */
function createShortSection(
  locale: ReportLocale,
  { title, titleField, layout, rows, totalTarget }: SummaryList,
): ReportSection {
  const otherRows = rows.slice(MAX_NAMED_ROW_COUNT);
  const othersRow = {
    cells: {
      [titleField]: locale.translate('labels.others', { count: otherRows.length }),
      amount: sumColumn(otherRows, 'amount'),
    },
  };
  return {
    title: locale.translate(`labels.${title}`),
    layout,
    columns: createColumns(locale, { [titleField]: 'title', amount: 'value' }),
    rows: otherRows.length > 1 ? [...rows.slice(0, MAX_NAMED_ROW_COUNT), othersRow] : rows,
    total: createTotalRow(locale, rows, titleField, ['amount'], totalTarget),
  };
}

function createComparisonSection(
  locale: ReportLocale,
  month: ProfitTotals,
  previousMonth: FarmProfit,
): ReportSection {
  const targets = month.createTargets();
  function createRow(field: keyof ProfitAmounts, target?: ReportTarget): ReportRow {
    const thisMonth = month.total[field];
    const lastMonth = previousMonth.total[field];
    const description = locale.translate(`fields.${field}`);
    return {
      cells: { description, lastMonth, thisMonth, change: sumMoney([thisMonth, -lastMonth]) },
      target,
    };
  }
  const hasActivity = month.groups.length > 0 || previousMonth.hasRecords;
  return {
    title: locale.translate('labels.profitAgainstLastMonth'),
    layout: 'list',
    columns: createColumns(locale, {
      description: 'title',
      lastMonth: 'phrase',
      thisMonth: 'value',
      change: 'fileOnly',
    }),
    rows: hasActivity ? PROFIT_PARTS.map((part) => createRow(part, targets[part])) : [],
    total: createRow('profit'),
  };
}

function createCategoryList(
  categories: CategoryTotal[],
  key: 'income' | 'expense',
  range: DateRange,
): SummaryList {
  const filter = { ...createTransactionFilter(range), ...CASH_FLOW_FILTERS[key] };
  const rows = categories
    .filter((category) => getCashFlowKey(category) === key)
    .map(({ id, name, icon, colour, total }) => ({
      cells: { category: name, amount: total },
      icon,
      colour,
      target: createHistoryTarget({ ...filter, categoryId: id }),
    }));
  const title = key === 'income' ? 'topIncome' : 'topExpenses';
  return { title, titleField: 'category', layout: 'ranking', rows, totalTarget: createHistoryTarget(filter) };
}

async function loadBalanceList(context: ReportContext, { end }: DateRange): Promise<SummaryList> {
  const accounts = (await listAccountBalances(context, { endDate: end })).filter(
    ({ openingDate, isArchived, balance }) => openingDate <= end && (!isArchived || balance !== 0),
  );
  const createTarget = (accountIds: string[]): ReportTarget =>
    createHistoryTarget({ accountIds, isBalance: true, endDate: end });
  const rows = accounts.map(({ id, name, kind, balance }) => ({
    cells: { account: name, amount: balance },
    accountKind: kind,
    target: createTarget([id]),
  }));
  return {
    title: 'balances',
    titleField: 'account',
    layout: 'list',
    rows,
    totalTarget: createTarget(accounts.map(({ id }) => id)),
  };
}

async function loadZoneList(
  context: ReportContext,
  range: DateRange,
  { groups }: ProfitTotals,
): Promise<SummaryList> {
  const getZoneName = await createNameLookup(context, 'zones', 'noZone');
  const rows = groups.map(({ id, amounts }) => ({
    cells: { zone: getZoneName(id), amount: amounts.profit },
    target: createReportTarget({ kind: 'profit', range, grouping: 'costCentre', filters: { zoneId: id } }),
  }));
  return {
    title: 'byZone',
    titleField: 'zone',
    layout: 'ranking',
    rows,
    totalTarget: createReportTarget({ kind: 'profit', range }),
  };
}

async function loadAdvanceList(context: ReportContext, range: DateRange): Promise<SummaryList> {
  const rows = (await listAdvanceBalances(context, range.end)).map(({ personId, worker, amount }) => ({
    cells: { worker, amount },
    target: createReportTarget({ kind: 'partyStatement', range, filters: { personId } }),
  }));
  return { title: 'advancesOwed', titleField: 'worker', layout: 'list', rows };
}

export async function buildMonthlySummary(
  context: ReportContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const range = getMonthRange(request.range.start);
  const month = await getProfitTotals(createStageContext(context, 0, 40), range, 'zoneId');
  const previousMonth = await getFarmProfit(
    createStageContext(context, 40, 60),
    getMonthRange(range.start, -1),
  );
  const categories = await listCategoryTotals(context, range);
  const balances = await loadBalanceList(context, range);
  const advances = await loadAdvanceList(context, range);
  const lists = [
    balances,
    await loadZoneList(context, range, month),
    createCategoryList(categories, 'income', range),
    createCategoryList(categories, 'expense', range),
    advances,
  ];

  return {
    range,
    headline: {
      ...createFigure(locale, 'profit', month.total.profit, createReportTarget({ kind: 'profit', range })),
      isSigned: true,
    },
    figures: [
      createFigure(locale, 'totalBalance', sumColumn(balances.rows, 'amount'), balances.totalTarget),
      createFigure(locale, 'outstandingAdvances', sumColumn(advances.rows, 'amount')),
    ],
    sections: [
      createComparisonSection(locale, month, previousMonth),
      ...lists.map((list) => createShortSection(locale, list)),
    ],
    note: locale.translate('notes.summary'),
    warning: createMissingWageWarning(locale, month.workerWithoutWageCount),
    pageLayout: 'twoColumns',
  };
}
