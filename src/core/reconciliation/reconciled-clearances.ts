import { sql } from 'kysely';

import type { CalendarDate } from '@/core/common/calendar-date';
import type { WriteContext } from '@/core/common/context';
import type { Money } from '@/core/common/money';
import type { Account } from '@/db/tables/masters';
import type { Reconciliation } from '@/db/tables/reconciliation';

import { isCountedAccount, selectEntries } from './account-entries';
import { insertClearances } from './clearances';

/**
 * A reconciliation balances without the ticks that no longer apply. Deleting them makes a transaction that is
 * later restored appear as unreconciled, instead of changing the reconciled balance silently.
 */
async function deleteStaleClearances(context: WriteContext, account: Account): Promise<void> {
  // ORDER BY makes EXCEPT a merge, which is faster than a lookup for each row.
  await sql`
    delete from clearances where accountId = ${account.id} and transactionSequence in (
      select transactionSequence from (
        select transactionSequence, netAmount from clearances where accountId = ${account.id}
        except select sequence, netAmount from ${selectEntries(account)}
        order by 1 limit -1
      )
    )
  `.execute(context.database);
}

async function deleteClearances(context: WriteContext, { accountId, number }: Reconciliation): Promise<void> {
  await context.database
    .deleteFrom('clearances')
    .where('reconciliationNumber', '=', number)
    .where('accountId', '=', accountId)
    .execute();
}

/** True when `account` has more ticks than entries up to `date`. */
async function hasSurplusClearances(
  context: WriteContext,
  account: Account,
  date: CalendarDate,
): Promise<boolean> {
  const { rows } = await sql<{ hasSurplus: boolean }>`
    select (select count(*) from clearances where accountId = ${account.id})
      > (select count(*) from ${selectEntries(account)} where entries.date <= ${date}) as hasSurplus
  `.execute(context.database);
  return rows[0]?.hasSurplus === true;
}

/** A count covers exactly the entries up to its date, whatever was ticked while the account had another kind. */
async function tickCountedEntries(
  context: WriteContext,
  account: Account,
  reconciliation: Reconciliation,
): Promise<void> {
  const { number, date } = reconciliation;
  await deleteClearances(context, reconciliation);
  if (number === 1) {
    await insertClearances(context, account, date, sql`true`);
    return;
  }
  // After the first count most entries are reconciled, and skipping one is faster than a conflict.
  const isUnticked = sql`not exists (select 1 from clearances where transactionSequence = entries.sequence
    and accountId = ${account.id} and clearances.netAmount = entries.netAmount)`;
  await insertClearances(context, account, date, isUnticked);
  // Each entry up to `date` now has a tick, so only a surplus one can be stale.
  if (await hasSurplusClearances(context, account, date)) await deleteStaleClearances(context, account);
}

/** Moves the ticks that cleared after the date of `reconciliation` to the next one. */
async function deferLaterClearances(
  context: WriteContext,
  { accountId, number, date }: Reconciliation,
): Promise<void> {
  await context.database
    .updateTable('clearances')
    .set({ reconciliationNumber: number + 1 })
    .where('reconciliationNumber', '=', number)
    .where('clearedDate', '>', date)
    .where('accountId', '=', accountId)
    .execute();
}

/** Leaves the account with only the ticks that apply, and returns the total of those that `reconciliation` counts. */
export async function settleClearances(
  context: WriteContext,
  account: Account,
  reconciliation: Reconciliation,
): Promise<Money> {
  if (isCountedAccount(account)) {
    await tickCountedEntries(context, account, reconciliation);
  } else {
    await deleteStaleClearances(context, account);
    await deferLaterClearances(context, reconciliation);
  }
  const { total } = await context.database
    .selectFrom('clearances')
    .select(sql<Money>`total(netAmount)`.as('total'))
    .where('accountId', '=', account.id)
    .where('reconciliationNumber', '<=', reconciliation.number)
    .executeTakeFirstOrThrow();
  return total;
}

/** Makes the ticks of `reconciliation`, and those set since, the ticks of one unfinished reconciliation. */
export async function releaseClearances(
  context: WriteContext,
  account: Account,
  reconciliation: Reconciliation,
): Promise<void> {
  if (isCountedAccount(account)) await deleteClearances(context, reconciliation);
  await context.database
    .updateTable('clearances')
    .set({ reconciliationNumber: reconciliation.number })
    .where('reconciliationNumber', '>', reconciliation.number)
    .where('accountId', '=', account.id)
    .execute();
}
