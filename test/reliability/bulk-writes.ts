import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { inspectBackup } from '@/core/backup/inspect-backup';
import { restoreBackup } from '@/core/backup/restore-backup';
import { unwrapResult } from '@/core/common/result';
import { commitImport } from '@/core/import/commit-import';
import { payPayrollRun } from '@/core/labour/payroll/payments';
import { saveAttendance } from '@/core/labour/save-attendance';
import { listMasters } from '@/core/masters/master-records';
import { createBackupText } from '@test/support/backup-fixtures';
import { createReadableFile } from '@test/support/fake-files';
import { importCsv, previewCsv } from '@test/support/import-factories';
import { openInterceptedConnection } from '@test/support/intercepted-connection';
import { openNodeSqliteConnection } from '@test/support/node-sqlite-connection';
import { insertFinalisedRun } from '@test/support/payroll-factories';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

const DATE = '2026-04-30';
const IMPORT_OPTIONS = { createsMissingParties: true };

function createCsv(header: string, rowCount: number, createLine: (rowNumber: number) => string) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => createLine(index + 1))].join('\n');
}

function createCashBook(rowCount: number, type: string) {
  return createCsv(
    'date,type,amount,account,party',
    rowCount,
    (rowNumber) => `${DATE},${type},${rowNumber},Cash,Party ${rowNumber % 20}`,
  );
}

/**
 * The longest writes. `insertData` fills a new farm and returns the text that `prepareCommand` needs, and
 * `prepareCommand` returns the function that writes.
 */
const BULK_WRITES = {
  import: {
    async insertData(context, rowCount) {
      await importCsv(context, createCashBook(rowCount, 'income'), IMPORT_OPTIONS);
      return createCashBook(rowCount, 'expense');
    },
    async prepareCommand(context, csvText) {
      const preview = await previewCsv(context, csvText, IMPORT_OPTIONS);
      return () => commitImport(context, { preview });
    },
  },
  payrollPayment: {
    async insertData(context, rowCount) {
      const workers = createCsv('name,roles,daily_wage', rowCount, (rowNumber) => `W${rowNumber},worker,400`);
      await importCsv(context, workers, { target: 'people' });
      const people = await listMasters(context, 'people');
      const entries = people.map(({ id }) => ({ personId: id, status: 'present' }));
      unwrapResult(await saveAttendance(context, { date: DATE, entries }));
      const { run } = await insertFinalisedRun(context, { start: DATE, end: DATE });
      return JSON.stringify({ payrollRunId: run.id, date: DATE, accountId: context.cash.id });
    },
    prepareCommand: async (context, paymentJson) => () => payPayrollRun(context, JSON.parse(paymentJson)),
  },
  restore: {
    async insertData(context, rowCount) {
      await importCsv(context, createCashBook(rowCount, 'income'), IMPORT_OPTIONS);
      const backupText = await createBackupText(context);
      await importCsv(context, createCashBook(rowCount, 'expense'), IMPORT_OPTIONS);
      return backupText;
    },
    async prepareCommand(context, backupText) {
      const backup = unwrapResult(await inspectBackup(context, createReadableFile(backupText)));
      return () => restoreBackup(context, backup);
    },
  },
};

export const BULK_WRITE_NAMES = Object.keys(BULK_WRITES);

/** Writes the database and the input of the write `name` into `directory`, and returns the database's path. */
export async function createBulkWriteFiles(name: string, directory: string, rowCount: number) {
  const databasePath = join(directory, 'farm.db');
  const context = await createTestContext({}, openNodeSqliteConnection(databasePath));
  writeFileSync(join(directory, 'input.txt'), await BULK_WRITES[name].insertData(context, rowCount));
  await context.database.destroy();
  return databasePath;
}

/** Opens `databasePath`, which is beside the input. Ids are sequential, so that every run writes the same rows. */
export async function openBulkWrite(name: string, databasePath: string) {
  const connection = openInterceptedConnection(databasePath);
  let idCount = 0;
  const context = { ...(await createEmptyContext(connection)), generateId: () => `id-${idCount++}` };
  const input = readFileSync(join(databasePath, '../input.txt'), 'utf8');
  return { connection, context, runCommand: await BULK_WRITES[name].prepareCommand(context, input) };
}
