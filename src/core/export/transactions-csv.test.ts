import * as fc from 'fast-check';
import Papa from 'papaparse';

import { addDays } from '@/core/common/calendar-date';
import { escapeFormula } from '@/core/common/csv-text';
import { unwrapResult } from '@/core/common/result';
import { MAX_NOTE_LENGTH } from '@/core/common/validation';
import { IMPORT_LIMITS, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/core/import/limits';
import { voidTransaction } from '@/core/ledger/transaction-commands';
import { updateOrganisation } from '@/core/settings/organisation';
import { StorageError } from '@/db/errors';
import { insertRows } from '@/db/insert-rows';
import {
  insertAccount,
  insertAsset,
  insertCategory,
  insertCostCentre,
  insertExpense,
  insertPerson,
  insertSubcategory,
  insertTransfer,
  insertZone,
} from '@test/support/factories';
import { createWritableFile } from '@test/support/fake-files';
import { createTestContext } from '@test/support/test-context';

import { listExportParts } from './export-parts';
import { MAX_COMPARED_LABEL_COUNT } from './label-lookup';
import { writeTransactionsCsv } from './transactions-csv';

const HEADER =
  'date,type,amount,account,to_account,category,subcategory,party,cost_centre,zone,reference,note,asset_tag,quantity,unit,id,status';

async function exportText(context, filter = {}, range?) {
  const file = createWritableFile();
  await writeTransactionsCsv(context, { filter, range }, file);
  return file.text;
}

async function exportRows(context, filter = {}, range?) {
  return Papa.parse(await exportText(context, filter, range), { header: true, skipEmptyLines: true }).data;
}

/** `rowCount` expenses, 7 on each date from 1 January 2025, whose ids are their indexes. */
async function createLargeLedger(rowCount = 2500) {
  const context = await createTestContext();
  const { sequence: _, ...expense } = await insertExpense(context);
  await context.database.deleteFrom('transactions').execute();
  const ids = Array.from({ length: rowCount }, (_value, index) => String(index));
  const rows = ids.map((id, index) => ({
    ...expense,
    id,
    date: addDays('2025-01-01', Math.floor(index / 7)),
  }));
  await insertRows(context.database, 'transactions', rows);
  return { context, ids };
}

test('writes a byte-order mark and the header for an empty ledger', async () => {
  expect(await exportText(await createTestContext())).toBe(`\uFEFF${HEADER}\r\n`);
});

test('writes every column of an expense', async () => {
  const context = await createTestContext();
  const category = await insertCategory(context, { name: 'Fuel' });
  const { id } = await insertExpense(context, {
    amount: 1_200_50,
    categoryId: category.id,
    subcategoryId: (await insertSubcategory(context, { name: 'Diesel', categoryId: category.id })).id,
    personId: (await insertPerson(context, { name: 'Ramesh', disambiguationLabel: 'Wadi' })).id,
    costCentreId: (await insertCostCentre(context, { name: 'Rice' })).id,
    zoneId: (await insertZone(context, { name: 'North' })).id,
    assetId: (await insertAsset(context, { tag: 'T1' })).id,
    reference: 'B7',
    note: 'डीज़ल',
    quantityThousandths: 12_500,
    unit: 'litre',
  });

  expect((await exportText(context)).split('\r\n')[1]).toBe(
    `2026-04-30,expense,1200.50,Cash,,Fuel,Diesel,Ramesh (Wadi),Rice,North,"B7","डीज़ल",T1,12.5,"litre",${id},active`,
  );
});

test('writes both accounts of a transfer', async () => {
  const context = await createTestContext();
  await insertTransfer(context, { toAccountId: (await insertAccount(context, { name: 'Bank' })).id });

  expect(await exportRows(context)).toMatchObject([{ account: 'Cash', to_account: 'Bank', category: '' }]);
});

test('escapes formulas in notes and names', async () => {
  const context = await createTestContext({ name: '@Cash' });
  await insertExpense(context, { note: '=SUM(A1)' });

  expect(await exportRows(context)).toMatchObject([{ account: "'@Cash", note: "'=SUM(A1)" }]);
});

test.each([MAX_COMPARED_LABEL_COUNT, MAX_COMPARED_LABEL_COUNT + 1])(
  'names each of %i zones',
  async (zoneCount) => {
    const context = await createTestContext();
    const names = Array.from({ length: zoneCount }, (_, index) => `Field ${index}, "Ram's"`);
    for (const name of names)
      await insertExpense(context, { zoneId: (await insertZone(context, { name })).id });
    await insertExpense(context);

    expect((await exportRows(context)).map(({ zone }) => zone)).toEqual([...names, '']);
  },
);

test('writes only the rows of the filter', async () => {
  const context = await createTestContext();
  const seeds = await insertExpense(context, { note: 'Seeds' });
  await insertExpense(context, { note: 'Diesel' });

  const filter = { search: 'seed', accountIds: [context.cash.id], isBalance: true };
  expect(await exportRows(context, filter)).toMatchObject([{ id: seeds.id }]);
});

test('marks a void transaction', async () => {
  const context = await createTestContext();
  unwrapResult(await voidTransaction(context, (await insertExpense(context)).id));

  expect(await exportRows(context, { status: 'all' })).toMatchObject([{ status: 'void' }]);
});

test('writes the oldest date first', async () => {
  const context = await createTestContext();
  await insertExpense(context, { date: '2026-04-02' });
  await insertExpense(context, { date: '2026-04-01' });

  expect(await exportRows(context)).toMatchObject([{ date: '2026-04-01' }, { date: '2026-04-02' }]);
});

test('writes each row once when chunks end inside a date', async () => {
  const { context, ids } = await createLargeLedger();

  expect((await exportRows(context)).map(({ id }) => id)).toEqual(ids);
});

test('writes each row of a period once when it spans several chunks', async () => {
  const { context, ids } = await createLargeLedger();

  const rows = await exportRows(context, { startDate: '2025-01-03' });

  expect(rows.map(({ id }) => id)).toEqual(ids.slice(14));
});

test('splits rows into parts that together hold each row once', async () => {
  const { context, ids } = await createLargeLedger();

  const parts = await listExportParts(context, {}, { rowCount: 1200, byteCount: Infinity });

  const partRows = await Promise.all(parts.map((part) => exportRows(context, {}, part)));
  expect(partRows.map((rows) => rows.length)).toEqual([1200, 1200, 100]);
  expect(partRows.flat().map(({ id }) => id)).toEqual(ids);
  expect(parts[0]).toMatchObject({ startDate: '2025-01-01', endDate: '2025-06-21' });
});

test.each([
  [2500, 1],
  [2499, 2],
])('splits 2,500 rows at a limit of %i into %i parts', async (partRowCount, partCount) => {
  const { context } = await createLargeLedger();

  expect(await listExportParts(context, {}, { rowCount: partRowCount, byteCount: Infinity })).toHaveLength(
    partCount,
  );
});

async function listPartByteCounts(context, parts) {
  const texts = await Promise.all(parts.map((part) => exportText(context, {}, part)));
  return texts.map((text) => Buffer.byteLength(text));
}

test('keeps each part of 5,000 rows with long Hindi notes within the import limit', async () => {
  const { context } = await createLargeLedger(MAX_IMPORT_ROW_COUNT);
  await context.database
    .updateTable('transactions')
    .set({ note: 'ख'.repeat(MAX_NOTE_LENGTH) })
    .execute();

  const parts = await listExportParts(context, {}, IMPORT_LIMITS);

  expect(Math.max(...(await listPartByteCounts(context, parts)))).toBeLessThanOrEqual(MAX_IMPORT_BYTES);
});

test.each([
  ['quotes, which are doubled', 'transactions', { note: '"'.repeat(MAX_NOTE_LENGTH) }],
  ['a long account name', 'accounts', { name: 'ख'.repeat(80) }],
] as const)('counts %s in the size of a part', async (_cause, table, values) => {
  const { context } = await createLargeLedger(200);
  await context.database.updateTable(table).set(values).execute();

  const parts = await listExportParts(context, {}, { rowCount: MAX_IMPORT_ROW_COUNT, byteCount: 20_000 });

  expect(Math.max(...(await listPartByteCounts(context, parts)))).toBeLessThanOrEqual(20_000);
});

test('holds each row once in parts that are split by size', async () => {
  const { context, ids } = await createLargeLedger();

  const parts = await listExportParts(context, {}, { rowCount: MAX_IMPORT_ROW_COUNT, byteCount: 100_000 });

  const partRows = await Promise.all(parts.map((part) => exportRows(context, {}, part)));
  expect(partRows.length).toBeGreaterThan(1);
  expect(partRows.flat().map(({ id }) => id)).toEqual(ids);
});

test('escapes any note so that it is read back unchanged and never as a formula', async () => {
  const context = await createTestContext();
  await insertExpense(context);
  const notes = fc.string({ unit: fc.constantFrom(...'\'"=+-@%,;\\\t\r\n 1aAक'), minLength: 1 });

  await fc.assert(
    fc.asyncProperty(notes, async (note) => {
      await context.database.updateTable('transactions').set({ note }).execute();
      const { data } = Papa.parse(await exportText(context), {
        header: true,
        delimiter: ',',
        newline: '\r\n',
      });
      expect(data[0].note).toBe(escapeFormula(note));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['INR', 5, '0.05'],
  ['INR', 1e12, '10000000000.00'],
  ['JPY', 1200, '1200'],
  ['KWD', 1005, '1.005'],
])('writes the %s amount %i as %s', async (currencyCode, amount, expectedText) => {
  const context = await createTestContext();
  unwrapResult(await updateOrganisation(context, { currencyCode }));
  await insertExpense(context, { amount });

  expect(await exportRows(context)).toMatchObject([{ amount: expectedText }]);
});

test.each([
  [600_000, '600'],
  [1, '0.001'],
  [10_050, '10.05'],
])('writes the quantity of %i thousandths as %s', async (quantityThousandths, expectedText) => {
  const context = await createTestContext();
  await insertExpense(context, { quantityThousandths });

  expect(await exportRows(context)).toMatchObject([{ quantity: expectedText }]);
});

test('writes no NUL character, at which iOS would cut off the following rows', async () => {
  const { context } = await createLargeLedger(3);
  await context.database.updateTable('transactions').set({ note: 'a\0b' }).execute();

  expect(await exportText(context)).not.toContain('\0');
});

test('writes the whole of a note that was entered with a NUL character', async () => {
  const context = await createTestContext();
  await insertExpense(context, { note: 'seed\0 bags' });

  expect(await exportRows(context)).toMatchObject([{ note: 'seed bags' }]);
});

test('exports again after a failed export that had created temporary tables', async () => {
  const { context, ids } = await createLargeLedger();
  for (let index = 0; index <= MAX_COMPARED_LABEL_COUNT; index += 1) await insertZone(context);
  const appendText = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('storage is full'));
  await expect(writeTransactionsCsv(context, { filter: {} }, { uri: '', appendText })).rejects.toThrow(
    'full',
  );

  expect((await exportRows(context)).map(({ id }) => id)).toEqual(ids);
});

test('refuses to store an id that the export would have to escape', async () => {
  const { context } = await createLargeLedger(1);

  await expect(context.database.updateTable('transactions').set({ id: '=A1' }).execute()).rejects.toThrow(
    StorageError,
  );
});
