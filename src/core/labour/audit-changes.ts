import { type AuditEvent, writeAuditEntries } from '@/core/common/audit';
import type { WriteContext } from '@/core/common/context';
import type { LabourTables } from '@/db/tables/labour';

/** A record before and after a write. `before` is absent for a new record and `after` for a deleted one. */
export interface RecordChange<Row> {
  before?: Row;
  after?: Row;
}

/** Audits each of `changes` as a create, an update or a delete. */
export function writeAuditChanges<Table extends Exclude<keyof LabourTables, 'attendanceDraftMarks'>>(
  context: WriteContext,
  entityType: Table,
  changes: RecordChange<LabourTables[Table]>[],
): Promise<void> {
  const events = changes.flatMap(({ before, after }): AuditEvent[] => {
    if (after)
      return [{ entityType, entityId: after.id, action: before ? 'update' : 'create', before, after }];
    return before ? [{ entityType, entityId: before.id, action: 'delete', before }] : [];
  });
  return writeAuditEntries(context, events);
}
