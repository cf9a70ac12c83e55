import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFailure } from '@/core/common/result';
import { getAccountBalance } from '@/core/ledger/balances';
import { createTransaction } from '@/core/ledger/transaction-commands';
import { createBackupText } from '@test/support/backup-fixtures';
import { insertCategory } from '@test/support/factories';
import { openNodeSqliteConnection } from '@test/support/node-sqlite-connection';
import { createTestContext } from '@test/support/test-context';

import { BULK_WRITE_NAMES, createBulkWriteFiles, openBulkWrite } from './bulk-writes';
import { listIntegrityErrors, serialiseTables } from './database-state';

const SAVE_FAILURE = createFailure({ code: 'saveFailed' });
const FREE_PAGE_COUNTS = [0, 1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 40, 48, 56, 64, 1000];

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'full-database-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** A write that needs more than `freePageCount` new pages then fails with SQLITE_FULL. */
async function setFreePageCount(connection, freePageCount) {
  const [{ page_count: pageCount }] = await connection.getAllAsync('pragma page_count', []);
  await connection.getAllAsync(`pragma max_page_count = ${pageCount + freePageCount}`, []);
}

describe.each(BULK_WRITE_NAMES)('%s', (name) => {
  test('changes nothing while space is short, and succeeds once there is enough', async () => {
    const databasePath = await createBulkWriteFiles(name, directory, 40);
    const { connection, runCommand } = await openBulkWrite(name, databasePath);
    const tablesBefore = await serialiseTables(connection);

    // Each limit is reached at a later point of the write.
    let result;
    let failureCount = 0;
    for (const freePageCount of FREE_PAGE_COUNTS) {
      await setFreePageCount(connection, freePageCount);
      result = await runCommand();
      if (result.ok) break;
      expect(result).toEqual(SAVE_FAILURE);
      expect(await serialiseTables(connection)).toBe(tablesBefore);
      failureCount += 1;
    }

    expect(result).toMatchObject({ ok: true });
    expect(failureCount).toBeGreaterThanOrEqual(3);
    expect(await listIntegrityErrors(connection)).toEqual([]);
    await connection.closeAsync();
  });
});

describe('after entries have filled the database', () => {
  let connection;
  let context;
  let saveIncome;
  let savedCount;

  beforeEach(async () => {
    connection = openNodeSqliteConnection(join(directory, 'farm.db'));
    context = await createTestContext({}, connection);
    const { id: categoryId } = await insertCategory(context, { appliesTo: 'income' });
    const input = {
      type: 'income',
      date: '2026-04-30',
      amount: 1_00,
      accountId: context.cash.id,
      categoryId,
    };
    saveIncome = () => createTransaction(context, input);
    await setFreePageCount(connection, 0);
    savedCount = 0;
    while ((await saveIncome()).ok) savedCount += 1;
  });

  afterEach(() => connection.closeAsync());

  test('refuses the next entry and keeps those that were saved', async () => {
    expect(await saveIncome()).toEqual(SAVE_FAILURE);
    expect(await getAccountBalance(context, context.cash.id)).toBe(savedCount * 1_00);
  });

  test('writes a backup', async () => {
    expect(JSON.parse(await createBackupText(context)).transactions).toHaveLength(savedCount);
  });

  test('saves an entry once there is space, without a restart', async () => {
    await setFreePageCount(connection, 100);

    expect(await saveIncome()).toMatchObject({ ok: true });
  });
});
