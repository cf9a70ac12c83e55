import * as fc from 'fast-check';

import { addDays } from '@/core/common/calendar-date';
import { MAX_AMOUNT } from '@/core/common/money';
import { unwrapResult } from '@/core/common/result';
import { writeTransactionsCsv } from '@/core/export/transactions-csv';
import { countSuspectedDuplicates, findDuplicatePair } from '@/core/ledger/duplicate-review';
import { updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { createAprilFarm } from '@test/support/april-farm';
import {
  insertAsset,
  insertCategory,
  insertCostCentre,
  insertExpense,
  insertPerson,
} from '@test/support/factories';
import { createWritableFile } from '@test/support/fake-files';
import { importCsv, listStoredTransactions, previewCsv } from '@test/support/import-factories';
import { createTestContext } from '@test/support/test-context';

const anyText = fc.oneof(
  fc.constantFrom('=SUM(A1)', '-2 bags', 'a,"b"', 'गोबर खाद', "'=1", '-', 'Total', 'a, "b", c', '007'),
  fc.string({ unit: fc.constantFrom(...'=+-@\'",; \t\naख😀'), maxLength: 12 }),
);

const anyExpense = fc.record({
  date: fc.integer({ min: 0, max: 119 }).map((dayCount) => addDays('2026-01-01', dayCount)),
  amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
  reference: anyText,
  note: anyText,
  quantityThousandths: fc.integer({ min: 1, max: 1e9 }),
  unit: anyText,
});

async function exportCsv(context, filter = {}) {
  const file = createWritableFile();
  await writeTransactionsCsv(context, { filter }, file);
  return file.text;
}

function getEnteredFields({ id, sequence, status, duplicateFlag, source, sourceRef, ...fields }) {
  return fields;
}

test('imports the same fields that were exported, for any expenses', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyExpense, { minLength: 1, maxLength: 12, size: 'max' }), async (expenses) => {
      const context = await createTestContext();
      await insertCostCentre(context, { name: 'Tomato', code: 'TOM-25' });
      const references = {
        costCentreId: (await insertCostCentre(context, { name: 'Tomato', code: 'TOM-26' })).id,
        categoryId: (await insertCategory(context, { name: '=Fuel, "diesel"' })).id,
        personId: (await insertPerson(context, { name: 'रमेश', disambiguationLabel: 'Wadi' })).id,
        assetId: (await insertAsset(context, { tag: '+TR-1' })).id,
      };
      const originals = [];
      for (const expense of expenses.sort((first, second) => first.date.localeCompare(second.date))) {
        originals.push(await insertExpense(context, { ...expense, ...references }));
      }
      const csv = await exportCsv(context);
      for (const { id } of originals) await voidTransaction(context, id);

      await importCsv(context, csv);

      const imported = (await listStoredTransactions(context)).slice(originals.length);
      expect(imported.map(getEnteredFields)).toEqual(originals.map(getEnteredFields));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('finds nothing to add in an export, even after its records were edited', async () => {
  const farm = await createAprilFarm();
  const [first, second] = await listStoredTransactions(farm);
  await voidTransaction(farm, first.id);
  const csv = await exportCsv(farm, { status: 'all' });
  await updateTransaction(farm, { id: second.id, amount: 60_00 });

  expect((await previewCsv(farm, csv)).counts).toEqual({ valid: 0, invalid: 1, duplicate: 10 });
});

describe('an included row that shares only its id with an edited record', () => {
  async function importCopy() {
    const context = await createTestContext();
    const original = await insertExpense(context, { amount: 500_00 });
    const csv = await exportCsv(context);
    await updateTransaction(context, { id: original.id, amount: 600_00, date: '2026-04-20' });
    await importCsv(context, csv, { includedRowNumbers: [2] });
    const [, copy] = await listStoredTransactions(context);
    return { context, original, copy };
  }

  test('is saved as suspected', async () => {
    const { copy } = await importCopy();

    expect(copy).toMatchObject({ source: 'import', amount: 500_00, duplicateFlag: 'suspected' });
  });

  test('is paired with that record for review', async () => {
    const { context, original, copy } = await importCopy();

    expect(await findDuplicatePair(context, copy.id)).toMatchObject({
      match: { id: original.id },
      reason: 'sameExportedId',
    });
  });

  test.each(['original', 'copy'])('keeps its flag when the note of the %s is edited', async (name) => {
    const { context, ...records } = await importCopy();

    unwrapResult(await updateTransaction(context, { id: records[name].id, note: 'Checked' }));

    expect(await countSuspectedDuplicates(context)).toBe(1);
  });

  test('loses its flag when that record is voided', async () => {
    const { context, original } = await importCopy();

    await voidTransaction(context, original.id);

    expect(await countSuspectedDuplicates(context)).toBe(0);
  });
});
