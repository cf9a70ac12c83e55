import * as fc from 'fast-check';

import { addDays } from '@/core/common/calendar-date';
import { MAX_AMOUNT } from '@/core/common/money';
import { writeTransactionsCsv } from '@/core/export/transactions-csv';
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

test('does not flag an included row that shares only its id with an edited record', async () => {
  const farm = await createAprilFarm();
  const [record] = await listStoredTransactions(farm);
  const csv = await exportCsv(farm, {});
  await updateTransaction(farm, { id: record.id, amount: record.amount + 1 });
  const { rows } = await previewCsv(farm, csv);
  const { rowNumber } = rows.find(({ values }) => values.id === record.id);

  await importCsv(farm, csv, { includedRowNumbers: [rowNumber] });

  expect((await listStoredTransactions(farm)).at(-1)).toMatchObject({
    source: 'import',
    amount: record.amount,
    duplicateFlag: 'none',
  });
});
