import { sql } from 'kysely';

import type { CoreContext } from '@/core/common/context';
import { formatCsvCell } from '@/core/common/csv-text';
import { groupBy } from '@/core/common/group-by';
import { listMasters } from '@/core/masters/master-records';
import { getPersonLabel } from '@/core/masters/people';
import type { Database } from '@/db/tables';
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

export function getLabelTable(masterTable: string): string {
  return `temp.${masterTable}Labels`;
}

/**
 * Runs `operation` with `labels` in temporary tables, in which a join finds a finished cell with one lookup.
 * `database` must be a transaction, whose rollback removes the tables if `operation` fails.
 */
export async function runWithLabelTables(
  database: Database,
  labels: MasterLabels,
  operation: () => Promise<void>,
): Promise<void> {
  for (const [masterTable, rows] of Object.entries(labels)) {
    const table = sql.table(getLabelTable(masterTable));
    await sql`create table ${table} (masterId text primary key, label text) without rowid`.execute(database);
    await sql`insert into ${table} select value ->> 0, value ->> 1 from json_each(${JSON.stringify(rows)})`.execute(
      database,
    );
  }
  await operation();
  for (const masterTable of Object.keys(labels)) {
    await database.schema.dropTable(getLabelTable(masterTable)).execute();
  }
}
