import { type SchemaModule, sql } from 'kysely';

import {
  allowNull,
  createIndex,
  createReferenceType,
  DATE,
  defineTable,
  extendType,
  INTEGER,
  ID,
  SIGNED_AMOUNT,
  TEXT,
} from '../column-builders';

const ACCOUNT_ID = createReferenceType('accounts');
const ACCOUNT_KEY = extendType(createReferenceType('accounts', 'cascade'), (column) => column.primaryKey());
const IMPORT_BATCH_ID = createReferenceType('importBatches');
const TRANSACTION_SEQUENCE = extendType(INTEGER, (column) => column.references('transactions.sequence'));

async function createStatementTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'statementLines', {
    accountId: ACCOUNT_ID,
    importBatchId: IMPORT_BATCH_ID,
    transactionSequence: TRANSACTION_SEQUENCE,
    date: DATE,
    netAmount: SIGNED_AMOUNT,
    balance: allowNull(SIGNED_AMOUNT),
    narrationKey: TEXT,
  })
    .addPrimaryKeyConstraint('statementLineKey', ['transactionSequence', 'accountId', 'netAmount'])
    .execute();
  await createIndex(schema, 'statementLinesByDate', 'statementLines', ['accountId', 'date']);
  await createIndex(schema, 'statementLinesByNarration', 'statementLines', ['narrationKey']);

  await defineTable(schema, 'statementMappings', {
    accountId: ACCOUNT_KEY,
    headerSignature: TEXT,
    columnIndexes: extendType(TEXT, (column) => column.check(sql`json_valid(columnIndexes)`)),
  }).execute();
}

export async function createReconciliationTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'reconciliationDrafts', {
    accountId: ACCOUNT_KEY,
    date: DATE,
    balance: SIGNED_AMOUNT,
    importBatchId: allowNull(IMPORT_BATCH_ID),
  }).execute();

  await defineTable(schema, 'reconciliations', {
    id: ID,
    accountId: ACCOUNT_ID,
    number: INTEGER,
    date: DATE,
    balance: SIGNED_AMOUNT,
    createdAt: TEXT,
  })
    .addUniqueConstraint('uniqueReconciliationNumber', ['accountId', 'number'])
    .execute();

  // One tap can tick every transaction of an account, and checking foreign keys would take much of that time.
  // A transaction is never deleted, `deleteMaster` deletes an account's ticks, and a restore calls `checkReferences`.
  await defineTable(schema, 'clearances', {
    transactionSequence: INTEGER,
    accountId: TEXT,
    netAmount: SIGNED_AMOUNT,
    // Copied from a checked date. Checking it again would take a fifth of the time of ticking every row.
    clearedDate: TEXT,
    reconciliationNumber: INTEGER,
    importBatchId: allowNull(IMPORT_BATCH_ID),
  })
    .addPrimaryKeyConstraint('clearanceKey', ['transactionSequence', 'accountId'])
    .modifyEnd(sql`, without rowid`)
    .execute();

  await createStatementTables(schema);
}
