import { requireSafeTotal, sumAmounts } from '@/core/common/money';
import { createNameKey } from '@/core/common/name-key';
import { QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';

import type { ReportContent, ReportRow } from '../report';
import type { ReportContext, ReportLocale } from '../report-locale';
import {
  calculateUnitAmount,
  createColumns,
  createFigure,
  createHistoryTarget,
  createTotalRow,
  createTransactionFilter,
  sumColumn,
} from '../report-parts';
import type { ReportRequest } from '../report-request';
import {
  convertEntries,
  createEntryRow,
  groupEntries,
  selectTransactionEntries,
  type TransactionEntry,
} from '../transaction-entries';

interface Sale extends TransactionEntry {
  categoryId: string | null;
  subcategoryId: string | null;
  quantity: number | null;
  unit: string | null;
}

/** Sales in different units, and sales with no quantity, never share an average. `kg` and `Kg` are one unit. */
function getProductKey({ categoryId, subcategoryId, quantity, unit }: Sale): string {
  return `${categoryId} ${subcategoryId} ${quantity === null ? '' : `/${createNameKey(unit ?? '')}`}`;
}

function createProductRow(sales: Sale[], filter: TransactionFilter, locale: ReportLocale): ReportRow {
  const [{ category, categoryId, subcategoryId, icon, colour, unit, quantity: firstQuantity }] = sales as [
    Sale,
  ];
  const amount = sumAmounts(sales);
  const quantity = requireSafeTotal(sales.reduce((total, sale) => total + (sale.quantity ?? 0), 0));
  const hasQuantity = firstQuantity !== null;
  const units = hasQuantity ? [...new Set(sales.map((sale) => sale.unit ?? ''))] : null;
  return {
    cells: {
      product: category,
      ...(hasQuantity && {
        quantity,
        unit: unit ?? locale.translate('labels.defaultUnit'),
        averagePrice: calculateUnitAmount(amount, quantity, QUANTITY_DECIMALS),
      }),
      note: hasQuantity ? null : locale.translate('labels.noQuantity'),
      transactionCount: sales.length,
      amount,
    },
    icon,
    colour,
    target: createHistoryTarget({ ...filter, categoryId: categoryId ?? undefined, subcategoryId, units }),
  };
}

function createSaleRow(sale: Sale, locale: ReportLocale): ReportRow {
  const { date, category, party, reference, quantity, amount } = sale;
  const unit = quantity === null ? null : (sale.unit ?? locale.translate('labels.defaultUnit'));
  const price = quantity === null ? null : calculateUnitAmount(amount, quantity, QUANTITY_DECIMALS);
  return createEntryRow(sale, { date, product: category, party, reference, quantity, unit, price, amount });
}

export async function buildSales(
  context: ReportContext,
  { range, filters }: ReportRequest,
): Promise<ReportContent> {
  const { locale } = context;
  const filter: TransactionFilter = {
    ...createTransactionFilter(range, filters),
    type: 'income',
    isOperating: true,
  };
  const sales = await selectTransactionEntries(context, filter)
    .select(['transactions.categoryId', 'subcategoryId', 'quantityThousandths as quantity', 'unit'])
    .execute();

  const salesByProduct = await groupEntries(sales, getProductKey);
  const productRows = [...salesByProduct.values()]
    .map((productSales) => createProductRow(productSales, filter, locale))
    .sort((first, second) => Number(second.cells.amount) - Number(first.cells.amount));
  const saleRows = await convertEntries(sales, (sale) => createSaleRow(sale, locale));
  const target = createHistoryTarget(filter);

  return {
    headline: createFigure(locale, 'sales', sumColumn(productRows, 'amount'), target),
    figures: [],
    sections: [
      {
        title: locale.translate('labels.byProduct'),
        layout: 'ranking',
        columns: createColumns(locale, {
          product: 'title',
          note: 'caption',
          quantity: 'phrase',
          unit: 'fileOnly',
          averagePrice: 'phrase',
          transactionCount: 'phrase',
          amount: 'value',
        }),
        rows: productRows,
        total: createTotalRow(locale, productRows, 'product', ['transactionCount', 'amount'], target),
      },
      {
        title: locale.translate('labels.allSales'),
        layout: 'list',
        columns: createColumns(locale, {
          date: 'caption',
          product: 'title',
          party: 'caption',
          reference: 'caption',
          quantity: 'phrase',
          unit: 'fileOnly',
          price: 'phrase',
          amount: 'value',
        }),
        rows: saleRows,
        total: createTotalRow(locale, saleRows, 'product', ['amount'], target),
      },
    ],
  };
}
