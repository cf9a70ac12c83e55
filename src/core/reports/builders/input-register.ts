import { sumAmounts } from '@/core/common/money';
import { yieldToEventLoop } from '@/core/common/progress';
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
import {
  convertEntries,
  createEntryRow,
  groupEntries,
  selectTransactionEntries,
} from '../transaction-entries';

/** A yield costs a frame on a phone, which a short section does not justify. */
const MAX_UNYIELDED_ROW_COUNT = 500;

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
  const purchasesByZone = await groupEntries(purchases, ({ zoneId }) => zoneId);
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

  const sections: ReportSection[] = [];
  for (const { id: zoneId, name } of zones) {
    const rows = await convertEntries(purchasesByZone.get(zoneId) ?? [], (purchase) => {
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
    sections.push({ title: name, layout: 'list', columns, rows, total });
    if (rows.length > MAX_UNYIELDED_ROW_COUNT) await yieldToEventLoop();
  }

  const totalAmount = sumAmounts(purchases);
  return {
    headline: createFigure(locale, 'purchases', totalAmount, createHistoryTarget(filter)),
    figures: [],
    sections,
  };
}
