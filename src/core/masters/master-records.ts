import type { Kysely } from 'kysely';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { createNameKey } from '@/core/common/name-key';
import { rejectInput } from '@/core/common/result';
import { insertRows } from '@/db/insert-rows';
import type { AuditAction } from '@/db/tables/audit';
import type { Master, MasterTable, MasterTables } from '@/db/tables/masters';

import { listPeople } from './list-people';

/** The columns of a master that its save function supplies. */
export type MasterValues<Table extends MasterTable> = Omit<MasterTables[Table], keyof Master> & {
  name: string;
};

/** A view of the database in which every master table has only the shared columns. */
export function getMasterDatabase(context: CoreContext): Kysely<Record<MasterTable, Master>> {
  return context.database as unknown as Kysely<Record<MasterTable, Master>>;
}

export async function findMaster<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
  id: string,
): Promise<MasterTables[Table] | null> {
  const query = getMasterDatabase(context)
    .selectFrom(table as MasterTable)
    .selectAll()
    .where('id', '=', id);
  return ((await query.executeTakeFirst()) ?? null) as MasterTables[Table] | null;
}

/** Like `findMaster`, but rejects the input when the record does not exist. */
export async function requireMaster<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
  id: string,
  field?: string,
): Promise<MasterTables[Table]> {
  return (await findMaster(context, table, id)) ?? rejectInput({ code: 'notFound', field });
}

/** Returns every record of `table`, archived ones included, in name order. */
export async function listMasters<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
): Promise<MasterTables[Table][]> {
  if (table === 'people') return (await listPeople(context)) as MasterTables[Table][];
  const query = getMasterDatabase(context)
    .selectFrom(table as MasterTable)
    .selectAll()
    .orderBy('nameKey');
  return (await query.execute()) as MasterTables[Table][];
}

/** Rejects the input at `field` when a record other than `excludedId` has all of `keyValues`. */
export async function requireUniqueKey<Table extends MasterTable>(
  context: CoreContext,
  table: Table,
  keyValues: Partial<MasterTables[Table]>,
  field: string,
  excludedId = '',
): Promise<void> {
  const existingRecord = await getMasterDatabase(context)
    .selectFrom(table as MasterTable)
    .select('id')
    .where((builder) => builder.and(keyValues as Partial<Master>))
    .where('id', '!=', excludedId)
    .executeTakeFirst();
  if (existingRecord) rejectInput({ code: 'valueTaken', field });
}

/** Inserts and audits validated `valuesList`, and returns the new records in the same order. */
export async function insertMasters<Table extends MasterTable>(
  context: WriteContext,
  table: Table,
  valuesList: MasterValues<Table>[],
  action: AuditAction = 'create',
): Promise<MasterTables[Table][]> {
  const now = context.clock.now().toISOString();
  const records = valuesList.map((values) => ({
    ...values,
    id: context.generateId(),
    nameKey: createNameKey(values.name),
    isArchived: false,
    createdAt: now,
    updatedAt: now,
  }));
  await insertRows(context.database, table, records as never[]);
  await writeAuditEntries(
    context,
    records.map((after) => ({ entityType: table, entityId: after.id, action, after })),
  );
  return records as unknown as MasterTables[Table][];
}

/** Applies and audits validated `changes`. */
export async function updateMaster<Table extends MasterTable>(
  context: WriteContext,
  table: Table,
  id: string,
  changes: Partial<MasterValues<Table>> | { isArchived: boolean },
): Promise<MasterTables[Table]> {
  const before = await requireMaster(context, table, id);
  const record = { ...before, ...changes };
  const after = {
    ...record,
    nameKey: createNameKey(record.name),
    updatedAt: context.clock.now().toISOString(),
  };
  await getMasterDatabase(context)
    .updateTable(table as MasterTable)
    .set({ ...changes, nameKey: after.nameKey, updatedAt: after.updatedAt })
    .where('id', '=', id)
    .execute();
  await writeAuditEntries(context, [{ entityType: table, entityId: id, action: 'update', before, after }]);
  return after;
}

/** Updates the record `id`, or inserts one when `id` is undefined. */
export async function writeMaster<Table extends MasterTable>(
  context: WriteContext,
  table: Table,
  values: MasterValues<Table>,
  id?: string,
): Promise<MasterTables[Table]> {
  if (id) return updateMaster(context, table, id, values);
  const [record] = await insertMasters(context, table, [values]);
  return record as MasterTables[Table];
}
