import { groupBy } from '@/core/common/group-by';
import { sumAmounts } from '@/core/common/money';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { listMasters } from '@/core/masters/master-records';

import type { ReportContent, ReportSection } from '../report';
import type { ReportContext } from '../report-locale';
import {
  createColumns,
  createFigure,
  createHistoryTarget,
  createTotalRow,
  createTransactionFilter,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import { createEntryRow, selectTransactionEntries } from '../transaction-entries';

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
  const purchases = await selectTransactionEntries(context, filter)
    .select(['transactions.zoneId', 'quantityThousandths as quantity', 'unit'])
    .execute();
  const purchasesByZone = groupBy(purchases, ({ zoneId }) => zoneId);
  const zones = [
    ...(await listMasters(context, 'zones')),
    { id: null, name: locale.translate('labels.noZone') },
  ];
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
    const rows = (purchasesByZone.get(zoneId) ?? []).map((purchase) => {
      const { date, category, party, quantity, unit, reference, note, amount } = purchase;
      return createEntryRow(purchase, {
        date,
        category,
        supplier: party,
        quantity,
        unit,
        billReference: reference,
        note,
        amount,
      });
    });
    const total = createTotalRow(
      locale,
      rows,
      'category',
      ['amount'],
      createHistoryTarget({ ...filter, zoneId }),
    );
    return { title: name, layout: 'list', columns, rows, total };
  });

  const totalAmount = sumAmounts(purchases);
  return {
    headline: createFigure(locale, 'purchases', totalAmount, createHistoryTarget(filter)),
    figures: [],
    sections,
  };
}
