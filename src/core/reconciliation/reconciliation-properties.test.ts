import * as fc from 'fast-check';

import { checkReferences } from '@/core/backup/document/check-references';
import { unwrapResult } from '@/core/common/result';
import { restoreTransaction, updateTransaction, voidTransaction } from '@/core/ledger/transaction-commands';
import { saveAccount } from '@/core/masters/accounts';
import { insertExpense } from '@test/support/factories';
import { createBankContext, getSummary } from '@test/support/reconciliation-factories';

import { setCleared } from './clearances';
import { startReconciliation } from './drafts';
import { finishReconciliation, undoLastReconciliation } from './finish-reconciliation';

const DATES = ['2026-04-05', '2026-04-10', '2026-04-15', '2026-04-20'];
const AMOUNTS = [100_00, 230_00];

/** The summary and `finishReconciliation` compute the difference with separate queries. */
async function finishWithShownDifference(context) {
  const { draft, lastReconciliation } = await getSummary(context);
  if (!draft || draft.date < (lastReconciliation?.date ?? '')) return;

  unwrapResult(await finishReconciliation(context, { ...draft, adjustment: draft.difference }));

  expect((await getSummary(context)).changeSinceReconciliation).toBe(0);
}

/** A command may be refused, such as a tick with no draft. */
const OPERATIONS = {
  editAmount: (context, { id, amount }) => updateTransaction(context, { id, amount }),
  editDate: (context, { id, date }) => updateTransaction(context, { id, date }),
  void: (context, { id }) => voidTransaction(context, id),
  restore: (context, { id }) => restoreTransaction(context, id),
  start: (context, { accountId, date }) =>
    startReconciliation(context, { accountId, date, balance: 9_500_00 }),
  tickAll: (context, { accountId }) => setCleared(context, { accountId, isCleared: true }),
  untick: (context, { accountId, sequence }) =>
    setCleared(context, { accountId, transactionSequence: sequence, isCleared: false }),
  finish: finishWithShownDifference,
  undo: (context, { accountId }) => undoLastReconciliation(context, accountId),
  changeKind: async (context, { kind }) =>
    saveAccount(context, { ...(await getSummary(context)).account, kind }),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS), 'start', 'start', 'tickAll', 'finish'),
  expenseIndex: fc.nat(DATES.length - 1),
  date: fc.constantFrom(...DATES),
  amount: fc.constantFrom(...AMOUNTS),
  kind: fc.constantFrom('bank', 'cash'),
});

test('finishes with the shown difference and restorable ticks after any sequence of operations', () =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }), async (steps) => {
      const context = await createBankContext();
      const expenses = [];
      for (const date of DATES) {
        expenses.push(
          await insertExpense(context, { accountId: context.accountId, date, amount: AMOUNTS[0] }),
        );
      }

      for (const step of steps) {
        await OPERATIONS[step.operation](context, { ...expenses[step.expenseIndex], ...step });
        await checkReferences(context.database);
      }
    }),
    { seed: 1, numRuns: 25 },
  ));
