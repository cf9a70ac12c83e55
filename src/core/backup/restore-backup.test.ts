import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';

import { createFailure, unwrapResult } from '@/core/common/result';
import { deleteMaster } from '@/core/masters/master-lifecycle';
import {
  createBackupText,
  readAllTables,
  readDataTables,
  restoreContent,
  undoRestore,
} from '@test/support/backup-fixtures';
import { createCorruptContext } from '@test/support/corrupt-database';
import { insertExpense } from '@test/support/factories';
import { createReadableFile } from '@test/support/fake-files';
import { insertWorker } from '@test/support/labour-factories';
import { openNodeSqliteConnection } from '@test/support/node-sqlite-connection';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

import { getDeviceSummary, inspectBackup, inspectReplacedData } from './inspect-backup';
import { getLastRestoreTime } from './replaced-data';
import { restoreBackup } from './restore-backup';

/** A phone with a restore to undo and a later expense. `beforeWrite` runs before each write statement. */
async function createRestoredPhone(path?: string) {
  const connection = openNodeSqliteConnection(path);
  const beforeWrite = jest.fn();
  const runAsync = async (source, parameters) => {
    await beforeWrite();
    return connection.runAsync(source, parameters);
  };
  const context = await createTestContext({}, { ...connection, runAsync });
  const backupText = await createBackupText(context);
  await insertExpense(context);
  unwrapResult(await restoreContent(context, backupText));
  await insertExpense(context);
  return { context, backupText, beforeWrite };
}

test('summarises the file and the phone for the comparison', async () => {
  const context = await createTestContext();
  await insertExpense(context);
  const file = createReadableFile(await createBackupText(context));
  const exportedAt = context.clock.now().toISOString();
  context.clock.advanceTime(60_000);
  await insertExpense(context);

  expect(unwrapResult(await inspectBackup(context, file))).toMatchObject({
    organisationName: 'Green Valley Farm',
    exportedAt,
    rowCounts: { transactions: 1 },
  });
  expect(await getDeviceSummary(context)).toMatchObject({
    changedAt: context.clock.now().toISOString(),
    rowCounts: { transactions: 2 },
  });
});

