import { unwrapResult } from '@/core/common/result';
import { restoreTransaction, updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { saveAccount } from '@/core/masters/accounts';
import { deleteMaster } from '@/core/masters/master-lifecycle';
import { requireMaster } from '@/core/masters/master-records';
import { insertAccount, insertCategory, insertExpense, insertTransfer } from '@test/support/factories';
import {
  createBankContext,
  getSummary,
  listDraftRows,
  reconcileAll,
  startDraft,
  tickTransaction,
} from '@test/support/reconciliation-factories';

import { finishReconciliation } from './finish-reconciliation';

/** Bank is reconciled at 9,800.00 with one expense of 200.00, and a new draft has the same balance. */
async function createReconciledExpense() {
  const context = await createBankContext();
  const expense = await insertExpense(context, {
    accountId: context.accountId,
    amount: 200_00,
    date: '2026-04-10',
  });
  await reconcileAll(context, 9_800_00, '2026-04-15');
  await startDraft(context, 9_800_00, '2026-04-20');
  return { context, id: expense.id };
}

test.each([{ note: 'Diesel' }, { date: '2026-04-01' }, { date: '2026-04-29' }])(
  'keeps a transaction reconciled after the edit %o',
  async (changes) => {
    const { context, id } = await createReconciledExpense();

    await updateTransaction(context, { id, ...changes });

    expect(await getSummary(context)).toMatchObject({
      changeSinceReconciliation: 0,
      draft: { difference: 0, clearedCount: 0, unclearedCount: 0 },
    });
  },
);

test('lists a transaction again after its amount changes', async () => {
  const { context, id } = await createReconciledExpense();

  await updateTransaction(context, { id, amount: 250_00 });

  expect(await listDraftRows(context)).toMatchObject([{ id, netAmount: -250_00, isCleared: false }]);
  expect((await getSummary(context)).draft?.difference).toBe(-200_00);
});

test('lists a transaction again after its direction changes', async () => {
  const { context, id } = await createReconciledExpense();
  const category = await insertCategory(context, { appliesTo: 'income' });

  await updateTransaction(context, { id, type: 'income', categoryId: category.id });

  expect(await listDraftRows(context)).toMatchObject([{ id, netAmount: 200_00, isCleared: false }]);
});

test('keeps an expense reconciled after it becomes a transfer from the same account', async () => {
  const { context, id } = await createReconciledExpense();

  await updateTransaction(context, { id, type: 'transfer', toAccountId: context.cash.id, categoryId: null });

  expect((await getSummary(context)).draft?.difference).toBe(0);
});

test('does not carry a tick to the account that a transaction moves to', async () => {
  const { context, id } = await createReconciledExpense();
  const otherContext = { ...context, accountId: (await insertAccount(context)).id };
  await startDraft(otherContext, 0);

  await updateTransaction(context, { id, accountId: otherContext.accountId });

  expect(await listDraftRows(otherContext)).toMatchObject([{ id, isCleared: false }]);
  expect((await getSummary(context)).changeSinceReconciliation).toBe(200_00);
});

test('reports a voided transaction as a change since the reconciliation', async () => {
  const { context, id } = await createReconciledExpense();

  await voidTransaction(context, id);

  expect(await getSummary(context)).toMatchObject({
    changeSinceReconciliation: 200_00,
    draft: { difference: -200_00 },
  });
});

test('does not list a void transfer into the account', async () => {
  const { context } = await createReconciledExpense();
  const transfer = await insertTransfer(context, { toAccountId: context.accountId, date: '2026-04-18' });

  await voidTransaction(context, transfer.id);

  expect(await listDraftRows(context)).toEqual([]);
});

test('counts a restored transaction as reconciled again', async () => {
  const { context, id } = await createReconciledExpense();
  await voidTransaction(context, id);

  await restoreTransaction(context, id);

  expect((await getSummary(context)).changeSinceReconciliation).toBe(0);
});

test('lists a transaction that is restored after a later reconciliation balanced without it', async () => {
  const { context, id } = await createReconciledExpense();
  await voidTransaction(context, id);
  await finishReconciliation(context, { accountId: context.accountId, adjustment: -200_00 });

  await restoreTransaction(context, id);

  await startDraft(context, 9_800_00);
  expect(await listDraftRows(context)).toMatchObject([{ id, isCleared: false }]);
  expect((await getSummary(context)).draft?.difference).toBe(0);
});

test.each([
  [{ openingBalance: 10_030_00 }, 30_00],
  [{ openingDate: '2026-04-11' }, 200_00],
])('follows the account change %o', async (changes, expectedChange) => {
  const { context } = await createReconciledExpense();

  await saveAccount(context, {
    ...(await requireMaster(context, 'accounts', context.accountId)),
    ...changes,
  });

  expect(await getSummary(context)).toMatchObject({
    changeSinceReconciliation: expectedChange,
    draft: { difference: -expectedChange },
  });
});

test('deletes the tick of a moved transaction with its former account', async () => {
  const context = await createBankContext();
  const expense = await insertExpense(context, { accountId: context.accountId });
  await startDraft(context, 0);
  await tickTransaction(context, expense);
  await updateTransaction(context, { id: expense.id, accountId: context.cash.id });

  unwrapResult(await deleteMaster(context, { table: 'accounts', id: context.accountId }));

  expect(await context.database.selectFrom('clearances').selectAll().execute()).toEqual([]);
});
