import type { CoreContext } from '@/core/common/context';
import { unwrapResult } from '@/core/common/result';
import { setCleared } from '@/core/reconciliation/clearances';
import { startReconciliation } from '@/core/reconciliation/drafts';
import { finishReconciliation } from '@/core/reconciliation/finish-reconciliation';
import { getReconciliationPage } from '@/core/reconciliation/reconciliation-rows';
import { getReconciliationSummary } from '@/core/reconciliation/reconciliation-summary';

import { insertAccount } from './factories';
import { createTestContext, type FarmContext } from './test-context';

export interface BankContext extends FarmContext {
  /** The account Bank, which opened at 10,000.00 on 1 January 2026. */
  accountId: string;
}

type AccountContext = CoreContext & { accountId: string };

export async function createBankContext(): Promise<BankContext> {
  const context = await createTestContext();
  const bank = await insertAccount(context, { name: 'Bank', openingBalance: 10_000_00 });
  return { ...context, accountId: bank.id };
}

export async function startDraft(context: AccountContext, balance: number, date = '2026-04-30') {
  unwrapResult(await startReconciliation(context, { accountId: context.accountId, date, balance }));
}

export async function tickTransaction(context: AccountContext, { sequence }: { sequence: number }) {
  const { accountId } = context;
  unwrapResult(await setCleared(context, { accountId, transactionSequence: sequence, isCleared: true }));
}

/** Ticks every transaction up to `date` and finishes against `balance`. */
export async function reconcileAll(context: AccountContext, balance: number, date = '2026-04-30') {
  await startDraft(context, balance, date);
  unwrapResult(await setCleared(context, { accountId: context.accountId, isCleared: true }));
  unwrapResult(await finishReconciliation(context, { accountId: context.accountId }));
}

export function getSummary(context: AccountContext) {
  return getReconciliationSummary(context, context.accountId);
}

export async function listDraftRows(context: AccountContext) {
  return (await getReconciliationPage(context, context.accountId)).rows;
}
