import { FileError } from '@/core/common/devices/files';
import { createFailure, unwrapResult } from '@/core/common/result';
import {
  createBackupText,
  createConfigurationText,
  readAllTables,
  restoreContent,
} from '@test/support/backup-fixtures';
import { insertExpense, insertZone } from '@test/support/factories';
import { createReadableFile } from '@test/support/fake-files';
import {
  createBankContext,
  reconcileAll,
  startDraft,
  tickTransaction,
} from '@test/support/reconciliation-factories';
import { createTestContext } from '@test/support/test-context';

import { inspectBackup } from './inspect-backup';
import { MAX_BACKUP_BYTE_COUNT, MAX_REFORMATTED_BYTE_COUNT } from './limits';

let farm, backupText;

beforeAll(async () => {
  farm = await createTestContext();
  await insertZone(farm);
  await insertExpense(farm, { amount: 111_00, note: 'खाद' });
  await insertExpense(farm, { amount: 222_00 });
  backupText = await createBackupText(farm);
});

function editBackup(edit, text = backupText) {
  const backup = JSON.parse(text);
  edit(backup);
  return JSON.stringify(backup);
}

function padToByteCount(text, byteCount) {
  return text.replace('"accounts":[', `${' '.repeat(byteCount - Buffer.byteLength(text))}"accounts":[`);
}

/** Restores over a phone that has data and a restore to undo. */
async function expectRefusal(content, code, params?) {
  const context = await createTestContext();
  unwrapResult(await restoreContent(context, backupText));
  await insertExpense(context);
  const tablesBefore = await readAllTables(context);

  expect(await restoreContent(context, content)).toEqual(createFailure({ code, params }));
  expect(await readAllTables(context)).toEqual(tablesBefore);
}

describe('the file', () => {
  test.each([
    ['at its start', () => ''],
    ['in the header', () => backupText.slice(0, 60)],
    ['after a table', () => backupText.slice(0, backupText.indexOf('"auditEntries":['))],
    ['before the last brace', () => backupText.slice(0, -2)],
    ['in a character', () => Buffer.from(backupText).subarray(0, Buffer.from(backupText).indexOf('खाद') + 1)],
    ['after reformatting', () => JSON.stringify(JSON.parse(backupText), null, 2).slice(0, 5000)],
  ])('refuses a backup truncated %s', (_description, getContent) =>
    expectRefusal(getContent(), 'backupTruncated'),
  );

  test('refuses an unknown version', () =>
    expectRefusal(backupText.replace('"version":1', '"version":2'), 'backupVersionUnknown', {
      version: '2',
    }));

  test('refuses a configuration file', async () =>
    expectRefusal(await createConfigurationText(farm), 'backupIsConfiguration'));

  test.each(['date,amount\n2026-04-01,50', '{"name":"other"}', '[]', 'null'])(
    'refuses the unrelated file %j',
    (text) => expectRefusal(text, 'backupUnrecognised'),
  );

  test('refuses UTF-16', () => expectRefusal(Buffer.from(`\uFEFF${backupText}`, 'utf16le'), 'backupNotUtf8'));

  test('refuses broken JSON', () =>
    expectRefusal(backupText.replace('"amount":', '"amount"'), 'backupMalformed'));

  test('refuses two backups in one file', () => expectRefusal(backupText + backupText, 'backupMalformed'));

  test('reports a failed read', async () => {
    const readBytes = () => Promise.reject(new FileError('fileReadFailed', null));

    const result = await inspectBackup(farm, { name: 'a', byteCount: 10, readBytes });

    expect(result).toEqual(createFailure({ code: 'fileReadFailed' }));
  });
});

