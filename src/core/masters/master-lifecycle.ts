import { sql } from 'kysely';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput, type Result } from '@/core/common/result';
import { runWrite } from '@/core/common/run-write';
import type { MasterTable } from '@/db/tables/masters';

import { getMasterDatabase, requireMaster, updateMaster } from './master-records';

export interface MasterReference {
  table: MasterTable;
  id: string;
}

/**
 * True when any row refers to the record, void rows included. The references come from the schema's foreign
 * keys, so that none is missed; a key that cascades or becomes null on delete is not a use.
 */
export async function isMasterInUse(context: CoreContext, { table, id }: MasterReference): Promise<boolean> {
  const { rows: foreignKeys } = await sql<{ childTable: string; childColumn: string }>`
    select child.name as childTable, foreignKey."from" as childColumn
    from sqlite_schema as child, pragma_foreign_key_list(child.name) as foreignKey
    where child.type = 'table' and foreignKey."table" = ${table} and foreignKey.on_delete = 'NO ACTION'
  `.execute(context.database);
  const conditions = foreignKeys.map(
    ({ childTable, childColumn }) =>
      sql`exists (select 1 from ${sql.table(childTable)} where ${sql.ref(childColumn)} = ${id})`,
  );
  const { rows } = await sql`select 1 where ${sql.join(conditions, sql` or `)}`.execute(context.database);
  return rows.length > 0;
}

/** Rejects the removal of a system category or of the last unarchived account. */
async function requireRemovable(context: WriteContext, { table, id }: MasterReference): Promise<void> {
  if (table === 'categories' && (await requireMaster(context, table, id)).systemKey) {
    rejectInput({ code: 'systemCategory' });
  }
  if (table === 'accounts') {
    const otherAccount = await context.database
      .selectFrom('accounts')
      .select('id')
      .where('id', '!=', id)
      .where('isArchived', '=', false)
      .executeTakeFirst();
    if (!otherAccount) rejectInput({ code: 'lastAccount' });
  }
}

/** A zone's current cost centre is stored on new labour records, which must not use an archived one. */
async function clearCurrentCostCentre(context: WriteContext, costCentreId: string): Promise<void> {
  const query = context.database.selectFrom('zones').select('id');
  for (const zone of await query.where('currentCostCentreId', '=', costCentreId).execute()) {
    await updateMaster(context, 'zones', zone.id, { currentCostCentreId: null });
  }
}

export function archiveMaster(context: CoreContext, master: MasterReference): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await requireRemovable(writeContext, master);
    await updateMaster(writeContext, master.table, master.id, { isArchived: true });
    if (master.table === 'costCentres') await clearCurrentCostCentre(writeContext, master.id);
  });
}

export function unarchiveMaster(context: CoreContext, master: MasterReference): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await updateMaster(writeContext, master.table, master.id, { isArchived: false });
  });
}

/** The foreign key would cascade, but without an audit entry for each rate. */
async function deleteWageRates(context: WriteContext, personId: string): Promise<void> {
  const rates = await context.database
    .selectFrom('wageRates')
    .selectAll()
    .where('personId', '=', personId)
    .execute();
  await context.database.deleteFrom('wageRates').where('personId', '=', personId).execute();
  await writeAuditEntries(
    context,
    rates.map((before) => ({ entityType: 'wageRates', entityId: before.id, action: 'delete', before })),
  );
}

async function removeMaster(context: WriteContext, { table, id }: MasterReference): Promise<void> {
  const before = await requireMaster(context, table, id);
  if (table === 'categories') {
    // The foreign key would cascade, but without an audit entry for each subcategory.
    const query = context.database.selectFrom('subcategories').select('id').where('categoryId', '=', id);
    for (const subcategory of await query.execute()) {
      await removeMaster(context, { table: 'subcategories', id: subcategory.id });
    }
  }
  if (table === 'people') await deleteWageRates(context, id);
  if (table === 'accounts') {
    // An unused account can still have the tick of a transaction that has moved to another account.
    await context.database.deleteFrom('clearances').where('accountId', '=', id).execute();
  }
  await getMasterDatabase(context).deleteFrom(table).where('id', '=', id).execute();
  await writeAuditEntries(context, [{ entityType: table, entityId: id, action: 'delete', before }]);
}

export function deleteMaster(context: CoreContext, master: MasterReference): Promise<Result<void>> {
  return runWrite(context, async (writeContext) => {
    await requireRemovable(writeContext, master);
    if (await isMasterInUse(writeContext, master)) rejectInput({ code: 'masterInUse' });
    await removeMaster(writeContext, master);
  });
}
