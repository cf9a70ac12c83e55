import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import { IS_ACTIVE } from '@/core/ledger/transaction-sql';
import type { Account } from '@/db/tables/masters';

export type ReconciledAccount = Pick<Account, 'id' | 'kind' | 'openingDate'>;

/** Cash has no statement: it is counted, and every transaction up to the count is cleared. */
export function isCountedAccount({ kind }: Pick<Account, 'kind'>): boolean {
  return kind === 'cash';
}

/** The `sequence`, `date` and `netAmount` of each transaction in the balance of `account`, from covering indexes. */
export function selectEntries({ id, openingDate }: ReconciledAccount): RawBuilder<unknown> {
  return sql`(
    select sequence, date, iif(type = 'income', amount, -amount) as netAmount from transactions
    where ${IS_ACTIVE} and accountId = ${id} and date >= ${openingDate}
    union all
    select sequence, date, amount from transactions
    where ${IS_ACTIVE} and toAccountId = ${id} and date >= ${openingDate}
  ) as entries`;
}

/** `selectEntries` with the tick of each entry as `clearances`, if one applies. */
export function selectEntriesWithClearances(account: ReconciledAccount): RawBuilder<unknown> {
  return sql`${selectEntries(account)}
    left join clearances on clearances.transactionSequence = entries.sequence
      and clearances.accountId = ${account.id} and clearances.netAmount = entries.netAmount`;
}

/** Joins `clearances` to the finished reconciliation that counted it, if there is one. */
export const RECONCILIATION_JOIN = sql`left join reconciliations
  on reconciliations.accountId = clearances.accountId and reconciliations.number = clearances.reconciliationNumber`;

/** The `number` that the next reconciliation of the account gets. */
export function selectNextNumber(accountId: string): RawBuilder<number> {
  return sql`(select coalesce(max(number), 0) + 1 from reconciliations where accountId = ${accountId})`;
}

export interface EntryConditions {
  /** The entry belongs in a reconciliation up to the date, unless it is reconciled. Needs no `clearances`. */
  isDue: RawBuilder<boolean>;
  isReconciled: RawBuilder<boolean>;
  /** The entry is unreconciled, and is due or was ticked for the date. */
  isListed: RawBuilder<boolean>;
  /** The entry is listed and had cleared by the date. */
  isCleared: RawBuilder<boolean>;
}

/** Returns the conditions on `selectEntriesWithClearances(account)` for a reconciliation up to `date`. */
export function buildEntryConditions(account: ReconciledAccount, date: CalendarDate): EntryConditions {
  const isReconciled = sql<boolean>`((clearances.reconciliationNumber < ${selectNextNumber(account.id)}) is true)`;
  if (isCountedAccount(account)) {
    const isDue = sql<boolean>`(entries.date <= ${date})`;
    const isListed = sql<boolean>`(not ${isReconciled} and ${isDue})`;
    return { isDue, isReconciled, isListed, isCleared: isListed };
  }
  const isTicked = sql`((clearances.clearedDate <= ${date}) is true)`;
  // A transaction can be entered with a later date than the bank's.
  const isDue = sql<boolean>`(entries.date <= ${date} or exists (select 1 from statementLines
    where statementLines.transactionSequence = entries.sequence
      and statementLines.accountId = ${account.id} and +statementLines.date <= ${date}))`;
  return {
    isDue,
    isReconciled,
    isListed: sql`(not ${isReconciled} and (${isDue} or ${isTicked}))`,
    isCleared: sql`(not ${isReconciled} and ${isTicked})`,
  };
}
