import * as fc from 'fast-check';

import { addDays } from '@/core/common/calendar-date';
import { unwrapResult } from '@/core/common/result';
import { insertRows } from '@/db/insert-rows';
import {
  createBackupText,
  createFullFarm,
  readAllTables,
  readDataTables,
  restoreContent,
} from '@test/support/backup-fixtures';
import { insertExpense, insertPerson, insertZone } from '@test/support/factories';
import { createEmptyContext, createTestContext } from '@test/support/test-context';

let farm, backupText, farmTables;

beforeAll(async () => {
  farm = await createFullFarm();
  farmTables = await readDataTables(farm);
  backupText = await createBackupText(farm);
});

async function restoreOnNewPhone(content) {
  const context = await createEmptyContext();
  unwrapResult(await restoreContent(context, content));
  return readDataTables(context);
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('restores every table equal, with a row in every table', async () => {
  expect(Object.keys(farmTables).filter((table) => farmTables[table].length === 0)).toEqual([]);
  expect(await restoreOnNewPhone(backupText)).toEqual(farmTables);
});

test('replaces the data of another farm', async () => {
  const context = await createTestContext();
  await insertExpense(context);

  unwrapResult(await restoreContent(context, backupText));

  expect(await readDataTables(context)).toEqual(farmTables);
});

test('changes no table when it writes a backup', async () => {
  expect(await readDataTables(farm)).toEqual(farmTables);
});

test('writes valid JSON with the format, version and organisation', () => {
  expect(JSON.parse(backupText)).toMatchObject({
    format: 'fms-backup',
    version: 1,
    exportedAt: farm.clock.now().toISOString(),
    organisation: { name: 'Green Valley Farm' },
    accounts: expect.arrayContaining([expect.objectContaining({ name: 'Cash' })]),
  });
});

test('restores rows that are dated after the clock of the phone', async () => {
  const context = await createEmptyContext();
  context.clock.setTime('2020-01-01T10:00');

  expect((await restoreContent(context, backupText)).ok).toBe(true);
});

test('reads one snapshot while another write waits', async () => {
  const context = await createTestContext();

  const [text] = await Promise.all([createBackupText(context), insertExpense(context)]);

  const { transactions, rowCounts } = JSON.parse(text);
  expect([transactions.length, rowCounts.transactions]).toEqual([0, 0]);
});

test.each([
  ['indented', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ['minified', (text) => JSON.stringify(JSON.parse(text))],
  ['with its keys in another order', (text) => JSON.stringify(JSON.parse(text, reverseKeys))],
  ['with a byte-order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['with one row split over lines', (text) => text.replace(',"name":"Cash"', ',\n"name":"Cash"')],
])('restores a backup that an editor saved %s', async (_description, reformat) => {
  expect(await restoreOnNewPhone(reformat(backupText))).toEqual(farmTables);
});

test.each([499, 500, 501, 2000])('restores %i rows of a table with a composite key', async (rowCount) => {
  const context = await createTestContext();
  const zone = await insertZone(context);
  const people = [await insertPerson(context), await insertPerson(context), await insertPerson(context)];
  const marks = Array.from({ length: rowCount }, (_, index) => ({
    id: `हाज़िरी ${index}`,
    date: addDays('2020-01-01', Math.floor(index / 3)),
    personId: people[index % 3].id,
    status: 'present',
    overtimeMinutes: 0,
    zoneId: zone.id,
  }));
  await insertRows(context.database, 'attendance', marks);

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(await readDataTables(context));
});

test('restores a row that is longer than a read chunk', async () => {
  const context = await createTestContext();
  const changes = JSON.stringify({ note: [null, 'क'.repeat(300_000)] });
  await context.database.updateTable('auditEntries').set({ changes }).where('sequence', '=', 1).execute();

  expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(await readDataTables(context));
});

test('restores any note and amount unchanged', async () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'\n\r\0\u2028"\\{}],'),
  );
  const expense = fc.record({
    note: fc.string({ unit: character }),
    amount: fc.integer({ min: 1, max: 1e12 }),
  });
  const property = fc.asyncProperty(fc.array(expense, { minLength: 5 }), async (expenses) => {
    const context = await createTestContext();
    for (const input of expenses) await insertExpense(context, input);

    expect(await restoreOnNewPhone(await createBackupText(context))).toEqual(await readDataTables(context));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('changes nothing when it refuses a backup with damaged bytes', async () => {
  const bytes = Buffer.from(backupText);
  const context = await createTestContext();
  let tablesBefore = await readAllTables(context);
  const errorCodes = new Set();
  const damage = fc.record({
    offset: fc.noBias(fc.nat(bytes.length - 1)),
    deletedCount: fc.constantFrom(0, 1, 7, 300, bytes.length),
    inserted: fc.constantFrom('', '0', '"', '\n', ',', 'x', '\0'),
  });
  const property = fc.asyncProperty(damage, async ({ offset, deletedCount, inserted }) => {
    const parts = [bytes.subarray(0, offset), Buffer.from(inserted), bytes.subarray(offset + deletedCount)];

    const result = await restoreContent(context, Buffer.concat(parts));

    const tablesAfter = await readAllTables(context);
    if (result.ok) {
      // Damage inside a value can leave a valid backup, which must then have every row.
      for (const table in farmTables) expect(tablesAfter[table]).toHaveLength(farmTables[table].length);
    } else {
      errorCodes.add(result.errors[0].code);
      expect(JSON.stringify(tablesAfter)).toBe(JSON.stringify(tablesBefore));
    }
    tablesBefore = tablesAfter;
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });

  expect(errorCodes).not.toContain('saveFailed');
  expect(errorCodes.size).toBeGreaterThan(3);
});