describe('limits', () => {
  test('refuses a file over the limit without reading it', async () => {
    const file = { name: 'a', byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };

    expect(await inspectBackup(farm, file)).toEqual(
      createFailure({ code: 'backupTooLarge', params: { gigabytes: 4 } }),
    );
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('reads a file at the limit', async () => {
    const readBytes = jest.fn(createReadableFile('').readBytes);

    await inspectBackup(farm, { name: 'a', byteCount: MAX_BACKUP_BYTE_COUNT, readBytes });

    expect(readBytes).toHaveBeenCalled();
  });

  test('accepts a reformatted file at its limit', async () => {
    const text = padToByteCount(JSON.stringify(JSON.parse(backupText)), MAX_REFORMATTED_BYTE_COUNT);

    expect((await inspectBackup(farm, createReadableFile(text))).ok).toBe(true);
  });

  test('refuses a reformatted file over its limit', () => {
    const text = padToByteCount(JSON.stringify(JSON.parse(backupText)), MAX_REFORMATTED_BYTE_COUNT + 1);
    return expectRefusal(text, 'backupReformatted', { megabytes: 20 });
  });
});

describe('tables', () => {
  test('refuses a missing table', () =>
    expectRefusal(
      editBackup((backup) => delete backup.zones),
      'backupTableMissing',
      { table: 'zones' },
    ));

  test('refuses a missing table that had no rows', () =>
    expectRefusal(backupText.replace('"assets":[\n],\n', ''), 'backupTableMissing', { table: 'assets' }));

  test('refuses an unknown table', () =>
    expectRefusal(
      editBackup((backup) => (backup.crops = [])),
      'backupContentUnknown',
      { name: 'crops' },
    ));

  test('refuses a table that has lost a row', () =>
    expectRefusal(backupText.replace(/^.*"amount":11100,.*\n/m, ''), 'backupRowCountDiffers', {
      table: 'transactions',
      rowCount: 1,
      expectedCount: 2,
    }));

  test('refuses a backup without a system category', () =>
    expectRefusal(backupText.replace('"systemKey":"wages"', '"systemKey":null'), 'backupRecordMissing', {
      table: 'categories',
    }));

  test('refuses an unknown currency', () =>
    expectRefusal(backupText.replace('"INR"', '"XYZ"'), 'backupRowInvalid', {
      table: 'organisation',
      rowNumber: 1,
    }));
});

describe('rows', () => {
  const row = { table: 'transactions', rowNumber: 2 };

  function editRow(changes) {
    return editBackup((backup) => Object.assign(backup.transactions[1], changes));
  }

  test.each([
    ['amount', '22200'],
    ['amount', 222.5],
    ['amount', null],
    ['note', 5],
    ['note', {}],
    ['createdAt', 'yesterday'],
    ['createdAt', '2026-04-30T10:00:00.000+05:30'],
  ])('refuses the wrong type in %s: %j', (column, value) =>
    expectRefusal(editRow({ [column]: value }), 'backupFieldWrongType', { ...row, column }),
  );

  test('refuses a missing field', () =>
    expectRefusal(editRow({ note: undefined }), 'backupFieldMissing', { ...row, column: 'note' }));

  test('refuses an unknown field', () =>
    expectRefusal(editRow({ tax: 5 }), 'backupContentUnknown', { name: 'transactions.tax' }));

  test.each([{ amount: -50 }, { date: '2026-02-31' }, { type: 'gift' }, { sequence: 1 }])(
    'refuses the constraint violation %j',
    (changes) => expectRefusal(editRow(changes), 'backupRowInvalid', row),
  );

  test('refuses a repeated row', () =>
    expectRefusal(editRow(JSON.parse(backupText).transactions[0]), 'backupRowRepeated', {
      table: 'transactions',
    }));

  test('refuses a dangling reference', () =>
    expectRefusal(editRow({ zoneId: 'missing' }), 'backupReferenceDangling', {
      table: 'transactions',
      parent: 'zones',
    }));
});

describe('clearances', () => {
  /** Has a tick in reconciliation 1 and a tick in the unfinished reconciliation 2. */
  let reconciledText;

  beforeAll(async () => {
    const bank = await createBankContext();
    const { accountId } = bank;
    await insertExpense(bank, { accountId, amount: 1_000_00 });
    await reconcileAll(bank, 9_000_00);
    const laterExpense = await insertExpense(bank, { accountId, amount: 500_00 });
    await startDraft(bank, 8_500_00);
    await tickTransaction(bank, laterExpense);
    reconciledText = await createBackupText(bank);
  });

  test('accepts the ticks of a finished and of an unfinished reconciliation', async () => {
    expect((await restoreContent(await createTestContext(), reconciledText)).ok).toBe(true);
  });

  test.each([
    [{ transactionSequence: 3 }, 'transactions'],
    [{ reconciliationNumber: 0 }, 'reconciliations'],
    [{ accountId: 'missing' }, 'accounts'],
    [{ reconciliationNumber: 3 }, 'reconciliations'],
  ])('refuses the dangling reference %j', (changes, parent) =>
    expectRefusal(
      editBackup((backup) => Object.assign(backup.clearances[0], changes), reconciledText),
      'backupReferenceDangling',
      { table: 'clearances', parent },
    ),
  );

  test.each(['2026-04-31', '30/04/2026', ''])('refuses the cleared date %j', (clearedDate) =>
    expectRefusal(
      editBackup((backup) => Object.assign(backup.clearances[1], { clearedDate }), reconciledText),
      'backupFieldWrongType',
      { table: 'clearances', rowNumber: 2, column: 'clearedDate' },
    ),
  );
});

describe('control totals', () => {
  const changeAmount = (text) => text.replace('"amount":11100,', '"amount":17100,');

  test.each([
    ['an amount', changeAmount, 'transactions'],
    ['a date', (text) => text.replace('"date":"2026-04-30"', '"date":"2026-04-20"'), 'transactions'],
    ['an opening balance', (text) => text.replace('"openingBalance":0', '"openingBalance":8'), 'accounts'],
  ])('refuses a backup with one changed digit in %s', (_description, damageText, table) =>
    expectRefusal(damageText(backupText), 'backupValueChanged', { table }),
  );

  test('refuses a changed amount in a reformatted backup', () =>
    expectRefusal(JSON.stringify(JSON.parse(changeAmount(backupText)), null, 2), 'backupValueChanged', {
      table: 'transactions',
    }));

  test('restores an edited backup from which the totals were removed', async () => {
    const context = await createTestContext();
    const repairedText = changeAmount(backupText).replace(/"controlTotals":\{.*?\},/, '');

    unwrapResult(await restoreContent(context, repairedText));

    expect((await readAllTables(context)).transactions).toMatchObject([
      { amount: 171_00 },
      { amount: 222_00 },
    ]);
  });
});
