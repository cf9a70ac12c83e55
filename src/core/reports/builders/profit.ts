import { sumMoney } from '@/core/common/money';
import { listMasters } from '@/core/masters/master-records';
import { ACRE_DECIMALS } from '@/core/masters/zones';

import { getProfitTotals, PROFIT_PARTS, type ProfitAmounts } from '../profit-totals';
import type { ReportChart, ReportContent, ReportRow, ReportTarget } from '../report';
import type { ReportContext, ReportLocale } from '../report-locale';
import {
  calculateUnitAmount,
  createColumns,
  createFigure,
  createMissingWageWarning,
  createReportTarget,
} from '../report-parts';
import { getGrouping, type ReportRequest } from '../report-request';

const MAX_CHART_GROUP_COUNT = 4;

interface ProfitGroup {
  name: string;
  amounts: ProfitAmounts;
  target: ReportTarget;
}

function getTotalCost({ expense, labourCost }: ProfitAmounts): number {
  return sumMoney([expense, labourCost]);
}

/** Charts the groups with the largest turnover. */
function createChart(
  locale: ReportLocale,
  groups: ProfitGroup[],
  total: ProfitAmounts,
): ReportChart | undefined {
  if (groups.length < 2) return undefined;
  const getTurnover = ({ amounts }: ProfitGroup): number => amounts.income + getTotalCost(amounts);
  return {
    series: [
      { label: locale.translate('fields.income'), total: total.income },
      { label: locale.translate('labels.expenseAndLabour'), total: getTotalCost(total) },
    ],
    groups: [...groups]
      .sort((first, second) => getTurnover(second) - getTurnover(first))
      .slice(0, MAX_CHART_GROUP_COUNT)
      .map(({ name, amounts, target }) => ({
        label: name,
        amounts: [amounts.income, getTotalCost(amounts)],
        target,
      })),
  };
}

export async function buildProfit(context: ReportContext, request: ReportRequest): Promise<ReportContent> {
  const { locale } = context;
  const isByZone = getGrouping(request) === 'zone';
  const groupColumn = isByZone ? 'zoneId' : 'costCentreId';
  const titleField = isByZone ? 'zone' : 'crop';
  const totals = await getProfitTotals(context, request.range, groupColumn, request.filters);
  const masters: { id: string; name: string; acreHundredths?: number | null }[] = await listMasters(
    context,
    isByZone ? 'zones' : 'costCentres',
  );

  const groups = totals.groups.map(({ id, amounts }) => {
    const master = masters.find((candidate) => candidate.id === id);
    const filters = { ...request.filters, [groupColumn]: id };
    return {
      name: master?.name ?? locale.translate(isByZone ? 'labels.noZone' : 'labels.noCrop'),
      acres: master?.acreHundredths ?? null,
      amounts,
      target: createReportTarget({ ...request, filters, grouping: isByZone ? 'costCentre' : 'zone' }),
      cellTargets: totals.createTargets({ [groupColumn]: id }),
    };
  });
  const rows = groups.map(({ name, acres, amounts, target, cellTargets }): ReportRow => {
    const profitPerAcre = acres && calculateUnitAmount(amounts.profit, acres, ACRE_DECIMALS);
    // A row that is already narrowed to one zone and one crop splits no further.
    const isDivisible = request.filters?.[isByZone ? 'costCentreId' : 'zoneId'] === undefined;
    return {
      cells: { [titleField]: name, ...amounts, acres, profitPerAcre },
      target: isDivisible ? target : undefined,
      cellTargets,
    };
  });
  const totalTargets = totals.createTargets();

  return {
    headline: { ...createFigure(locale, 'profit', totals.total.profit), isSigned: true },
    figures: PROFIT_PARTS.map((part) => createFigure(locale, part, totals.total[part], totalTargets[part])),
    chart: createChart(locale, groups, totals.total),
    sections: [
      {
        title: locale.translate(isByZone ? 'labels.byZone' : 'labels.byCrop'),
        layout: 'ranking',
        columns: createColumns(locale, {
          [titleField]: 'title',
          income: 'figure',
          expense: 'figure',
          labourCost: 'figure',
          profit: 'value',
          ...(groups.some(({ acres }) => acres) && { acres: 'phrase', profitPerAcre: 'phrase' }),
        }),
        rows,
        total: { cells: { [titleField]: locale.translate('labels.total'), ...totals.total } },
      },
    ],
    note: locale.translate('notes.profit'),
    warning: createMissingWageWarning(locale, totals.workerWithoutWageCount),
  };
}
