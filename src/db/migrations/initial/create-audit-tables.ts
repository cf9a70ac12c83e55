import { type SchemaModule, sql } from 'kysely';

import { AUDIT_ACTIONS } from '../../tables/audit';
import { createEnumType, createIndex, defineTable, extendType, SEQUENCE, TEXT } from '../column-builders';

export async function createAuditTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'auditEntries', {
    sequence: SEQUENCE,
    id: TEXT,
    entityType: TEXT,
    entityId: TEXT,
    action: createEnumType(AUDIT_ACTIONS),
    changes: extendType(TEXT, (column) => column.check(sql`json_valid(changes)`)),
    at: TEXT,
  }).execute();
  await createIndex(schema, 'auditEntriesByEntity', 'auditEntries', ['entityId']);
}
