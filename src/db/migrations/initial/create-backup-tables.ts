import type { SchemaModule } from 'kysely';

import { defineTable, SEQUENCE, TEXT } from '../column-builders';

export async function createBackupTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'replacedData', { generation: SEQUENCE, header: TEXT }).execute();
}
