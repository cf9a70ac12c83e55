import type { Generated } from 'kysely';

export const AUDIT_ACTIONS = ['create', 'update', 'void', 'restore', 'import', 'delete'] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export interface AuditTables {
  auditEntries: {
    sequence: Generated<number>;
    id: string;
    /** The name of the table that holds `entityId`. */
    entityType: string;
    entityId: string;
    action: AuditAction;
    /** JSON object that maps each changed column to `[oldValue, newValue]`. */
    changes: string;
    at: string;
  };
}
