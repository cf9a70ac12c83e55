import { type RawBuilder, sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import { IS_ACTIVE } from '@/core/ledger/transaction-sql';
import type { Account } from '@/db/tables/masters';

export type ReconciledAccount = Pick<Account, 'id' | 'kind' | 'openingDate'>;

/** Cash has no statement: it is counted, and every transaction up to the count is cleared. */
export function isCountedAccount({ kind }: Pick<Account, 'kind'>): boolean {
  return kind === 'cash';
}

/**
 * The FROM clause of every reconciliation query. `entries` has the `sequence`, `date` and `netAmount` of each
 * transaction in the balance of `account`, read from covering indexes. `clearances` is its tick, if one applies.
 */
export function selectAccountEntries({ id, openingDate }: ReconciledAccount): RawBuilder<unknown> {
  return sql`(
      select sequence, date, iif(type = 'income', amount, -amount) as netAmount from transactions
      where ${IS_ACTIVE} and accountId = ${id} and date >= ${openingDate}
      union all
      select sequence, date, amount from transactions
      where ${IS_ACTIVE} and toAccountId = ${id} and date >= ${openingDate}
    ) as entries
    left join clearances on clearances.transactionSequence = entries.sequence
      and clearances.accountId = ${id} and clearances.netAmount = entries.netAmount`;
}

export const IS_RECONCILED = sql<boolean>`(clearances.reconciliationId is not null)`;

export interface EntryConditions {
  /** The entry is unreconciled and belongs in a reconciliation up to the date. */
  isListed: RawBuilder<boolean>;
  /** The entry is listed and had cleared by the date. */
  isCleared: RawBuilder<boolean>;
}

/** Returns the conditions on `selectAccountEntries(account)` for a reconciliation up to `date`. */
export function buildEntryConditions(account: ReconciledAccount, date: CalendarDate): EntryConditions {
  if (isCountedAccount(account)) {
    const isListed = sql<boolean>`(not ${IS_RECONCILED} and entries.date <= ${date})`;
    return { isListed, isCleared: isListed };
  }
  const isTicked = sql`coalesce(clearances.clearedDate <= ${date}, false)`;
  // A transaction can be entered with a later date than the bank's.
  const isOnStatement = sql`exists (select 1 from statementLines
    where statementLines.transactionSequence = entries.sequence
      and statementLines.accountId = ${account.id} and +statementLines.date <= ${date})`;
  return {
    isListed: sql`(not ${IS_RECONCILED} and (entries.date <= ${date} or ${isTicked} or ${isOnStatement}))`,
    isCleared: sql`(not ${IS_RECONCILED} and ${isTicked})`,
  };
}
