import type { SchemaModule } from 'kysely';

import { allowNull, createRangeType, createReferenceType, defineTable, ID, TEXT } from '../column-builders';

export async function createSettingsTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'organisation', {
    id: ID,
    name: TEXT,
    address: allowNull(TEXT),
    phone: allowNull(TEXT),
    taxId: allowNull(TEXT),
    currencyCode: TEXT,
    fyStartMonth: createRangeType(1, 12),
    defaultAccountId: allowNull(createReferenceType('accounts', 'set null')),
    workingDayMinutes: createRangeType(60, 1440),
    overtimePercent: createRangeType(100, 1000),
    createdAt: TEXT,
  }).execute();
}
