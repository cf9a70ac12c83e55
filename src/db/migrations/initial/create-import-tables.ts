import type { SchemaModule } from 'kysely';

import { BATCH_TARGETS } from '../../tables/import';
import { allowNull, createEnumType, defineTable, ID, INTEGER, TEXT } from '../column-builders';

export async function createImportTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'importBatches', {
    id: ID,
    target: createEnumType(BATCH_TARGETS),
    fileName: TEXT,
    rowsTotal: INTEGER,
    rowsImported: INTEGER,
    at: TEXT,
    undoneAt: allowNull(TEXT),
  }).execute();
}
