import { type RawBuilder, sql } from 'kysely';

import { formatCsvFile, LINE_ENDING } from '@/core/common/csv-text';
import { QUANTITY_DECIMALS } from '@/core/ledger/quantity';
import type { ReferenceField } from '@/core/ledger/transaction-references';
import type { Transaction } from '@/db/tables/ledger';

import { buildDecimalCell, buildFixedDecimalCell, buildTextCell, buildVerbatimCell } from './csv-cell-sql';
import type { LabelLookup } from './label-lookup';

/** `verbatim` is for a column whose CHECK constraint admits nothing that needs escaping. `last` also ends the line. */
type CellKind = 'verbatim' | 'last' | 'text' | 'label' | 'amount' | 'quantity';

interface ExportColumn {
  header: string;
  source: keyof Transaction;
  kind: CellKind;
}

/** The 12 import columns, then those that the importer treats as optional. */
export const EXPORT_COLUMNS: ExportColumn[] = [
  { header: 'date', source: 'date', kind: 'verbatim' },
  { header: 'type', source: 'type', kind: 'verbatim' },
  { header: 'amount', source: 'amount', kind: 'amount' },
  { header: 'account', source: 'accountId', kind: 'label' },
  { header: 'to_account', source: 'toAccountId', kind: 'label' },
  { header: 'category', source: 'categoryId', kind: 'label' },
  { header: 'subcategory', source: 'subcategoryId', kind: 'label' },
  { header: 'party', source: 'personId', kind: 'label' },
  { header: 'cost_centre', source: 'costCentreId', kind: 'label' },
  { header: 'zone', source: 'zoneId', kind: 'label' },
  { header: 'reference', source: 'reference', kind: 'text' },
  { header: 'note', source: 'note', kind: 'text' },
  { header: 'asset_tag', source: 'assetId', kind: 'label' },
  { header: 'quantity', source: 'quantityThousandths', kind: 'quantity' },
  { header: 'unit', source: 'unit', kind: 'text' },
  { header: 'id', source: 'id', kind: 'verbatim' },
  { header: 'status', source: 'status', kind: 'last' },
];

export const HEADER_TEXT = formatCsvFile([EXPORT_COLUMNS.map(({ header }) => header)]);

/**
 * The terminated line of a transaction, for a query with `lookup.joins`. SQLite builds it in less time than
 * JavaScript takes to receive the columns, and on a phone it does so off the JavaScript thread.
 */
export function selectLineText(lookup: LabelLookup, currencyDecimals: number): RawBuilder<string> {
  const cellBuilders: Record<CellKind, (source: string) => RawBuilder<unknown>> = {
    verbatim: (source) => sql.raw(buildVerbatimCell(source)),
    last: (source) => sql`${sql.ref(source)}, ${LINE_ENDING}`,
    text: (source) => sql.raw(buildTextCell(source)),
    label: (source) => lookup.selectCell(source as ReferenceField),
    amount: (source) => sql.raw(buildFixedDecimalCell(source, currencyDecimals)),
    quantity: (source) => sql.raw(buildDecimalCell(source, QUANTITY_DECIMALS)),
  };
  const cells = EXPORT_COLUMNS.map(({ source, kind }) => cellBuilders[kind](source));
  return sql`concat(${sql.join(cells)})`;
}
