import type { CoreContext } from '@/core/common/context';
import { createDecimalCell, type CsvCell } from '@/core/common/csv-text';
import { getCurrency } from '@/core/common/currency';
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
  /** Not called for null. Without it, the stored value is the cell. */
  formatValue?: (value: StoredValue) => CsvCell;
}

/** Looking names up here takes half the time of joining the masters in SQL. */
async function createLabelLookup<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
  getLabel: (record: MasterTables[Table], records: MasterTables[Table][]) => string = ({ name }) => name,
): Promise<ExportColumn['formatValue']> {
  const records = await listMasters(context, table);
  const labels = new Map<StoredValue, string>(
    records.map((record) => [record.id, getLabel(record, records)]),
  );
  return (id) => labels.get(id) ?? null;
}

/** A name that two cost centres share is written as `Name (code)`, which the importer reads. */
function getCostCentreLabel({ id, name, nameKey, code }: CostCentre, costCentres: CostCentre[]): string {
  const isShared = costCentres.some((other) => other.nameKey === nameKey && other.id !== id);
  return isShared ? `${name} (${code})` : name;
}

/** The 12 import columns, then those that the importer treats as optional. */
export async function listExportColumns(context: CoreContext): Promise<ExportColumn[]> {
  const { decimals } = getCurrency((await requireOrganisation(context)).currencyCode);
  const getAccountName = await createLabelLookup(context, 'accounts');
  return [
    { header: 'date', source: 'date' },
    { header: 'type', source: 'type' },
    {
      header: 'amount',
      source: 'amount',
      formatValue: (value) => createDecimalCell(Number(value), decimals),
    },
    { header: 'account', source: 'accountId', formatValue: getAccountName },
    { header: 'to_account', source: 'toAccountId', formatValue: getAccountName },
    { header: 'category', source: 'categoryId', formatValue: await createLabelLookup(context, 'categories') },
    {
      header: 'subcategory',
      source: 'subcategoryId',
      formatValue: await createLabelLookup(context, 'subcategories'),
    },
    {
      header: 'party',
      source: 'personId',
      formatValue: await createLabelLookup(context, 'people', getPersonLabel),
    },
    {
      header: 'cost_centre',
      source: 'costCentreId',
      formatValue: await createLabelLookup(context, 'costCentres', getCostCentreLabel),
    },
    { header: 'zone', source: 'zoneId', formatValue: await createLabelLookup(context, 'zones') },
    { header: 'reference', source: 'reference' },
    { header: 'note', source: 'note' },
    {
      header: 'asset_tag',
      source: 'assetId',
      formatValue: await createLabelLookup(context, 'assets', ({ tag }) => tag),
    },
    {
      header: 'quantity',
      source: 'quantityThousandths',
      formatValue: (value) => ({ decimalText: formatQuantity(Number(value)) }),
    },
    { header: 'unit', source: 'unit' },
    { header: 'id', source: 'id' },
    { header: 'status', source: 'status' },
  ];
}
