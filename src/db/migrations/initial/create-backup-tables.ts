import type { SchemaModule } from 'kysely';

import { defineTable, SEQUENCE, TEXT } from '../column-builders';

export async function createBackupTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'replacedDataChunks', { sequence: SEQUENCE, text: TEXT }).execute();
}
