import { type SchemaModule, sql } from 'kysely';

import {
  DUPLICATE_FLAGS,
  RECORD_STATUSES,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
} from '../../tables/ledger';
import {
  allowNull,
  createEnumType,
  createIndex,
  createRangeType,
  createReferenceType,
  DATE,
  defineTable,
  extendType,
  POSITIVE_AMOUNT,
  SEQUENCE,
  TEXT,
  UNIQUE_TEXT,
} from '../column-builders';

/** The CSV export writes an id without escaping it. */
const TRANSACTION_ID = extendType(UNIQUE_TEXT, (column) =>
  column.check(sql`id not glob '*[^0-9a-z-]*' and id not glob '-*' and length(id) <= 36`),
);

const INDEXES = [
  // History pages, whose key is (date, sequence). The other columns let a search skip a row without reading it.
  { name: 'Date', columns: ['date', 'sequence', 'status', 'personId', 'referenceKey', 'noteKey'] },
  // Covers balances and the totals of an account filter, and serves the duplicate check.
  {
    name: 'Account',
    columns: ['accountId', 'type', 'date', 'amount', 'toAccountId'],
    condition: "status = 'active'",
  },
  {
    name: 'ToAccount',
    columns: ['toAccountId', 'date', 'status', 'amount'],
    condition: 'toAccountId is not null',
  },
  // Covers category totals.
  { name: 'Category', columns: ['categoryId', 'date', 'amount', 'type'], condition: "status = 'active'" },
  {
    name: 'Subcategory',
    columns: ['subcategoryId', 'date', 'status', 'amount'],
    condition: 'subcategoryId is not null',
  },
  { name: 'Person', columns: ['personId', 'date'], condition: 'personId is not null' },
  { name: 'Asset', columns: ['assetId', 'date'], condition: 'assetId is not null' },
  { name: 'Source', columns: ['sourceRef'], condition: 'sourceRef is not null' },
  { name: 'SuspectedDate', columns: ['date'], condition: "duplicateFlag = 'suspected'" },
];

export async function createLedgerTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'transactions', {
    sequence: SEQUENCE,
    id: TRANSACTION_ID,
    type: createEnumType(TRANSACTION_TYPES),
    date: DATE,
    amount: POSITIVE_AMOUNT,
    status: createEnumType(RECORD_STATUSES),
    duplicateFlag: createEnumType(DUPLICATE_FLAGS),
    accountId: createReferenceType('accounts'),
    toAccountId: allowNull(createReferenceType('accounts')),
    categoryId: allowNull(createReferenceType('categories')),
    subcategoryId: allowNull(createReferenceType('subcategories')),
    personId: allowNull(createReferenceType('people')),
    costCentreId: allowNull(createReferenceType('costCentres')),
    zoneId: allowNull(createReferenceType('zones')),
    assetId: allowNull(createReferenceType('assets')),
    reference: allowNull(TEXT),
    referenceKey: allowNull(TEXT),
    note: allowNull(TEXT),
    noteKey: allowNull(TEXT),
    quantityThousandths: allowNull(createRangeType(1, 1e12)),
    unit: allowNull(TEXT),
    source: createEnumType(TRANSACTION_SOURCES),
    sourceRef: allowNull(TEXT),
    createdAt: TEXT,
    updatedAt: TEXT,
  })
    .addCheckConstraint('transferHasToAccount', sql`(type = 'transfer') = (toAccountId is not null)`)
    .addCheckConstraint('transferHasNoCategory', sql`(type = 'transfer') = (categoryId is null)`)
    .addCheckConstraint('accountsDiffer', sql`toAccountId is not accountId`)
    .execute();

  for (const { name, columns, condition } of INDEXES) {
    await createIndex(schema, `transactionsBy${name}`, 'transactions', columns, condition);
  }
}