test('reports increasing progress that ends complete', async () => {
  const { context, backupText } = await createRestoredPhone();
  const backup = unwrapResult(await inspectBackup(context, createReadableFile(backupText)));
  const fractions = [];

  await restoreBackup(context, backup, ({ completedCount, totalCount }) =>
    fractions.push(completedCount / totalCount),
  );

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test.each([
  ['succeeds', (text) => text],
  ['fails', (text) => text.replace('"INR"', '"XYZ"')],
])('enforces foreign keys again after a restore that %s', async (_outcome, edit) => {
  const context = await createTestContext();

  await restoreContent(context, edit(await createBackupText(context)));

  expect((await sql`pragma foreign_keys`.execute(context.database)).rows).toEqual([{ foreign_keys: 1 }]);
});

test.each([
  ['succeeds', (text) => text],
  ['fails', (text) => text.replace('"amount":10000', '"amount":0')],
])('has the same schema after a restore that %s', async (_outcome, edit) => {
  const { context } = await createRestoredPhone();
  const query = sql`select sql from sqlite_schema where tbl_name not like 'replaced%' order by name`;
  const { rows: schemaBefore } = await query.execute(context.database);

  await restoreContent(context, edit(await createBackupText(context)));

  expect((await query.execute(context.database)).rows).toEqual(schemaBefore);
});

test.each([
  'transactions',
  'auditEntries',
  'transactionsByCategory',
  'sqlite_autoindex_accounts_1',
  'replacedData',
])('reports a corrupt database when a page of %s is unreadable', async (name) => {
  const context = await createCorruptContext(name);

  const result = await restoreContent(context, await createBackupText(await createTestContext()));
  await context.database.destroy();

  expect(result).toEqual(createFailure({ code: 'databaseCorrupt' }));
});

test('writes a restorable backup when a page of an index is unreadable', async () => {
  const context = await createCorruptContext('auditEntriesByEntity');

  const backupText = await createBackupText(context);
  await context.database.destroy();

  expect(await restoreContent(await createEmptyContext(), backupText)).toMatchObject({ ok: true });
});

describe('undo', () => {
  test('restores the data that the last restore replaced', async () => {
    const { context, backupText } = await createRestoredPhone();
    const tablesBefore = await readDataTables(context);
    unwrapResult(await restoreContent(context, backupText));

    unwrapResult(await undoRestore(context));

    expect(await readDataTables(context)).toEqual(tablesBefore);
  });

  test('can itself be undone', async () => {
    const { context } = await createRestoredPhone();
    const tablesBefore = await readDataTables(context);

    unwrapResult(await undoRestore(context));
    unwrapResult(await undoRestore(context));

    expect(await readDataTables(context)).toEqual(tablesBefore);
  });

  test('restores a worker who was in use before the restore and was deleted after it', async () => {
    const context = await createTestContext();
    const { id } = await insertWorker(context);
    const backupText = await createBackupText(context);
    await insertExpense(context, { personId: id });
    const tablesBefore = await readDataTables(context);
    unwrapResult(await restoreContent(context, backupText));
    unwrapResult(await deleteMaster(context, { table: 'people', id }));

    unwrapResult(await undoRestore(context));

    expect(await readDataTables(context)).toEqual(tablesBefore);
  });

  test('keeps the replaced data of the last restore only', async () => {
    const { context, backupText } = await createRestoredPhone();
    const tableCount = Object.keys(await readAllTables(context)).length;

    unwrapResult(await restoreContent(context, backupText));

    expect(Object.keys(await readAllTables(context))).toHaveLength(tableCount);
  });

  test('refuses replaced data in which an amount has changed', async () => {
    const { context } = await createRestoredPhone();
    await sql`update replaced1_transactions set amount = amount + 1`.execute(context.database);

    expect(await undoRestore(context)).toEqual(
      createFailure({ code: 'backupValueChanged', params: { table: 'transactions' } }),
    );
  });

  test('gives the time of the last restore', async () => {
    const { context, backupText } = await createRestoredPhone();
    context.clock.advanceTime(60_000);

    unwrapResult(await restoreContent(context, backupText));

    expect(await getLastRestoreTime(context)).toBe(context.clock.now().toISOString());
  });

  test('is unavailable after a restore on first run', async () => {
    const context = await createEmptyContext();

    unwrapResult(await restoreContent(context, await createBackupText(await createTestContext())));

    expect(await getLastRestoreTime(context)).toBeNull();
    expect(await inspectReplacedData(context)).toEqual(createFailure({ code: 'notFound' }));
  });
});

describe('interruption', () => {
  test('changes nothing when storage fills up', async () => {
    const { context, backupText } = await createRestoredPhone();
    const tablesBefore = await readAllTables(context);
    await sql`vacuum`.execute(context.database);
    // SQLite raises a lower limit to the current page count.
    await sql`pragma max_page_count = 1`.execute(context.database);

    expect(await restoreContent(context, backupText)).toEqual(createFailure({ code: 'saveFailed' }));
    expect(await readAllTables(context)).toEqual(tablesBefore);
  });

  test('keeps the data and the replaced data when the app is killed before any write of an undo', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'restore-'));
    const [path, copyPath] = [join(directory, 'live.db'), join(directory, 'copy.db')];
    const { context, beforeWrite } = await createRestoredPhone(path);
    // With so small a cache, uncommitted pages reach the disk, as in a large restore.
    await sql`pragma cache_size = 1`.execute(context.database);
    const statesAfterKill = new Set();
    const stateBefore = JSON.stringify(await readAllTables(context));
    beforeWrite.mockImplementation(async () => {
      for (const suffix of ['', '-wal', '-journal']) {
        if (existsSync(path + suffix)) copyFileSync(path + suffix, copyPath + suffix);
      }
      const relaunchedContext = await createEmptyContext(openNodeSqliteConnection(copyPath));
      statesAfterKill.add(JSON.stringify(await readAllTables(relaunchedContext)));
      await relaunchedContext.database.destroy();
    });

    unwrapResult(await undoRestore(context));
    await context.database.destroy();
    rmSync(directory, { recursive: true });

    expect([...statesAfterKill]).toEqual([stateBefore]);
  });
});

test('returns to the write-ahead log after a restore', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'restore-'));
  const { context } = await createRestoredPhone(join(directory, 'live.db'));

  const { rows } = await sql`pragma journal_mode`.execute(context.database);
  await context.database.destroy();
  rmSync(directory, { recursive: true });

  expect(rows).toMatchObject([{ journal_mode: 'wal' }]);
});
