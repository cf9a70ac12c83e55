import * as fc from 'fast-check';

import { getMonthRange } from '@/core/common/date-range';
import { unwrapResult } from '@/core/common/result';
import { restoreTransaction, updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { deleteMaster } from '@/core/masters/master-lifecycle';
import { createBackupText, restoreContent } from '@test/support/backup-fixtures';
import { insertAccount, insertCategory, insertExpense, insertTransaction } from '@test/support/factories';
import { createTestContext } from '@test/support/test-context';

import { listCategoryPeriodTotals } from './group-totals';

const MONTHS = [0, 1, 2].map((monthOffset) => getMonthRange('2026-01-01', monthOffset));

/** Selects every transaction, but from `transactions` instead of `categoryMonthTotals`. */
const SCANNING_FILTER = { excludedSources: [] };

const stepArbitrary = fc.record({
  operation: fc.constantFrom('create', 'create', 'edit', 'edit', 'void', 'restore'),
  recordIndex: fc.nat(),
  categoryIndex: fc.nat(2),
  amount: fc.constantFrom(1, 300_00, 1e12),
  date: fc.constantFrom('2026-01-01', '2026-01-31', '2026-02-01', '2026-02-28', '2026-03-31', '2026-04-01'),
});

async function applyStep(context, kinds, ids, { operation, recordIndex, categoryIndex, amount, date }) {
  const id = ids[recordIndex % ids.length];
  const fields = { ...kinds[categoryIndex], accountId: context.cash.id, amount, date };
  if (!id || operation === 'create') ids.push((await insertTransaction(context, fields)).id);
  else if (operation === 'edit') await updateTransaction(context, { ...fields, id, allowsDuplicate: true });
  else await (operation === 'void' ? voidTransaction : restoreTransaction)(context, id);
}

test('equals the totals of the transactions after any create, edit, void and restore', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 25 }), async (steps) => {
      const context = await createTestContext();
      const kinds = [
        { type: 'expense', categoryId: (await insertCategory(context)).id, toAccountId: null },
        { type: 'expense', categoryId: (await insertCategory(context)).id, toAccountId: null },
        { type: 'transfer', categoryId: null, toAccountId: (await insertAccount(context)).id },
      ];
      const ids = [];
      for (const step of steps) {
        await applyStep(context, kinds, ids, step);
        expect(await listCategoryPeriodTotals(context, {}, MONTHS)).toEqual(
          await listCategoryPeriodTotals(context, SCANNING_FILTER, MONTHS),
        );
      }
    }),
    { seed: 1, numRuns: 15 },
  );
});

test.each([
  ['starts', { start: '2026-01-02', end: '2026-01-31' }, 110],
  ['ends', { start: '2026-01-01', end: '2026-01-30' }, 11],
])('totals a period that %s inside a month by its days', async (_end, period, expectedAmount) => {
  const context = await createTestContext();
  const { categoryId } = await insertExpense(context, { date: '2026-01-01', amount: 1 });
  await insertExpense(context, { categoryId, date: '2026-01-15', amount: 10 });
  await insertExpense(context, { categoryId, date: '2026-01-31', amount: 100 });

  expect(await listCategoryPeriodTotals(context, {}, [period])).toMatchObject([{ amount: expectedAmount }]);
});

test('applies a filter for a missing value to whole months', async () => {
  const context = await createTestContext();
  await insertExpense(context, { date: '2026-01-15', quantityThousandths: 1000 });

  expect(await listCategoryPeriodTotals(context, { units: null }, MONTHS)).toEqual([]);
});

test('follows the transactions of a restored backup, not the replaced ones', async () => {
  const context = await createTestContext();
  const { id } = await insertExpense(context, { date: '2026-01-15', amount: 500 });
  const backupText = await createBackupText(context);
  unwrapResult(await updateTransaction(context, { id, amount: 777_00 }));

  unwrapResult(await restoreContent(context, backupText));

  expect(await listCategoryPeriodTotals(context, {}, MONTHS)).toMatchObject([
    { amount: 500, transactionCount: 1 },
  ]);
});

test('adds up the active transactions of one month in a restored backup', async () => {
  const context = await createTestContext();
  const { categoryId } = await insertExpense(context, { date: '2026-01-10', amount: 1 });
  await insertExpense(context, { categoryId, date: '2026-01-15', amount: 10 });
  const { id } = await insertExpense(context, { categoryId, date: '2026-01-20', amount: 100 });
  unwrapResult(await voidTransaction(context, id));

  unwrapResult(await restoreContent(context, await createBackupText(context)));

  expect(await listCategoryPeriodTotals(context, {}, MONTHS)).toMatchObject([
    { amount: 11, transactionCount: 2 },
  ]);
});

test('lets a category be deleted after its only transaction moves to another', async () => {
  const context = await createTestContext();
  const [{ id: oldId }, { id: newId }] = [await insertCategory(context), await insertCategory(context)];
  const expense = await insertExpense(context, { categoryId: oldId });
  unwrapResult(await updateTransaction(context, { ...expense, categoryId: newId }));

  expect(await deleteMaster(context, { table: 'categories', id: oldId })).toMatchObject({ ok: true });
});
