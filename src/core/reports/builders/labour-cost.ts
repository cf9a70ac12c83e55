import { groupBy } from '@/core/common/group-by';
import { sumAmounts } from '@/core/common/money';

import { countWorkersWithoutWage, type LabourCostItem, listLabourCostItems } from '../labour-cost-items';
import { createNameLookup, loadPersonLabels } from '../master-names';
import type { ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext } from '../report-locale';
import {
  createColumns,
  createFigure,
  createMissingWageWarning,
  createReportTarget,
  createTotalRow,
} from '../report-parts';
import type { ReportRequest } from '../report-request';

const COST_KINDS = ['earnings', 'extraPay', 'overpayments', 'writeOffs'] as const;

function sumByKind(items: LabourCostItem[]): [LabourCostItem['kind'], number][] {
  return COST_KINDS.map((kind) => [kind, sumAmounts(items.filter((item) => item.kind === kind))]);
}

async function createWorkerSection(
  context: ReportContext,
  request: ReportRequest,
  items: LabourCostItem[],
): Promise<ReportSection> {
  const { locale } = context;
  const labels = await loadPersonLabels(context);
  const rows = [...groupBy(items, ({ personId }) => personId)]
    .map(([personId, workerItems]) => ({
      cells: {
        worker: labels.get(personId),
        daysWorked: workerItems.reduce(
          (total, item) => total + (item.kind === 'earnings' ? item.daysWorked : 0),
          0,
        ),
        ...Object.fromEntries(sumByKind(workerItems)),
        labourCost: sumAmounts(workerItems),
      },
      target: createReportTarget({ ...request, filters: { ...request.filters, personId } }),
    }))
    .sort((first, second) => second.cells.labourCost - first.cells.labourCost);
  return {
    title: locale.translate('labels.byWorker'),
    layout: 'ranking',
    columns: createColumns(locale, {
      worker: 'title',
      daysWorked: 'phrase',
      earnings: 'fileOnly',
      extraPay: 'phrase',
      overpayments: 'phrase',
      writeOffs: 'phrase',
      labourCost: 'value',
    }),
    rows,
    total: createTotalRow(locale, rows, 'worker', ['daysWorked', ...COST_KINDS, 'labourCost']),
  };
}

/** The records of one worker. */
async function createItemSection(
  context: ReportContext,
  { range }: ReportRequest,
  items: LabourCostItem[],
): Promise<ReportSection> {
  const { locale } = context;
  const getZoneName = await createNameLookup(context, 'zones', 'noZone');
  const getCropName = await createNameLookup(context, 'costCentres', 'noCrop');
  const rows = items.map((item): ReportRow => {
    const { personId, zoneId, costCentreId, amount } = item;
    const cells = { zone: getZoneName(zoneId), crop: costCentreId && getCropName(costCentreId), amount };
    if (item.kind !== 'earnings') {
      const description = locale.translate(`fields.${item.kind}`);
      return {
        cells: { ...cells, description, date: item.date, note: item.note },
        target: { type: 'worker', id: personId },
      };
    }
    return {
      cells: {
        ...cells,
        description: locale.translate('labels.attendance'),
        daysWorked: item.daysWorked,
        overtime: item.overtimeMinutes,
        note: item.dailyWage && locale.translate('labels.dailyRate', { amount: item.dailyWage }),
      },
      target: createReportTarget({ kind: 'musterRoll', range, filters: { personId, zoneId, costCentreId } }),
    };
  });
  return {
    title: locale.translate('fields.labourCost'),
    layout: 'list',
    columns: createColumns(locale, {
      description: 'title',
      date: 'caption',
      zone: 'caption',
      crop: 'caption',
      daysWorked: 'phrase',
      overtime: 'phrase',
      note: 'caption',
      amount: 'value',
    }),
    rows,
    total: createTotalRow(locale, rows, 'description', ['daysWorked', 'overtime', 'amount']),
  };
}

export async function buildLabourCost(
  context: ReportContext,
  request: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const items = await listLabourCostItems(context, request.range, request.filters);
  const createSection = request.filters?.personId ? createItemSection : createWorkerSection;
  return {
    headline: createFigure(locale, 'labourCost', sumAmounts(items)),
    figures: sumByKind(items)
      .filter(([, amount]) => amount !== 0)
      .map(([kind, amount]) => createFigure(locale, kind, amount)),
    sections: [await createSection(context, request, items)],
    note: locale.translate('notes.labourCost'),
    warning: createMissingWageWarning(locale, countWorkersWithoutWage(items)),
  };
}
