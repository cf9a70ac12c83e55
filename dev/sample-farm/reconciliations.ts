import { addDays, getMonthStart } from '@/core/common/calendar-date';
import { MAX_AMOUNT } from '@/core/common/money';
import { unwrapResult } from '@/core/common/result';
import { getAccountBalance } from '@/core/ledger/balances';
import { setCleared } from '@/core/reconciliation/clearances';
import { startReconciliation } from '@/core/reconciliation/drafts';
import { finishReconciliation } from '@/core/reconciliation/finish-reconciliation';

import type { SampleMasters } from './masters';
import type { SampleContext } from './sample-context';

/** Reconciles the bank account and the wallet up to the end of last month. Cash has never been counted. */
export async function createSampleReconciliations(
  context: SampleContext,
  { accounts }: SampleMasters,
): Promise<void> {
  const date = addDays(getMonthStart(context.today), -1);
  for (const accountId of [accounts.bank, accounts.wallet]) {
    const balance = await getAccountBalance(context, accountId, date);
    // In the stress variant, the bank's balance is more than can be entered.
    if (Math.abs(balance) > MAX_AMOUNT) continue;
    unwrapResult(await startReconciliation(context, { accountId, date, balance }));
    unwrapResult(await setCleared(context, { accountId, isCleared: true }));
    unwrapResult(await finishReconciliation(context, { accountId }));
  }
}
