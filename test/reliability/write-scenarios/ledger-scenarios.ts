import { unwrapResult } from '@/core/common/result';
import { clearDuplicateFlag } from '@/core/ledger/duplicate-review';
import {
  createTransaction,
  restoreTransaction,
  updateTransaction,
  voidTransaction,
} from '@/core/ledger/transaction-commands';
import { setCleared, tickLaterEntries } from '@/core/reconciliation/clearances';
import { discardReconciliation, startReconciliation } from '@/core/reconciliation/drafts';
import { finishReconciliation, undoLastReconciliation } from '@/core/reconciliation/finish-reconciliation';
import { insertAccount, insertExpense } from '@test/support/factories';
import { startDraft } from '@test/support/reconciliation-factories';

import type { WriteScenario } from './scenario';

async function insertDuplicatePair(context) {
  const original = await insertExpense(context, { reference: 'B-1' });
  return { original, suspect: await insertExpense(context, { reference: 'B-1' }) };
}

/** Starts the reconciliation, against a balance of 0, of a bank account with one unticked expense. */
async function insertBankDraft(context) {
  const { id: accountId } = await insertAccount(context);
  await insertExpense(context, { accountId });
  await startDraft({ ...context, accountId }, 0);
  return accountId;
}

/** Starts a count of Cash that is 100.00 above its balance, and returns the input that finishes it. */
async function insertCashDraft(context) {
  await insertExpense(context, { amount: 100_00 });
  await startDraft({ ...context, accountId: context.cash.id }, 0);
  return { accountId: context.cash.id, adjustment: 100_00 };
}

export const LEDGER_SCENARIOS: WriteScenario[] = [
  {
    command: createTransaction,
    prepareInput: async (context) => ({ ...(await insertExpense(context)), amount: 5_00 }),
  },
  {
    command: updateTransaction,
    prepareInput: async (context) => ({ id: (await insertDuplicatePair(context)).original.id, amount: 5_00 }),
  },
  {
    command: voidTransaction,
    prepareInput: async (context) => (await insertDuplicatePair(context)).original.id,
  },
  {
    command: restoreTransaction,
    async prepareInput(context) {
      const { original } = await insertDuplicatePair(context);
      unwrapResult(await voidTransaction(context, original.id));
      return original.id;
    },
  },
  {
    command: clearDuplicateFlag,
    prepareInput: async (context) => (await insertDuplicatePair(context)).suspect.id,
  },
  {
    command: startReconciliation,
    prepareInput: ({ cash }) => ({ accountId: cash.id, date: '2026-04-30', balance: 0 }),
  },
  { command: discardReconciliation, prepareInput: insertBankDraft },
  {
    command: setCleared,
    variant: 'tick',
    prepareInput: async (context) => ({ accountId: await insertBankDraft(context), isCleared: true }),
  },
  {
    command: setCleared,
    variant: 'untick',
    async prepareInput(context) {
      const accountId = await insertBankDraft(context);
      unwrapResult(await setCleared(context, { accountId, isCleared: true }));
      return { accountId, isCleared: false };
    },
  },
  {
    command: tickLaterEntries,
    prepareInput: async (context) => ({ accountId: await insertBankDraft(context), afterSequence: 0 }),
  },
  { command: finishReconciliation, prepareInput: insertCashDraft },
  {
    command: undoLastReconciliation,
    async prepareInput(context) {
      unwrapResult(await finishReconciliation(context, await insertCashDraft(context)));
      return context.cash.id;
    },
  },
];
