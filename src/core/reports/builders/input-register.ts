import { sql } from 'kysely';

import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { listMasters } from '@/core/masters/master-records';

import type { ReportContent, ReportRow, ReportSection } from '../report';
import type { ReportContext } from '../report-locale';
import {
  createColumns,
  createFigure,
  createHistoryTarget,
  createTotalRow,
  createTransactionFilter,
  sumColumn,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import { createEntryRow, QUANTITY_COLUMNS, visitEntries } from '../transaction-entries';

const ENTRY_COLUMNS = [...QUANTITY_COLUMNS, sql<string | null>`zoneId`] as const;

export async function buildInputRegister(
  context: ReportContext,
  { range, filters }: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const filter: TransactionFilter = {
    ...createTransactionFilter(range, filters),
    isFarmInput: true,
    flow: 'out',
  };
  const zones = [
    ...(await listMasters(context, 'zones')),
    { id: null, name: locale.translate('labels.noZone') },
  ];
  const rowsByZone = new Map(zones.map(({ id }): [string | null, ReportRow[]] => [id, []]));
  await visitEntries(
    context,
    { range, filter, columns: ENTRY_COLUMNS },
    (purchase, [quantity, unit, zoneId]) => {
      const { date, category, party, reference, note, amount } = purchase;
      const cells = {
        date,
        category,
        supplier: party,
        quantity,
        unit,
        billReference: reference,
        note,
        amount,
      };
      rowsByZone.get(zoneId)?.push(createEntryRow(purchase, cells));
    },
  );

  const columns = createColumns(locale, {
    date: 'caption',
    category: 'title',
    supplier: 'caption',
    quantity: 'phrase',
    unit: 'fileOnly',
    billReference: 'caption',
    note: 'caption',
    amount: 'value',
  });
  const sections = zones.map(({ id: zoneId, name }): ReportSection => {
    const rows = rowsByZone.get(zoneId) ?? [];
    const target = createHistoryTarget({ ...filter, zoneId });
    return {
      title: name,
      layout: 'list',
      columns,
      rows,
      total: createTotalRow(locale, rows, 'category', ['amount'], target),
    };
  });

  const totalAmount = sumColumn(
    sections.flatMap(({ total }) => total ?? []),
    'amount',
  );
  return {
    headline: createFigure(locale, 'purchases', totalAmount, createHistoryTarget(filter)),
    figures: [],
    sections,
  };
}
