import { type Money, requireSafeTotal } from '@/core/common/money';
import { createNameKey } from '@/core/common/name-key';
import { QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import type { TransactionFilter } from '@/core/ledger/transaction-filter';
import { getSystemCategory } from '@/core/masters/system-categories';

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
  createEntryRow,
  QUANTITY_COLUMNS,
  type TransactionEntry,
  visitEntries,
} from '../transaction-entries';

interface Sale extends TransactionEntry {
  quantity: number | null;
  unit: string | null;
}

interface ProductTotals {
  firstSale: Sale;
  amount: Money;
  quantity: number;
  transactionCount: number;
  /** Each spelling of the product's unit. */
  units: Set<string>;
}

/** Sales in different units, and sales with no quantity, never share an average. `kg` and `Kg` are one unit. */
function getProductKey({ categoryId, subcategoryId, quantity, unit }: Sale): string {
  return `${categoryId} ${subcategoryId} ${quantity === null ? '' : `/${createNameKey(unit ?? '')}`}`;
}

function addSale(products: Map<string, ProductTotals>, sale: Sale): void {
  const key = getProductKey(sale);
  const totals = products.get(key) ?? {
    firstSale: sale,
    amount: 0,
    quantity: 0,
    transactionCount: 0,
    units: new Set(),
  };
  totals.amount = requireSafeTotal(totals.amount + sale.amount);
  totals.quantity = requireSafeTotal(totals.quantity + (sale.quantity ?? 0));
  totals.transactionCount += 1;
  totals.units.add(sale.unit ?? '');
  products.set(key, totals);
}

function createProductRow(totals: ProductTotals, filter: TransactionFilter, locale: ReportLocale): ReportRow {
  const { firstSale, amount, quantity, transactionCount } = totals;
  const { category, categoryId, subcategoryId, icon, colour, unit } = firstSale;
  const hasQuantity = firstSale.quantity !== null;
  const units = hasQuantity ? [...totals.units] : null;
  return {
    cells: {
      product: category,
      ...(hasQuantity && {
        quantity,
        unit: unit ?? locale.translate('labels.defaultUnit'),
        averagePrice: calculateUnitAmount(amount, quantity, QUANTITY_DECIMALS),
      }),
      note: hasQuantity ? null : locale.translate('labels.noQuantity'),
      transactionCount,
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
  const adjustments = await getSystemCategory(context, 'adjustmentIncome');
  const filter: TransactionFilter = {
    ...createTransactionFilter(range, filters),
    type: 'income',
    isOperating: true,
    // Money that a reconciliation found is income, but nothing was sold for it.
    excludedCategoryIds: [adjustments.id],
  };
  const products = new Map<string, ProductTotals>();
  const saleRows: ReportRow[] = [];
  await visitEntries(context, { range, filter, columns: QUANTITY_COLUMNS }, (entry, [quantity, unit]) => {
    const sale = Object.assign(entry, { quantity, unit });
    addSale(products, sale);
    saleRows.push(createSaleRow(sale, locale));
  });

  const productRows = [...products.values()]
    .map((totals) => createProductRow(totals, filter, locale))
    .sort((first, second) => Number(second.cells.amount) - Number(first.cells.amount));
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
