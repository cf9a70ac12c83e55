import { insertRows } from '@/db/insert-rows';
import type { Tables } from '@/db/tables';
import type { AuditAction } from '@/db/tables/audit';

import type { CoreContext, WriteContext } from './context';

export type AuditValue = string | number | boolean | null;

/** Maps each changed column to its old and new value. */
type AuditChanges = Record<string, [AuditValue, AuditValue]>;

export interface AuditEvent {
  entityType: keyof Tables;
  entityId: string;
  action: AuditAction;
  /** Absent for a new record. */
  before?: object;
  /** Absent for a deleted record. A column that it omits is unchanged. */
  after?: object;
}

export interface AuditEntry {
  id: string;
  action: AuditAction;
  changes: AuditChanges;
  at: string;
}

/** Identity, timestamps and search keys, which repeat other information. */
const DERIVED_COLUMN_PATTERN = /^(id|sequence|createdAt|updatedAt|.+Key)$/;

function getChanges({ before = {}, after }: AuditEvent): AuditChanges {
  const changes: AuditChanges = {};
  for (const column of Object.keys(after ?? before)) {
    const oldValue = (before as Record<string, AuditValue>)[column] ?? null;
    const newValue = (after as Record<string, AuditValue> | undefined)?.[column] ?? null;
    if (oldValue !== newValue && !DERIVED_COLUMN_PATTERN.test(column)) changes[column] = [oldValue, newValue];
  }
  return changes;
}

/** Writes one entry for each of `events`, except for an update that changed nothing. */
export async function writeAuditEntries(context: WriteContext, events: AuditEvent[]): Promise<void> {
  const at = context.clock.now().toISOString();
  const rows = events.flatMap((event) => {
    const { entityType, entityId, action } = event;
    const changes = JSON.stringify(getChanges(event));
    if (action === 'update' && changes === '{}') return [];
    return { id: context.generateId(), entityType, entityId, action, changes, at };
  });
  await insertRows(context.database, 'auditEntries', rows);
}

/** Returns the entries of `entityId`, newest first. */
export async function listAuditEntries(context: CoreContext, entityId: string): Promise<AuditEntry[]> {
  const rows = await context.database
    .selectFrom('auditEntries')
    .select(['id', 'action', 'changes', 'at'])
    .where('entityId', '=', entityId)
    .orderBy('sequence', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, changes: JSON.parse(row.changes) as AuditChanges }));
}
