import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { CoreContext } from '@/core/common/context';
import { type Money, requireSafeTotal, sumMoney } from '@/core/common/money';
import { requireMaster } from '@/core/masters/master-records';
import type { Account } from '@/db/tables/masters';
import type { Reconciliation, ReconciliationDraft } from '@/db/tables/reconciliation';

import { buildEntryConditions, selectEntriesWithClearances } from './account-entries';
import { findDraft, findLastReconciliation } from './drafts';

export interface DraftSummary extends ReconciliationDraft {
  /** The opening balance plus the reconciled and the ticked transactions. */
  clearedBalance: Money;
  /** `balance` minus `clearedBalance`. */
  difference: Money;
  clearedCount: number;
  unclearedCount: number;
  unclearedTotal: Money;
  /** The highest `transactions.sequence` in the account's balance, or 0. */
  lastSequence: number;
}

export interface ReconciliationSummary {
  account: Account;
  lastReconciliation: Reconciliation | null;
  /** How far edits, voids and a new opening balance have moved the balance from `lastReconciliation.balance`. */
  changeSinceReconciliation: Money;
  draft: DraftSummary | null;
}

interface EntryTotals {
  reconciledTotal: Money;
  clearedTotal: Money;
  clearedCount: number;
  listedTotal: Money;
  listedCount: number;
  lastSequence: number;
}

async function getEntryTotals(
  context: CoreContext,
  account: Account,
  date: CalendarDate,
): Promise<EntryTotals> {
  const { isReconciled, isListed, isCleared } = buildEntryConditions(account, date);
  const { rows } = await sql<EntryTotals>`
    select
      total(entries.netAmount) filter (where ${isReconciled}) as reconciledTotal,
      total(entries.netAmount) filter (where ${isCleared}) as clearedTotal,
      count(*) filter (where ${isCleared}) as clearedCount,
      total(entries.netAmount) filter (where ${isListed}) as listedTotal,
      count(*) filter (where ${isListed}) as listedCount,
      coalesce(max(entries.sequence), 0) as lastSequence
    from ${selectEntriesWithClearances(account)}
  `.execute(context.database);
  return rows[0] as EntryTotals;
}

function createDraftSummary(account: Account, draft: ReconciliationDraft, totals: EntryTotals): DraftSummary {
  const clearedBalance = sumMoney([account.openingBalance, totals.reconciledTotal, totals.clearedTotal]);
  return {
    ...draft,
    clearedBalance,
    difference: requireSafeTotal(draft.balance - clearedBalance),
    clearedCount: totals.clearedCount,
    unclearedCount: totals.listedCount - totals.clearedCount,
    unclearedTotal: sumMoney([totals.listedTotal, -totals.clearedTotal]),
    lastSequence: totals.lastSequence,
  };
}

/** Every figure is derived from the current ledger; none is carried over from an earlier reconciliation. */
export async function getReconciliationSummary(
  context: CoreContext,
  accountId: string,
): Promise<ReconciliationSummary> {
  const account = await requireMaster(context, 'accounts', accountId);
  const lastReconciliation = await findLastReconciliation(context, accountId);
  const draft = await findDraft(context, accountId);
  if (!lastReconciliation && !draft)
    return { account, lastReconciliation, changeSinceReconciliation: 0, draft };
  const totals = await getEntryTotals(context, account, draft?.date ?? account.openingDate);
  return {
    account,
    lastReconciliation,
    changeSinceReconciliation: lastReconciliation
      ? sumMoney([account.openingBalance, totals.reconciledTotal, -lastReconciliation.balance])
      : 0,
    draft: draft && createDraftSummary(account, draft, totals),
  };
}
