import type { CoreContext } from '@/core/common/context';
import { formatCsvCell } from '@/core/common/csv-text';
import { getCurrency } from '@/core/common/currency';
import { formatFixedDecimal } from '@/core/common/decimal';
import { formatQuantity } from '@/core/ledger/quantity';
import { listMasters } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import { requireOrganisation } from '@/core/settings/organisation';
import type { Transaction } from '@/db/tables/ledger';
import type { CostCentre, MasterTable, MasterTables } from '@/db/tables/masters';

export type StoredValue = string | number;

export interface ExportColumn {
  header: string;
  source: keyof Transaction;
  /** Returns the escaped text of the cell. It is not called for null. */
  formatValue: (value: StoredValue) => string;
  /** For a column of master ids: the UTF-8 length of the longest cell. */
  maxLabelByteCount?: number;
}

type LabelFormat = Pick<ExportColumn, 'formatValue' | 'maxLabelByteCount'>;

/** Looking names up here takes half the time of joining the masters in SQL, and escapes each name once. */
async function createLabelFormat<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
  getLabel: (record: MasterTables[Table], records: MasterTables[Table][]) => string = ({ name }) => name,
): Promise<LabelFormat> {
  const records = await listMasters(context, table);
  const labels = new Map<StoredValue, string>(
    records.map((record) => [record.id, formatCsvCell(getLabel(record, records))]),
  );
  const encoder = new TextEncoder();
  return {
    formatValue: (id) => labels.get(id) ?? '',
    maxLabelByteCount: [...labels.values()].reduce(
      (maximum, label) => Math.max(maximum, encoder.encode(label).length),
      0,
    ),
  };
}

/** A name that two cost centres share is written as `Name (code)`, which the importer reads. */
function getCostCentreLabel({ id, name, nameKey, code }: CostCentre, costCentres: CostCentre[]): string {
  const isShared = costCentres.some((other) => other.nameKey === nameKey && other.id !== id);
  return isShared ? `${name} (${code})` : name;
}

/** The 12 import columns, then those that the importer treats as optional. */
export async function listExportColumns(context: CoreContext): Promise<ExportColumn[]> {
  const { decimals } = getCurrency((await requireOrganisation(context)).currencyCode);
  const accountFormat = await createLabelFormat(context, 'accounts');
  // `String` is for the columns whose CHECK constraint admits nothing that needs escaping.
  return [
    { header: 'date', source: 'date', formatValue: String },
    { header: 'type', source: 'type', formatValue: String },
    {
      header: 'amount',
      source: 'amount',
      formatValue: (value) => formatFixedDecimal(Number(value), decimals),
    },
    { header: 'account', source: 'accountId', ...accountFormat },
    { header: 'to_account', source: 'toAccountId', ...accountFormat },
    { header: 'category', source: 'categoryId', ...(await createLabelFormat(context, 'categories')) },
    {
      header: 'subcategory',
      source: 'subcategoryId',
      ...(await createLabelFormat(context, 'subcategories')),
    },
    { header: 'party', source: 'personId', ...(await createLabelFormat(context, 'people', getPersonLabel)) },
    {
      header: 'cost_centre',
      source: 'costCentreId',
      ...(await createLabelFormat(context, 'costCentres', getCostCentreLabel)),
    },
    { header: 'zone', source: 'zoneId', ...(await createLabelFormat(context, 'zones')) },
    { header: 'reference', source: 'reference', formatValue: formatCsvCell },
    { header: 'note', source: 'note', formatValue: formatCsvCell },
    {
      header: 'asset_tag',
      source: 'assetId',
      ...(await createLabelFormat(context, 'assets', ({ tag }) => tag)),
    },
    {
      header: 'quantity',
      source: 'quantityThousandths',
      formatValue: (value) => formatQuantity(Number(value)),
    },
    { header: 'unit', source: 'unit', formatValue: formatCsvCell },
    { header: 'id', source: 'id', formatValue: formatCsvCell },
    { header: 'status', source: 'status', formatValue: String },
  ];
}
