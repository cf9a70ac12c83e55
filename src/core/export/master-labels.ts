import type { CoreContext } from '@/core/common/context';
import { formatCsvCell } from '@/core/common/csv-text';
import { groupBy } from '@/core/common/group-by';
import { listMasters } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import type { CostCentre, MasterTable, MasterTables } from '@/db/tables/masters';

/** The cell that names each master in a CSV file. */
export type MasterLabels = Record<MasterTable, [id: string, cellText: string][]>;

async function listLabels<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
  getLabel: (record: MasterTables[Table]) => string = ({ name }) => name,
): Promise<MasterLabels[Table]> {
  return (await listMasters(context, table)).map((record) => [record.id, formatCsvCell(getLabel(record))]);
}

export async function loadMasterLabels(context: CoreContext): Promise<MasterLabels> {
  const costCentresByName = groupBy(await listMasters(context, 'costCentres'), ({ nameKey }) => nameKey);
  /** A name that two cost centres share is written as `Name (code)`, which the importer reads. */
  function getCostCentreLabel({ name, nameKey, code }: CostCentre): string {
    return costCentresByName.get(nameKey)?.length === 1 ? name : `${name} (${code})`;
  }
  return {
    accounts: await listLabels(context, 'accounts'),
    categories: await listLabels(context, 'categories'),
    subcategories: await listLabels(context, 'subcategories'),
    people: await listLabels(context, 'people', getPersonLabel),
    costCentres: await listLabels(context, 'costCentres', getCostCentreLabel),
    zones: await listLabels(context, 'zones'),
    assets: await listLabels(context, 'assets', ({ tag }) => tag),
  };
}
