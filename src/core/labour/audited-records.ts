import type { Kysely } from 'kysely';

import { writeAuditEntries } from '@/core/common/audit';
import type { CoreContext, WriteContext } from '@/core/common/context';
import { rejectInput } from '@/core/common/result';
import { insertRows } from '@/db/insert-rows';
import { selectValues } from '@/db/select-values';
import type { AuditAction } from '@/db/tables/audit';
import type { LabourTables } from '@/db/tables/labour';
import type { RecordStatus } from '@/db/tables/ledger';

/** The labour tables whose primary key is `id`. */
type RecordTable = Exclude<keyof LabourTables, 'attendance' | 'attendanceDraftMarks'>;

/** A view of the database in which each of those tables has only the shared column. */
function getRecordDatabase(context: CoreContext): Kysely<Record<RecordTable, { id: string }>> {
  return context.database as unknown as Kysely<Record<RecordTable, { id: string }>>;
}

export async function requireRecord<Table extends RecordTable>(
  context: CoreContext,
  table: Table,
  id: string,
): Promise<LabourTables[Table]> {
  const record = await getRecordDatabase(context)
    .selectFrom(table as RecordTable)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return (record ?? rejectInput({ code: 'notFound' })) as LabourTables[Table];
}

export async function insertRecords<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  records: LabourTables[Table][],
  action: AuditAction = 'create',
): Promise<void> {
  await insertRows(context.database, table, records as never[]);
  await writeAuditEntries(
    context,
    records.map((after) => ({ entityType: table, entityId: after.id, action, after })),
  );
}

/** Applies the same `changes` to each of `records`, and audits them as `action`. */
export async function updateRecords<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  records: LabourTables[Table][],
  changes: Partial<LabourTables[Table]>,
  action: AuditAction = 'update',
): Promise<void> {
  await getRecordDatabase(context)
    .updateTable(table as RecordTable)
    .set(changes)
    .where('id', 'in', selectValues(records.map(({ id }) => id)))
    .execute();
  await writeAuditEntries(
    context,
    records.map((before) => ({ entityType: table, entityId: before.id, action, before, after: changes })),
  );
}

export async function deleteRecords<Table extends RecordTable>(
  context: WriteContext,
  table: Table,
  records: LabourTables[Table][],
): Promise<void> {
  await getRecordDatabase(context)
    .deleteFrom(table as RecordTable)
    .where('id', 'in', selectValues(records.map(({ id }) => id)))
    .execute();
  await writeAuditEntries(
    context,
    records.map((before) => ({ entityType: table, entityId: before.id, action: 'delete', before })),
  );
}

export function getStatusAction(status: RecordStatus): AuditAction {
  return status === 'void' ? 'void' : 'restore';
}
