import { type SchemaModule, sql } from 'kysely';

import {
  ADVANCE_KINDS,
  ATTENDANCE_STATUSES,
  EXTRA_PAY_KINDS,
  PAYROLL_STATUSES,
  RECOVERY_KINDS,
} from '../../tables/labour';
import { RECORD_STATUSES } from '../../tables/ledger';
import {
  allowNull,
  createEnumType,
  createIndex,
  createRangeType,
  createReferenceType,
  DATE,
  defineTable,
  ID,
  INTEGER,
  NON_NEGATIVE_AMOUNT,
  POSITIVE_AMOUNT,
  TEXT,
} from '../column-builders';

const PERSON_ID = createReferenceType('people');
const TRANSACTION_ID = allowNull(createReferenceType('transactions'));
const AMOUNT_RECORD_COLUMNS = {
  id: ID,
  date: DATE,
  amount: POSITIVE_AMOUNT,
  zoneId: allowNull(createReferenceType('zones')),
  costCentreId: allowNull(createReferenceType('costCentres')),
  status: createEnumType(RECORD_STATUSES),
  createdAt: TEXT,
};

async function createEarningTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'wageRates', {
    id: ID,
    personId: createReferenceType('people', 'cascade'),
    effectiveFrom: DATE,
    dailyWage: POSITIVE_AMOUNT,
    overtimeRate: NON_NEGATIVE_AMOUNT,
  })
    .addUniqueConstraint('uniqueWageRateDate', ['personId', 'effectiveFrom'])
    .execute();

  await defineTable(schema, 'attendance', {
    id: TEXT,
    date: DATE,
    personId: PERSON_ID,
    status: createEnumType(ATTENDANCE_STATUSES),
    overtimeMinutes: createRangeType(0, 720),
    zoneId: allowNull(createReferenceType('zones')),
    costCentreId: allowNull(createReferenceType('costCentres')),
  })
    .addPrimaryKeyConstraint('attendanceKey', ['personId', 'date'])
    .addCheckConstraint('overtimeNeedsWork', sql`overtimeMinutes = 0 or status in ('present', 'half')`)
    // Stores the rows in key order, so that a worker's period is one contiguous scan.
    .modifyEnd(sql`, without rowid`)
    .execute();
  await createIndex(schema, 'attendanceByDate', 'attendance', ['date']);

  // No foreign keys: an open sheet may still hold the mark of a person or a zone that has been deleted.
  await defineTable(schema, 'attendanceDraftMarks', {
    personId: ID,
    date: DATE,
    status: allowNull(createEnumType(ATTENDANCE_STATUSES)),
    overtimeMinutes: INTEGER,
    zoneId: allowNull(TEXT),
  }).execute();

  await defineTable(schema, 'extraPay', {
    ...AMOUNT_RECORD_COLUMNS,
    personId: PERSON_ID,
    kind: createEnumType(EXTRA_PAY_KINDS),
    quantityThousandths: allowNull(createRangeType(1, 1e12)),
    unit: allowNull(TEXT),
    unitRate: allowNull(POSITIVE_AMOUNT),
    reason: TEXT,
  }).execute();
  await createIndex(schema, 'extraPayByDate', 'extraPay', ['date']);
  await createIndex(schema, 'extraPayByPerson', 'extraPay', ['personId', 'date']);
}

async function createPayrollTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'payrollRuns', {
    id: ID,
    periodStart: DATE,
    periodEnd: DATE,
    status: createEnumType(PAYROLL_STATUSES),
    finalisationIndex: allowNull(INTEGER),
    paidDate: allowNull(DATE),
    accountId: allowNull(createReferenceType('accounts')),
    createdAt: TEXT,
  })
    .addCheckConstraint('periodIsOrdered', sql`periodStart <= periodEnd`)
    .execute();

  await defineTable(schema, 'payrollLines', {
    id: ID,
    payrollRunId: createReferenceType('payrollRuns'),
    personId: PERSON_ID,
    presentDayCount: INTEGER,
    halfDayCount: INTEGER,
    overtimeMinutes: INTEGER,
    extraPay: NON_NEGATIVE_AMOUNT,
    gross: NON_NEGATIVE_AMOUNT,
    advances: NON_NEGATIVE_AMOUNT,
    net: NON_NEGATIVE_AMOUNT,
    carriedAdvances: INTEGER,
    transactionId: TRANSACTION_ID,
  })
    .addUniqueConstraint('uniquePayrollLine', ['payrollRunId', 'personId'])
    .addCheckConstraint('netIsGrossLessAdvances', sql`net = gross - advances`)
    .execute();
  await createIndex(schema, 'payrollLinesByPerson', 'payrollLines', ['personId']);
}

async function createAdvanceTables(schema: SchemaModule): Promise<void> {
  await defineTable(schema, 'advances', {
    ...AMOUNT_RECORD_COLUMNS,
    personId: PERSON_ID,
    kind: createEnumType(ADVANCE_KINDS),
    instalment: allowNull(POSITIVE_AMOUNT),
    transactionId: TRANSACTION_ID,
    refundId: allowNull(createReferenceType('extraPay')),
    note: allowNull(TEXT),
  }).execute();
  await createIndex(schema, 'advancesByPerson', 'advances', ['personId', 'date']);

  await defineTable(schema, 'advanceRecoveries', {
    ...AMOUNT_RECORD_COLUMNS,
    advanceId: createReferenceType('advances'),
    personId: PERSON_ID,
    settlementId: allowNull(TEXT),
    kind: createEnumType(RECOVERY_KINDS),
    payrollLineId: allowNull(createReferenceType('payrollLines')),
    transactionId: TRANSACTION_ID,
    note: allowNull(TEXT),
  }).execute();
  await createIndex(schema, 'recoveriesByAdvance', 'advanceRecoveries', ['advanceId', 'status', 'amount']);
  await createIndex(schema, 'recoveriesByPayrollLine', 'advanceRecoveries', ['payrollLineId']);
  await createIndex(schema, 'recoveriesByPerson', 'advanceRecoveries', ['personId', 'date']);
  await createIndex(schema, 'recoveriesBySettlement', 'advanceRecoveries', ['settlementId']);
}

export async function createLabourTables(schema: SchemaModule): Promise<void> {
  await createEarningTables(schema);
  await createPayrollTables(schema);
  await createAdvanceTables(schema);
}
